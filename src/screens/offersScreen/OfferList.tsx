import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { OfferCard } from '@/components/offers/OfferCard';
import { OfferStatusBadge } from '@/components/offers/OfferStatusBadge';
import { OfferSummary } from '@/components/offers/OfferSummary';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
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

type OfferListProps = { direction: OfferDirection; header?: ReactNode };

export function OfferList({ direction, header }: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offersQuery = useOffersQuery({ direction, isGrouped: true });
  const isReceived = direction === 'received';

  return (
    <PagedList
      query={offersQuery}
      renderItem={renderOffer}
      getItemKey={getOfferId}
      header={header}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon={isReceived ? Inbox : Send}
          title={t(`offers.empty.${direction}.title`)}
          message={t(`offers.empty.${direction}.message`)}
          action={{
            label: t(`offers.empty.${direction}.action`),
            onPress: () =>
              isReceived
                ? navigation.navigate('CreateListing')
                : navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
          }}
        />
      }
    />
  );
}
