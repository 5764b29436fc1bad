import { limits } from '../api/limits';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

function getAsciiWords(displayName: string): string[] {
  return displayName
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z0-9\s.]/g, (character) => LETTER_REPLACEMENTS[character] ?? '')
    .split(/[\s.]+/)
    .filter(Boolean);
}

/**
 * Returns a free username, such as "maria.k" for "Maria Kovač", numbered if it is taken or too
 * short. Returns an empty string for a name without Latin letters or digits.
 */
export function proposeUsername(displayName: string, takenUsernames: readonly string[]): string {
  const [firstWord, ...otherWords] = getAsciiWords(displayName);
  if (!firstWord) return '';

  const lastInitial = otherWords.at(-1)?.charAt(0);
  const base = lastInitial ? `${firstWord}.${lastInitial}` : firstWord;
  const addSuffix = (suffix: string) =>
    base.slice(0, limits.usernameMaxLength - suffix.length) + suffix;

  let username = addSuffix('').padEnd(limits.usernameMinLength, '1');
  for (let number = 2; takenUsernames.includes(username); number++) {
    username = addSuffix(String(number)).padEnd(limits.usernameMinLength, '1');
  }
  return username;
}
