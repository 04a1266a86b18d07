import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { cn } from '@/utils/cn';
import type { Area } from '@/utils/localities';

import { AreaSourceSheet } from './AreaSourceSheet';
import { OtherAreaSheet } from './OtherAreaSheet';

type AreaButtonProps = { origin: Area; radiusKm: number };

export function AreaButton({ origin, radiusKm }: AreaButtonProps): ReactElement {
  const { t, locale } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'source' | 'other' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <PressableSurface
        accessibilityLabel={t('discover.changeArea', {
          areaName: origin.areaName,
          radius: radiusKm,
        })}
        onPress={() => setOpenSheet('source')}
        // Turkish names the area before the radius.
        className={cn('max-w-full self-start', locale === 'tr' && 'flex-col-reverse')}
      >
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {t('discover.radiusCaption', { radius: radiusKm })}
        </AppText>
        <View className="flex-row items-center gap-1">
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit className="shrink">
            {origin.areaName}
          </AppText>
          <Icon icon={ChevronDown} />
        </View>
      </PressableSurface>
      {openSheet === 'source' && (
        <AreaSourceSheet onClose={closeSheet} onChooseOther={() => setOpenSheet('other')} />
      )}
      {openSheet === 'other' && <OtherAreaSheet initialCenter={origin} onClose={closeSheet} />}
    </>
  );
}
