import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { STAR_VALUES, StarIcon } from '@/components/ratings/StarIcon';
import { useTranslation } from '@/i18n/useTranslation';
import { playSelectionHaptic } from '@/utils/haptics';

type StarInputProps = {
  /** From 1 to 5, or 0 before a choice. */
  value: number;
  onChange: (value: number) => void;
};

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" className="flex-row justify-center">
      {STAR_VALUES.map((starValue) => (
        <PressableSurface
          key={starValue}
          role="radio"
          accessibilityLabel={t('common.starCount', { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(starValue);
          }}
          className="p-1.5"
        >
          <StarIcon size={44} isFilled={starValue <= value} />
        </PressableSurface>
      ))}
    </View>
  );
}
