import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { getCandidates } from '@/components/offers/CandidateGrid';
import { OfferFormSkeleton } from '@/components/offers/OfferFormSkeleton';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCounterOfferCandidatesQuery, useOfferQuery } from '@/services/queries/offerQueries';
import { getFirstName } from '@/utils/users';

import { CounterOfferForm } from './CounterOfferForm';

export function CounterOfferScreen({ route }: RootScreenProps<'CounterOffer'>): ReactElement {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offerQuery = useOfferQuery(offerId);
  const candidatesQuery = useCounterOfferCandidatesQuery(offerId);
  const hasNoCandidates = candidatesQuery.isSuccess && getCandidates(candidatesQuery).length === 0;

  if (offerQuery.data && !hasNoCandidates) {
    return <CounterOfferForm offer={offerQuery.data} candidatesQuery={candidatesQuery} />;
  }
  return (
    <Screen title={t('offers.actions.counter')} navigationIcon="close" isScrollable>
      <QueryView query={offerQuery} skeleton={<OfferFormSkeleton />}>
        {(offer) => (
          <EmptyState
            icon={PackageSearch}
            title={t('offers.counter.emptyTitle')}
            message={t('offers.counter.emptyMessage', {
              name: getFirstName(offer.counterpart, t),
            })}
            action={{ label: t('offers.counter.emptyAction'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
