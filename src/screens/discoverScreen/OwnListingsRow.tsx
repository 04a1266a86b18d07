import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Card } from '@/components/layout/Card';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingCard } from '@/services/apis/schema.generated';

export function OwnListingsRow({ listings }: { listings: ListingCard[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card className="flex-row items-center gap-3 py-1.5 pl-3.5">
      <View>
        <AppText variant="captionStrong">{t('discover.ownListings.title')}</AppText>
        <AppText variant="caption" color="muted">
          {t('discover.ownListings.count', { count: listings.length })}
        </AppText>
      </View>
      <FlatList
        horizontal
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item: listing }) => (
          <PressableSurface
            accessibilityLabel={`${listing.title}, ${t('listing.yours')}`}
            onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}
          >
            <Photo url={listing.thumbnailUrl} className="h-11 w-11 rounded-[14px]" />
          </PressableSurface>
        )}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', gap: 6, paddingRight: 6 }}
      />
    </Card>
  );
}
