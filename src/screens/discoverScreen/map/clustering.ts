import Supercluster, { type PointFeature } from 'supercluster';

import type { ListingCard, MapResults } from '@/services/apis/schema.generated';
import type { Coordinates } from '@/services/device';

import { TILE_SIZE } from './regions';

/** What one marker stands for. */
export type PinGroup = {
  id: string;
  coordinates: Coordinates;
  count: number;
  /** Nearest first. Empty when the server sent only counts. */
  listings: ListingCard[];
  /** How many levels to zoom in to split the group, or null when zooming would not split it. */
  zoomLevelsToSplit: number | null;
};

type PointProperties = { count: number; listing?: ListingCard };

/** Markers closer than this many points would overlap. */
const CLUSTER_RADIUS = 58;
const MAX_ZOOM = 17;
/** The server's clusters have no known extent, so a tap zooms in by a fixed amount. */
const SERVER_CLUSTER_ZOOM_STEP = 2;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

function createPoint(
  { lat, lng }: Coordinates,
  properties: PointProperties,
): PointFeature<PointProperties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

/** Merges the pins, or the server's clusters, that would overlap at `zoom`. */
export function groupPins({ pins, clusters }: MapResults, zoom: number): PinGroup[] {
  const zoomLevel = Math.min(Math.floor(zoom), MAX_ZOOM);
  const index = new Supercluster<PointProperties>({
    // Supercluster knows only whole zoom levels, so the radius absorbs the fraction.
    radius: CLUSTER_RADIUS / 2 ** (zoom - zoomLevel),
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load([
    ...pins.map((listing) => createPoint(listing, { count: 1, listing })),
    ...clusters.map((cluster) => createPoint(cluster, { count: cluster.count })),
  ]);

  return index.getClusters(WORLD_BOUNDS, zoomLevel).map((feature) => {
    const [lng = 0, lat = 0] = feature.geometry.coordinates;
    const clusterId = 'cluster_id' in feature.properties ? feature.properties.cluster_id : null;
    const points =
      clusterId === null
        ? [feature.properties as PointProperties]
        : index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
    const listings = points
      .flatMap((point) => point.listing ?? [])
      .sort((first, second) => pins.indexOf(first) - pins.indexOf(second));

    let expansionZoom = clusterId === null ? Infinity : index.getClusterExpansionZoom(clusterId);
    if (listings.length === 0) expansionZoom = zoomLevel + SERVER_CLUSTER_ZOOM_STEP;

    return {
      id: listings[0]?.id ?? `${lat},${lng}`,
      coordinates: { lat, lng },
      count: points.reduce((sum, point) => sum + point.count, 0),
      listings,
      zoomLevelsToSplit: expansionZoom <= MAX_ZOOM ? expansionZoom - zoomLevel : null,
    };
  });
}
