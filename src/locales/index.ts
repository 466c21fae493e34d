import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishTexts } from './en';
import { koreanTexts } from './ko';

export type Locale = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof koreanTexts };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ko: { translation: koreanTexts }, en: { translation: englishTexts } },
  // The phone's language applies until an account supplies its own.
  lng: getLocales()[0].languageCode === 'ko' ? 'ko' : 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return i18n.language === 'ko' ? 'ko' : 'en';
}

export function changeLocale(locale: Locale) {
  if (locale !== getLocale()) void i18n.changeLanguage(locale);
}
