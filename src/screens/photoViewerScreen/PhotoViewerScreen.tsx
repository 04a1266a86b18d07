import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { RoundButton } from '@/components/buttons/RoundButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { PhotoCounter } from '@/components/media/PhotoCounter';
import { AppText } from '@/components/text/AppText';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MAX_SCALE = 4;

function PhotoError(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-3 px-8">
      <Icon icon={ImageOff} color="white" size={32} />
      <AppText color="white" className="text-center">
        {t('listing.detail.photoError')}
      </AppText>
    </View>
  );
}

/** Pinch or double-tap to zoom, swipe sideways to page, and swipe down to close. */
export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photoUrls, initialIndex, isPrivate } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { width, height, onLayout } = useLayoutSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  function showPhoto(index: number): void {
    setActiveIndex(index);
    galleryRef.current?.setIndex(index);
  }

  function renderPhoto(url: string, index: number): ReactElement {
    return (
      <View aria-hidden={index !== activeIndex} style={{ width, height }}>
        <Photo
          url={url}
          isPrivate={isPrivate}
          contentFit="contain"
          accessibilityLabel={t('listing.detail.photo', {
            position: index + 1,
            total: photoUrls.length,
          })}
          errorContent={<PhotoError />}
          className="flex-1"
        />
      </View>
    );
  }

  return (
    <View className="flex-1 bg-black" onLayout={onLayout}>
      <FocusedStatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photoUrls}
        initialIndex={initialIndex}
        maxScale={MAX_SCALE}
        renderItem={renderPhoto}
        onIndexChange={setActiveIndex}
        onSwipe={(direction) => direction === 'down' && navigation.goBack()}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: insets.top + 8 }}
      >
        <RoundButton icon={X} accessibilityLabel={t('common.close')} onPress={navigation.goBack} />
        <PhotoCounter index={activeIndex} photoCount={photoUrls.length} onIndexChange={showPhoto} />
      </View>
    </View>
  );
}
