import { createInstance } from 'i18next';

import { de } from '@/locales/de';
import { en, type Translations } from '@/locales/en';
import { tr } from '@/locales/tr';

export const LANGUAGES = ['de', 'en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** Components use `useTranslation`; other code calls `i18n.t`. The runtime sets the language. */
export const i18n = createInstance();

void i18n.init({
  resources: { de: { translation: de }, en: { translation: en }, tr: { translation: tr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The first supported language among the phone's preferred ones, else English. */
export function chooseLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
