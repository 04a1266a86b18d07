import { useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { ListingDraftRows } from '@/components/listings/ListingDraftRows';
import { PagedList } from '@/components/lists/PagedList';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingStatus } from '@/services/apis/schema.generated';
import { useOwnListingsQuery } from '@/services/queries/profileQueries';

import { OwnListingRow } from './OwnListingRow';
import { StatusChips } from './StatusChips';

export function OwnListingList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ListingStatus>();
  const listingsQuery = useOwnListingsQuery({ status });
  // Read from the unfiltered list, so that the chips stay while another status loads.
  const statusCounts = useOwnListingsQuery().data?.pages[0]?.statusCounts;

  const emptyState = status ? (
    <EmptyState
      isCompact
      title={t('profile.own.noListingsWithStatus')}
      action={{ label: t('profile.own.showAll'), onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      isCompact
      title={t('profile.own.noListingsTitle')}
      message={t('profile.own.noListingsMessage')}
      action={{
        label: t('navigation.listItem'),
        onPress: () => navigation.navigate('CreateListing'),
      }}
    />
  );

  return (
    <PagedList
      isGrouped
      query={listingsQuery}
      header={
        <>
          {header}
          <ListingDraftRows />
          {statusCounts && (
            <StatusChips statusCounts={statusCounts} value={status} onChange={setStatus} />
          )}
        </>
      }
      getItemKey={(listing) => listing.id}
      renderItem={(listing) => <OwnListingRow listing={listing} />}
      skeleton={<RowsSkeleton rowCount={3} />}
      emptyState={emptyState}
    />
  );
}
