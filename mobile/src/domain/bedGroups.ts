import type { BedView, RoomView } from './boardView';

/** Some or all of the beds of one room. */
export interface BedGroup {
  room: RoomView;
  beds: BedView[];
}

/** Returns the beds that satisfy `predicate`, by room. A room without any is left out. */
export function findBeds(
  rooms: readonly RoomView[],
  predicate: (bed: BedView, room: RoomView) => boolean,
): BedGroup[] {
  return rooms
    .map((room) => ({ room, beds: room.beds.filter((bed) => predicate(bed, room)) }))
    .filter(({ beds }) => beds.length > 0);
}

export function findBedsById(rooms: readonly RoomView[], bedIds: Iterable<string>): BedGroup[] {
  const idSet = new Set(bedIds);
  return findBeds(rooms, (bed) => idSet.has(bed.id));
}

export function groupAllBeds(rooms: readonly RoomView[]): BedGroup[] {
  return rooms.map((room) => ({ room, beds: room.beds }));
}

export function getBeds(groups: readonly { beds: BedView[] }[]): BedView[] {
  return groups.flatMap((group) => group.beds);
}

export function getBedIds(groups: readonly { beds: BedView[] }[]): string[] {
  return getBeds(groups).map((bed) => bed.id);
}

export function isWholeRoom({ room, beds }: BedGroup): boolean {
  return beds.length === room.beds.length;
}
