import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { PickedPhoto } from '@/services/device';
import type { ListingPhotoStore } from '@/store/listingPhotoStore';

/** Returns a function that adds a picked photo to `store` and reports an unreadable one. */
export function useAddListingPhoto(store: ListingPhotoStore): (photo: PickedPhoto) => void {
  const { t } = useTranslation();
  const { showError } = useToast();

  return (photo) => {
    store
      .getState()
      .addPhoto(photo)
      .catch(() => showError(t('device.photos.unreadable')));
  };
}
