import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomActionBar } from '@/components/layout/BottomActionBar';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { RADII } from '@/theme/tokens';

import { DetailHeader } from './DetailHeader';
import { ListingFacts } from './ListingFacts';
import { ListingOwnerActions } from './ListingOwnerActions';
import { OwnerCard } from './OwnerCard';
import { OwnerNotices } from './OwnerNotices';
import { PhotoCarousel } from './PhotoCarousel';
import { usePhotoLayout } from './usePhotoLayout';
import { ViewerAction } from './ViewerAction';

type ListingDetailContentProps = {
  listing: ListingPublic;
  /** Shown above the listing's text. */
  notice: ReactNode;
};

const HEADER_HEIGHT = 64;

export function ListingDetailContent({ listing, notice }: ListingDetailContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height: photoHeight, onLayout } = usePhotoLayout();
  const [isHeaderOverPhoto, setIsHeaderOverPhoto] = useState(true);
  const photoScrollRange = photoHeight - RADII.sheet - insets.top - HEADER_HEIGHT;

  return (
    <View className="flex-1 bg-background" onLayout={onLayout}>
      <DetailHeader listing={listing} isOverPhoto={isHeaderOverPhoto} />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOverPhoto(nativeEvent.contentOffset.y < photoScrollRange)
        }
      >
        <PhotoCarousel
          // An edit that changes the photos returns to the first one.
          key={listing.photoUrls.join()}
          listing={listing}
          width={width}
          height={photoHeight}
        />
        <View
          className="gap-4 rounded-t-sheet bg-background px-4 py-5"
          style={{ marginTop: -RADII.sheet }}
        >
          {notice}
          {listing.isOwn && <OwnerNotices listing={listing} />}
          <ListingFacts listing={listing} />
          {!listing.isOwn && <OwnerCard owner={listing.owner} />}
        </View>
      </ScrollView>
      <BottomActionBar>
        {listing.isOwn ? (
          <ListingOwnerActions listing={listing} />
        ) : (
          <ViewerAction listing={listing} />
        )}
      </BottomActionBar>
    </View>
  );
}
