import { getNextState } from './bedState';

it.each([
  ['stayOver', 'toClean'],
  ['toClean', 'lateCheckout'],
  ['lateCheckout', 'earlyCheckin'],
  ['earlyCheckin', 'stayOver'],
] as const)('cycles from %s to %s', (state, expected) => {
  expect(getNextState(state)).toBe(expected);
});
