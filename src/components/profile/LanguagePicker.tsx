import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import type { Locale } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferencesStore } from '@/store/preferencesStore';

const LOCALES: Locale[] = ['en', 'tr'];

/** `isCompact` shows language codes instead of names. */
export function LanguagePicker({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t, locale } = useTranslation();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  return (
    <SegmentedControl
      accessibilityLabel={t('settings.language')}
      isCompact={isCompact}
      options={LOCALES.map((value) => ({
        value,
        label: isCompact ? value.toUpperCase() : t(`settings.languages.${value}`),
        accessibilityLabel: t(`settings.languages.${value}`),
      }))}
      value={locale}
      onChange={(value) => updatePreferences({ locale: value })}
    />
  );
}
