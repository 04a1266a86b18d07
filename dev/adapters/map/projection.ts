import type { Coordinates, MapRegion } from '@/services/device';

export const METERS_PER_DEGREE = 111_195;
const MIN_SCALE = 4;
const MAX_SCALE = 250_000;
const MAX_LATITUDE = 80;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The center of the view, and its `scale` in pixels per degree of latitude. */
export interface Camera extends Coordinates {
  scale: number;
}

/** An equirectangular projection around the camera, which is accurate enough at city scale. */
function getLngScale(camera: Camera): number {
  return camera.scale * Math.cos((camera.lat * Math.PI) / 180);
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function projectCoordinates(coordinates: Coordinates, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + wrapLongitude(coordinates.lng - camera.lng) * getLngScale(camera),
    y: size.height / 2 - (coordinates.lat - camera.lat) * camera.scale,
  };
}

export function unprojectPoint(point: Point, camera: Camera, size: Size): Coordinates {
  const lat = camera.lat - (point.y - size.height / 2) / camera.scale;
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(camera.lng + (point.x - size.width / 2) / getLngScale(camera)),
  };
}

export function fitCameraToRegion(region: MapRegion, size: Size): Camera {
  const { lat, lng, latDelta, lngDelta } = region;
  const regionWidth = lngDelta * getLngScale({ lat, lng, scale: 1 });
  const scale = Math.min(size.height / latDelta, size.width / regionWidth);
  return { lat, lng, scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latDelta: size.height / camera.scale,
    lngDelta: size.width / getLngScale(camera),
  };
}

export function panCamera(camera: Camera, offset: Point, size: Size): Camera {
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...unprojectPoint(center, camera, size), scale: camera.scale };
}

/** Zooms by `factor` and keeps the coordinates under `focus` in position. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const focusedCamera = { ...unprojectPoint(focus, camera, size), scale };
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  return panCamera(focusedCamera, offset, size);
}
