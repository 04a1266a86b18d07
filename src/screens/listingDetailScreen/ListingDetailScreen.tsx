import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ApiError } from '@/services/apis/apiError';
import { useListingQuery } from '@/services/queries/listingQueries';

import { ListingDetailContent } from './ListingDetailContent';
import { ListingDetailSkeleton } from './ListingDetailSkeleton';

/** A link with a malformed id gets 422, and leads nowhere just as a 404 does. */
function isListingMissing(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 422);
}

export function ListingDetailScreen({ route }: RootScreenProps<'ListingDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listingQuery = useListingQuery(route.params.listingId);

  // Checked before the data, because the cache still holds a listing that has since been hidden.
  if (isListingMissing(listingQuery.error)) {
    return (
      <Screen isScrollable>
        <EmptyState
          icon={PackageOpen}
          title={t('listing.detail.notFoundTitle')}
          message={t('listing.detail.notFoundMessage')}
          action={{
            label: t('listing.detail.browseNearby'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      </Screen>
    );
  }
  if (!listingQuery.data) {
    return (
      <Screen isScrollable>
        <QueryFallback query={listingQuery} skeleton={<ListingDetailSkeleton />} />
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
