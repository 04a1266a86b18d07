import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapMarker, MapViewProps } from '@/services/device';

import { MapArtwork } from './MapArtwork';
import {
  fitCameraToRegion,
  getVisibleRegion,
  projectCoordinates,
  unprojectPoint,
  type Point,
  type Size,
} from './projection';
import { getEventPoint, useMapCamera } from './useMapCamera';

const REGION_CHANGE_DELAY_MS = 150;

type FakeMarkerProps = {
  marker: MapMarker;
  point: Point;
  onPress?: (markerId: string) => void;
};

function FakeMarker({ marker, point, onPress }: FakeMarkerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      style={{
        position: 'absolute',
        left: point.x,
        top: point.y,
        zIndex: marker.zIndex,
        transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
      }}
      onPress={() => onPress?.(marker.id)}
    >
      <View style={{ pointerEvents: 'none' }}>{marker.content}</View>
    </Pressable>
  );
}

function MeasuredMap({
  ref,
  size,
  markers = [],
  ...props
}: MapViewProps & { size: Size }): ReactElement {
  const { camera, setCamera, gestureHandlers } = useMapCamera(props.initialRegion, size);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setCamera(fitCameraToRegion(region, size)),
  }));

  const reportRegion = useEffectEvent(() => props.onRegionChange?.(getVisibleRegion(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <div
      role="group"
      aria-label={props.accessibilityLabel}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      {...gestureHandlers}
      onClick={(event) => props.onPress?.(unprojectPoint(getEventPoint(event), camera, size))}
    >
      <MapArtwork
        camera={camera}
        size={size}
        colorScheme={props.colorScheme}
        circle={props.circle}
      />
      {markers.map((marker) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={projectCoordinates(marker.coordinates, camera, size)}
          onPress={props.onMarkerPress}
        />
      ))}
    </div>
  );
}

/** A drawn map for the browser. Dragging pans it; the wheel and a double click zoom it. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one measures as zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}
