import type { Translate } from '../locales';

/** "Dorm 1, Maria, 10:12". Absent and empty facts are left out. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(', ');
}

/** "A1, A2 and B1" */
export function formatList(t: Translate, items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('today.beds.pair', { first: items.slice(0, -1).join(', '), last });
}

/** Keeps "check-in" and "check-out" on one line, with a non-breaking hyphen. */
export function preventHyphenBreak(text: string): string {
  return text.replace(/(check)-/i, '$1\u2011');
}
