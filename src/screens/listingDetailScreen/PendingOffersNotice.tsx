import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { MODE_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';

export function PendingOffersNotice({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Notice
      icon={MODE_ICONS[listing.mode]}
      message={t(`listing.detail.pendingOffers.${listing.mode}`, {
        count: listing.pendingOfferCount,
      })}
      onPress={() => navigation.navigate('ListingOffers', { listingId: listing.id })}
    />
  );
}
