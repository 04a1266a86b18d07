import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { useTranslation } from '@/i18n/useTranslation';

export function CenterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <PressableSurface
      accessibilityLabel={t('navigation.listItem')}
      onPress={onPress}
      className="absolute top-0 h-16 w-16 items-center justify-center rounded-full border-4 border-center-button-ring bg-center-button"
    >
      <Icon icon={Camera} color="white" size={26} />
    </PressableSurface>
  );
}
