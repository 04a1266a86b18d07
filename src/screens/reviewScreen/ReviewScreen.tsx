import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { QueryView } from '@/components/feedback/QueryView';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Screen } from '@/components/layout/Screen';
import { Stars } from '@/components/ratings/Stars';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useOfferQuery } from '@/services/queries/offerQueries';
import { getFirstName } from '@/utils/users';

import { CompletionSummary } from './CompletionSummary';
import { ReviewForm } from './ReviewForm';

function ReviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="items-center gap-5">
      <Skeleton className="h-[120px] w-64 rounded-card" />
      <Skeleton className="h-6 w-1/2 rounded-full" />
      <Skeleton className="h-11 w-3/4 rounded-full" />
      <Skeleton className="h-28 w-full rounded-input" />
    </SkeletonGroup>
  );
}

/** Replaces the form once the review is sent or can no longer be written. */
function ReviewOutcome({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();

  if (offer.ownReviewStars === null) {
    return (
      <AppText color="muted" className="text-center">
        {t('reviews.closed')}
      </AppText>
    );
  }
  return (
    <View className="mt-2 items-center gap-3">
      <AppText variant="heading" className="text-center">
        {t('reviews.alreadyReviewed', { name: getFirstName(offer.counterpart, t) })}
      </AppText>
      <Stars value={offer.ownReviewStars} size={32} />
    </View>
  );
}

export function ReviewScreen({ route }: RootScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offerQuery = useOfferQuery(route.params.offerId);

  if (offerQuery.data?.canReview) return <ReviewForm offer={offerQuery.data} />;

  return (
    <Screen
      navigationIcon="close"
      isScrollable
      footer={offerQuery.data && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryView query={offerQuery} skeleton={<ReviewSkeleton />}>
        {(offer) => (
          <>
            <CompletionSummary offer={offer} />
            <ReviewOutcome offer={offer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
