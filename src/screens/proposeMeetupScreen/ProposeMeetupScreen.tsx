import type { ReactElement } from 'react';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useMeetupQuery } from '@/services/queries/meetupQueries';
import { useOfferQuery } from '@/services/queries/offerQueries';

import { MeetupForm } from './MeetupForm';

export function ProposeMeetupScreen({ route }: RootScreenProps<'ProposeMeetup'>): ReactElement {
  const { t } = useTranslation();
  const offerQuery = useOfferQuery(route.params.offerId);
  const meetupQuery = useMeetupQuery(route.params.offerId);

  if (offerQuery.data !== undefined && meetupQuery.data !== undefined) {
    return <MeetupForm offer={offerQuery.data} meetup={meetupQuery.data} />;
  }
  return (
    <Screen isScrollable title={t('meetups.propose')} navigationIcon="close">
      <QueryFallback
        query={offerQuery.data === undefined ? offerQuery : meetupQuery}
        skeleton={<CardsSkeleton cardCount={1} />}
      />
    </Screen>
  );
}
