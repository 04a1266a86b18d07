import { useMemo } from 'react';

import { usePreferencesStore } from '@/store/preferencesStore';

import { translate, type Locale, type Translate } from './translate';

type Translation = { t: Translate; locale: Locale };

export function useTranslation(): Translation {
  const locale = usePreferencesStore((state) => state.locale);

  return useMemo(() => ({ t: (key, params) => translate(locale, key, params), locale }), [locale]);
}
