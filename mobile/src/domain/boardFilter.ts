import { findBeds, groupAllBeds, type BedGroup } from './bedGroups';
import type { BedView, RoomView } from './boardView';
import { isReady, isToDo } from './progress';
import { normalizeSearchText } from './searchText';
import { isUnassignedWork } from './workload';

export const BOARD_FILTERS = ['all', 'toDo', 'unassigned', 'ready'] as const;

export type BoardFilter = (typeof BOARD_FILTERS)[number];

export const FILTER_PREDICATES: Record<BoardFilter, (bed: BedView) => boolean> = {
  all: () => true,
  toDo: isToDo,
  unassigned: isUnassignedWork,
  ready: isReady,
};

export interface BoardCriteria {
  filter: BoardFilter;
  query: string;
  /** Beds that pass `filter` whatever their state. */
  pinnedBedIds: ReadonlySet<string>;
}

/** `query` matches a room name, a bed label or both ("dorm 2 a1"), ignoring case and accents. */
export function filterBoard(
  rooms: readonly RoomView[],
  { filter, query, pinnedBedIds }: BoardCriteria,
): BedGroup[] {
  const searchText = normalizeSearchText(query).replace(/\s+/g, ' ');
  if (filter === 'all' && searchText === '') return groupAllBeds(rooms);

  return findBeds(
    rooms,
    (bed, room) =>
      (FILTER_PREDICATES[filter](bed) || pinnedBedIds.has(bed.id)) &&
      (searchText === '' || normalizeSearchText(`${room.name} ${bed.label}`).includes(searchText)),
  );
}
