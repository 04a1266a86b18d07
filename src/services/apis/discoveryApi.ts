import type { Coordinates } from '@/services/device';
import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type { ListingCard, ListingPublic, MapResults, operations } from './schema.generated';

export type SearchParams = Omit<operations['search_listings']['parameters']['query'], 'page'>;
export type MapSearchParams = operations['search_map']['parameters']['query'];

export async function fetchNearbyListings(
  params: SearchParams,
  page: number,
  signal: AbortSignal,
): Promise<Page<ListingCard>> {
  const { data } = await apiClient.get<Page<ListingCard>>('/listings', {
    params: { ...params, page },
    signal,
  });
  return data;
}

export async function fetchMapResults(
  params: MapSearchParams,
  signal: AbortSignal,
): Promise<MapResults> {
  const { data } = await apiClient.get<MapResults>('/listings/map', { params, signal });
  return data;
}

/** The distance is measured from `origin`, or from the user's home without one. */
export async function fetchListing(
  listingId: string,
  origin: Coordinates | undefined,
): Promise<ListingPublic> {
  const { data } = await apiClient.get<ListingPublic>(`/listings/${listingId}`, {
    params: { lat: origin?.lat, lng: origin?.lng },
  });
  return data;
}
