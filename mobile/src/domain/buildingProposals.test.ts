import type { Room } from '../api/types';
import { createTranslate } from '../locales';
import { buildBoard, buildFloor, buildRoom } from '../testing/builders';
import { buildBoardView } from './boardView';
import { proposeFloorName, proposeRoom } from './buildingProposals';

const t = createTranslate('en');
const lowerFloor = buildFloor();
const upperFloor = buildFloor({ id: 'floor-2', level: 1 });

function buildRoomViews(rooms: Room[]) {
  const board = buildBoard({ floors: [lowerFloor, upperFloor], rooms });
  return buildBoardView(board, board.beds, { isEarlierDay: false, isSyncDelayed: false }).rooms;
}

test.each([
  [[], 'Ground floor'],
  [['Ground floor'], 'First floor'],
  [['first floor'], 'Second floor'],
  [['Basement'], 'Ground floor'],
  [['Ground floor', 'Annex'], 'First floor'],
  [['Fifth floor'], 'Floor 6'],
  [['Ground', 'Level 1'], 'Level 2'],
  [['2nd floor'], '3rd floor'],
])('the floor above %j is "%s"', (floorNames, expected) => {
  expect(proposeFloorName(t, floorNames)).toBe(expected);
});

test('the first dorm has six numbered beds', () => {
  expect(proposeRoom(t, 'dorm', lowerFloor, [])).toEqual({
    name: 'Dorm 1',
    type: 'dorm',
    bedLabels: ['1', '2', '3', '4', '5', '6'],
  });
});

test('the first private room has one bed', () => {
  const proposal = proposeRoom(t, 'private', lowerFloor, buildRoomViews([buildRoom()]));
  expect(proposal).toEqual({ name: 'Room 1', type: 'private', bedLabels: ['1'] });
});

test('a later dorm has the beds of the previous one', () => {
  const proposal = proposeRoom(t, 'dorm', upperFloor, buildRoomViews([buildRoom()]));
  expect(proposal).toEqual({ name: 'Dorm 2', type: 'dorm', bedLabels: ['A1', 'A2', 'B1', 'B2'] });
});

test('the newest room is the template, whatever its position in the list', () => {
  const rooms = buildRoomViews([
    buildRoom({ name: 'Attic 1', sortIndex: 1 }),
    buildRoom({ id: 'room-2', name: 'Terrace 1', sortIndex: 0 }),
  ]);
  expect(proposeRoom(t, 'dorm', lowerFloor, rooms).name).toBe('Attic 2');
});

test('a room number continues on its own floor', () => {
  const rooms = buildRoomViews([
    buildRoom({ name: '104' }),
    buildRoom({ id: 'room-2', floorId: upperFloor.id, name: '201' }),
  ]);
  expect(proposeRoom(t, 'dorm', lowerFloor, rooms).name).toBe('105');
});

test('a room number restarts on the next floor', () => {
  const rooms = buildRoomViews([buildRoom({ name: 'Room 104' })]);
  expect(proposeRoom(t, 'dorm', upperFloor, rooms).name).toBe('Room 201');
});
