import { I18n } from 'i18n-js';

import { en } from './en';
import { es } from './es';
import { it } from './it';
import type { Language } from './languages';
import type { Translate } from './types';

// The default pluralizer (one, other) fits all three languages and needs no Intl.PluralRules.
const i18n = new I18n({ en, it, es });

/** Returns the translate function for `language`. Components call `useTranslation` instead. */
export function createTranslate(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}
