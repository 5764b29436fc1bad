import { createContext, use, useMemo, type PropsWithChildren } from 'react';

import { createDateFormatters } from './dates';
import type { Language } from './languages';
import { createTranslate } from './translate';

function createTranslation(language: Language, timeZone?: string) {
  return { language, t: createTranslate(language), ...createDateFormatters(language, timeZone) };
}

const TranslationContext = createContext(createTranslation('en'));

type Props = PropsWithChildren<{ language: Language; timeZone?: string }>;

export function TranslationProvider({ language, timeZone, children }: Props) {
  const translation = useMemo(() => createTranslation(language, timeZone), [language, timeZone]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

/** Returns `t`, the current language, and date formatters for the hostel's time zone. */
export function useTranslation() {
  return use(TranslationContext);
}
