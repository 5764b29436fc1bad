/** A trailing description, as in "Dorm 3 (8 beds)", "Dorm 3 - female" and "Dorm 3, garden". */
const DESCRIPTION = /(\s*\(|\s[-–—]\s|,\s).*$/;
/** A letter that stands alone at the end, as in "Dorm A" and "12b". Z has no successor. */
const FINAL_LETTER = /(?<=^|[\s\d.-])[a-y]$/i;
/** A number with its English ordinal suffix, unless it is a bed count, as in "8-bed dorm". */
const NUMBER = /(\d+)(st|nd|rd|th)?(?!\d|[\s-]*(?:beds?|lett[oi]|posti|camas?|pax)\b)/gi;

/** Returns the form in which the server compares names: single spaces and lower case. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  const key = getNameKey(name);
  return takenNames.some((takenName) => getNameKey(takenName) === key);
}

function getOrdinalSuffix(digits: string): string {
  if (/1\d$/.test(digits)) return 'th';
  return ['th', 'st', 'nd', 'rd'][Number(digits.slice(-1))] ?? 'th';
}

/** Advances the letter or number that counts in `text`. Returns null if there is none. */
function incrementCounter(text: string): string | null {
  if (FINAL_LETTER.test(text)) {
    return text.replace(FINAL_LETTER, (letter) => String.fromCharCode(letter.charCodeAt(0) + 1));
  }
  const match = [...text.matchAll(NUMBER)].at(-1);
  if (!match) return null;

  const [matchedText, digits = '', suffix] = match;
  const nextDigits = String(BigInt(digits) + 1n).padStart(digits.length, '0');
  const nextText = suffix ? nextDigits + getOrdinalSuffix(nextDigits) : nextDigits;
  return text.slice(0, match.index) + nextText + text.slice(match.index + matchedText.length);
}

function incrementName(name: string): string {
  const description = DESCRIPTION.exec(name)?.[0] ?? '';
  const title = name.slice(0, name.length - description.length);
  const nextTitle = incrementCounter(title);
  return nextTitle ? nextTitle + description : (incrementCounter(name) ?? `${name} 2`);
}

/** Returns `name` if it is free, and otherwise the first free name that follows it. */
export function getFreeName(name: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map(getNameKey));
  let candidate = name.trim();
  while (takenKeys.has(getNameKey(candidate))) candidate = incrementName(candidate);
  return candidate;
}

/** Returns the first free name after `name`: "Dorm 09" gives "Dorm 10", "Dorm A" gives "Dorm B". */
export function getNextName(name: string, takenNames: readonly string[] = []): string {
  return getFreeName(name, [...takenNames, name]);
}
