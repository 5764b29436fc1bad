import type { Board } from '../api/types';
import {
  buildAssignment,
  buildBedsWrite,
  buildBoard,
  buildFloor,
  buildLargeBoard,
  buildRoom,
} from '../testing/builders';
import { applyPendingWrites } from './applyPendingWrites';
import { buildBoardView, type BoardView } from './boardView';
import type { PendingWrite } from './pendingWrite';

function buildView(board: Board, writes: PendingWrite[] = [], previous?: BoardView): BoardView {
  const options = { isEarlierDay: false, isSyncDelayed: false };
  return buildBoardView(board, applyPendingWrites(board, writes, 'author'), options, previous);
}

function getChangedRoomIds(previous: BoardView, view: BoardView): string[] {
  return view.rooms.filter((room) => room !== previous.roomsById.get(room.id)).map(({ id }) => id);
}

it('lists rooms by floor, and keeps an empty floor', () => {
  const floors = ['floor-1', 'floor-2', 'floor-3'].map((id) => buildFloor({ id }));
  const rooms = [buildRoom({ id: 'upper', floorId: 'floor-3' }), buildRoom({ id: 'lower' })];
  const view = buildView(buildBoard({ floors, rooms }));
  expect(view.rooms.map((room) => room.id)).toEqual(['lower', 'upper']);
  expect(view.floors.map((floor) => floor.rooms.length)).toEqual([1, 0, 1]);
});

it.each([
  ['the whole room', [], ['Maria', 'Maria', 'Maria', 'Maria']],
  ['single beds', ['bed-2'], [undefined, 'Maria', undefined, undefined]],
])('names the assignee of %s', (_name, bedIds, expected) => {
  const view = buildView(buildBoard({ assignments: [buildAssignment({ bedIds })] }));
  expect(view.rooms[0]?.beds.map((bed) => bed.assignee?.displayName)).toEqual(expected);
});

describe('object identity', () => {
  const board = buildLargeBoard(60);
  const firstTap = buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'clean' }]);
  const secondTap = buildBedsWrite([{ bedId: 'bed-7', cleanStatus: 'clean' }]);

  it('changes for the tapped room only, while other writes are pending', () => {
    const previous = buildView(board, [firstTap]);
    const view = buildView(board, [firstTap, secondTap], previous);
    expect(getChangedRoomIds(previous, view)).toEqual(['room-2']);
  });

  it('holds for the other beds of the tapped room', () => {
    const previous = buildView(board);
    const view = buildView(board, [firstTap], previous);
    expect(view.rooms[0]?.beds[1]).toBe(previous.rooms[0]?.beds[1]);
  });

  it('holds for every room of an equal board', () => {
    const previous = buildView(board);
    expect(getChangedRoomIds(previous, buildView(buildLargeBoard(60), [], previous))).toEqual([]);
  });
});
