import { RoomCard } from '../../components/RoomCard';
import { buildLargeBoard } from '../../testing/builders';
import { advanceTimeInAct, pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';

jest.mock('../../components/RoomCard', () => ({
  RoomCard: jest.fn(jest.requireActual('../../components/RoomCard').RoomCard),
}));

/** Returns the name of the room of each card render that `action` causes. */
async function recordCardRenders(action: () => Promise<void>): Promise<string[]> {
  jest.mocked(RoomCard).mockClear();
  await action();
  return jest.mocked(RoomCard).mock.calls.map(([props]) => props.name);
}

/** FlashList mounts its rows over several frames. */
async function renderSettledBoard(): Promise<void> {
  renderToday(buildLargeBoard(1020));
  await advanceTimeInAct(1000);
}

test('a tap under a filter renders one card', async () => {
  await renderSettledBoard();
  await pressControl('To do 1020', 'radio');

  expect(await recordCardRenders(() => pressControl(/^B7,/))).toEqual(['Dorm 2']);
});

test('selecting a bed renders one card', async () => {
  await renderSettledBoard();
  await pressControl('Select beds');

  expect(await recordCardRenders(() => pressControl(/^B7,/, 'checkbox'))).toEqual(['Dorm 2']);
});
