import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import type { ColorToken } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function Spinner({ color = 'primary' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors[color]} />;
}
