import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { Chip } from '@/components/inputs/Chip';
import { ListingStatusBadge } from '@/components/listings/ListingStatusBadge';
import { ModeBadge } from '@/components/listings/ModeBadge';
import { getModerationStage } from '@/components/listings/moderationStage';
import { AppText } from '@/components/text/AppText';
import { Hint } from '@/components/text/Hint';
import { CATEGORY_ICONS } from '@/constants/listings';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPublic } from '@/services/apis/schema.generated';

/** In the large size, a longer title would push the description off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 44;

export function ListingFacts({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRelativeTime } = useFormatters();
  const distance =
    !listing.isOwn &&
    listing.distanceM !== null &&
    t('listing.detail.distance', { distance: formatDistance(listing.distanceM) });
  const locationParts = [listing.areaName, distance, formatRelativeTime(listing.createdAt)];
  const hasModerationNotice = listing.isOwn && getModerationStage(listing) !== 'passed';
  const showsStatus = listing.status !== 'active' && !hasModerationNotice;
  const titleVariant = listing.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {showsStatus && <ListingStatusBadge status={listing.status} />}
        <ModeBadge mode={listing.mode} />
        <Badge label={t(`listing.detail.conditions.${listing.condition}`)} />
        <Badge label={t(`listing.categories.${listing.category}`)} tone="neutral" />
      </View>
      <View className="gap-1">
        <AppText variant={titleVariant} weight="extrabold">
          {listing.title}
        </AppText>
        <Hint icon={MapPin} text={locationParts.filter(Boolean).join(' · ')} />
      </View>
      {listing.description !== '' && <AppText selectable>{listing.description}</AppText>}
      {listing.desiredCategories.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <AppText variant="captionStrong">{t('listing.detail.desiredCategories')}</AppText>
          {listing.desiredCategories.map((category) => (
            <Chip
              key={category}
              label={t(`listing.categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
            />
          ))}
        </View>
      )}
    </View>
  );
}
