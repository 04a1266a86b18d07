import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useMeetupQuery } from '@/services/queries/meetupQueries';
import { useOfferQuery } from '@/services/queries/offerQueries';

import { MeetupForm } from './MeetupForm';

const FIELD_COUNT = 3;

function MeetupFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-24 rounded-card" />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-3.5 w-16 rounded-full" />
          <Skeleton className="h-[52px] rounded-input" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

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
        skeleton={<MeetupFormSkeleton />}
      />
    </Screen>
  );
}
