import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type MapPressEvent, type Region } from 'react-native-maps';

import type { MapRegion, MapViewProps } from '@/services/device';

import { NativeMapMarker } from './NativeMapMarker';

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

export function NativeMapView({
  ref,
  initialRegion,
  colorScheme,
  accessibilityLabel,
  circle,
  markers = [],
  onMarkerPress,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [region, setRegion] = useState(initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion: (target) => mapRef.current?.animateToRegion(toNativeRegion(target)),
  }));

  function handleRegionChange(nativeRegion: Region): void {
    const visibleRegion = toMapRegion(nativeRegion);
    setRegion(visibleRegion);
    onRegionChange?.(visibleRegion);
  }

  function reportMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only on mount, so a theme change remounts at `region`.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={accessibilityLabel}
      // Android's toolbar would offer directions to a pin that is offset on purpose.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => onRegionChange?.(region)}
      onRegionChangeComplete={handleRegionChange}
      onPress={reportMapPress}
    >
      {circle && (
        <Circle
          center={{ latitude: circle.center.lat, longitude: circle.center.lng }}
          radius={circle.radiusMeters}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
          fillColor={circle.fillColor}
        />
      )}
      {markers.map((marker) => (
        <NativeMapMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}
