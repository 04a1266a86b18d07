import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { Hint } from '@/components/text/Hint';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTranslation } from '@/i18n/useTranslation';
import type { Coordinates, MapMarker, MapViewProps } from '@/services/device';
import { useTheme } from '@/theme/useTheme';
import { cn } from '@/utils/cn';
import type { Area } from '@/utils/localities';
import { findNearestArea } from '@/utils/nearestArea';

import { DistrictChips } from './DistrictChips';

type AreaMapProps = {
  MapView: ComponentType<MapViewProps>;
  value: Area | null;
  onChange: (area: Area) => void;
  initialCenter?: Coordinates;
};

const ISTANBUL: Coordinates = { lat: 41.01, lng: 29 };
const INITIAL_SPAN_DEGREES = 0.12;

export function AreaMap({
  MapView,
  value,
  onChange,
  initialCenter = ISTANBUL,
}: AreaMapProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const isShortWindow = useIsShortWindow();
  const { lat, lng } = value ?? initialCenter;

  const marker: MapMarker = {
    id: 'selection',
    coordinates: { lat, lng },
    accessibilityLabel: t('areas.selected'),
    content: (
      <View className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-white bg-swap">
        <Icon icon={MapPin} color="white" />
      </View>
    ),
  };

  return (
    <>
      <View
        className={cn(
          'overflow-hidden rounded-card border border-border',
          isShortWindow ? 'h-48' : 'h-60',
        )}
      >
        <MapView
          accessibilityLabel={t('areas.map')}
          colorScheme={colorScheme}
          initialRegion={{
            lat,
            lng,
            latDelta: INITIAL_SPAN_DEGREES,
            lngDelta: INITIAL_SPAN_DEGREES,
          }}
          markers={value ? [marker] : []}
          onPress={(coordinates) => onChange(findNearestArea(coordinates))}
        />
      </View>
      {value ? (
        <DistrictChips value={value} onChange={onChange} />
      ) : (
        <Hint icon={Pointer} text={t('areas.mapHint')} />
      )}
    </>
  );
}
