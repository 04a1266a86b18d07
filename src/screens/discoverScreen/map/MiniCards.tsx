import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { ListingRow } from '@/components/listings/ListingRow';
import { ModeBadge } from '@/components/listings/ModeBadge';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingCard } from '@/services/apis/schema.generated';
import { useProfile } from '@/services/queries/profileQueries';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';

type MiniCardsProps = { listings: ListingCard[]; mapWidth: number };

/** The visible part of the next card shows that the row can be swiped. */
const NEXT_CARD_PEEK = 24;

function MiniCard({ listing }: { listing: ListingCard }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const isOwn = useProfile().id === listing.ownerId;
  const distance = listing.distanceM !== null && formatDistance(listing.distanceM);
  const subtitle = [listing.areaName, isOwn ? t('listing.yours') : distance]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <ListingRow
        listing={listing}
        overline={<ModeBadge mode={listing.mode} />}
        subtitle={subtitle}
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      />
    </Card>
  );
}

export function MiniCards({ listings, mapWidth }: MiniCardsProps): ReactElement {
  const cardWidth = mapWidth - 2 * SCREEN_MARGIN - (listings.length > 1 ? NEXT_CARD_PEEK : 0);

  return (
    <FlatList
      horizontal
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <View style={{ width: cardWidth }}>
          <MiniCard listing={item} />
        </View>
      )}
      decelerationRate="fast"
      snapToInterval={cardWidth + CARD_GAP}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{
        alignItems: 'flex-end',
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_MARGIN,
      }}
    />
  );
}
