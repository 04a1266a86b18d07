import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Card } from '@/components/layout/Card';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import type { Translate } from '@/i18n/translate';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type {
  ListingCard as ListingCardData,
  ListingStatus,
} from '@/services/apis/schema.generated';

import { ModeBadge } from './ModeBadge';

type ListingCardProps = { listing: ListingCardData; isOwn: boolean };

function getStatusLabel(status: ListingStatus, t: Translate): string | null {
  if (status === 'active') return null;
  if (status === 'completed') return t('favorites.unavailable.gone.badge');
  return t(`listing.statuses.${status}`);
}

export const ListingCard = memo(function ListingCard({
  listing,
  isOwn,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();

  const category = t(`listing.categories.${listing.category}`);
  const distance = isOwn || listing.distanceM === null ? null : formatDistance(listing.distanceM);
  const status = getStatusLabel(listing.status, t);
  const ownership = isOwn ? t('listing.yours') : null;
  const mode = t(`listing.modes.${listing.mode}`);
  const labelParts = [listing.title, category, distance, status, mode, ownership];

  return (
    <View className="grow">
      <Card
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}
        className="grow"
      >
        <Photo url={listing.thumbnailUrl} className="aspect-[8/7] w-full" />
        <View className="grow justify-between gap-0.5 p-2.5">
          <AppText variant="label" numberOfLines={2}>
            {listing.title}
          </AppText>
          <View className="flex-row flex-wrap gap-x-1">
            <AppText variant="micro" weight="medium" color="muted" className="shrink">
              {category}
            </AppText>
            <AppText variant="micro" color="primary" className="ml-auto">
              {distance}
            </AppText>
          </View>
        </View>
      </Card>
      <View pointerEvents="none" className="absolute inset-x-px top-px aspect-[8/7]">
        {status && (
          <View className="absolute inset-0 items-center justify-center rounded-t-card bg-surface/60">
            <Badge label={status} tone="overlay" />
          </View>
        )}
        {/* The card's label already names the mode and the ownership. */}
        <View aria-hidden className="absolute inset-0 justify-between px-2 pb-2 pt-2.5">
          <ModeBadge mode={listing.mode} />
          {ownership && <Badge label={ownership} tone="overlay" />}
        </View>
      </View>
      {!isOwn && (
        <FavoriteButton
          listingId={listing.id}
          isFavorite={listing.isFavorite}
          size="small"
          className="absolute right-0.5 top-0.5"
        />
      )}
    </View>
  );
});
