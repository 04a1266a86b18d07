import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListingRow } from '@/components/listings/ListingRow';
import { ModeBadge } from '@/components/listings/ModeBadge';
import { PagedList } from '@/components/lists/PagedList';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useOffersQuery } from '@/services/queries/offerQueries';

import { PendingOfferCard } from './PendingOfferCard';

function getOfferId(offer: OfferPublic): string {
  return offer.id;
}

function renderOffer(offer: OfferPublic): ReactElement {
  return <PendingOfferCard offer={offer} />;
}

/** The pending offers on one of the user's listings, side by side. */
export function ListingOffersScreen({ route }: RootScreenProps<'ListingOffers'>): ReactElement {
  const { listingId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offersQuery = useOffersQuery({ direction: 'received', listingId, status: 'pending' });
  const firstOffer = offersQuery.data?.pages[0]?.items[0];
  const title = firstOffer
    ? t(`offers.summary.pendingCount.${firstOffer.mode}`, {
        count: firstOffer.competingOfferCount + 1,
      })
    : t('offers.title');

  return (
    <Screen title={title}>
      <PagedList
        query={offersQuery}
        renderItem={renderOffer}
        getItemKey={getOfferId}
        skeleton={<CardsSkeleton />}
        header={
          firstOffer && (
            <View className="-m-3">
              <ListingRow listing={firstOffer.listing}>
                <ModeBadge mode={firstOffer.mode} />
              </ListingRow>
            </View>
          )
        }
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t('offers.listingOffers.emptyTitle')}
            message={t('offers.listingOffers.emptyMessage')}
            action={{
              label: t('offers.listingOffers.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Offers' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
