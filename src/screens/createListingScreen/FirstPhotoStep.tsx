import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { useAddListingPhoto } from '@/components/listingForm/useAddListingPhoto';
import { MAX_LISTING_PHOTO_COUNT } from '@/constants/photos';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useTranslation } from '@/i18n/useTranslation';
import type { PhotoSource } from '@/services/device';
import { useListingDraftStore } from '@/store/listingDraftStore';
import type { ListingPhotoStore } from '@/store/listingPhotoStore';

type FirstPhotoStepProps = { photoStore: ListingPhotoStore; opensCamera: boolean };

export function FirstPhotoStep({ photoStore, opensCamera }: FirstPhotoStepProps): ReactElement {
  const { t } = useTranslation();
  const pickPhotos = usePhotoPicker();
  const addPhoto = useAddListingPhoto(photoStore);
  const hasPublishedListing = useListingDraftStore((state) => state.hasPublishedListing);

  async function openSource(source: PhotoSource): Promise<void> {
    const photos = await pickPhotos(source, MAX_LISTING_PHOTO_COUNT);
    photos.forEach(addPhoto);
  }

  const openCamera = useEffectEvent(() => openSource('camera'));
  useEffect(() => {
    if (opensCamera) void openCamera();
  }, [opensCamera]);

  return (
    <Screen
      title={t('listingForm.create.title')}
      navigationIcon="close"
      isScrollable
      footer={
        <>
          <Button
            label={t('device.photos.camera')}
            icon={Camera}
            onPress={() => openSource('camera')}
          />
          <Button
            label={t('device.photos.gallery')}
            icon={Images}
            variant="secondary"
            onPress={() => openSource('gallery')}
          />
        </>
      }
    >
      <EmptyState
        icon={Camera}
        title={t('listingForm.firstPhoto.title')}
        message={t('listingForm.firstPhoto.message')}
      />
      {!hasPublishedListing && <Notice icon={Sparkles} message={t('listingForm.ai.disclosure')} />}
    </Screen>
  );
}
