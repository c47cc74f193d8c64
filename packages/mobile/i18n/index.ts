import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '../store/preferences';
import { en } from './en';
import { zhHant } from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, 'zh-Hant': zhHant },
  lng: usePreferences.getState().locale,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ locale }) => {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
});
