import { act, screen } from '@testing-library/react-native';

import type { Bed } from '../../api/types';
import { receiveBeds } from '../../stores/boardStore';
import { buildBeds, buildBoard } from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';
import { getQueuedBedChanges, getQueuedWrites } from '../../testing/stores';

const WRITTEN_AT = '2020-01-10T07:00:00Z';
const STAY_OVER = { state: 'stayOver' } as const;
const CLEANED = { cleanStatus: 'clean', cleanedById: 'maria', writtenAt: WRITTEN_AT } as const;

async function openCheckOuts(beds: Record<string, Partial<Bed>>): Promise<void> {
  renderToday(buildBoard({ beds: buildBeds(beds) }));
  await pressControl('Set check-outs');
}

const chooseTool = (name: string) => pressControl(new RegExp(`^${name},`), 'radio');
const save = () => pressControl(/^Save/);

function receiveWriteOfColleague(changes: Record<string, Partial<Bed>>): Promise<void> {
  const beds = buildBeds(changes).map((bed) => ({ ...bed, writtenAt: WRITTEN_AT, revision: 2 }));
  return act(() => receiveBeds({ date: buildBoard().date, revision: 2, beds }));
}

test.each([
  ['Check-out', { state: 'toClean' }],
  ['Late check-out', { state: 'lateCheckout' }],
  ['Early check-in', { state: 'earlyCheckin' }],
  ['Empty', { isUnused: true }],
])('the tool "%s" writes its value to a tapped bed', async (tool, expectedValue) => {
  await openCheckOuts({ A1: {}, A2: STAY_OVER });
  await chooseTool(tool);
  await pressControl(/^A1,/);

  await save();

  expect(getQueuedBedChanges()).toEqual([
    { bedId: 'bed-A1', ...expectedValue, seenWrittenAt: null },
  ]);
});

test('an untouched bed becomes a stay-over', async () => {
  await openCheckOuts({ A1: {} });

  await save();

  expect(getQueuedBedChanges()).toEqual([
    { bedId: 'bed-A1', state: 'stayOver', seenWrittenAt: null },
  ]);
});

test('an untouched bed that was written to today is not changed', async () => {
  await openCheckOuts({ A1: { writtenAt: WRITTEN_AT }, A2: CLEANED });

  await save();

  expect(getQueuedBedChanges()).toEqual([]);
});

test('a header marks every bed of its room, in one write', async () => {
  await openCheckOuts({ A1: {}, A2: STAY_OVER });
  await pressControl(/^Dorm 1,/);

  await save();

  expect(getQueuedWrites()).toMatchObject([
    { changes: [{ state: 'toClean' }, { state: 'toClean' }] },
  ]);
});

test('a second tap takes the mark off', async () => {
  await openCheckOuts({ A1: {}, A2: {} });
  await pressControl(/^A1,/);

  await pressControl(/^A1,/);

  expect(screen.getByRole('button', { name: 'A1, stay-over' })).toBeOnTheScreen();
});

test('the Save button states the totals', async () => {
  await openCheckOuts({ A1: {}, A2: {}, B1: {}, B2: {} });
  await pressControl(/^A1,/);
  await chooseTool('Late check-out');
  await pressControl(/^A2,/);
  await chooseTool('Empty');
  await pressControl(/^B1,/);

  const name = /^Save 2\scheck.outs, 1\sempty, 1\sstay.over$/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('opening it again starts from the saved states', async () => {
  await openCheckOuts({ A1: {}, A2: {} });
  await pressControl(/^A1,/);
  await save();

  await pressControl('Set check-outs');

  expect(screen.getByRole('button', { name: /^A1, to clean.*check-out$/ })).toBeOnTheScreen();
});

test.each(['Check-out', 'Empty'])('"%s" on a room leaves a cleaned bed alone', async (tool) => {
  await openCheckOuts({ A1: CLEANED, A2: STAY_OVER });
  await chooseTool(tool);
  await pressControl(/^Dorm 1,/);

  await save();

  expect(getQueuedBedChanges().map((change) => change.bedId)).toEqual(['bed-A2']);
});

test('a tap that would undo a cleaning says why it does nothing', async () => {
  await openCheckOuts({ A1: CLEANED, A2: {} });

  await pressControl(/^A1,/);

  expect(await screen.findByText(/^A1 was cleaned today/)).toBeOnTheScreen();
});

test("another manager's change to an untouched bed is kept", async () => {
  await openCheckOuts({ A1: {}, A2: STAY_OVER });
  await receiveWriteOfColleague({ A1: { state: 'earlyCheckin' } });

  await save();

  expect(getQueuedBedChanges()).toEqual([]);
});

test("another manager's later change wins over a mark", async () => {
  await openCheckOuts({ A1: {}, A2: STAY_OVER });
  await pressControl(/^A1,/);
  await receiveWriteOfColleague({ A1: { state: 'earlyCheckin' } });

  await save();

  expect(await screen.findByRole('button', { name: /^A1, early check-in/ })).toBeOnTheScreen();
});

test('an empty bed that ended yesterday dirty is saved only once confirmed', async () => {
  await openCheckOuts({ A1: { wasDirtyYesterday: true }, A2: STAY_OVER });
  await chooseTool('Empty');
  await pressControl(/^A1,/);

  await save();
  expect(getQueuedBedChanges()).toEqual([]);
  await pressControl('Yes, it is clean');

  expect(getQueuedBedChanges()).toMatchObject([{ bedId: 'bed-A1', isUnused: true }]);
});

test('going back with unsaved marks asks first', async () => {
  await openCheckOuts({ A1: {}, A2: {} });
  await pressControl(/^A1,/);

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('discarding returns to Today and writes nothing', async () => {
  await openCheckOuts({ A1: {}, A2: {} });
  await pressControl(/^A1,/);
  await pressControl('Back');

  await pressControl('Discard');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(getQueuedBedChanges()).toEqual([]);
});
