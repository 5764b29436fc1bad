import type { Bed, BedChange } from '../api/types';
import { buildBed, buildBedsWrite, buildBoard } from '../testing/builders';
import { applyPendingWrites } from './applyPendingWrites';

const EARLIER = '2027-01-10T08:00:00.123456+00:00';
const LATER = '2027-01-10T10:00:00.123456+00:00';
const CLEAN: Partial<Bed> = { cleanStatus: 'clean', cleanedById: 'housekeeper-2' };
const UNUSED: Partial<Bed> = { cleanStatus: 'clean', isUnused: true };
const PENDING: Partial<Bed> = { cleanStatus: 'pending', isUnused: false, cleanedById: null };

type Case = [string, Partial<Bed>, Omit<BedChange, 'bedId'>, Partial<Bed>];

it.each<Case>([
  ['a cleaning is credited to its author', {}, { cleanStatus: 'clean' }, { cleanedById: 'author' }],
  [
    'a cleaning keeps the state',
    { state: 'earlyCheckin' },
    { cleanStatus: 'clean' },
    { state: 'earlyCheckin' },
  ],
  ['a pending bed has no credit', CLEAN, { cleanStatus: 'pending' }, PENDING],
  ['a state change keeps a cleaning', CLEAN, { state: 'lateCheckout' }, CLEAN],
  [
    'a stay-over that ends is pending',
    { ...CLEAN, state: 'stayOver' },
    { state: 'toClean' },
    PENDING,
  ],
  [
    '"Already clean" credits nobody',
    { state: 'stayOver' },
    { isUnused: true },
    { ...UNUSED, state: 'toClean', cleanedById: null },
  ],
  ['an unused bed set to toClean is pending', UNUSED, { state: 'toClean' }, PENDING],
  ['an unused bed set to lateCheckout is pending', UNUSED, { state: 'lateCheckout' }, PENDING],
  ['an unused bed set to earlyCheckin stays clean', UNUSED, { state: 'earlyCheckin' }, UNUSED],
  [
    'an unused bed set to stayOver is no longer unused',
    UNUSED,
    { state: 'stayOver' },
    { isUnused: false },
  ],
  ['a cleaning yields to a newer write', { writtenAt: LATER }, { cleanStatus: 'clean' }, PENDING],
  [
    'an undo shows despite a newer write',
    { ...CLEAN, writtenAt: LATER },
    { cleanStatus: 'pending' },
    PENDING,
  ],
  [
    'a change yields to a write that its author had not seen',
    { writtenAt: EARLIER },
    { state: 'stayOver', seenWrittenAt: null },
    { state: 'toClean' },
  ],
  [
    'a change follows a write that its author had seen',
    { writtenAt: EARLIER },
    { state: 'stayOver', seenWrittenAt: EARLIER },
    { state: 'stayOver' },
  ],
])('%s', (_name, bed, change, expected) => {
  const board = buildBoard({ beds: [buildBed(bed)] });
  const write = buildBedsWrite([{ bedId: 'bed-1', ...change }]);
  expect(applyPendingWrites(board, [write], 'author')).toMatchObject([expected]);
});

it('applies the writes of one bed in order', () => {
  const writes = [
    buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'clean' }]),
    buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'pending' }], { occurredAt: LATER }),
  ];
  expect(applyPendingWrites(buildBoard(), writes, 'author')[0]).toMatchObject(PENDING);
});

it.each([
  ['of another date', { boardDate: '2027-01-09' }],
  ['that was rejected', { status: 'rejected' }],
] as const)('ignores a write %s', (_name, overrides) => {
  const board = buildBoard();
  const write = buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'clean' }], overrides);
  expect(applyPendingWrites(board, [write], 'author')[0]).toBe(board.beds[0]);
});
