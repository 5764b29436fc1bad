import type { Bed } from '../api/types';

type BedStatus = Pick<Bed, 'state' | 'cleanStatus'>;

/** Both counts leave out stay-overs. */
export interface Progress {
  cleanCount: number;
  totalCount: number;
}

export type ProgressStatus = 'nothingToClean' | 'notStarted' | 'inProgress' | 'done';

/** Whether `bed` counts towards progress, clean or not. */
function needsCleaning(bed: BedStatus): boolean {
  return bed.state !== 'stayOver';
}

export function isReady(bed: BedStatus): boolean {
  return needsCleaning(bed) && bed.cleanStatus === 'clean';
}

export function isToDo(bed: BedStatus): boolean {
  return needsCleaning(bed) && bed.cleanStatus === 'pending';
}

export function getProgress(beds: readonly BedStatus[]): Progress {
  return { cleanCount: beds.filter(isReady).length, totalCount: beds.filter(needsCleaning).length };
}

export function sumProgress(parts: readonly Progress[]): Progress {
  return {
    cleanCount: parts.reduce((sum, part) => sum + part.cleanCount, 0),
    totalCount: parts.reduce((sum, part) => sum + part.totalCount, 0),
  };
}

export function getProgressStatus({ cleanCount, totalCount }: Progress): ProgressStatus {
  if (totalCount === 0) return 'nothingToClean';
  if (cleanCount === 0) return 'notStarted';
  return cleanCount < totalCount ? 'inProgress' : 'done';
}
