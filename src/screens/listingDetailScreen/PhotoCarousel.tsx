import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselRef,
  type CarouselRenderItemInfo,
} from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VerticalGradient } from '@/components/layout/VerticalGradient';
import { Photo } from '@/components/media/Photo';
import { PhotoCounter } from '@/components/media/PhotoCounter';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useTheme } from '@/theme/useTheme';

type PhotoCarouselProps = { listing: ListingPublic; width: number; height: number };

const SCRIM_HEIGHT = 72;
/** A smaller horizontal movement leaves the gesture to the vertical scroll view. */
const SWIPE_THRESHOLD = 10;
/** How long the release velocity is projected forward to choose the next photo. */
const SNAP_MOMENTUM_SECONDS = 0.2;

export function PhotoCarousel({ listing, width, height }: PhotoCarouselProps): ReactElement {
  const { photoUrls } = listing;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const carouselRef = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function showPhoto(index: number): void {
    setActiveIndex(index);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  function renderPhoto({ item: url, index }: CarouselRenderItemInfo<string>): ReactElement {
    // Gesture Handler's Pressable is canceled by the carousel's pan, so a swipe is never a press.
    return (
      <Pressable
        role="button"
        tabIndex={index === activeIndex ? 0 : -1}
        accessibilityLabel={t('listing.detail.photo', {
          position: index + 1,
          total: photoUrls.length,
        })}
        onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
        style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.9 : 1 })}
      >
        <Photo
          url={url}
          placeholderUrl={index === 0 ? listing.thumbnailUrl : null}
          className="flex-1"
        />
      </Pressable>
    );
  }

  return (
    <View style={{ height }}>
      {photoUrls.length === 0 ? (
        <Photo url={null} className="flex-1" />
      ) : (
        <Carousel
          ref={carouselRef}
          data={photoUrls}
          renderItem={renderPhoto}
          loop={false}
          // The default mode returns to the same photo when a long drag ends without velocity.
          snapMode="nearest"
          snapMomentum={SNAP_MOMENTUM_SECONDS}
          scrollEnabled={photoUrls.length > 1}
          onConfigurePanGesture={(gesture) =>
            gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
          }
          onSnapToItem={setActiveIndex}
          style={{ width, height }}
        />
      )}
      <VerticalGradient color={colors.black} topOpacity={0.55} height={insets.top + SCRIM_HEIGHT} />
      <PhotoCounter
        index={activeIndex}
        photoCount={photoUrls.length}
        onIndexChange={showPhoto}
        className="absolute bottom-10 right-4"
      />
    </View>
  );
}
