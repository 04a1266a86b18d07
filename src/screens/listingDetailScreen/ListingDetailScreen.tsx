import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { Screen } from '@/components/layout/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/apis/apiError';
import { useListingQuery } from '@/services/queries/listingQueries';

import { ListingDetailContent } from './ListingDetailContent';
import { ListingDetailSkeleton } from './ListingDetailSkeleton';
import { UnavailableListing } from './UnavailableListing';

export function ListingDetailScreen({ route }: RootScreenProps<'ListingDetail'>): ReactElement {
  const isOnline = useIsOnline();
  const listingQuery = useListingQuery(route.params.listingId);
  const isHidden = hasErrorCode(listingQuery.error, 'LISTING_HIDDEN');
  // A link with a malformed listingId fails validation.
  const isGone = hasErrorCode(listingQuery.error, 'LISTING_NOT_FOUND', 'VALIDATION_FAILED');

  // Checked before the data, because the cache keeps a listing that has since become unavailable.
  if (isHidden || isGone) {
    return (
      <Screen isScrollable>
        <UnavailableListing reason={isHidden ? 'hidden' : 'gone'} />
      </Screen>
    );
  }
  if (listingQuery.isPending && isOnline) {
    return <ListingDetailSkeleton />;
  }
  if (!listingQuery.data) {
    return (
      <Screen isScrollable>
        <QueryFallback query={listingQuery} skeleton={null} />
      </Screen>
    );
  }
  return (
    <ListingDetailContent
      listing={listingQuery.data}
      notice={<StaleDataNotice query={listingQuery} />}
    />
  );
}
