import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { Assignment, Bed, Board, Floor, Person, Room, Schemas } from '../api/types';
import { toPendingBed, type LocalBed } from './applyPendingWrites';
import { groupBy, indexById } from './collections';
import { getProgress, sumProgress, type Progress } from './progress';

export type BedView = Bed & { assignee: Person | null; isPendingSync: boolean };

export type AssignmentView = Assignment & { housekeeper: Person };

export type RoomView = Room & {
  floor: Floor;
  beds: BedView[];
  progress: Progress;
  assignments: AssignmentView[];
  noteCount: number;
  extraMinutes: number;
};

export type FloorView = Floor & { rooms: RoomView[] };

export interface BoardView {
  date: string;
  floors: FloorView[];
  /** Every room, in display order. */
  rooms: RoomView[];
  roomsById: Map<string, RoomView>;
  people: Person[];
  progress: Progress;
}

export interface BoardViewOptions {
  isEarlierDay: boolean;
  /** Whether beds with a pending write carry the "pending sync" mark. */
  isSyncDelayed: boolean;
}

interface RoomSource {
  room: Room;
  floor: Floor;
  beds: LocalBed[];
  assignments: Assignment[];
  activity: Schemas['RoomActivity'] | undefined;
}

function buildRoomView(
  source: RoomSource,
  peopleById: Map<string, Person>,
  { isEarlierDay, isSyncDelayed }: BoardViewOptions,
): RoomView {
  const assignments = source.assignments.flatMap((assignment) => {
    const housekeeper = peopleById.get(assignment.housekeeperId);
    return housekeeper ? [{ ...assignment, housekeeper }] : [];
  });
  const beds = source.beds.map(({ hasPendingWrite = false, ...bed }) => ({
    ...(isEarlierDay ? toPendingBed(bed) : bed),
    assignee:
      assignments.find(({ bedIds }) => bedIds.length === 0 || bedIds.includes(bed.id))
        ?.housekeeper ?? null,
    isPendingSync: hasPendingWrite && isSyncDelayed,
  }));
  return {
    ...source.room,
    floor: source.floor,
    beds,
    progress: getProgress(beds),
    assignments,
    noteCount: source.activity?.noteCount ?? 0,
    extraMinutes: source.activity?.extraMinutes ?? 0,
  };
}

/** The values that each room view was built from. */
const dependenciesByRoomView = new WeakMap<RoomView, unknown[]>();

/**
 * Groups `beds` by floor and room, in the order of `board`. Each room and bed that is unchanged
 * since `previousView` keeps its object identity, so a memoized card does not render again.
 */
export function buildBoardView(
  board: Board,
  beds: LocalBed[],
  options: BoardViewOptions,
  previousView: BoardView | null = null,
): BoardView {
  const roomsByFloorId = groupBy(board.rooms, (room) => room.floorId);
  const bedsByRoomId = groupBy(beds, (bed) => bed.roomId);
  const assignmentsByRoomId = groupBy(board.assignments, (assignment) => assignment.roomId);
  const activityByRoomId = new Map(board.roomActivity.map((entry) => [entry.roomId, entry]));
  const peopleById = indexById(board.people);

  function getRoomView(room: Room, floor: Floor): RoomView {
    const source: RoomSource = {
      room,
      floor,
      beds: bedsByRoomId.get(room.id) ?? [],
      assignments: assignmentsByRoomId.get(room.id) ?? [],
      activity: activityByRoomId.get(room.id),
    };
    const dependencies = [...Object.values(source).flat(), board.people, ...Object.values(options)];
    const previous = previousView?.roomsById.get(room.id);
    if (previous && shallow(dependenciesByRoomView.get(previous), dependencies)) return previous;

    const roomView = replaceEqualDeep(previous, buildRoomView(source, peopleById, options));
    dependenciesByRoomView.set(roomView, dependencies);
    return roomView;
  }

  const floors = board.floors.map((floor) => ({
    ...floor,
    rooms: (roomsByFloorId.get(floor.id) ?? []).map((room) => getRoomView(room, floor)),
  }));
  const rooms = floors.flatMap((floor) => floor.rooms);
  return {
    date: board.date,
    floors,
    rooms,
    roomsById: indexById(rooms),
    people: board.people,
    progress: sumProgress(rooms.map((room) => room.progress)),
  };
}
