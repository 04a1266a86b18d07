import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { MODE_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';

import { ListingModerationNotice } from './ListingModerationNotice';

/** What needs the owner's attention: moderation, pending offers or an accepted offer. */
export function OwnerNotices({ listing }: { listing: ListingPublic }): ReactElement {
  const { id: listingId, mode, pendingOfferCount, viewerOffer } = listing;
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  return (
    <>
      <ListingModerationNotice listing={listing} />
      {pendingOfferCount > 0 && (
        <Notice
          icon={MODE_ICONS[mode]}
          message={t(`listing.detail.pendingOffers.${mode}`, { count: pendingOfferCount })}
          onPress={() => navigate('ListingOffers', { listingId })}
        />
      )}
      {viewerOffer && <Notice icon={Info} message={t('listing.detail.reservedByOwner')} />}
    </>
  );
}
