import type { Language } from '../i18n';
import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../i18n';

/** The first of the phone's languages that the app speaks. */
export function deviceLanguage(): Language {
  return getLocales().flatMap(locale => LANGUAGES.filter(language => language === locale.languageCode))[0] ?? 'en';
}
