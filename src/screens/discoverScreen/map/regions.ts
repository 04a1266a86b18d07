import type { Coordinates, MapRegion } from '@/services/device';

type MapBounds = { north: number; south: number; east: number; west: number };

const KM_PER_DEGREE_OF_LATITUDE = 111.2;
/** Leaves a margin between the radius circle and the edge of the map. */
const RADIUS_PADDING_FACTOR = 1.1;
/** At zoom level 0 the world is one tile of this many points. */
export const TILE_SIZE = 256;

function wrapLongitude(lng: number): number {
  if (lng > 180) return lng - 360;
  if (lng < -180) return lng + 360;
  return lng;
}

export function getRegionForRadius(center: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm * RADIUS_PADDING_FACTOR) / KM_PER_DEGREE_OF_LATITUDE;
  const lngDelta = latDelta / Math.cos((center.lat * Math.PI) / 180);
  return { lat: center.lat, lng: center.lng, latDelta, lngDelta };
}

/** `west` is greater than `east` when the region crosses the antimeridian. */
export function getBounds({ lat, lng, latDelta, lngDelta }: MapRegion): MapBounds {
  const coversAllLongitudes = lngDelta >= 360;
  return {
    north: Math.min(90, lat + latDelta / 2),
    south: Math.max(-90, lat - latDelta / 2),
    east: coversAllLongitudes ? 180 : wrapLongitude(lng + lngDelta / 2),
    west: coversAllLongitudes ? -180 : wrapLongitude(lng - lngDelta / 2),
  };
}

/** Returns the fractional Web Mercator zoom level at which `region` is `mapWidth` points wide. */
export function getZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta));
}

/** Centers `region` on `center`. Each of `levelCount` halves its width and height. */
export function zoomRegion(region: MapRegion, center: Coordinates, levelCount: number): MapRegion {
  const scale = 2 ** levelCount;
  return { ...center, latDelta: region.latDelta / scale, lngDelta: region.lngDelta / scale };
}
