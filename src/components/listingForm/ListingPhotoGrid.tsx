import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Spinner } from '@/components/feedback/Spinner';
import { FieldError } from '@/components/inputs/FieldError';
import { Icon } from '@/components/media/Icon';
import { useToast } from '@/components/overlays/useToast';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { AppText } from '@/components/text/AppText';
import { MAX_LISTING_PHOTO_COUNT } from '@/constants/photos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';
import { getDisplayUrl, type ListingPhotoStore } from '@/store/listingPhotoStore';

import { ListingPhotoTile } from './ListingPhotoTile';
import { useAddListingPhoto } from './useAddListingPhoto';

function GridCell({ children }: PropsWithChildren): ReactElement {
  return <View className="aspect-square w-1/3 p-1">{children}</View>;
}

export function ListingPhotoGrid({ store }: { store: ListingPhotoStore }): ReactElement {
  const { t } = useTranslation();
  const { photos: photoService } = useAdapters();
  const { showApiError } = useToast();
  const isOnline = useIsOnline();
  const { photos, uploads, convertingCount, setCover, uploadPhoto, removePhoto } = useStore(store);
  const addPhoto = useAddListingPhoto(store);
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);

  const photoCount = photos.length + convertingCount;
  const countText = t('listingForm.photos.count', { photoCount, max: MAX_LISTING_PHOTO_COUNT });
  const hasFailedUpload = photos.some(({ id }) => uploads[id]?.status === 'failed');

  return (
    <View className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <GridCell key={photo.id}>
            <ListingPhotoTile
              url={getDisplayUrl(photoService, photo)}
              index={index}
              upload={uploads[photo.id]}
              onSetCover={() => setCover(photo)}
              onRetry={() => uploadPhoto(photo).catch(showApiError)}
              onRemove={() => removePhoto(photo)}
            />
          </GridCell>
        ))}
        {Array.from({ length: convertingCount }, (_, index) => (
          <GridCell key={index}>
            <View className="flex-1 items-center justify-center rounded-input bg-surface-muted">
              <Spinner />
            </View>
          </GridCell>
        ))}
        {photoCount < MAX_LISTING_PHOTO_COUNT && (
          <GridCell>
            <PressableSurface
              accessibilityLabel={`${t('device.photos.add')}, ${countText}`}
              onPress={() => setIsSourceSheetVisible(true)}
              className="flex-1 items-center justify-center gap-1 rounded-input border-[1.5px] border-dashed border-border-strong"
            >
              <Icon icon={Plus} color="primary" />
              <AppText variant="captionStrong" color="primary">
                {countText}
              </AppText>
            </PressableSurface>
          </GridCell>
        )}
      </View>
      {photoCount === 0 && <FieldError message={t('listingForm.errors.photos')} />}
      {hasFailedUpload && isOnline && <FieldError message={t('listingForm.errors.upload')} />}
      {photos.length > 1 && !hasFailedUpload && (
        <AppText variant="caption" color="muted">
          {t('listingForm.photos.coverHint')}
        </AppText>
      )}
      <PhotoSourceSheet
        isVisible={isSourceSheetVisible}
        maxCount={MAX_LISTING_PHOTO_COUNT - photoCount}
        onPick={addPhoto}
        onClose={() => setIsSourceSheetVisible(false)}
      />
    </View>
  );
}
