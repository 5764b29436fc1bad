import type { BedView, RoomView } from './boardView';
import { isReady, isToDo } from './progress';

/** Whether `room` goes by its own name alone. One assigned bed of a dorm still needs its label. */
export function isSingleRoom(room: RoomView): boolean {
  return room.type === 'private' && room.beds.length === 1;
}

function isEarlyCheckin(bed: BedView): boolean {
  return bed.state === 'earlyCheckin';
}

/** The order ignores `cleanStatus`, so that cleaning a bed never moves it. */
export function sortEarlyCheckinsFirst(beds: readonly BedView[]): BedView[] {
  return [...beds.filter(isEarlyCheckin), ...beds.filter((bed) => !isEarlyCheckin(bed))];
}

export interface PriorityRoom {
  room: RoomView;
  beds: BedView[];
}

/** Returns the early check-ins that are pending or among `recentBedIds`, grouped by room. */
export function getPriorityRooms(
  rooms: readonly RoomView[],
  recentBedIds: ReadonlySet<string>,
): PriorityRoom[] {
  const isListed = (bed: BedView) =>
    isEarlyCheckin(bed) && (isToDo(bed) || recentBedIds.has(bed.id));
  return rooms
    .map((room) => ({ room, beds: room.beds.filter(isListed) }))
    .filter(({ beds }) => beds.length > 0);
}

/** Returns when the last of `beds` became ready, in epoch milliseconds, or null if none is. */
export function getLastCleaningTime(beds: readonly BedView[]): number | null {
  const times = beds.flatMap((bed) =>
    isReady(bed) && bed.cleanedAt ? [Date.parse(bed.cleanedAt)] : [],
  );
  return times.length > 0 ? Math.max(...times) : null;
}
