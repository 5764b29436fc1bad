import { findBeds, type BedGroup } from './bedGroups';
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

/** Returns the early check-ins that are pending or among `recentBedIds`, grouped by room. */
export function getPriorityRooms(
  rooms: readonly RoomView[],
  recentBedIds: ReadonlySet<string>,
): BedGroup[] {
  return findBeds(rooms, (bed) => isEarlyCheckin(bed) && (isToDo(bed) || recentBedIds.has(bed.id)));
}

/** Returns when the last of `beds` became ready, in epoch milliseconds, or null if none is. */
export function getLastCleaningTime(beds: readonly BedView[]): number | null {
  const times = beds.flatMap((bed) =>
    isReady(bed) && bed.cleanedAt ? [Date.parse(bed.cleanedAt)] : [],
  );
  return times.length > 0 ? Math.max(...times) : null;
}
