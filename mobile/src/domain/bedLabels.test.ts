import { limits } from '../api/limits';
import { createTranslate } from '../locales';
import {
  BED_PATTERNS,
  createBedLabels,
  findBedPattern,
  getBedLabelErrors,
  proposeBedLabels,
} from './bedLabels';

const t = createTranslate('en');

test.each([
  ['numbers', ['1', '2', '3']],
  ['letteredBunks', ['A1', 'A2', 'B1']],
  ['topAndBottom', ['1 top', '1 bottom', '2 top']],
] as const)('the pattern %s starts with %j', (pattern, expected) => {
  expect(createBedLabels(t, pattern, 3)).toEqual(expected);
});

test('lettered bunks continue with AA after Z', () => {
  expect(createBedLabels(t, 'letteredBunks', 54).slice(-3)).toEqual(['Z2', 'AA1', 'AA2']);
});

test("top and bottom are in the manager's language", () => {
  expect(createBedLabels(createTranslate('it'), 'topAndBottom', 2)).toEqual(['1 sopra', '1 sotto']);
});

test.each(BED_PATTERNS)('the pattern %s fills the largest room with valid labels', (pattern) => {
  const labels = createBedLabels(t, pattern, limits.bedsPerRoom);
  expect(getBedLabelErrors(labels, []).filter(Boolean)).toEqual([]);
});

test('labels of their own belong to no pattern', () => {
  expect(findBedPattern(t, ['A1', 'Window'])).toBeNull();
});

test.each([
  [[], ['1', '2']],
  [
    ['1', '2'],
    ['3', '4'],
  ],
  [
    ['a1', 'a2', 'b1'],
    ['B2', 'C1'],
  ],
  [
    ['A1', 'B1', 'B2'],
    ['A2', 'C1'],
  ],
  [
    ['1 top', '1 bottom'],
    ['2 top', '2 bottom'],
  ],
  [
    ['Bed 7', 'Bed 8'],
    ['Bed 9', 'Bed 10'],
  ],
  [
    ['A', 'C', 'B'],
    ['D', 'E'],
  ],
  [
    ['1 upper', '1 lower'],
    ['2 upper', '2 lower'],
  ],
  [
    ['A1 top', 'A1 bottom'],
    ['A2 top', 'A2 bottom'],
  ],
  [
    ['1a', '1b'],
    ['1c', '1d'],
  ],
  [['Double'], ['Double 2', 'Double 3']],
])('the beds added to %j are %j', (existingLabels, expected) => {
  expect(proposeBedLabels(t, existingLabels, 2)).toEqual(expected);
});

test.each([
  ['  ', 'empty'],
  ['x'.repeat(21), 'tooLong'],
  [' a1', 'duplicate'],
  ['x'.repeat(20), null],
])('the label "%s" beside A1 has the error %s', (label, expected) => {
  expect(getBedLabelErrors([label], ['A1'])).toEqual([expected]);
});

test('only the second of two equal new labels is a duplicate', () => {
  expect(getBedLabelErrors(['A1', 'A1'], [])).toEqual([null, 'duplicate']);
});
