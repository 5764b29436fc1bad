import { screen } from '@testing-library/react-native';

import type { Board } from '../../api/types';
import { UNDO_WINDOW_MS } from '../../stores/undoStore';
import { buildBeds, buildRoom } from '../../testing/builders';
import { advanceTimeInAct, tapButton } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { getQueuedBedChanges, seedHousekeeper } from '../../testing/stores';
import { MyRoomsScreen } from './MyRoomsScreen';

const tapBed = (label: string) => tapButton(new RegExp(`^${label},`));

async function renderRooms(board?: Partial<Board>) {
  seedHousekeeper(board);
  renderWithProviders(<MyRoomsScreen />);
  await advanceTimeInAct(100);
}

describe('a tap on a bed', () => {
  it('marks it clean', async () => {
    await renderRooms();

    tapBed('A1');

    expect(getQueuedBedChanges()).toEqual([{ bedId: 'bed-A1', cleanStatus: 'clean' }]);
  });

  it('marks a late check-out clean', async () => {
    await renderRooms({ beds: buildBeds({ A1: { state: 'lateCheckout' } }) });

    tapBed('A1');

    expect(screen.getByLabelText('A1, late check-out, clean')).toBeOnTheScreen();
  });

  it('explains a stay-over and changes nothing', async () => {
    await renderRooms({ beds: buildBeds({ A1: { state: 'stayOver' }, A2: {} }) });

    tapBed('A1');

    expect(await screen.findByText(/^A1: the guest is staying/)).toBeOnTheScreen();
    expect(getQueuedBedChanges()).toEqual([]);
  });
});

describe('undo', () => {
  it('makes a bed pending on a second tap within the window', async () => {
    await renderRooms();
    tapBed('A1');
    await advanceTimeInAct(UNDO_WINDOW_MS - 1);

    tapBed('A1');

    expect(screen.getByLabelText('A1, to clean, not cleaned')).toBeOnTheScreen();
  });

  it('says to ask the manager after the window', async () => {
    await renderRooms();
    tapBed('A1');
    await advanceTimeInAct(UNDO_WINDOW_MS);

    tapBed('A1');

    expect(await screen.findByText(/Ask the manager/)).toBeOnTheScreen();
    expect(screen.getByLabelText('A1, clean')).toBeOnTheScreen();
  });

  it('gives each bed its own window', async () => {
    await renderRooms();
    tapBed('A1');
    await advanceTimeInAct(6000);
    tapBed('A2');
    await advanceTimeInAct(6000);

    tapBed('A1');
    tapBed('A2');

    expect(screen.getByLabelText('A1, clean')).toBeOnTheScreen();
    expect(screen.getByLabelText('A2, to clean, not cleaned')).toBeOnTheScreen();
  });

  it('counts down on the bar', async () => {
    await renderRooms();
    tapBed('A1');

    await advanceTimeInAct(2000);

    expect(screen.getByText('Undo (8)')).toBeOnTheScreen();
  });

  it('removes the bar after the window', async () => {
    await renderRooms();
    tapBed('A1');

    await advanceTimeInAct(UNDO_WINDOW_MS);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('"Room done"', () => {
  const beds = buildBeds({
    A1: { cleanStatus: 'clean' },
    A2: { state: 'stayOver' },
    B1: {},
    B2: {},
  });

  it('sends only the pending beds', async () => {
    await renderRooms({ beds });

    tapButton('Room done');

    expect(getQueuedBedChanges().map((change) => change.bedId)).toEqual(['bed-B1', 'bed-B2']);
  });

  it('is undone without touching a bed that was clean before', async () => {
    await renderRooms({ beds });
    tapButton('Room done');
    await advanceTimeInAct(1000);

    tapButton('Undo');

    expect(getQueuedBedChanges().slice(2)).toEqual([
      { bedId: 'bed-B1', cleanStatus: 'pending' },
      { bedId: 'bed-B2', cleanStatus: 'pending' },
    ]);
  });

  it('survives a double tap that lands on the undo bar', async () => {
    await renderRooms({ beds });
    tapButton('Room done');
    await advanceTimeInAct(200);

    tapButton('Undo');

    expect(screen.getByRole('button', { name: 'Dorm 1, 3 of 3 clean' })).toBeOnTheScreen();
  });

  it('lets a tap undo one of its beds', async () => {
    await renderRooms({ beds });
    tapButton('Room done');

    tapBed('B2');

    expect(screen.getByRole('button', { name: 'Dorm 1, 2 of 3 clean' })).toBeOnTheScreen();
  });
});

describe('the layout', () => {
  it('collapses a finished room after its undo window', async () => {
    await renderRooms();
    tapButton('Room done');
    await advanceTimeInAct(UNDO_WINDOW_MS - 1);
    expect(screen.getByLabelText('A1, clean')).toBeOnTheScreen();

    await advanceTimeInAct(1);

    expect(screen.queryByLabelText('A1, clean')).toBeNull();
  });

  it('keeps a finished room expanded while taps continue below it', async () => {
    await renderRooms({
      rooms: [buildRoom(), buildRoom({ id: 'room-2', name: 'Dorm 2' })],
      beds: buildBeds({ A1: {}, B1: { roomId: 'room-2' } }),
    });
    tapBed('A1');
    await advanceTimeInAct(8000);
    tapBed('B1');

    await advanceTimeInAct(8000);

    expect(screen.getByLabelText('A1, clean')).toBeOnTheScreen();
  });

  it('keeps "Do first" until the undo window of its last bed ends', async () => {
    await renderRooms({ beds: buildBeds({ A1: { state: 'earlyCheckin' }, A2: {} }) });
    tapBed('A1');
    expect(screen.getByText('Do first')).toBeOnTheScreen();

    await advanceTimeInAct(UNDO_WINDOW_MS);

    expect(screen.queryByText('Do first')).toBeNull();
  });
});
