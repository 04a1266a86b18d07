import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
import type { ListingCard, MapResults, operations } from './schema.generated';

export type SearchParams = Omit<operations['search_listings']['parameters']['query'], 'page'>;
export type MapSearchParams = operations['search_map']['parameters']['query'];

export function fetchNearbyListings(
  params: SearchParams,
  page: number,
  signal: AbortSignal,
): Promise<Page<ListingCard>> {
  return fetchPage('/listings', { ...params, page }, signal);
}

export async function fetchMapResults(
  params: MapSearchParams,
  signal: AbortSignal,
): Promise<MapResults> {
  const { data } = await apiClient.get<MapResults>('/listings/map', { params, signal });
  return data;
}
