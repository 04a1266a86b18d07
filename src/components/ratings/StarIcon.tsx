import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { Icon } from '@/components/media/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarIconProps = { size: number; isFilled: boolean };

export function StarIcon({ size, isFilled }: StarIconProps): ReactElement {
  return <Icon icon={Star} color={isFilled ? 'star' : 'brand'} size={size} isFilled={isFilled} />;
}
