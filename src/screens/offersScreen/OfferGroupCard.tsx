import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';
import { Card } from '@/components/layout/Card';
import { ListingRow } from '@/components/listings/ListingRow';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { getFirstName } from '@/utils/users';

/** Stands for all the pending offers on one listing. */
export function OfferGroupCard({ newestOffer }: { newestOffer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatShortRelativeTime } = useFormatters();
  const navigation = useAppNavigation();
  const { listing, mode, counterpart, createdAt, competingOfferCount } = newestOffer;

  return (
    <Card>
      <ListingRow
        listing={listing}
        subtitle={t('offers.summary.latestFrom', {
          name: getFirstName(counterpart, t),
          age: formatShortRelativeTime(createdAt),
        })}
        onPress={() => navigation.navigate('ListingOffers', { listingId: listing.id })}
      >
        <Badge
          tone="warning"
          label={t(`offers.summary.pendingCount.${mode}`, { count: competingOfferCount + 1 })}
        />
      </ListingRow>
    </Card>
  );
}
