import { useCallback, useEffect } from 'react';

import type { ListingCard } from '@/services/apis/schema.generated';
import { useProfile } from '@/services/queries/profileQueries';
import type { PagedQueryResult } from '@/services/queries/usePagedQuery';
import { getUniqueItems } from '@/utils/pagination';

type ListingPartition = {
  rowListings: ListingCard[];
  isGridListing: (listing: ListingCard) => boolean;
};

/**
 * The user's own listings are nearest and would fill the top of the grid, so they move to a row
 * above it. They stay in the grid while no other listing is loaded.
 */
export function useListingPartition(query: PagedQueryResult<ListingCard>): ListingPartition {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const viewerId = useProfile().id;
  const listings = getUniqueItems(data, (listing) => listing.id);
  const ownListings = listings.filter((listing) => listing.ownerId === viewerId);
  const hasOtherListings = listings.length > ownListings.length;

  const shouldFetchNextPage = !hasOtherListings && hasNextPage && !isFetching && !isError;
  const pageCount = data?.pages.length;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, pageCount, fetchNextPage]);

  const isGridListing = useCallback(
    (listing: ListingCard) => !hasOtherListings || listing.ownerId !== viewerId,
    [hasOtherListings, viewerId],
  );

  return { rowListings: hasOtherListings ? ownListings : [], isGridListing };
}
