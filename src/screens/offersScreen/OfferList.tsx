import type { ReactElement, ReactNode } from 'react';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { PagedList } from '@/components/lists/PagedList';
import { OfferCard } from '@/components/offers/OfferCard';
import { OfferStatusBadge } from '@/components/offers/OfferStatusBadge';
import { OfferSummary } from '@/components/offers/OfferSummary';
import type { OfferDirection, OfferPublic } from '@/services/apis/schema.generated';
import { useOffersQuery } from '@/services/queries/offerQueries';

import { OfferGroupCard } from './OfferGroupCard';

function getOfferId(offer: OfferPublic): string {
  return offer.id;
}

function renderOffer(offer: OfferPublic): ReactElement {
  if (offer.competingOfferCount > 0) return <OfferGroupCard newestOffer={offer} />;

  return (
    <OfferCard offer={offer} accessory={<OfferStatusBadge status={offer.status} />}>
      <OfferSummary offer={offer} />
    </OfferCard>
  );
}

type OfferListProps = { direction: OfferDirection; header: ReactNode; emptyState: ReactNode };

export function OfferList({ direction, ...listProps }: OfferListProps): ReactElement {
  const offersQuery = useOffersQuery({ direction, isGrouped: true });

  return (
    <PagedList
      {...listProps}
      query={offersQuery}
      renderItem={renderOffer}
      getItemKey={getOfferId}
      skeleton={<CardsSkeleton />}
    />
  );
}
