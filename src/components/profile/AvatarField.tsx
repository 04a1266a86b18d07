import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/media/Icon';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { useTranslation } from '@/i18n/useTranslation';

type AvatarFieldProps = {
  name: string;
  uri: string | null;
  onChange: (uri: string | null) => void;
};

export function AvatarField({ name, uri, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View>
      <Avatar name={name} url={uri} size={78} />
      <PressableSurface
        accessibilityLabel={t(uri ? 'profileSetup.changePhoto' : 'profileSetup.addPhoto')}
        onPress={() => setIsSheetVisible(true)}
        className="absolute inset-0"
      >
        <View className="absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full border border-border bg-surface">
          <Icon icon={Camera} size={16} />
        </View>
      </PressableSurface>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={(photo) => onChange(photo.uri)}
        onRemove={uri ? () => onChange(null) : undefined}
      />
    </View>
  );
}
