import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';

import { STAR_VALUES, StarIcon } from './StarIcon';

type StarsProps = { value: number; size?: number };

export function Stars({ value, size = 14 }: StarsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.starCount', { count: value })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((starValue) => (
        <StarIcon key={starValue} size={size} isFilled={starValue <= value} />
      ))}
    </View>
  );
}
