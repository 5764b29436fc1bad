import type { Bed, BedChange, BedState } from '../api/types';
import { isReady } from './progress';

/** What "Set check-outs" says about a bed. `toClean` is a check-out; `empty` is already clean. */
export type BedMark = BedState | 'empty';

export interface DraftEntry {
  mark: BedMark;
  /** The bed's `writtenAt` when it was marked. A later write by anyone else wins over the mark. */
  seenWrittenAt: string | null;
}

/** The unsaved marks, by bed id. */
export type CheckOutDraft = ReadonlyMap<string, DraftEntry>;

/** A bed that nobody has written to today counts as a stay-over. */
function getSavedMark(bed: Bed): BedMark {
  if (bed.writtenAt === null) return 'stayOver';
  return bed.isUnused && bed.state === 'toClean' ? 'empty' : bed.state;
}

export function getMark(bed: Bed, draft: CheckOutDraft): BedMark {
  return draft.get(bed.id)?.mark ?? getSavedMark(bed);
}

/** A stay-over or an empty bed is credited to nobody, so neither may replace a cleaning. */
export function canMark(bed: Bed, mark: BedMark): boolean {
  const isCleanedByPerson = isReady(bed) && !bed.isUnused;
  return !isCleanedByPerson || (mark !== 'stayOver' && mark !== 'empty');
}

/** Returns what a tap on `beds` sets: `tool`, or a stay-over if they all have `tool` already. */
export function getNextMark(beds: readonly { bed: Bed; mark: BedMark }[], tool: BedMark): BedMark {
  const markableBeds = beds.filter(({ bed }) => canMark(bed, tool));
  return markableBeds.every(({ mark }) => mark === tool) ? 'stayOver' : tool;
}

export function markBeds(draft: CheckOutDraft, beds: readonly Bed[], mark: BedMark): CheckOutDraft {
  const nextDraft = new Map(draft);
  for (const bed of beds.filter((candidate) => canMark(candidate, mark))) {
    if (mark === getSavedMark(bed)) nextDraft.delete(bed.id);
    else nextDraft.set(bed.id, { mark, seenWrittenAt: bed.writtenAt });
  }
  return nextDraft;
}

export function countMarks(beds: readonly Bed[], draft: CheckOutDraft): Record<BedMark, number> {
  const counts = { stayOver: 0, toClean: 0, lateCheckout: 0, earlyCheckin: 0, empty: 0 };
  for (const bed of beds) counts[getMark(bed, draft)] += 1;
  return counts;
}

/**
 * Returns the change that saving makes to `bed`, or null. A check-out is written even if the bed
 * is `toClean` since the reset: without a write it would open as a stay-over the next time.
 */
export function getCheckOutChange(bed: Bed, entry: DraftEntry | undefined): BedChange | null {
  if (entry) {
    const value = entry.mark === 'empty' ? { isUnused: true as const } : { state: entry.mark };
    return { bedId: bed.id, ...value, seenWrittenAt: entry.seenWrittenAt };
  }
  const becomesStayOver = bed.writtenAt === null && bed.state !== 'stayOver';
  return becomesStayOver ? { bedId: bed.id, state: 'stayOver', seenWrittenAt: null } : null;
}
