import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshBoard } from '../../stores/boardStore';
import { buildAssignment, buildBoard, buildFloor, buildLargeBoard } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { BuildingScreen } from './BuildingScreen';

const emptyBoard = buildBoard({ floors: [], rooms: [], beds: [], people: [] });
const upperFloor = buildFloor({ id: 'floor-2', name: 'First floor', level: 1 });

function renderBuilding(board: Parameters<typeof buildBoard>[0] | null = {}) {
  seedStores({ board: board && buildBoard(board) });
  renderWithProviders(<BuildingScreen />);
}

describe('states', () => {
  test('a skeleton is shown until the board arrives', () => {
    renderBuilding(null);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed load is not shown as an empty building', async () => {
    renderBuilding(null);
    await act(refreshBoard);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No floors yet')).toBeNull();
  });

  test('a failed refresh keeps the rooms and says that they are stale', async () => {
    renderBuilding();
    await act(refreshBoard);
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByText('Dorm 1')).toBeOnTheScreen();
  });

  test('a new hostel shows the three next steps', async () => {
    renderBuilding(emptyBoard);
    const steps = await screen.findAllByRole('button', { name: /^(Add your|Assign today)/ });
    expect(steps).toHaveLength(3);
  });

  test('a hostel with rooms and a team shows no next steps', async () => {
    renderBuilding();
    await screen.findByText('Dorm 1');
    expect(screen.queryByText('Next steps')).toBeNull();
  });

  test('only the rooms near the screen are mounted out of 192', async () => {
    renderBuilding(buildLargeBoard(192 * 6));
    await screen.findByText('10 floors, 192 rooms, 1152 beds');
    expect(screen.getAllByText('Dorm, 6 beds').length).toBeLessThan(40);
  });
});

describe('floors', () => {
  test('a new floor is saved under its proposed name', async () => {
    renderBuilding();
    const requests = stubApi({ 'POST /floors': upperFloor });
    await pressControl('Add floor');
    await pressControl('Save');
    await waitFor(() => expect(requests[0]?.body).toEqual({ name: 'First floor' }));
  });

  test('the floor limit is named in the form', async () => {
    renderBuilding();
    const details = { limitName: 'floorsPerHostel', maximum: 100 };
    stubApi({ 'POST /floors': errorReply(422, 'limit_exceeded', details) });
    await pressControl('Add floor');
    await pressControl('Save');
    expect(await screen.findByText('A hostel can have up to 100 floors.')).toBeOnTheScreen();
  });

  test('a renamed floor shows its new name', async () => {
    renderBuilding();
    const floor = buildFloor({ name: 'Garden' });
    stubApi({
      'PATCH /floors/floor-1': floor,
      'GET /board': buildBoard({ floors: [floor], revision: 2 }),
    });
    await pressControl('Edit Ground floor');
    fillFields({ 'Floor name': 'Garden' });
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
  });

  test('a new order is saved in one request', async () => {
    renderBuilding({ floors: [buildFloor(), upperFloor] });
    const requests = stubApi({ 'PUT /floors/order': [] });
    await pressControl('Reorder floors');
    await pressControl('Move First floor up');
    await pressControl('Save');
    await waitFor(() => expect(requests[0]?.body).toEqual({ floorIds: ['floor-2', 'floor-1'] }));
  });

  test('deleting a floor names its rooms and beds', async () => {
    renderBuilding();
    await pressControl('Edit Ground floor');
    await pressControl('Delete floor');
    expect(screen.getByText(/also deletes its 1 room and 4 beds/)).toBeOnTheScreen();
  });

  test('deleting a floor names the people assigned to it', async () => {
    renderBuilding({ assignments: [buildAssignment({ bedIds: ['bed-1', 'bed-2'] })] });
    await pressControl('Edit Ground floor');
    await pressControl('Delete floor');
    expect(screen.getByText('Maria')).toBeOnTheScreen();
    expect(screen.getByText('Loses 2 assigned beds')).toBeOnTheScreen();
  });
});
