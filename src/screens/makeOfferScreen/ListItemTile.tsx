import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ListItemTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <PressableSurface
      accessibilityLabel={t('offers.make.listItem')}
      onPress={() => navigation.navigate('CreateListing', { isForOffer: true })}
      className="aspect-square w-full items-center justify-center gap-1 rounded-input border-[1.5px] border-dashed border-border-strong p-1"
    >
      <Icon icon={Plus} color="primary" />
      <AppText variant="captionStrong" color="primary" className="text-center">
        {t('offers.make.listItem')}
      </AppText>
    </PressableSurface>
  );
}
