import type { ReactElement } from 'react';

import { Chip } from '@/components/inputs/Chip';
import { CATEGORY_ICONS, LISTING_CATEGORIES } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import type { Category } from '@/services/apis/schema.generated';

type CategoryChipsProps = { value: Category[]; onChange: (categories: Category[]) => void };

/** One toggle per category. The parent lays them out, in a ChipRow or a wrapping row. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation();

  function toggleCategory(category: Category): void {
    const otherCategories = value.filter((selectedCategory) => selectedCategory !== category);
    onChange(value.includes(category) ? otherCategories : [...value, category]);
  }

  return LISTING_CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={t(`listing.categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      isSelected={value.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  ));
}
