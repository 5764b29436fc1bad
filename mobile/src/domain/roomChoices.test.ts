import type { Board } from '../api/types';
import { buildAssignment, buildBed, buildBoard, buildPerson, buildRoom } from '../testing/builders';
import { applyPendingWrites } from './applyPendingWrites';
import { buildBoardView } from './boardView';
import { groupRoomChoices } from './roomChoices';

const ROOM_IDS = ['room-1', 'room-2'];

/** Returns the room ids of each category that Maria is offered, of two rooms with one bed each. */
function getOfferedRoomIds(overrides: Partial<Board>): [string, string[]][] {
  const board = buildBoard({
    rooms: ROOM_IDS.map((id) => buildRoom({ id })),
    beds: ROOM_IDS.map((roomId) => buildBed({ id: `bed-of-${roomId}`, roomId })),
    people: [buildPerson(), buildPerson({ id: 'housekeeper-2' })],
    ...overrides,
  });
  const beds = applyPendingWrites(board, [], 'manager-1');
  const view = buildBoardView(board, beds, { isEarlierDay: false, isSyncDelayed: false });
  return groupRoomChoices(view.rooms, 'housekeeper-1').map(({ category, choices }) => [
    category,
    choices.map(({ room }) => room.id),
  ]);
}

it("offers unassigned work before a colleague's room", () => {
  const assignments = [buildAssignment({ housekeeperId: 'housekeeper-2' })];

  expect(getOfferedRoomIds({ assignments })).toEqual([
    ['unassigned', ['room-2']],
    ['assigned', ['room-1']],
  ]);
});

it('offers a room without work last', () => {
  const beds = [buildBed({ state: 'stayOver' }), buildBed({ id: 'bed-2', roomId: 'room-2' })];

  expect(getOfferedRoomIds({ beds })).toEqual([
    ['unassigned', ['room-2']],
    ['finished', ['room-1']],
  ]);
});

it('leaves out a room that is already wholly theirs', () => {
  expect(getOfferedRoomIds({ assignments: [buildAssignment()] })).toEqual([
    ['unassigned', ['room-2']],
  ]);
});

it('leaves out a room without beds', () => {
  expect(getOfferedRoomIds({ beds: [buildBed()] })).toEqual([['unassigned', ['room-1']]]);
});
