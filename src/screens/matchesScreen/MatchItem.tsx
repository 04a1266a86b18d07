import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingSummary } from '@/services/apis/schema.generated';

type MatchItemProps = { listing: ListingSummary; caption: string };

export function MatchItem({ listing, caption }: MatchItemProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <PressableSurface
      isLabeledByContent
      onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}
      className="flex-1 gap-2.5"
    >
      <Photo url={listing.thumbnailUrl} className="aspect-square w-full rounded-input" />
      <View>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
        <AppText variant="captionStrong" numberOfLines={2}>
          {listing.title}
        </AppText>
      </View>
    </PressableSurface>
  );
}
