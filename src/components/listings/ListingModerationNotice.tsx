import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPublic } from '@/services/apis/schema.generated';

import { AppealButton } from './AppealButton';

type ListingModerationNoticeProps = { listing: ListingPublic };

/** Tells the owner where the listing stands in moderation. Renders nothing once it has passed. */
export function ListingModerationNotice({
  listing,
}: ListingModerationNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  if (listing.isWaitingForModerator) {
    return (
      <Notice
        tone="warning"
        icon={UserSearch}
        title={t('listingForm.moderation.waiting.title')}
        message={t('listingForm.moderation.waiting.message')}
      />
    );
  }
  if (listing.status === 'pending_review') {
    return (
      <Notice
        tone="warning"
        icon={Hourglass}
        title={t('listingForm.moderation.pending.title')}
        message={t('listingForm.moderation.pending.message')}
      />
    );
  }
  if (listing.status === 'rejected') {
    return (
      <View className="gap-2">
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('listingForm.moderation.rejected.title')}
          message={t(`listingForm.rejectionReasons.${listing.moderationReason ?? 'other'}`)}
        />
        {listing.canAppeal && <AppealButton listingId={listing.id} size="medium" />}
      </View>
    );
  }
  return null;
}
