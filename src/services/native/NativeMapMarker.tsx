import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/services/device';

/** Long enough for a thumbnail to load. Tracking redraws the marker's bitmap on every frame. */
export const VIEW_TRACKING_DURATION_MS = 3000;

type NativeMapMarkerProps = {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
};

export function NativeMapMarker({ marker, onPress }: NativeMapMarkerProps): ReactElement {
  const { id, coordinates, content, renderKey = id, zIndex, accessibilityLabel } = marker;
  const [settledRenderKey, setSettledRenderKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledRenderKey(renderKey), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [renderKey]);

  return (
    <Marker
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      // Google Maps anchors a marker at its bottom by default, and Apple Maps at its center.
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      tracksViewChanges={settledRenderKey !== renderKey}
      stopPropagation
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.(id)}
    >
      {/* Android sizes the marker's bitmap by its first native child. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
