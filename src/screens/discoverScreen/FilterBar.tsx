import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Chip } from '@/components/inputs/Chip';
import { ChipRow } from '@/components/inputs/ChipRow';
import { SearchField } from '@/components/inputs/SearchField';
import { CategoryChips } from '@/components/listings/CategoryChips';
import { MAX_SEARCH_TEXT_LENGTH } from '@/constants/discover';
import { MODE_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import { useDiscoverStore } from '@/store/discoverStore';

import { countActiveFilters } from './filters';
import { FiltersSheet } from './FiltersSheet';

export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const filters = useDiscoverStore((state) => state.filters);
  const updateFilters = useDiscoverStore((state) => state.updateFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filters);
  const isDonationOnly = filters.mode === 'donation';

  return (
    <View className="gap-2 pb-2.5">
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
          placeholder={t('discover.searchPlaceholder')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          className="flex-1"
        />
        <RoundButton
          icon={SlidersHorizontal}
          badgeCount={filterCount}
          accessibilityLabel={
            filterCount > 0
              ? t('discover.filters.titleWithCount', { count: filterCount })
              : t('discover.filters.title')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={filters.mode === null && filters.categories.length === 0}
          onPress={() => updateFilters({ mode: null, categories: [] })}
        />
        <Chip
          label={t('listing.modes.donation')}
          icon={MODE_ICONS.donation}
          isSelected={isDonationOnly}
          onPress={() => updateFilters({ mode: isDonationOnly ? null : 'donation' })}
        />
        <CategoryChips
          value={filters.categories}
          onChange={(categories) => updateFilters({ categories })}
        />
      </ChipRow>
      {isSheetOpen && (
        <FiltersSheet
          initialFilters={filters}
          onApply={updateFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
