import type { ReactElement } from 'react';

import type { ListingQueueName } from '@/services/apis/adminApi';
import type { QueueListing } from '@/services/apis/schema.generated';
import { useQueueListingsQuery } from '@/services/queries/adminQueries';

import { QueueList } from './QueueList';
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
    <QueueList
      tab={queueName}
      query={listingsQuery}
      renderItem={renderListing}
      getItemKey={getListingKey}
    />
  );
}
