import type { ReactElement, Ref } from 'react';

import type { Coordinates } from './locationService';

/** A viewport: its center, and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  id: string;
  /** Where the center of `content` lies. */
  coordinates: Coordinates;
  /**
   * A view of fixed size without press handlers. Android draws it as a bitmap, which is
   * refreshed for a few seconds after mounting and after each change of `renderKey`.
   */
  content: ReactElement;
  renderKey?: string;
  zIndex?: number;
  accessibilityLabel: string;
}

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

/** The map fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** The map shows at least this region, widened to the view's aspect ratio. */
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  circle?: MapCircle;
  markers?: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  /** Called for a press on the map itself, not on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** Called with the visible region after the first layout and after each pan, zoom or animation. */
  onRegionChange?: (region: MapRegion) => void;
};
