import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import {
  fetchMapResults,
  fetchNearbyListings,
  type MapSearchParams,
  type SearchParams,
} from '@/services/apis/discoveryApi';
import { fetchListing } from '@/services/apis/listingsApi';
import type { ListingCard, ListingPublic, MapResults } from '@/services/apis/schema.generated';
import { useDiscoverStore } from '@/store/discoverStore';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

/** Each pan has its own key, so map results are dropped soon after they leave the screen. */
const MAP_RESULTS_GC_TIME_MS = 60_000;

export function useNearbyListingsQuery(params: SearchParams): PagedQueryResult<ListingCard> {
  const isOnline = useIsOnline();

  return usePagedQuery({
    queryKey: queryKeys.listings.discover(params),
    fetchPage: (page, signal) => fetchNearbyListings(params, page, signal),
    // The previous cards stay while new filters load. A previous empty result, or any result
    // while offline, would be mistaken for the answer to the new filters.
    placeholderData: (previousData) =>
      isOnline && previousData?.pages[0]?.items.length ? previousData : undefined,
  });
}

export function useMapResultsQuery(params: MapSearchParams): UseQueryResult<MapResults> {
  return useQuery({
    queryKey: queryKeys.listings.map(params),
    queryFn: ({ signal }) => fetchMapResults(params, signal),
    placeholderData: keepPreviousData,
    gcTime: MAP_RESULTS_GC_TIME_MS,
    meta: { isPersisted: false },
  });
}

/** The listing's distance is measured from the area that Discover shows. */
export function useListingQuery(listingId: string): UseQueryResult<ListingPublic> {
  const origin = useDiscoverStore((state) => state.areaOverride?.area);

  return useQuery({
    queryKey: queryKeys.listings.detail(listingId),
    queryFn: () => fetchListing(listingId, origin),
    // The status and the origin may have changed since the listing was last opened.
    refetchOnMount: 'always',
  });
}
