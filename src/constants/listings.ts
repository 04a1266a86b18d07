import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Category, Condition, ListingMode } from '@/services/apis/schema.generated';

/** In display order. */
export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  electronics: Smartphone,
  clothing: Shirt,
  books: BookOpen,
  home_garden: Sofa,
  sports: Bike,
  toys: ToyBrick,
  tools: Wrench,
  collectibles: Gem,
  other: Package,
};

export const LISTING_CATEGORIES = Object.keys(CATEGORY_ICONS) as Category[];

export const LISTING_CONDITIONS: Condition[] = ['new', 'like_new', 'good', 'fair'];

export const MODE_ICONS: Record<ListingMode, LucideIcon> = { swap: ArrowLeftRight, donation: Gift };
