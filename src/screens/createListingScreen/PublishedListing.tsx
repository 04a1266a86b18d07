import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { AppealButton } from '@/components/listings/AppealButton';
import { ModeBadge } from '@/components/listings/ModeBadge';
import {
  getModerationMessageKey,
  getModerationStage,
  MODERATION_STAGE_ICONS,
  type ModerationStage,
} from '@/components/listings/moderationStage';
import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useListingQuery } from '@/services/queries/listingQueries';
import { cn } from '@/utils/cn';
import { playSuccessHaptic } from '@/utils/haptics';

type PublishedListingProps = { initialListing: ListingPublic; onListAnother: () => void };

const STAGE_STYLES = {
  pending: { color: 'warning', className: 'bg-warning-muted' },
  waiting: { color: 'warning', className: 'bg-warning-muted' },
  rejected: { color: 'danger', className: 'bg-danger-muted' },
  passed: { color: 'onPrimary', className: 'bg-primary' },
} as const;

function StageIcon({ stage }: { stage: ModerationStage }): ReactElement {
  const { color, className } = STAGE_STYLES[stage];

  return (
    <Animated.View entering={ZoomIn} style={{ position: 'absolute', top: -18, right: -18 }}>
      <View className={cn('rounded-full border-4 border-background p-3', className)}>
        <Icon icon={MODERATION_STAGE_ICONS[stage]} color={color} size={24} />
      </View>
    </Animated.View>
  );
}

/** Follows the new listing through moderation, whose verdict arrives as a socket event. */
export function PublishedListing({
  initialListing,
  onListAnother,
}: PublishedListingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const { data: listing = initialListing } = useListingQuery(initialListing.id);
  const stage = getModerationStage(listing);
  const stageTitle = t(`listingForm.moderation.${stage}.title`);
  const routeParams = { listingId: listing.id };

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(stageTitle);
  }, [stageTitle]);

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
      <View className="grow items-center justify-center gap-5 pt-5">
        <Animated.View entering={ZoomIn} style={{ width: isShortWindow ? '46%' : '56%' }}>
          <Card className="overflow-hidden">
            <Photo url={listing.thumbnailUrl} fadesIn={false} className="aspect-square w-full" />
            <ModeBadge mode={listing.mode} className="absolute left-2 top-2" />
            <AppText variant="label" numberOfLines={2} className="m-3">
              {listing.title}
            </AppText>
          </Card>
          <StageIcon key={stage} stage={stage} />
        </Animated.View>
        <View className="gap-2 px-2">
          <AppText variant="title" className="text-center">
            {stageTitle}
          </AppText>
          <AppText color="muted" className="text-center">
            {t(getModerationMessageKey(listing))}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}
