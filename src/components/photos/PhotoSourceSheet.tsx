import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/ActionSheet';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useTranslation } from '@/i18n/useTranslation';
import type { PhotoSource, PickedPhoto } from '@/services/device';

type PhotoSourceSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** Called once for each picked photo, in the order of selection. */
  onPick: (photo: PickedPhoto) => void;
  maxCount?: number;
  /** Adds a "Remove photo" action. */
  onRemove?: () => void;
};

export function PhotoSourceSheet({
  isVisible,
  onClose,
  onPick,
  maxCount = 1,
  onRemove,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickPhotos = usePhotoPicker();

  async function openSource(source: PhotoSource): Promise<void> {
    const photos = await pickPhotos(source, maxCount);
    photos.forEach((photo) => onPick(photo));
  }

  const sourceActions = [
    { label: t('device.photos.camera'), icon: Camera, onPress: () => openSource('camera') },
    { label: t('device.photos.gallery'), icon: Images, onPress: () => openSource('gallery') },
  ];
  const removeActions = onRemove
    ? [{ label: t('device.photos.remove'), icon: Trash, isDestructive: true, onPress: onRemove }]
    : [];

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('device.photos.add')}
      actions={[...sourceActions, ...removeActions]}
    />
  );
}
