import { createFormatters, type Formatters } from './formatters';
import type { Locale } from './translate';
import { useTranslation } from './useTranslation';

// Intl constructors are slow on Hermes, so every component shares these instances.
const FORMATTERS: Record<Locale, Formatters> = {
  en: createFormatters('en'),
  tr: createFormatters('tr'),
};

export function useFormatters(): Formatters {
  const { locale } = useTranslation();
  return FORMATTERS[locale];
}
