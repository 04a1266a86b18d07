import type { ReactElement } from 'react';

import { OfferCard } from '@/components/offers/OfferCard';
import { OfferSummary } from '@/components/offers/OfferSummary';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';

export function PendingOfferCard({ offer }: { offer: OfferPublic }): ReactElement {
  const { formatShortRelativeTime } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <OfferCard
      offer={offer}
      // Accepting declines all the others, so there is no list left to go back to.
      onAccepted={() => navigation.replace('Chat', { conversationId: offer.conversationId })}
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
