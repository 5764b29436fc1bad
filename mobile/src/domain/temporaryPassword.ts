import { getRandomValues } from 'expo-crypto';

// None of these characters can be mistaken for another in print, as l, 1, o and 0 can.
const CONSONANTS = 'bdhkmnrstv';
const VOWELS = 'aeiu';
const DIGITS = '23456789';

const SYLLABLE = [CONSONANTS, VOWELS];
const ALPHABETS = [...SYLLABLE, ...SYLLABLE, ...SYLLABLE, ...SYLLABLE, DIGITS, DIGITS, DIGITS];

/**
 * Returns four syllables and three digits, such as "bamitesu472", which need no shift key. Its 30
 * bits suffice because sign-in locks after five failures and the first sign-in replaces it.
 */
export function generateTemporaryPassword(): string {
  const randomValues = getRandomValues(new Uint32Array(ALPHABETS.length));
  return ALPHABETS.map((alphabet, index) =>
    alphabet.charAt(randomValues[index]! % alphabet.length),
  ).join('');
}
