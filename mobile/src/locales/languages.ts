import { getLocales } from 'expo-localization';

import type { Language } from '../api/types';

export type { Language };

export const LANGUAGES: readonly Language[] = ['en', 'it', 'es'];

/** Each language is listed under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  es: 'Español',
};

/** Returns the first of the phone's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}
