import type { ApiErrorCode } from '../api/ApiError';
import type { BedChange, WriteOutcome } from '../api/types';

export type RejectionReason = Exclude<WriteOutcome, 'applied'> | ApiErrorCode;

export interface Rejection {
  reason: RejectionReason;
  /** The beds that `reason` applies to. Empty for other kinds of write. */
  bedIds: string[];
}

export interface BedName {
  roomName: string;
  label: string;
}

/** Names are copied into a write, since its room or beds can be gone when it is rejected. */
export type WriteContent = {
  kind: 'beds';
  changes: BedChange[];
  bedNames: Record<string, BedName>;
};

export type PendingWrite = WriteContent & {
  /** Also the idempotency key. */
  id: string;
  boardDate?: string;
  /** In server time. Strictly increasing within a queue, so it is also the sort key. */
  occurredAt: string;
  /** A draft's photo failed to upload. Drafts and rejected writes wait for the user. */
  status: 'queued' | 'draft' | 'rejected';
  serverErrorCount: number;
  rejections: Rejection[];
};

export type BedsWrite = Extract<PendingWrite, { kind: 'beds' }>;

const BLOCKING_SERVER_ERROR_COUNT = 5;

export function isQueued(write: PendingWrite): boolean {
  return write.status === 'queued';
}

/** Whether `write` has made the server fail so often that the user may discard it. */
export function isBlocked(write: PendingWrite): boolean {
  return isQueued(write) && write.serverErrorCount >= BLOCKING_SERVER_ERROR_COUNT;
}

/** The number of changes that the server has yet to receive. Each bed counts as one. */
export function countWaitingChanges(writes: readonly PendingWrite[]): number {
  return writes
    .filter((write) => write.status !== 'rejected')
    .reduce((count, write) => count + (write.kind === 'beds' ? write.changes.length : 1), 0);
}
