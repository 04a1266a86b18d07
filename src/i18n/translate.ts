import { I18n } from 'i18n-js';

import { en } from './en';
import { tr } from './tr';

const TRANSLATIONS = { en, tr };

export type Locale = keyof typeof TRANSLATIONS;

type PluralForms = { one: string; other: string };

/** The dot-separated paths of `Messages` that end in a string or in plural forms. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof en>;
export type TranslationParams = Record<string, string | number>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

const i18n = new I18n(TRANSLATIONS);

/** Looks up `key` in `locale`. `params.count` selects the plural form. */
export function translate(locale: Locale, key: TranslationKey, params?: TranslationParams): string {
  return i18n.t(key, { ...params, locale });
}
