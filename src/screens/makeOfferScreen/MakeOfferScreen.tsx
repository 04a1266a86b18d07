import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { OfferFormSkeleton } from '@/components/offers/OfferFormSkeleton';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useListingQuery } from '@/services/queries/listingQueries';

import { OfferForm } from './OfferForm';

export function MakeOfferScreen({ route }: RootScreenProps<'MakeOffer'>): ReactElement {
  const { listingId, offeredListingIds } = route.params;
  const { t } = useTranslation();
  const listingQuery = useListingQuery(listingId);

  if (!listingQuery.data) {
    return (
      <Screen title={t('offers.make.title.swap')} navigationIcon="close" isScrollable>
        <QueryFallback query={listingQuery} skeleton={<OfferFormSkeleton />} />
      </Screen>
    );
  }
  return (
    <OfferForm key={listingId} listing={listingQuery.data} preselectedIds={offeredListingIds} />
  );
}
