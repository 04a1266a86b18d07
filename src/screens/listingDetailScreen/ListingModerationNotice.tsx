import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { AppealButton } from '@/components/listings/AppealButton';
import {
  getModerationMessageKey,
  getModerationStage,
  MODERATION_STAGE_ICONS,
} from '@/components/listings/moderationStage';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPublic } from '@/services/apis/schema.generated';

type ListingModerationNoticeProps = { listing: ListingPublic };

/** Tells the owner where the listing stands in moderation. Renders nothing once it has passed. */
export function ListingModerationNotice({
  listing,
}: ListingModerationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const stage = getModerationStage(listing);

  if (stage === 'passed') return null;

  return (
    <View className="gap-2">
      <Notice
        tone={stage === 'rejected' ? 'danger' : 'warning'}
        icon={MODERATION_STAGE_ICONS[stage]}
        title={t(`listingForm.moderation.${stage}.title`)}
        message={t(getModerationMessageKey(listing))}
      />
      {stage === 'rejected' && listing.canAppeal && (
        <AppealButton listingId={listing.id} size="medium" />
      )}
    </View>
  );
}
