import { findBeds, groupAllBeds, type BedGroup } from './bedGroups';
import type { BedView, RoomView } from './boardView';
import { isReady, isToDo } from './progress';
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

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(/\s+/g, ' ');
}

/** `query` matches a room name, a bed label or both ("dorm 2 a1"), ignoring case and accents. */
export function filterBoard(
  rooms: readonly RoomView[],
  { filter, query, pinnedBedIds }: BoardCriteria,
): BedGroup[] {
  const searchText = normalizeText(query).trim();
  if (filter === 'all' && searchText === '') return groupAllBeds(rooms);

  return findBeds(
    rooms,
    (bed, room) =>
      (FILTER_PREDICATES[filter](bed) || pinnedBedIds.has(bed.id)) &&
      (searchText === '' || normalizeText(`${room.name} ${bed.label}`).includes(searchText)),
  );
}
