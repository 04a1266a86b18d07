import type { ReactElement } from 'react';

import { OfferCard } from '@/components/offers/OfferCard';
import { OfferSummary } from '@/components/offers/OfferSummary';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import type { OfferPublic } from '@/services/apis/schema.generated';

export function PendingOfferCard({ offer }: { offer: OfferPublic }): ReactElement {
  const { formatShortRelativeTime } = useFormatters();

  return (
    <OfferCard
      offer={offer}
      accessory={
        <AppText variant="caption" color="muted">
          {formatShortRelativeTime(offer.createdAt)}
        </AppText>
      }
    >
      {offer.mode === 'swap' && <OfferSummary offer={offer} />}
      {offer.message ? <AppText numberOfLines={4}>{offer.message}</AppText> : null}
    </OfferCard>
  );
}
