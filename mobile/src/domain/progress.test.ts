import { buildBed } from '../testing/builders';
import { getProgress, getProgressStatus } from './progress';

it('leaves stay-overs out of both counts, clean or not', () => {
  const beds = [
    buildBed({ state: 'stayOver', cleanStatus: 'clean' }),
    buildBed({ state: 'stayOver' }),
    buildBed({ state: 'earlyCheckin', cleanStatus: 'clean' }),
    buildBed({ state: 'lateCheckout' }),
    buildBed(),
  ];
  expect(getProgress(beds)).toEqual({ cleanCount: 1, totalCount: 3 });
});

it.each([
  [0, 0, 'nothingToClean'],
  [0, 2, 'notStarted'],
  [1, 2, 'inProgress'],
  [2, 2, 'done'],
])('gives %i of %i the status %s', (cleanCount, totalCount, expected) => {
  expect(getProgressStatus({ cleanCount, totalCount })).toBe(expected);
});
