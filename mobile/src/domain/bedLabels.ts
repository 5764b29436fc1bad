import { limits } from '../api/limits';
import type { Translate } from '../locales';
import { getNameKey, getNextName } from './nextName';

export const BED_PATTERNS = ['numbers', 'letteredBunks', 'topAndBottom'] as const;

export type BedPattern = (typeof BED_PATTERNS)[number];

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z for the indexes 0 to 25, and then AA, AB and so on. */
function getLetters(index: number): string {
  const prefix = index < ALPHABET.length ? '' : getLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

function getBedLabel(t: Translate, pattern: BedPattern, index: number): string {
  const bunkIndex = Math.floor(index / 2);
  const isFirstOfBunk = index % 2 === 0;
  switch (pattern) {
    case 'numbers':
      return String(index + 1);
    case 'letteredBunks':
      return `${getLetters(bunkIndex)}${isFirstOfBunk ? 1 : 2}`;
    case 'topAndBottom':
      return t(isFirstOfBunk ? 'building.beds.top' : 'building.beds.bottom', {
        number: bunkIndex + 1,
      });
  }
}

export function createBedLabels(t: Translate, pattern: BedPattern, count: number): string[] {
  return Array.from({ length: count }, (_, index) => getBedLabel(t, pattern, index));
}

/** Returns the pattern that contains all of `labels`, or null if someone typed their own. */
export function findBedPattern(t: Translate, labels: readonly string[]): BedPattern | null {
  const containsLabels = (pattern: BedPattern) => {
    const patternKeys = new Set(createBedLabels(t, pattern, limits.bedsPerRoom).map(getNameKey));
    return labels.every((label) => patternKeys.has(getNameKey(label)));
  };
  return BED_PATTERNS.find(containsLabels) ?? null;
}

/** Whether two labels share a number, as "3 upper" and "3 lower" do. */
function isBunkPair(labels: readonly string[]): boolean {
  const [firstNumber, secondNumber] = labels.map((label) => /\d+/.exec(label)?.[0]);
  return firstNumber !== undefined && firstNumber === secondNumber;
}

/** Returns `count` new labels: the unused ones of the room's pattern, or those after its last. */
export function proposeBedLabels(
  t: Translate,
  existingLabels: readonly string[],
  count: number,
): string[] {
  const pattern = findBedPattern(t, existingLabels);
  if (pattern) {
    const existingKeys = new Set(existingLabels.map(getNameKey));
    return createBedLabels(t, pattern, existingLabels.length + count)
      .filter((label) => !existingKeys.has(getNameKey(label)))
      .slice(0, count);
  }
  const labels = [...existingLabels];
  const stride = isBunkPair(labels.slice(-2)) ? 2 : 1;
  while (labels.length < existingLabels.length + count) {
    labels.push(getNextName(labels.at(-stride) ?? '', labels));
  }
  return labels.slice(existingLabels.length);
}

export type BedLabelError = 'empty' | 'tooLong' | 'duplicate';

/** Returns the error of each of `labels`, or null where the label is valid. */
export function getBedLabelErrors(
  labels: readonly string[],
  existingLabels: readonly string[],
): (BedLabelError | null)[] {
  const seenKeys = new Set(existingLabels.map(getNameKey));
  return labels.map(getNameKey).map((key) => {
    if (key === '') return 'empty';
    if (key.length > limits.bedLabelLength) return 'tooLong';
    if (seenKeys.has(key)) return 'duplicate';
    seenKeys.add(key);
    return null;
  });
}
