import { useId, type ReactElement } from 'react';

import type { MapCircle } from '@/services/device';

import { METERS_PER_DEGREE, projectCoordinates, type Camera, type Size } from './projection';

const PALETTES = {
  light: { land: '#EEF2E2', street: '#FFFFFF', park: '#CDE6C1', water: '#BFDFE8' },
  dark: { land: '#18221B', street: '#2B3A30', park: '#1E3A27', water: '#12303A' },
};

const STREET_TILE_PX = 480;
const STREET_ORIGIN = { lat: 40.99, lng: 29.03 };
// Each path leaves the tile where the next tile's copy enters, so the pattern has no seams.
const MINOR_STREETS = [
  ...[30, 75, 165, 210, 255, 300, 390, 435].map((x) => `M${x} 0q9 120 0 240t0 240`),
  ...[20, 65, 110, 200, 245, 290, 335, 425].map((y) => `M0 ${y}q120 11 240 0t240 0`),
].join('');
const MAJOR_STREETS =
  'M120 0q22 120 0 240t0 240M345 0q-16 120 0 240t0 240M0 155q120 26 240 0t240 0M0 380q120-20 240 0t240 0';
const PARKS =
  'M228 52q34-22 62 4t4 52q-30 20-58 0t-8-56ZM40 268q26-14 48 6t-4 48q-26 12-44-10t0-44Z';

/** A rough outline of the Bosphorus and the Sea of Marmara, as [lat, lng] pairs. */
// prettier-ignore
const COASTLINE = [
  [41.25, 29.17], [41.15, 29.085], [41.09, 29.07], [41.05, 29.052], [41.027, 29.01],
  [41.008, 29.008], [40.994, 29.016], [40.978, 29.016], [40.975, 29.034], [40.964, 29.034],
  [40.96, 29.07], [40.945, 29.1], [40.91, 29.135], [40.87, 29.23], [40.8, 29.3], [40.74, 29.6],
  [40.64, 29.2], [40.4, 28.8], [40.42, 27.6], [40.98, 27.6], [41.07, 28.2], [40.96, 28.6],
  [40.955, 28.83], [41.0, 28.94], [41.0, 28.984], [41.018, 28.988], [41.023, 28.974],
  [41.04, 29.0], [41.052, 29.035], [41.09, 29.056], [41.16, 29.045], [41.25, 29.11],
] as const;

function buildWaterPath(camera: Camera, size: Size): string {
  const points = COASTLINE.map(([lat, lng]) => projectCoordinates({ lat, lng }, camera, size));
  // Curving through the midpoints, with each point as the control point, rounds the corners.
  const curves = points.map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  });
  return `M${points[0]?.x} ${points[0]?.y}${curves.join('')}Z`;
}

type MapArtworkProps = {
  camera: Camera;
  size: Size;
  colorScheme: 'light' | 'dark';
  circle?: MapCircle;
};

/** Draws invented streets and parks, the coast of Istanbul and the radius circle. */
export function MapArtwork({ camera, size, colorScheme, circle }: MapArtworkProps): ReactElement {
  const patternId = useId();
  const palette = PALETTES[colorScheme];
  const origin = projectCoordinates(STREET_ORIGIN, camera, size);
  // The streets grow with the zoom, and return to their base size at each power of two.
  const streetScale = 2 ** (Math.log2(camera.scale) % 1) * 0.55;
  const circleCenter = circle && projectCoordinates(circle.center, camera, size);

  return (
    <svg width={size.width} height={size.height} aria-hidden>
      <pattern
        id={patternId}
        width={STREET_TILE_PX}
        height={STREET_TILE_PX}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-12) scale(${streetScale})`}
      >
        <path d={MINOR_STREETS} fill="none" stroke={palette.street} strokeWidth={1.5} />
        <path d={PARKS} fill={palette.park} />
        <path d={MAJOR_STREETS} fill="none" stroke={palette.street} strokeWidth={5} />
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <path d={buildWaterPath(camera, size)} fill={palette.water} />
      {circle && circleCenter && (
        <circle
          cx={circleCenter.x}
          cy={circleCenter.y}
          r={(circle.radiusMeters / METERS_PER_DEGREE) * camera.scale}
          fill={circle.fillColor}
          stroke={circle.strokeColor}
          strokeWidth={2}
        />
      )}
    </svg>
  );
}
