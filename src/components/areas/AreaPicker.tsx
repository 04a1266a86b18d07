import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters, type Coordinates } from '@/services/device';
import type { Area } from '@/utils/localities';

import { AreaMap } from './AreaMap';
import { CitySearch } from './CitySearch';

type AreaPickerProps = {
  value: Area | null;
  /** Called on every selection, so the parent needs its own button to confirm. */
  onChange: (area: Area) => void;
  /** Replaces `onChange` for a typed city, which needs no further adjustment. */
  onCitySelect?: (area: Area) => void;
  /** Where the map opens while `value` is `null`. */
  initialCenter?: Coordinates;
  /** Focuses the search field when it appears. */
  autoFocus?: boolean;
};

/** Chooses an area by city name or on a map. The parent scrolls. */
export function AreaPicker({
  value,
  onChange,
  onCitySelect = onChange,
  initialCenter,
  autoFocus,
}: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [inputMode, setInputMode] = useState<'search' | 'map'>('search');

  return (
    <View className="gap-3">
      {MapView && (
        <SegmentedControl
          accessibilityLabel={t('areas.inputMode')}
          options={[
            { value: 'search', label: t('areas.typeCity'), icon: Search },
            { value: 'map', label: t('areas.pickOnMap'), icon: MapIcon },
          ]}
          value={inputMode}
          onChange={setInputMode}
        />
      )}
      {MapView && inputMode === 'map' ? (
        <AreaMap
          MapView={MapView}
          value={value}
          onChange={onChange}
          initialCenter={initialCenter}
        />
      ) : (
        <CitySearch value={value} onChange={onCitySelect} autoFocus={autoFocus} />
      )}
    </View>
  );
}
