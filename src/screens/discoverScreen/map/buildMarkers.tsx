import { View } from 'react-native';

import type { Translate } from '@/i18n/translate';
import type { MapMarker } from '@/services/device';
import type { Area } from '@/utils/localities';

import type { PinGroup } from './clustering';
import { MapPin } from './MapPin';

export function buildOriginMarker(origin: Area): MapMarker {
  return {
    id: 'origin',
    coordinates: origin,
    accessibilityLabel: origin.areaName,
    zIndex: 0,
    content: (
      <View className="h-9 w-9 items-center justify-center rounded-full bg-location/25">
        <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-location" />
      </View>
    ),
  };
}

export function buildGroupMarker(group: PinGroup, isSelected: boolean, t: Translate): MapMarker {
  const onlyListing = group.count === 1 ? group.listings[0] : undefined;

  return {
    id: group.id,
    coordinates: group.coordinates,
    accessibilityLabel: onlyListing?.title ?? t('discover.map.cluster', { count: group.count }),
    zIndex: isSelected ? 2 : 1,
    renderKey: `${group.count},${isSelected}`,
    content: <MapPin group={group} isSelected={isSelected} />,
  };
}
