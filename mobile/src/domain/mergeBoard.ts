import { replaceEqualDeep } from '@tanstack/react-query';

import type { BedUpdate, Board } from '../api/types';
import { indexById } from './collections';
import { compareNames } from './naturalOrder';

/** Keeps the newer revision of each bed. Ignores other dates and beds that `board` lacks. */
export function mergeBeds(board: Board, update: Pick<BedUpdate, 'date' | 'beds'>): Board {
  if (update.date !== board.date) return board;
  const updatedBeds = indexById(update.beds);
  const beds = board.beds.map((bed) => {
    const updatedBed = updatedBeds.get(bed.id);
    return updatedBed && updatedBed.revision > bed.revision ? updatedBed : bed;
  });
  return beds.every((bed, index) => bed === board.beds[index]) ? board : { ...board, beds };
}

/**
 * Returns `fetched` with its rooms in natural order, and with the beds of `current` that are newer
 * because their events overtook the response. Unchanged values keep their object identity.
 */
export function mergeFetchedBoard(current: Board | null, fetched: Board): Board {
  const rooms = [...fetched.rooms].sort((first, second) => compareNames(first.name, second.name));
  const sorted = { ...fetched, rooms };
  return current ? replaceEqualDeep(current, mergeBeds(sorted, current)) : sorted;
}

export function getNewestRevision(board: Board): number {
  return board.beds.reduce((newest, bed) => Math.max(newest, bed.revision), board.revision);
}
