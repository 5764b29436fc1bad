import { screen } from '@testing-library/react-native';

import type { Board } from '../../api/types';
import { buildAssignment, buildBeds, buildBoard, buildPerson } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';
import { stubApi } from '../../testing/stubApi';

const MARIA = buildPerson();
const TOM = buildPerson({ id: 'tom', displayName: 'Tom' });
const HELD_BY_MARIA = { assignments: [buildAssignment({ instructions: 'Change curtains' })] };

/** Opens Assign, and returns a function that reads the body of the save. */
async function openAssign(overrides: Partial<Board> = {}) {
  const beds = buildBeds({ A1: {}, A2: {}, B1: { state: 'stayOver' } });
  const board = buildBoard({ people: [MARIA, TOM], beds, ...overrides });
  renderToday(board);
  const requests = stubApi({ 'POST /assignments': [], 'GET /board': board });
  await pressControl('Assign');
  return () => requests.find(({ route }) => route === 'POST /assignments')?.body;
}

async function openSheetFor(target: RegExp): Promise<void> {
  await pressControl(target, 'checkbox');
  await pressControl(/^Assign \d/);
}

async function assignToTom(): Promise<void> {
  await pressControl(/^Tom/, 'radio');
  await pressControl('Assign to Tom');
}

test("a room's header assigns the whole room with the instructions", async () => {
  const getSavedBody = await openAssign();
  await openSheetFor(/^Dorm 1,/);
  fillFields({ 'Instructions (optional)': ' Change curtains ' });

  await assignToTom();

  expect(getSavedBody()).toEqual({
    housekeeperId: 'tom',
    instructions: 'Change curtains',
    rooms: [{ roomId: 'room-1', bedIds: [] }],
  });
});

test('a single bed is assigned by its id', async () => {
  const getSavedBody = await openAssign();
  await openSheetFor(/^A2,/);

  await assignToTom();

  expect(getSavedBody()).toMatchObject({ rooms: [{ roomId: 'room-1', bedIds: ['bed-A2'] }] });
});

test('a save confirms itself and clears the selection', async () => {
  await openAssign();
  await openSheetFor(/^A2,/);

  await assignToTom();

  expect(await screen.findByText('1 bed assigned to Tom')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose rooms or beds' })).toBeDisabled();
});

test("the unassigned list leaves out a colleague's beds", async () => {
  await openAssign({ assignments: [buildAssignment({ bedIds: ['bed-A1'] })] });

  expect(screen.getAllByRole('checkbox', { name: /^[AB]\d/ })).toHaveLength(2);
});

test.each([
  ['Maria, 2 beds left, Ground floor', {}],
  ['Maria, All 2 beds done', { cleanStatus: 'clean' } as const],
])('a person is listed with their load: "%s"', async (name, bed) => {
  await openAssign({ ...HELD_BY_MARIA, beds: buildBeds({ A1: bed, A2: bed }) });

  await openSheetFor(/^A1,/);

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test('a deactivated housekeeper is not offered', async () => {
  await openAssign({ people: [MARIA, { ...TOM, active: false }] });

  await openSheetFor(/^A1,/);

  expect(screen.queryByRole('radio', { name: /^Tom/ })).toBeNull();
});

test('the present holder is named before a reassignment', async () => {
  await openAssign(HELD_BY_MARIA);
  await openSheetFor(/^A1,/);

  await pressControl(/^Tom/, 'radio');

  expect(screen.getByText(/^Maria has this now: A1 in Dorm 1/)).toBeOnTheScreen();
});

test('the instructions move with a reassigned room', async () => {
  const getSavedBody = await openAssign(HELD_BY_MARIA);
  await openSheetFor(/^Dorm 1,/);

  await assignToTom();

  expect(getSavedBody()).toMatchObject({ instructions: 'Change curtains' });
});

test('emptying the instructions clears them', async () => {
  const getSavedBody = await openAssign(HELD_BY_MARIA);
  await openSheetFor(/^Dorm 1,/);
  fillFields({ 'Instructions (optional)': '' });

  await pressControl('Assign to Maria');

  expect(getSavedBody()).toMatchObject({ instructions: '' });
});

test('instructions that the form did not show are kept', async () => {
  const assignments = [buildAssignment({ bedIds: ['bed-A1'], instructions: 'Change curtains' })];
  const getSavedBody = await openAssign({ assignments });
  await openSheetFor(/^A2,/);
  await pressControl(/^Maria/, 'radio');

  await pressControl('Assign to Maria');

  expect(getSavedBody()).toMatchObject({ instructions: null });
});

test('instructions over the limit are refused beside the field', async () => {
  await openAssign();
  await openSheetFor(/^A1,/);
  fillFields({ 'Instructions (optional)': 'x'.repeat(501) });

  await assignToTom();

  expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
});

test('Unassign sends no housekeeper', async () => {
  const getSavedBody = await openAssign(HELD_BY_MARIA);
  await openSheetFor(/^A1,/);

  await pressControl('Unassign');

  await screen.findByText('1 bed unassigned');
  expect(getSavedBody()).toEqual({
    housekeeperId: null,
    rooms: [{ roomId: 'room-1', bedIds: ['bed-A1'] }],
  });
});

test('offline, the form says so and keeps the input', async () => {
  await openAssign();
  await openSheetFor(/^A1,/);
  fillFields({ 'Instructions (optional)': 'Change curtains' });
  stubApi({});

  await assignToTom();

  expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Instructions (optional)')).toHaveDisplayValue('Change curtains');
});

test('a hostel without housekeepers leads to Team', async () => {
  await openAssign({ people: [] });

  await pressControl('Add your team');

  expect(screen.getByText('Route Team')).toBeOnTheScreen();
});
