import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { CategoryChips } from '@/components/listings/CategoryChips';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SectionLabel } from '@/components/text/SectionLabel';
import { RADIUS_OPTIONS_KM } from '@/constants/discover';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingMode } from '@/services/apis/schema.generated';
import { DEFAULT_FILTERS, type DiscoverFilters } from '@/store/discoverStore';

type FiltersSheetProps = {
  initialFilters: DiscoverFilters;
  onApply: (filters: DiscoverFilters) => void;
  onClose: () => void;
};

export function FiltersSheet({
  initialFilters,
  onApply,
  onClose,
}: FiltersSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialFilters);

  function applyDraft(): void {
    onApply(draft);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('discover.filters.title')}
      onClose={onClose}
      headerAction={
        <Button
          label={t('discover.filters.reset')}
          variant="ghost"
          size="medium"
          onPress={() => setDraft({ ...DEFAULT_FILTERS, searchText: draft.searchText })}
        />
      }
      footer={<Button label={t('discover.filters.apply')} onPress={applyDraft} />}
    >
      <View className="gap-2">
        <SectionLabel
          label={t('discover.filters.distance')}
          trailing={t('discover.filters.distanceUnit')}
        />
        <SegmentedControl
          accessibilityLabel={t('discover.filters.distance')}
          value={draft.radiusKm}
          onChange={(radiusKm) => setDraft({ ...draft, radiusKm })}
          options={RADIUS_OPTIONS_KM.map((radius) => ({
            value: radius,
            label: String(radius),
            accessibilityLabel: t('discover.filters.radius', { radius }),
          }))}
        />
      </View>
      <View className="gap-2">
        <SectionLabel label={t('discover.filters.mode')} />
        <SegmentedControl<ListingMode | 'all'>
          accessibilityLabel={t('discover.filters.mode')}
          value={draft.mode ?? 'all'}
          onChange={(mode) => setDraft({ ...draft, mode: mode === 'all' ? null : mode })}
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'swap', label: t('listing.modes.swap') },
            { value: 'donation', label: t('listing.modes.donation') },
          ]}
        />
      </View>
      <View className="gap-2">
        <SectionLabel label={t('discover.filters.categories')} />
        <View className="flex-row flex-wrap gap-2">
          <CategoryChips
            value={draft.categories}
            onChange={(categories) => setDraft({ ...draft, categories })}
          />
        </View>
      </View>
    </BottomSheet>
  );
}
