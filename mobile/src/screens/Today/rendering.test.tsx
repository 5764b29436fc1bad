import { act, screen } from '@testing-library/react-native';

import { RoomCard } from '../../components/RoomCard';
import { receiveBeds } from '../../stores/boardStore';
import { buildLargeBoard } from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';

jest.mock('../../components/RoomCard', () => ({
  RoomCard: jest.fn(jest.requireActual('../../components/RoomCard').RoomCard),
}));

jest.useFakeTimers();

const board = buildLargeBoard(1020);

/** Returns the name of the room of each card render that `action` causes. */
async function recordCardRenders(action: () => Promise<void>): Promise<string[]> {
  jest.mocked(RoomCard).mockClear();
  await action();
  return jest.mocked(RoomCard).mock.calls.map(([props]) => props.name);
}

/** FlashList mounts its rows over several frames. */
async function renderSettledBoard(bedCount = 1020): Promise<void> {
  renderToday(buildLargeBoard(bedCount));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each(['All', 'To do 1020'])('a tap renders one card under the filter "%s"', async (filter) => {
  await renderSettledBoard();
  await pressControl(filter, 'radio');

  expect(await recordCardRenders(() => pressControl(/^B7,/))).toEqual(['Dorm 2']);
});

test('a bed event renders one card', async () => {
  await renderSettledBoard();
  const bed = { ...board.beds[6]!, cleanStatus: 'clean', revision: 2 } as const;

  const renders = await recordCardRenders(() =>
    act(() => receiveBeds({ date: board.date, revision: 2, beds: [bed] })),
  );

  expect(renders).toEqual(['Dorm 2']);
});

test('selecting a bed renders one card', async () => {
  await renderSettledBoard();
  await pressControl('Select beds');

  expect(await recordCardRenders(() => pressControl(/^B7,/, 'checkbox'))).toEqual(['Dorm 2']);
});

test('the number of mounted cards does not grow with the hostel', async () => {
  await renderSettledBoard(300);
  const smallHostelCount = screen.getAllByTestId(/^room-/).length;
  screen.unmount();

  await renderSettledBoard(5000);

  expect(screen.getAllByTestId(/^room-/)).toHaveLength(smallHostelCount);
});
