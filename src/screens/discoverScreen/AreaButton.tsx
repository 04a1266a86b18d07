import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import type { Area } from '@/utils/localities';

import { AreaSourceSheet } from './AreaSourceSheet';
import { OtherAreaSheet } from './OtherAreaSheet';

type AreaButtonProps = { origin: Area; radiusKm: number };

const MAX_TITLE_LENGTH = 9;

export function AreaButton({ origin, radiusKm }: AreaButtonProps): ReactElement {
  const { t, locale } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'source' | 'other' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // "Within 10 km of Kadıköy", but "Kadıköy ve 10 km çevresi".
  const isAreaNameFirst = locale === 'tr';
  const fitsAsTitle = !useHasLargeText() && origin.areaName.length <= MAX_TITLE_LENGTH;
  const radiusCaption = (
    <AppText variant="caption" color="muted" numberOfLines={1}>
      {t('discover.radiusCaption', { radius: radiusKm })}
    </AppText>
  );

  return (
    <>
      <PressableSurface
        isLabeledByContent
        accessibilityHint={t('discover.changeArea')}
        onPress={() => setOpenSheet('source')}
        className="min-h-[50px] max-w-full justify-center self-start"
      >
        {!isAreaNameFirst && radiusCaption}
        <View className="flex-row items-center gap-1">
          <AppText
            variant={fitsAsTitle ? 'title' : 'heading'}
            weight="extrabold"
            // A single word shrinks instead of breaking in the middle.
            numberOfLines={origin.areaName.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
            className="shrink"
          >
            {origin.areaName}
          </AppText>
          <Icon icon={ChevronDown} />
        </View>
        {isAreaNameFirst && radiusCaption}
      </PressableSurface>
      {openSheet === 'source' && (
        <AreaSourceSheet onClose={closeSheet} onChooseOther={() => setOpenSheet('other')} />
      )}
      {openSheet === 'other' && <OtherAreaSheet initialCenter={origin} onClose={closeSheet} />}
    </>
  );
}
