export const LOCALES = ['en', 'zh-Hant'] as const;
export type Locale = (typeof LOCALES)[number];

/** A text in English, then in Traditional Chinese. */
export type Bilingual = readonly [en: string, zhHant: string];

export const inLocale = ([en, zhHant]: Bilingual, locale: Locale): string => (locale === 'en' ? en : zhHant);

/** The app's language for any BCP 47 tag: every kind of Chinese reads Traditional, and the rest English. */
export const localeOf = (languageTag: string): Locale => (/^(zh|yue)\b/i.test(languageTag) ? 'zh-Hant' : 'en');
