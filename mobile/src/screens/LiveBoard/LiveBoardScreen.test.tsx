import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Linking } from 'react-native';

import { ApiError } from '../../api/ApiError';
import type { Board, Plan } from '../../api/types';
import { useBoardStore } from '../../stores/boardStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { writeBeds } from '../../stores/writeActions';
import {
  buildAccount,
  buildAssignment,
  buildBed,
  buildBoard,
  buildLargeBoard,
} from '../../testing/builders';
import { advanceTimeInAct, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { FullScreenLiveBoardScreen } from './FullScreenLiveBoardScreen';
import { LiveBoardScreen } from './LiveBoardScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
  unlockAsync: jest.fn(async () => undefined),
}));

const UPGRADE_TITLE = 'The Live board comes with a paid plan';

type Options = { plan?: Plan; board?: Board | null; reply?: object; isFullScreen?: boolean };

async function renderLiveBoard({ plan = 'pro', board = buildBoard(), ...options }: Options = {}) {
  seedStores({ account: buildAccount({ hostel: { plan } }), board });
  const requests = stubApi({
    'GET /live-board': options.reply ?? { ticketCounts: {}, extraMinutes: {} },
  });
  renderWithProviders(options.isFullScreen ? <FullScreenLiveBoardScreen /> : <LiveBoardScreen />);
  await advanceTimeInAct(100);
  return requests;
}

describe('on the free plan', () => {
  test('the upgrade explanation replaces the grid and its totals', async () => {
    await renderLiveBoard({ plan: 'free' });
    expect(screen.getByText(UPGRADE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/Dorm 1|beds clean/)).toBeNull();
  });

  test('nothing is requested', async () => {
    expect(await renderLiveBoard({ plan: 'free' })).toEqual([]);
  });

  test('the upgrade button writes to the operator with the hostel code', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderLiveBoard({ plan: 'free' });
    await pressControl('Ask for an upgrade');
    expect(openUrl).toHaveBeenCalledWith(
      'mailto:operator@example.com?subject=Paid%20plan%20for%20Casa%20Azul%20(K7M2QX)',
    );
  });

  test('a phone without a mail app is given the address', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
    await renderLiveBoard({ plan: 'free' });
    await pressControl('Ask for an upgrade');
    expect(await screen.findByText(/Write to operator@example.com/)).toBeOnTheScreen();
  });
});

test('a downgrade replaces an open grid', async () => {
  await renderLiveBoard();
  act(() => useSessionStore.setState({ account: buildAccount({ hostel: { plan: 'free' } }) }));
  expect(screen.getByText(UPGRADE_TITLE)).toBeOnTheScreen();
});

test("the server's refusal wins over a cached plan", async () => {
  await renderLiveBoard({ reply: errorReply(403, 'plan_required') });
  expect(screen.getByText(UPGRADE_TITLE)).toBeOnTheScreen();
});

test.each([
  ['Dorm 1, not started, 0 of 2 clean', {}, {}],
  ['Dorm 1, in progress, 1 of 2 clean', { cleanStatus: 'clean' }, {}],
  ['Dorm 1, done, 1 of 1 clean', { cleanStatus: 'clean' }, { state: 'stayOver' }],
  ['Dorm 1, nothing to clean', { state: 'stayOver' }, { state: 'stayOver' }],
] as const)('a tile reads "%s"', async (name, firstBed, secondBed) => {
  const beds = [buildBed(firstBed), buildBed({ id: 'bed-2', label: 'A2', ...secondBed })];
  await renderLiveBoard({ board: buildBoard({ beds }) });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a tile follows the board store', async () => {
  await renderLiveBoard();
  await act(async () => writeBeds(['bed-1'], { cleanStatus: 'clean' }));
  expect(screen.getByRole('button', { name: /in progress, 1 of 4 clean/ })).toBeOnTheScreen();
});

test('a tile counts the tickets of its room', async () => {
  await renderLiveBoard({ reply: { ticketCounts: { 'room-1': 2 }, extraMinutes: {} } });
  expect(screen.getByRole('button', { name: /, 2 tickets to fix$/ })).toBeOnTheScreen();
});

test('only a part of 192 rooms is mounted', async () => {
  await renderLiveBoard({ board: buildLargeBoard(192 * 6) });
  expect(screen.getByText('Dorm 1')).toBeOnTheScreen();
  expect(screen.queryByText('Dorm 192')).toBeNull();
});

test("a housekeeper's row counts only their own beds, with their extra time", async () => {
  await renderLiveBoard({
    board: buildBoard({ assignments: [buildAssignment({ bedIds: ['bed-1', 'bed-2', 'bed-3'] })] }),
    reply: { ticketCounts: {}, extraMinutes: { 'housekeeper-1': 20 } },
  });
  expect(screen.getByLabelText('Maria, 0 of 3 clean, 20 min extra')).toBeOnTheScreen();
});

test('beds that nobody holds are counted', async () => {
  const assignments = [buildAssignment({ bedIds: ['bed-1'] })];
  await renderLiveBoard({ board: buildBoard({ assignments }) });
  expect(screen.getByText('3 beds unassigned')).toBeOnTheScreen();
});

test('a lost connection is stated above the grid', async () => {
  await renderLiveBoard();
  act(() => useConnectionStore.setState({ isOnline: false }));
  expect(screen.getByText('Connection lost. Not live.')).toBeOnTheScreen();
  expect(screen.getByText('Dorm 1')).toBeOnTheScreen();
});

test("an earlier day's board is named as such", async () => {
  await renderLiveBoard({
    board: buildBoard({ date: '2020-01-01', endsAt: '2020-01-02T00:00:00Z' }),
  });
  expect(screen.getByText(/This is the board of Wednesday 1 January/)).toBeOnTheScreen();
});

test('a skeleton shows until the board arrives', async () => {
  await renderLiveBoard({ board: null });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a board that failed to load offers a retry', async () => {
  await renderLiveBoard({ board: null });
  act(() => useBoardStore.setState({ error: new ApiError('network_error') }));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a hostel without rooms has no full-screen button', async () => {
  await renderLiveBoard({ board: buildBoard({ rooms: [], beds: [] }) });
  expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Full screen' })).toBeNull();
});

test.each([true, false])('with full screen %s, keep-awake follows it', async (isFullScreen) => {
  await renderLiveBoard({ isFullScreen });
  expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isFullScreen);
});

test('full screen allows rotation until it closes', async () => {
  await renderLiveBoard({ isFullScreen: true });
  expect(unlockAsync).toHaveBeenCalled();
  screen.unmount();
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});
