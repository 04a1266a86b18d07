import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useOfferQuery } from '@/services/queries/offerQueries';

import { CancelReasonSheet } from './CancelReasonSheet';
import { OfferActions } from './OfferActions';
import { getReceivedItems, hasAnyoneConfirmed } from './offerDetails';
import { OfferItemsSheet } from './OfferItemsSheet';
import { OfferPhotos } from './OfferPhotos';
import { OfferProgress } from './OfferProgress';
import { OfferStatusBadge } from './OfferStatusBadge';
import { summarizeTitles } from './offerTexts';

/** The offer's status and actions, above its chat. */
export function OfferBanner({ offerId }: { offerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: offer, isError, isPaused, refetch } = useOfferQuery(offerId);

  if (offer) return <LoadedBanner key={offer.id} offer={offer} />;
  // The chat already says that the phone is offline.
  if (isPaused) return null;
  if (isError) {
    return (
      <Notice
        tone="danger"
        message={t('offers.details.loadError')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Card className="flex-row items-center gap-3 p-3">
        <Skeleton className="h-11 w-11 rounded-xl" />
        <Skeleton className="h-4 w-1/2 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}

function LoadedBanner({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'items' | 'cancel' | null>(null);
  const isAccepted = offer.status === 'accepted';
  const namedItems = offer.mode === 'swap' ? getReceivedItems(offer) : [offer.listing];
  const mayHaveStalled = offer.isHandoverOverdue || hasAnyoneConfirmed(offer);

  function reportCounterpart(): void {
    setOpenSheet(null);
    navigation.navigate('Report', { targetType: 'user', targetId: offer.counterpart.id });
  }

  const cancelAndReportButtons = isAccepted && (
    <View className="flex-row gap-2">
      <Button
        label={t(`offers.actions.cancel.${offer.mode}`)}
        variant="dangerOutline"
        size="medium"
        onPress={() => setOpenSheet('cancel')}
        className="flex-auto"
      />
      <Button
        label={t('offers.actions.report')}
        variant="secondary"
        size="medium"
        onPress={reportCounterpart}
        className="flex-auto"
      />
    </View>
  );

  return (
    <>
      <Card className="gap-2.5 p-3">
        <PressableSurface
          isLabeledByContent
          accessibilityHint={t('offers.details.hint')}
          onPress={() => setOpenSheet('items')}
          className="-mr-1.5 flex-row items-center"
        >
          <OfferPhotos offer={offer} size="small" />
          <View className="ml-2 flex-1 gap-0.5">
            <AppText variant="captionStrong" numberOfLines={1}>
              {summarizeTitles(namedItems, t)}
            </AppText>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <OfferStatusBadge status={offer.status} />
              <OfferProgress offer={offer} />
            </View>
          </View>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </PressableSurface>
        <OfferActions offer={offer} />
        {mayHaveStalled && cancelAndReportButtons}
      </Card>
      <OfferItemsSheet
        offer={offer}
        isVisible={openSheet === 'items'}
        onClose={() => setOpenSheet(null)}
        footer={cancelAndReportButtons}
      />
      <CancelReasonSheet
        offer={offer}
        isVisible={isAccepted && openSheet === 'cancel'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
