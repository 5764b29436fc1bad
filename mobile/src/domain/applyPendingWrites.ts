import type { Bed, BedChange, BedState, Board } from '../api/types';
import { groupBy } from './collections';
import { isQueued, type BedsWrite, type PendingWrite } from './pendingWrite';

export type LocalBed = Bed & { hasPendingWrite?: true };

export function toPendingBed<T extends Bed>(bed: T): T {
  return { ...bed, cleanStatus: 'pending', isUnused: false, cleanedAt: null, cleanedById: null };
}

export function applyState(bed: Bed, state: BedState): Bed {
  const wasSleptIn =
    (bed.state === 'stayOver' && state !== 'stayOver') ||
    (bed.isUnused && (state === 'toClean' || state === 'lateCheckout'));
  if (wasSleptIn) return toPendingBed({ ...bed, state });
  return { ...bed, state, isUnused: bed.isUnused && state !== 'stayOver' };
}

function applyValue(bed: Bed, change: BedChange, occurredAt: string, authorId: string): Bed {
  if (change.state) return applyState(bed, change.state);
  if (change.cleanStatus === 'pending') return toPendingBed(bed);
  const cleanBed: Bed = { ...bed, cleanStatus: 'clean', cleanedAt: occurredAt };
  return change.isUnused
    ? { ...cleanBed, state: 'toClean', isUnused: true, cleanedById: null }
    : { ...cleanBed, isUnused: false, cleanedById: authorId };
}

function isWrittenAfter(bed: Bed, time: string | null): boolean {
  return bed.writtenAt !== null && (time === null || Date.parse(bed.writtenAt) > Date.parse(time));
}

function applyChange(bed: Bed, change: BedChange, occurredAt: string, authorId: string): Bed {
  if (change.seenWrittenAt !== undefined && isWrittenAfter(bed, change.seenWrittenAt)) return bed;
  if (!isWrittenAfter(bed, occurredAt)) {
    return { ...applyValue(bed, change, occurredAt, authorId), writtenAt: occurredAt };
  }
  // Only the server knows which field the newer write set. In doubt, a bed does not show as clean.
  const isCleaning = change.cleanStatus === 'clean' || change.isUnused;
  return isCleaning ? bed : applyValue(bed, change, occurredAt, authorId);
}

/**
 * Returns the beds of `board` as the server will have them after `writes`, by the server's rules.
 * A bed that no write names keeps its object identity.
 */
export function applyPendingWrites(
  board: Board,
  writes: readonly PendingWrite[],
  authorId: string,
): LocalBed[] {
  const changes = writes
    .filter((write): write is BedsWrite => write.kind === 'beds')
    .filter((write) => isQueued(write) && write.boardDate === board.date)
    .flatMap((write) => write.changes.map((change) => ({ change, occurredAt: write.occurredAt })));
  const changesByBedId = groupBy(changes, ({ change }) => change.bedId);

  return board.beds.map((confirmedBed) => {
    const bedChanges = changesByBedId.get(confirmedBed.id);
    if (!bedChanges) return confirmedBed;
    const bed = bedChanges.reduce(
      (current, { change, occurredAt }) => applyChange(current, change, occurredAt, authorId),
      confirmedBed,
    );
    return { ...bed, hasPendingWrite: true };
  });
}
