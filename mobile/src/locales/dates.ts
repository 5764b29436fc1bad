import { tz } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './languages';
import { createTranslate } from './translate';

const MINUTE_MS = 60_000;

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, it, es };

const DAY_PATTERNS: Record<Language, string> = {
  en: 'EEEE d MMMM',
  it: 'EEEE d MMMM',
  es: "EEEE d 'de' MMMM",
};

/** An ISO 8601 timestamp, a calendar date (`2027-01-10`), or epoch milliseconds. */
type DateInput = string | number;

/** Returns formatters for `language` that display times in `timeZone` (default: the phone's). */
export function createDateFormatters(language: Language, timeZone?: string) {
  const t = createTranslate(language);
  const options = { locale: DATE_LOCALES[language], in: timeZone ? tz(timeZone) : undefined };
  const parseInput = (input: DateInput) =>
    typeof input === 'string' ? parseISO(input, options) : new Date(input);
  const formatPattern = (input: DateInput, pattern: string) =>
    format(parseInput(input), pattern, options);

  return {
    /** Formats with any date-fns pattern. */
    formatPattern,
    /** "10:12" */
    formatTime: (input: DateInput) => formatPattern(input, 'p'),
    /** "Sunday 10 January" */
    formatDay: (input: DateInput) => formatPattern(input, DAY_PATTERNS[language]),
    /** "10 January 2027" */
    formatDate: (input: DateInput) => formatPattern(input, 'PPP'),
    /** "10 Jan, 10:12" */
    formatDateTime: (input: DateInput) => formatPattern(input, 'd MMM, p'),
    /** "5 minutes ago" */
    formatAge: (input: DateInput, now: number = Date.now()) => {
      const date = parseInput(input);
      if (now - date.getTime() < MINUTE_MS) return t('common.justNow');
      return formatDistanceStrict(date, now, { ...options, addSuffix: true });
    },
  };
}
