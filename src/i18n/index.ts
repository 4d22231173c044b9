import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/bank';
import { deviceLanguageTag } from '../lib/deviceLanguage';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be augmented
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function deviceLanguage(): Language {
  return /^ko\b/.test(deviceLanguageTag()) ? 'ko' : 'en';
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: deviceLanguage(),
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

/** Null follows the device. */
export function showLanguage(choice: Language | null): void {
  const language = choice ?? deviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  // Screen readers and line breaking in a browser follow the page's language.
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}
