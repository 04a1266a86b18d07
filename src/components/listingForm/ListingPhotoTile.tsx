import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { useTranslation } from '@/i18n/useTranslation';
import type { PhotoUpload } from '@/store/listingPhotoStore';

type ListingPhotoTileProps = {
  url: string;
  index: number;
  upload?: PhotoUpload;
  onSetCover: () => void;
  onRetry: () => void;
  onRemove: () => void;
};

function UploadProgress({ progress, label }: { progress: number; label: string }): ReactElement {
  const percent = Math.round(progress * 100);

  return (
    <View className="pointer-events-none absolute inset-0 justify-end rounded-input bg-black/40 p-3">
      <View
        accessible
        role="progressbar"
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-white/40"
      >
        <View className="h-full rounded-full bg-white" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export function ListingPhotoTile({
  url,
  index,
  upload,
  onSetCover,
  onRetry,
  onRemove,
}: ListingPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const isCover = index === 0;

  return (
    <View className="flex-1">
      {isCover ? (
        <Photo
          url={url}
          accessibilityLabel={t('listingForm.photos.coverLabel')}
          className="flex-1 rounded-input"
        />
      ) : (
        <PressableSurface
          accessibilityLabel={t('listingForm.photos.setCover', { number })}
          onPress={onSetCover}
          className="flex-1"
        >
          <Photo url={url} className="flex-1 rounded-input" />
        </PressableSurface>
      )}
      {isCover && !upload && (
        <Badge
          label={t('listingForm.photos.cover')}
          tone="swap"
          className="absolute bottom-1.5 left-1.5"
        />
      )}
      {upload?.status === 'uploading' && (
        <UploadProgress
          progress={upload.progress}
          label={t('listingForm.photos.uploading', { number })}
        />
      )}
      {upload?.status === 'failed' && (
        <PressableSurface
          accessibilityLabel={t('listingForm.photos.retry', { number })}
          onPress={onRetry}
          className="absolute inset-0 items-center justify-end rounded-input bg-black/60 pb-3"
        >
          {/* At the bottom, a tap on the icon cannot hit the remove button. */}
          <Icon icon={RotateCw} color="white" size={26} />
        </PressableSurface>
      )}
      <RoundButton
        icon={X}
        size="small"
        accessibilityLabel={t('listingForm.photos.remove', { number })}
        onPress={onRemove}
        className="absolute -right-0.5 -top-0.5"
      />
    </View>
  );
}
