import { screen, waitFor } from '@testing-library/react-native';

import { buildBoard, buildLargeBoard, buildRoom } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { BuildingScreen } from './BuildingScreen';

async function openNewRoomSheet(board = buildBoard()) {
  seedStores({ board });
  renderWithProviders(<BuildingScreen />);
  await pressControl(`Add room to ${board.floors[0]?.name}`);
}

function getBedLabels(): string[] {
  return screen.getAllByLabelText(/^Label of bed/).map((input) => input.props.value);
}

test('a count and a pattern create a whole dorm in one request', async () => {
  await openNewRoomSheet();
  const requests = stubApi({ 'POST /rooms': buildRoom() });
  fillFields({ 'Number of beds': '3' });
  await pressControl('1 top, 1 bottom', 'radio');
  await pressControl('Save');
  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      floorId: 'floor-1',
      name: 'Dorm 2',
      type: 'dorm',
      bedLabels: ['1 top', '1 bottom', '2 top'],
    }),
  );
});

test('one bed more continues the pattern', async () => {
  await openNewRoomSheet();
  await pressControl('One bed more');
  expect(getBedLabels()).toEqual(['A1', 'A2', 'B1', 'B2', 'C1']);
});

test('an edited label survives retyping the count', async () => {
  await openNewRoomSheet();
  fillFields({ 'Label of bed 2': 'Window' });
  fillFields({ 'Number of beds': '' });
  fillFields({ 'Number of beds': '3' });
  expect(getBedLabels()).toEqual(['A1', 'Window', 'B1']);
});

test('a private room is proposed with its own name and one bed', async () => {
  await openNewRoomSheet();
  await pressControl('Private room', 'radio');
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Room 1');
  expect(getBedLabels()).toEqual(['1']);
});

test('changing the type keeps a typed name and count', async () => {
  await openNewRoomSheet();
  fillFields({ 'Room name': 'Seagull', 'Number of beds': '2' });
  await pressControl('Private room', 'radio');
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Seagull');
  expect(getBedLabels()).toHaveLength(2);
});

test('"Save and add another" proposes the next name with the same beds', async () => {
  await openNewRoomSheet();
  stubApi({ 'POST /rooms': buildRoom() });
  fillFields({ 'Room name': 'Dorm A', 'Number of beds': '2' });
  await pressControl('Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Dorm B'));
  expect(getBedLabels()).toEqual(['A1', 'A2']);
});

test.each([
  [{ 'Room name': ' DORM 1' }, 'Another room already has this name.'],
  [{ 'Room name': 'x'.repeat(61) }, 'Use at most 60 characters.'],
  [{ 'Number of beds': '0' }, 'Enter 1 or more.'],
  [{ 'Number of beds': '201' }, 'A room can have up to 200 beds.'],
  [{ 'Label of bed 2': 'a1' }, 'Two beds would be labelled “a1”.'],
  [{ 'Label of bed 2': ' ' }, 'Give every bed a label.'],
])('the input %j is refused with "%s"', async (values, message) => {
  await openNewRoomSheet();
  fillFields(values);
  await pressControl('Save');
  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

test('a corrected label clears its error', async () => {
  await openNewRoomSheet();
  fillFields({ 'Label of bed 2': 'A1' });
  await pressControl('Save');
  await screen.findByRole('alert');
  fillFields({ 'Label of bed 2': 'A3' });
  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

test("beds beyond the hostel's limit are refused", async () => {
  await openNewRoomSheet(buildLargeBoard(4999));
  await pressControl('Save');
  expect(await screen.findByText('A hostel can have up to 5000 beds.')).toBeOnTheScreen();
});

test('a name that another phone took first is refused beside the field', async () => {
  await openNewRoomSheet();
  stubApi({ 'POST /rooms': errorReply(409, 'room_name_taken', { field: 'name' }) });
  await pressControl('Save');
  await screen.findByRole('alert');
  expect(screen.getByLabelText('Room name')).toHaveProp(
    'accessibilityHint',
    'Another room already has this name.',
  );
});

test('offline, the form keeps its input and says why it was not saved', async () => {
  await openNewRoomSheet();
  fillFields({ 'Room name': 'Seagull' });
  await pressControl('Save');
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Seagull');
});

test('closing an edited form asks first', async () => {
  await openNewRoomSheet();
  fillFields({ 'Label of bed 1': 'Window' });
  await pressControl('Cancel');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
