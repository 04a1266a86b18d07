import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { AppealButton } from '@/components/listings/AppealButton';
import { ModeBadge } from '@/components/listings/ModeBadge';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useListingQuery } from '@/services/queries/listingQueries';
import { playSuccessHaptic } from '@/utils/haptics';

type PublishedListingProps = { initialListing: ListingPublic; onListAnother: () => void };

function getModerationStage(listing: ListingPublic): 'waiting' | 'pending' | 'rejected' | 'passed' {
  if (listing.isWaitingForModerator) return 'waiting';
  if (listing.status === 'pending_review') return 'pending';
  return listing.status === 'rejected' ? 'rejected' : 'passed';
}

/** Follows the new listing through moderation, whose verdict arrives as a socket event. */
export function PublishedListing({
  initialListing,
  onListAnother,
}: PublishedListingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: listing = initialListing } = useListingQuery(initialListing.id);
  const stage = getModerationStage(listing);
  const routeParams = { listingId: listing.id };

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  const rejectedActions = (
    <>
      <Button
        label={t('common.edit')}
        icon={Pencil}
        onPress={() => navigation.navigate('EditListing', routeParams)}
      />
      {listing.canAppeal && <AppealButton listingId={listing.id} />}
    </>
  );
  const submittedActions = (
    <>
      <Button
        label={t('listingForm.published.listAnother')}
        icon={Camera}
        onPress={onListAnother}
      />
      <Button
        label={t('listingForm.published.view')}
        variant="secondary"
        onPress={() => navigation.replace('ListingDetail', routeParams)}
      />
    </>
  );

  return (
    <Screen
      navigationIcon="close"
      isScrollable
      footer={stage === 'rejected' ? rejectedActions : submittedActions}
    >
      <View className="grow items-center justify-center gap-6">
        <Animated.View entering={ZoomIn} style={{ width: '56%' }}>
          <Card className="overflow-hidden">
            <Photo url={listing.thumbnailUrl} className="aspect-square w-full" />
            <ModeBadge mode={listing.mode} className="absolute left-2 top-2" />
            <AppText variant="label" numberOfLines={2} className="m-3">
              {listing.title}
            </AppText>
          </Card>
        </Animated.View>
        <View aria-live="polite" className="gap-2 px-2">
          <AppText
            variant="title"
            color={stage === 'rejected' ? 'danger' : 'foreground'}
            className="text-center"
          >
            {t(`listingForm.moderation.${stage}.title`)}
          </AppText>
          <AppText color="muted" className="text-center">
            {stage === 'rejected'
              ? t(`listingForm.rejectionReasons.${listing.moderationReason ?? 'other'}`)
              : t(`listingForm.moderation.${stage}.message`)}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}
