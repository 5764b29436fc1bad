import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Board } from '../../api/types';
import { refreshBoard } from '../../stores/boardStore';
import {
  buildAccount,
  buildAssignment,
  buildBeds,
  buildBoard,
  buildFloor,
  buildRoom,
} from '../../testing/builders';
import { advanceTimeInAct, tapButton } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedHousekeeper, seedStores } from '../../testing/stores';
import { stubApi } from '../../testing/stubApi';
import { MyRoomsScreen } from './MyRoomsScreen';

const CLEAN = { cleanStatus: 'clean', cleanedAt: '2027-01-10T10:12:00Z' } as const;
const EARLIER_DAY = { date: '2020-01-05', endsAt: '2020-01-06T00:00:00Z' };

async function renderScreen() {
  renderWithProviders(<MyRoomsScreen />);
  await advanceTimeInAct(100);
}

async function renderRooms(board?: Partial<Board>) {
  seedHousekeeper(board);
  await renderScreen();
}

describe('the list', () => {
  it('sorts by floor, then by room name in natural order', async () => {
    await renderRooms({
      floors: [buildFloor(), buildFloor({ id: 'floor-2', name: 'First floor', level: 1 })],
      rooms: [
        buildRoom({ id: 'room-1', name: 'Dorm 1', floorId: 'floor-2' }),
        buildRoom({ id: 'room-10', name: 'Dorm 10' }),
        buildRoom({ id: 'room-2', name: 'Dorm 2' }),
      ],
    });

    const texts = screen.getAllByText(/^Dorm|floor$/).map((text) => text.props.children);
    expect(texts).toEqual(['Ground floor', 'Dorm 2', 'Dorm 10', 'First floor', 'Dorm 1']);
  });

  it('shows the instructions', async () => {
    await renderRooms({ assignments: [buildAssignment({ instructions: 'Change curtains' })] });

    expect(screen.getByText('Change curtains')).toBeOnTheScreen();
  });

  it('counts the beds to go without stay-overs and clean beds', async () => {
    await renderRooms({ beds: buildBeds({ A1: CLEAN, A2: { state: 'stayOver' }, B1: {} }) });

    expect(screen.getByLabelText('1 bed to go')).toBeOnTheScreen();
  });

  it('says to wait for the guest of a late check-out', async () => {
    await renderRooms({ beds: buildBeds({ A1: { state: 'lateCheckout' } }) });

    expect(screen.getByText('Wait for guest')).toBeOnTheScreen();
  });

  it('puts early check-ins first in their room', async () => {
    await renderRooms({ beds: buildBeds({ A1: {}, A2: { state: 'earlyCheckin' } }) });

    expect(screen.getAllByText(/^A\d$/).map((text) => text.props.children)).toEqual(['A2', 'A1']);
  });

  it('lists only pending early check-ins under "Do first"', async () => {
    const early = { state: 'earlyCheckin' } as const;
    await renderRooms({ beds: buildBeds({ A1: {}, A2: early, B1: { ...early, ...CLEAN } }) });

    expect(within(screen.getByTestId('do-first')).getByText('Dorm 1: A2')).toBeOnTheScreen();
  });

  it('collapses a finished room to the time of its last bed', async () => {
    const earlier = { ...CLEAN, cleanedAt: '2027-01-10T09:30:00Z' };
    await renderRooms({ beds: buildBeds({ A1: CLEAN, A2: earlier }) });

    expect(screen.getByRole('button', { name: /^Dorm 1.*Done at 10:12$/ })).toBeOnTheScreen();
  });

  it('opens the note sheet for a bed on a long press', async () => {
    await renderRooms();

    fireEvent(screen.getByRole('button', { name: /^A2/ }), 'longPress');

    expect(screen.getByText('Dorm 1, bed A2')).toBeOnTheScreen();
  });
});

describe('the states', () => {
  const seedWithoutBoard = () => seedStores({ account: buildAccount({ role: 'housekeeper' }) });

  it('shows a skeleton while loading', async () => {
    seedWithoutBoard();
    await renderScreen();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the rooms on Retry after a failure', async () => {
    seedWithoutBoard();
    await refreshBoard();
    await renderScreen();
    stubApi({ 'GET /board': buildBoard() });

    tapButton('Retry');

    expect(await screen.findByText('Dorm 1')).toBeOnTheScreen();
  });

  it('keeps the cached rooms and marks them stale when a refresh fails', async () => {
    await renderRooms();

    await act(refreshBoard);

    expect(screen.getByText('Not up to date, 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Dorm 1')).toBeOnTheScreen();
  });

  it('offers an extra-room request when nothing is assigned', async () => {
    await renderRooms({ rooms: [], beds: [], assignments: [] });

    expect(screen.getByText('No rooms assigned yet.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask for an extra room' })).toBeOnTheScreen();
  });

  it('says "All done" when every bed is clean', async () => {
    await renderRooms({ beds: buildBeds({ A1: CLEAN, A2: CLEAN }) });

    expect(screen.getByText('Your 2 beds are ready. Thank you!')).toBeOnTheScreen();
  });

  it('does not say "All done" when there are only stay-overs', async () => {
    await renderRooms({ beds: buildBeds({ A1: { state: 'stayOver' } }) });

    expect(screen.getByText(/staying another night/)).toBeOnTheScreen();
    expect(screen.queryByText('All done')).toBeNull();
  });

  it("makes an earlier day's list read-only", async () => {
    await renderRooms(EARLIER_DAY);

    expect(screen.getByText(/earlier day/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^A1,/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(A1,|Room done)/ })).toBeNull();
  });
});
