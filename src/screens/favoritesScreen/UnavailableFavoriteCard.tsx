import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { CATEGORY_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import type { FavoritePublic } from '@/services/apis/schema.generated';

/** A favorite whose listing is not published. The server withholds its title and photo. */
export function UnavailableFavoriteCard({ favorite }: { favorite: FavoritePublic }): ReactElement {
  const { t } = useTranslation();
  const availability = favorite.availability === 'hidden' ? 'hidden' : 'gone';

  return (
    <Card className="grow">
      <View className="aspect-[8/7] w-full items-center justify-center gap-2 bg-surface-muted px-2 pt-4">
        <Icon icon={CATEGORY_ICONS[favorite.category]} color="muted" size={28} />
        <Badge label={t(`favorites.unavailable.${availability}.badge`)} tone="overlay" />
      </View>
      <View className="grow justify-between gap-0.5 p-2.5">
        <AppText variant="label" color="muted">
          {t(`favorites.unavailable.${availability}.title`)}
        </AppText>
        <AppText variant="micro" weight="medium" color="muted">
          {t(`listing.categories.${favorite.category}`)}
        </AppText>
      </View>
      <FavoriteButton
        listingId={favorite.id}
        isFavorite
        size="small"
        className="absolute right-0 top-0"
      />
    </Card>
  );
}
