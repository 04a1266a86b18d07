import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { QueueContent } from '@/services/apis/schema.generated';

/** A longer text goes under the photos, because a moderator must be able to read all of it. */
const MAX_TEXT_LENGTH_BESIDE_PHOTO = 120;

export function QueueContentView({ content }: { content: QueueContent }): ReactElement {
  const { title, text, photos } = content;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSideBySide = photos.length === 1 && (text ?? '').length <= MAX_TEXT_LENGTH_BESIDE_PHOTO;

  function openPhoto(initialIndex: number): void {
    const photoUrls = photos.map((photo) => photo.url);
    navigation.navigate('PhotoViewer', { photoUrls, initialIndex, isPrivate: true });
  }

  return (
    <View className={isSideBySide ? 'flex-row gap-3' : 'gap-3'}>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <PressableSurface
              key={index}
              accessibilityLabel={t('listing.detail.photo', {
                position: index + 1,
                total: photos.length,
              })}
              onPress={() => openPhoto(index)}
              className={photos.length === 1 ? 'w-24' : 'w-[31%]'}
            >
              <Photo
                url={photo.thumbnailUrl}
                isPrivate
                className="aspect-square w-full rounded-input"
              />
            </PressableSurface>
          ))}
        </View>
      )}
      <View className={isSideBySide ? 'flex-1 gap-0.5' : 'gap-0.5'}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        {text ? (
          <AppText variant={title ? 'caption' : 'body'} color={title ? 'muted' : 'foreground'}>
            {text}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
