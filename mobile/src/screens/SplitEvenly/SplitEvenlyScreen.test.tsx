import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import type { Board, Schemas } from '../../api/types';
import {
  buildAssignment,
  buildBeds,
  buildBoard,
  buildPerson,
  buildRoom,
} from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';
import { errorReply, stubApi, type StubRequest } from '../../testing/stubApi';

const BOARD = buildBoard({
  people: [buildPerson({ id: 'maria' }), buildPerson({ id: 'tom', displayName: 'Tom' })],
  rooms: [buildRoom(), buildRoom({ id: 'room-2', name: 'Dorm 2' })],
  beds: buildBeds({ A1: {}, A2: {}, B1: { roomId: 'room-2' } }),
});
const SHARES = [
  { housekeeperId: 'maria', bedIds: ['bed-A1', 'bed-A2'] },
  { housekeeperId: 'tom', bedIds: ['bed-B1'] },
];
const MARIA_ALONE_SHARES = [{ housekeeperId: 'maria', bedIds: ['bed-A1', 'bed-A2', 'bed-B1'] }];

function answerProposal({ body }: StubRequest): Schemas['Split'] {
  const { housekeeperIds } = body as Schemas['SplitProposalRequest'];
  const shares = housekeeperIds.includes('tom') ? SHARES : MARIA_ALONE_SHARES;
  return { boardDate: BOARD.date, shares };
}

const ROUTES = {
  'GET /board': BOARD,
  'POST /splits/proposal': answerProposal,
  'POST /splits': { assignedBedCount: 3, skippedBedIds: [] },
};

/** Opens Split evenly, and returns a function that reads the body of each save. */
async function openSplit(routes: Parameters<typeof stubApi>[0] = {}, board: Board = BOARD) {
  renderToday(board);
  const requests = stubApi({ ...ROUTES, ...routes });
  await pressControl('Assign');
  await pressControl(/^Split evenly/);
  return () => requests.filter(({ route }) => route === 'POST /splits').map(({ body }) => body);
}

async function save(): Promise<void> {
  await screen.findByRole('button', { name: 'Assign 3 beds', disabled: false });
  await pressControl('Assign 3 beds');
}

beforeEach(() => AsyncStorage.clear());

test("the proposal shows each person's total and rooms", async () => {
  await openSplit();

  const card = within(await screen.findByTestId('share-Maria'));

  expect(await card.findByRole('button', { name: 'Dorm 1: 2 beds' })).toBeOnTheScreen();
  expect(card.getByRole('checkbox', { name: 'Maria, 2 beds, Ground floor' })).toBeChecked();
});

test('a total includes the beds that the person already holds', async () => {
  const assignments = [buildAssignment({ housekeeperId: 'tom', bedIds: ['bed-A1'] })];

  await openSplit({}, { ...BOARD, assignments });

  expect(await screen.findByRole('checkbox', { name: /^Tom, 2 beds/ })).toBeOnTheScreen();
});

test('saving sends the split once and returns to Today', async () => {
  const getSavedSplits = await openSplit();

  await save();

  await screen.findByRole('heading', { name: 'Today' });
  expect(getSavedSplits()).toEqual([{ boardDate: BOARD.date, shares: SHARES }]);
});

test('a moved room is saved with its new person', async () => {
  const getSavedSplits = await openSplit();
  await pressControl('Dorm 2: 1 bed');
  await pressControl(/^Maria/, 'radio');

  await save();

  await screen.findByText('3 beds assigned');
  expect(getSavedSplits()).toMatchObject([
    { shares: [...MARIA_ALONE_SHARES, { housekeeperId: 'tom', bedIds: [] }] },
  ]);
});

test('taking someone off shift proposes again without them', async () => {
  await openSplit();

  await pressControl(/^Tom/, 'checkbox');

  expect(await screen.findByRole('checkbox', { name: /^Maria, 3 beds/ })).toBeOnTheScreen();
});

test('who is on shift is remembered', async () => {
  await openSplit();
  await pressControl(/^Tom/, 'checkbox');
  await screen.findByRole('checkbox', { name: /^Maria, 3 beds/ });
  screen.unmount();

  await openSplit();

  await screen.findByRole('checkbox', { name: /^Maria, 3 beds/ });
  expect(screen.getByRole('checkbox', { name: 'Tom, Not on shift' })).not.toBeChecked();
});

test('nothing can be saved with nobody on shift', async () => {
  await openSplit();
  await pressControl(/^Tom/, 'checkbox');

  await pressControl(/^Maria/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Tick who is on shift' })).toBeDisabled();
});

test('beds that another manager took meanwhile are reported', async () => {
  await openSplit({ 'POST /splits': { assignedBedCount: 2, skippedBedIds: ['bed-B1'] } });

  await save();

  expect(await screen.findByText(/^Saved, except 1 bed/)).toBeOnTheScreen();
});

test('Retry fetches a proposal that failed', async () => {
  await openSplit({ 'POST /splits/proposal': errorReply(503, 'service_unavailable') });
  await screen.findByText(/^The server is busy/);
  stubApi(ROUTES);

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Dorm 1: 2 beds' })).toBeOnTheScreen();
});

test('a failed save says why and keeps the moves', async () => {
  await openSplit();
  await pressControl('Dorm 2: 1 bed');
  await pressControl(/^Maria/, 'radio');
  stubApi({});

  await save();

  expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Maria, 3 beds/ })).toBeOnTheScreen();
});

test('the poll does not replace the proposal', async () => {
  await openSplit();
  await screen.findByRole('button', { name: 'Assign 3 beds', disabled: false });
  const requests = stubApi(ROUTES);
  await act(() => queryClient.invalidateQueries());
  expect(requests.map(({ route }) => route)).not.toContain('POST /splits/proposal');
});
