import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferencesStore } from '@/store/preferencesStore';

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const { theme, updatePreferences } = usePreferencesStore();

  return (
    <SegmentedControl
      accessibilityLabel={t('settings.theme')}
      options={[
        { value: 'light', label: t('settings.themes.light'), icon: Sun },
        { value: 'dark', label: t('settings.themes.dark'), icon: Moon },
        { value: 'system', label: t('settings.themes.system'), icon: Smartphone },
      ]}
      value={theme}
      onChange={(value) => updatePreferences({ theme: value })}
    />
  );
}
