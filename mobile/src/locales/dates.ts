import type { Locale } from 'date-fns';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './languages';
import { isKnownTimeZone } from './timeZone';
import { createTranslate } from './translate';

const MINUTE_MS = 60_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, it, es };

const DAY_PATTERNS: Record<Language, string> = {
  en: 'EEEE d MMMM',
  it: 'EEEE d MMMM',
  es: "EEEE d 'de' MMMM",
};

/** An ISO 8601 timestamp, a calendar date (`2027-01-10`), or epoch milliseconds. */
type DateInput = string | number;

/** Returns a date whose local fields are those of `input` in `timeZone`, for `format`. */
function toDisplayDate(input: DateInput, timeZone?: string): Date {
  if (typeof input === 'string' && CALENDAR_DATE_PATTERN.test(input)) return parseISO(input);
  // date-fns-tz works with the Intl of Hermes, whereas @date-fns/tz needs the FormatJS polyfills.
  return timeZone ? toZonedTime(new Date(input), timeZone) : new Date(input);
}

/**
 * Returns formatters for `language` that display times in `timeZone`, or in the phone's own zone
 * if `timeZone` is omitted or unknown to the phone.
 */
export function createDateFormatters(language: Language, timeZone?: string) {
  const t = createTranslate(language);
  const options = { locale: DATE_LOCALES[language] };
  const knownTimeZone = timeZone && isKnownTimeZone(timeZone) ? timeZone : undefined;
  const formatPattern = (input: DateInput, pattern: string) =>
    format(toDisplayDate(input, knownTimeZone), pattern, options);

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
    formatAge: (input: DateInput, now: number) => {
      const date = new Date(input);
      if (now - date.getTime() < MINUTE_MS) return t('common.justNow');
      return formatDistanceStrict(date, now, { ...options, addSuffix: true });
    },
  };
}
