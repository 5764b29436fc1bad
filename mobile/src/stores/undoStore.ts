import { create } from 'zustand';

import type { BedView } from '../domain/boardView';
import { writeBeds } from './writeActions';

export const UNDO_WINDOW_MS = 10_000;

/** One tap on a bed or on "Room done". */
export interface Cleaning {
  bedIds: string[];
  /** What the undo bar says about it. */
  description: string;
  /** In epoch milliseconds, by the phone's clock. */
  expiresAt: number;
}

interface UndoState {
  /** The cleanings that can be undone, oldest first. */
  cleanings: Cleaning[];
  /**
   * The beds tapped since the last pause of `UNDO_WINDOW_MS`. Their rooms stay expanded until the
   * next pause, so that the layout never shifts between two taps.
   */
  recentBedIds: ReadonlySet<string>;
}

export const useUndoStore = create<UndoState>(() => ({ cleanings: [], recentBedIds: new Set() }));

const { getState, setState } = useUndoStore;

let pauseTimer: ReturnType<typeof setTimeout> | undefined;

function restartPauseTimer(): void {
  clearTimeout(pauseTimer);
  pauseTimer = setTimeout(() => setState(useUndoStore.getInitialState()), UNDO_WINDOW_MS);
}

/** Marks `bedIds` clean and opens their undo window. */
export function cleanBeds(bedIds: string[], description: string): void {
  if (!writeBeds(bedIds, { cleanStatus: 'clean' })) return;
  const cleaning = { bedIds, description, expiresAt: Date.now() + UNDO_WINDOW_MS };
  setState(({ cleanings, recentBedIds }) => ({
    cleanings: [...cleanings, cleaning],
    recentBedIds: new Set([...recentBedIds, ...bedIds]),
  }));
  restartPauseTimer();
}

/** Makes `bedIds` pending again. Returns false, and changes nothing, outside their undo window. */
export function undoCleaning(bedIds: string[]): boolean {
  const openCleanings = getState().cleanings.filter(({ expiresAt }) => expiresAt > Date.now());
  const undoableIds = new Set(openCleanings.flatMap((cleaning) => cleaning.bedIds));
  if (!bedIds.every((id) => undoableIds.has(id))) return false;

  writeBeds(bedIds, { cleanStatus: 'pending' });
  setState({
    cleanings: openCleanings
      .map((cleaning) => ({
        ...cleaning,
        bedIds: cleaning.bedIds.filter((id) => !bedIds.includes(id)),
      }))
      .filter((cleaning) => cleaning.bedIds.length > 0),
  });
  restartPauseTimer();
  return true;
}

export function useHasRecentTap(beds: readonly BedView[]): boolean {
  return useUndoStore(({ recentBedIds }) => beds.some((bed) => recentBedIds.has(bed.id)));
}
