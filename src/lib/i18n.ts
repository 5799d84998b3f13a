import type { ParseKeys } from 'i18next';
import { createInstance } from 'i18next';
import en from '@/translations/en.json';
import zh from '@/translations/zh.json';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
export type TextKey = ParseKeys;

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  initAsync: false,
  // React draws text as text. Skipping on variables keeps `$t(…)` or `{{…}}` in a user's words inert.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For code outside React. Components use `useTranslation`, which follows a change of language. */
export const t = i18n.t.bind(i18n) as typeof i18n.t;
