import Images from 'lucide-react-native/icons/images';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters, type PhotoSource, type PickedPhoto } from '@/services/device';

type PickPhotos = (source: PhotoSource, maxCount: number) => Promise<PickedPhoto[]>;

/**
 * Returns a function that opens the camera or the gallery and explains any refusal itself. It
 * resolves to an empty array when no photo was picked.
 */
export function usePhotoPicker(): PickPhotos {
  const { t } = useTranslation();
  const { photos, system } = useAdapters();
  const { showInfo, showError } = useToast();
  const confirm = useConfirm();

  async function offerSystemSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      icon: Images,
      title: t('device.photos.galleryDenied.title'),
      message: t('device.photos.galleryDenied.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenSettings) {
      await system.openSettings();
    }
  }

  return async function pickPhotos(source, maxCount) {
    const result = await photos.pickPhotos(source, maxCount);
    if (result.status === 'success') {
      return result.photos;
    }
    if (result.status === 'cancelled') {
      return [];
    }
    if (source === 'camera') {
      showInfo(t(`device.photos.cameraFallback.${result.status}`));
      return pickPhotos('gallery', maxCount);
    }
    if (result.status === 'denied') {
      await offerSystemSettings();
    } else {
      showError(t('device.photos.galleryUnavailable'));
    }
    return [];
  };
}
