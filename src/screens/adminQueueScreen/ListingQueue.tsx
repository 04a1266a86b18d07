import type { ReactElement } from 'react';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { PagedList } from '@/components/lists/PagedList';
import type { ListingQueueName } from '@/services/apis/adminApi';
import type { QueueListing } from '@/services/apis/schema.generated';
import { useQueueListingsQuery } from '@/services/queries/adminQueries';

import { EmptyQueue } from './EmptyQueue';
import { QueueListingCard } from './QueueListingCard';

function getListingKey(listing: QueueListing): string {
  return listing.id;
}

function renderListing(listing: QueueListing): ReactElement {
  // The key closes an open sheet when the cell is recycled or the owner has edited the listing.
  return <QueueListingCard key={`${listing.id}:${listing.version}`} listing={listing} />;
}

export function ListingQueue({ queueName }: { queueName: ListingQueueName }): ReactElement {
  const listingsQuery = useQueueListingsQuery(queueName);

  return (
    <PagedList
      query={listingsQuery}
      renderItem={renderListing}
      getItemKey={getListingKey}
      skeleton={<CardsSkeleton />}
      emptyState={<EmptyQueue tab={queueName} />}
    />
  );
}
