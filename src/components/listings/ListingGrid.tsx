import { useCallback, type ReactElement } from 'react';

import { PagedList, type PagedListProps } from '@/components/lists/PagedList';
import type { ListingCard as ListingCardData } from '@/services/apis/schema.generated';
import { useProfile } from '@/services/queries/profileQueries';

import { ListingCard } from './ListingCard';
import { ListingGridSkeleton } from './ListingGridSkeleton';

type ListingGridProps = Pick<
  PagedListProps<ListingCardData>,
  'ref' | 'query' | 'filterItem' | 'emptyState' | 'header' | 'footer' | 'offlineMessage'
>;

function getListingId(listing: ListingCardData): string {
  return listing.id;
}

export function ListingGrid(listProps: ListingGridProps): ReactElement {
  const viewerId = useProfile().id;

  const renderListing = useCallback(
    (listing: ListingCardData) => (
      <ListingCard listing={listing} isOwn={listing.ownerId === viewerId} />
    ),
    [viewerId],
  );

  return (
    <PagedList
      columnCount={2}
      getItemKey={getListingId}
      renderItem={renderListing}
      skeleton={<ListingGridSkeleton />}
      {...listProps}
    />
  );
}
