import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import type { RoomDetail } from '../../api/roomDetail';
import type { RootStackParamList } from '../../navigation/types';
import { addExtraTime, addNote } from '../../stores/writeActions';
import {
  buildAssignment,
  buildBeds,
  buildBoard,
  buildLargeBoard,
  buildRoom,
} from '../../testing/builders';
import { tapButton } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildExtraTime, buildNote } from '../../testing/reportBuilders';
import {
  getQueuedBedChanges,
  getQueuedWrites,
  seedHousekeeper,
  seedStores,
} from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { RoomDetailScreen } from './RoomDetailScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const EMPTY_BOARD = { rooms: [], beds: [], assignments: [] };

function buildDetail(overrides: Partial<RoomDetail> = {}): RoomDetail {
  return {
    date: '2027-01-10',
    room: buildRoom(),
    floorName: 'Ground floor',
    isArchived: false,
    beds: buildBeds({ A1: {} }),
    assignments: [],
    people: [],
    notes: [],
    extraTimes: [],
    ...overrides,
  };
}

/** Without `reply`, the server is unreachable. */
function renderRoom(reply?: object) {
  stubApi(reply ? { 'GET /rooms/room-1': reply } : {});
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="RoomDetail"
        component={RoomDetailScreen}
        initialParams={{ roomId: 'room-1' }}
      />
    </Stack.Navigator>,
  );
}

async function renderLoadedRoom() {
  renderRoom(buildDetail());
  await screen.findByText('No notes yet');
}

describe('for a manager', () => {
  beforeEach(() => seedStores({ board: buildBoard() }));

  it('names the holder of each bed, with the instructions', async () => {
    const assignment = buildAssignment({ bedIds: ['bed-1', 'bed-2'], instructions: 'Air it' });
    seedStores({ board: buildBoard({ assignments: [assignment] }) });
    await renderLoadedRoom();

    for (const text of ['Maria', 'A1, A2', 'Air it', 'Nobody yet', 'B1, B2']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a note with its bed, author, time and maintenance flag', async () => {
    renderRoom(buildDetail({ notes: [buildNote({ bedLabel: 'A1', maintenance: true })] }));

    expect(await screen.findByText('Bed A1, Maria, 09:30')).toBeOnTheScreen();
    expect(screen.getByText('Needs maintenance')).toBeOnTheScreen();
  });

  it('dates a note of an earlier day', async () => {
    const note = buildNote({ boardDate: '2027-01-08', occurredAt: '2027-01-08T09:00:00Z' });
    renderRoom(buildDetail({ notes: [note] }));

    expect(await screen.findByText('Maria, 8 Jan, 09:00')).toBeOnTheScreen();
  });

  it("totals only today's extra time", async () => {
    const extraTimes = [
      buildExtraTime({ minutes: 15 }),
      buildExtraTime({ idempotencyKey: 'key-2', minutes: 30 }),
      buildExtraTime({ idempotencyKey: 'key-3', minutes: 60, boardDate: '2027-01-09' }),
    ];
    renderRoom(buildDetail({ extraTimes }));

    expect(await screen.findByText('45 min today')).toBeOnTheScreen();
  });

  it('opens the bed menu on a tap', async () => {
    await renderLoadedRoom();

    tapButton(/^A1,/);

    expect(screen.getByText('Already clean')).toBeOnTheScreen();
  });

  it('opens the note sheet', async () => {
    await renderLoadedRoom();

    tapButton('Add a note');

    expect(screen.getByRole('button', { name: 'Send note' })).toBeOnTheScreen();
  });

  it('shows the rest of a large dorm on request', async () => {
    const beds = buildLargeBoard(20).beds.map((bed) => ({ ...bed, roomId: 'room-1' }));
    seedStores({ board: buildBoard({ beds }) });
    await renderLoadedRoom();
    expect(screen.queryByText('B20')).toBeNull();

    tapButton('Show all 20 beds');

    expect(screen.getByText('B20')).toBeOnTheScreen();
  });

  it('shows an archived room without actions', async () => {
    seedStores({ board: buildBoard(EMPTY_BOARD) });
    renderRoom(buildDetail({ isArchived: true, notes: [buildNote()] }));

    expect(await screen.findByText(/This room was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('The window is stuck')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(A1,|Add a note|Assign)/ })).toBeNull();
  });

  it('offers Retry when a room that is not on the board fails to load', async () => {
    seedStores({ board: buildBoard(EMPTY_BOARD) });
    renderRoom();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('for a housekeeper', () => {
  beforeEach(() => seedHousekeeper());

  it('cleans a bed while the server is unreachable', async () => {
    renderRoom();
    await screen.findByText(/Couldn't load the notes/);

    tapButton(/^A1,/);

    expect(getQueuedBedChanges()).toEqual([{ bedId: 'bed-A1', cleanStatus: 'clean' }]);
  });

  it("marks the room's unsent note and extra time as pending", async () => {
    addNote({ roomId: 'room-1', text: 'The window is stuck' });
    addExtraTime({ roomId: 'room-1', minutes: 20 });
    addNote({ roomId: 'room-2', text: 'Another room' });
    renderRoom();

    await screen.findByText(/Couldn't load the notes/);
    expect(screen.getAllByText('Pending sync')).toHaveLength(2);
  });

  it('lists a note once while it is both queued and saved', async () => {
    addNote({ roomId: 'room-1', text: 'The window is stuck' });
    renderRoom(buildDetail({ notes: [buildNote({ idempotencyKey: getQueuedWrites()[0]?.id })] }));

    await screen.findByText('Maria, 09:30');
    expect(screen.getAllByText('The window is stuck')).toHaveLength(1);
  });

  it('says when the room is no longer theirs', async () => {
    seedHousekeeper(EMPTY_BOARD);
    renderRoom(errorReply(403, 'forbidden'));

    expect(await screen.findByText('This room is no longer on your list')).toBeOnTheScreen();
  });
});
