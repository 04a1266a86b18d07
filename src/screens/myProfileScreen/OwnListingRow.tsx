import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingRow } from '@/components/listings/ListingRow';
import { ListingStatusBadge } from '@/components/listings/ListingStatusBadge';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OwnListing } from '@/services/apis/schema.generated';

export function OwnListingRow({ listing }: { listing: OwnListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mode, status, isWaitingForModerator, moderationReason, pendingOfferCount } = listing;

  return (
    <ListingRow
      listing={listing}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <ListingStatusBadge status={status} isWaitingForModerator={isWaitingForModerator} />
        {pendingOfferCount > 0 && (
          <AppText variant="caption" color="muted">
            {t(`profile.pendingOffers.${mode}`, { count: pendingOfferCount })}
          </AppText>
        )}
      </View>
      {moderationReason && !isWaitingForModerator && (
        <AppText variant="caption" color="danger">
          {t(`listingForm.rejectionReasons.${moderationReason}`)}
        </AppText>
      )}
    </ListingRow>
  );
}
