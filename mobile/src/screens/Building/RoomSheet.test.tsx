import { screen, waitFor } from '@testing-library/react-native';

import type { Board } from '../../api/types';
import {
  buildAssignment,
  buildBed,
  buildBoard,
  buildFloor,
  buildRoom,
} from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, Reply, stubApi } from '../../testing/stubApi';
import { BuildingScreen } from './BuildingScreen';

async function openRoomSheet(board: Partial<Board> = {}) {
  seedStores({ board: buildBoard(board) });
  renderWithProviders(<BuildingScreen />);
  await pressControl(/^Dorm 1,/);
}

test('"Add another like this" proposes the next name and the same beds', async () => {
  await openRoomSheet();
  const requests = stubApi({ 'POST /rooms': buildRoom() });
  await pressControl('Add another like this');
  await pressControl('Save');
  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      name: 'Dorm 2',
      bedLabels: ['A1', 'A2', 'B1', 'B2'],
    }),
  );
});

test('a room moves to another floor under its own name', async () => {
  await openRoomSheet({ floors: [buildFloor(), buildFloor({ id: 'floor-2', name: 'Attic' })] });
  const requests = stubApi({ 'PATCH /rooms/room-1': buildRoom() });
  await pressControl('Edit room');
  await pressControl('Attic', 'radio');
  await pressControl('Save');
  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ name: 'Dorm 1', type: 'dorm', floorId: 'floor-2' }),
  );
});

test('deleting a room waits for a confirmation that names its assignee', async () => {
  await openRoomSheet({ assignments: [buildAssignment()] });
  const requests = stubApi({});
  await pressControl('Edit room');
  await pressControl('Delete room');
  expect(screen.getByText('Loses 4 assigned beds')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a deleted room closes its sheets', async () => {
  await openRoomSheet();
  stubApi({
    'DELETE /rooms/room-1': new Reply(204),
    'GET /board': buildBoard({ rooms: [], beds: [], revision: 2 }),
  });
  await pressControl('Edit room');
  await pressControl('Delete room');
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
});

test("added beds continue the room's pattern", async () => {
  await openRoomSheet();
  const requests = stubApi({ 'POST /rooms/room-1/beds': [] });
  await pressControl('Add beds');
  await pressControl('One bed more');
  await pressControl('Add 2 beds');
  await waitFor(() => expect(requests[0]?.body).toEqual({ bedLabels: ['C1', 'C2'] }));
});

test('an added bed cannot repeat a label of the room', async () => {
  await openRoomSheet();
  await pressControl('Add beds');
  fillFields({ 'Label of bed 1': 'b2' });
  await pressControl('Add 1 bed');
  expect(await screen.findByText('Two beds would be labelled “b2”.')).toBeOnTheScreen();
});

test('a bed is renamed', async () => {
  await openRoomSheet();
  const requests = stubApi({ 'PUT /beds/bed-2/label': buildBed() });
  await pressControl('Bed A2');
  fillFields({ 'Bed label': 'A2 top' });
  await pressControl('Save');
  await waitFor(() => expect(requests[0]?.body).toEqual({ label: 'A2 top' }));
});

test('a bed cannot be renamed to the label of another', async () => {
  await openRoomSheet();
  stubApi({ 'PUT /beds/bed-2/label': errorReply(409, 'bed_label_taken', { field: 'label' }) });
  await pressControl('Bed A2');
  fillFields({ 'Bed label': 'A1' });
  await pressControl('Save');
  expect(await screen.findByText("Two beds in a room can't share a label.")).toBeOnTheScreen();
});

test('a bed label is limited to 20 characters', async () => {
  await openRoomSheet();
  await pressControl('Bed A2');
  fillFields({ 'Bed label': 'x'.repeat(21) });
  await pressControl('Save');
  expect(await screen.findByText('Use at most 20 characters.')).toBeOnTheScreen();
});

test('a bed is deleted after a confirmation', async () => {
  await openRoomSheet();
  const requests = stubApi({ 'DELETE /beds/bed-2': new Reply(204) });
  await pressControl('Bed A2');
  await pressControl('Delete bed');
  await pressControl('Delete');
  await waitFor(() => expect(requests[0]?.route).toBe('DELETE /beds/bed-2'));
});

test('the only bed of a private room cannot be deleted', async () => {
  await openRoomSheet({ rooms: [buildRoom({ type: 'private' })], beds: [buildBed()] });
  await pressControl('Bed A1');
  expect(screen.getByText('A private room needs at least one bed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete bed' })).toBeNull();
});
