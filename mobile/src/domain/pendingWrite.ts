import type { ApiErrorCode } from '../api/ApiError';
import type { ExtraTimeInput, NoteInput, RoomRequestInput } from '../api/queuedWrites';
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

export interface PendingPhoto {
  /** The file's id in the photo store. */
  id: string;
  /** Null until the upload has succeeded. */
  url: string | null;
  failureCount: number;
}

/** Names are copied into a write, since its room or beds can be gone when it is rejected. */
export type WriteContent =
  | { kind: 'beds'; changes: BedChange[]; bedNames: Record<string, BedName> }
  | { kind: 'note'; body: NoteInput; roomName: string }
  | { kind: 'extraTime'; body: ExtraTimeInput; roomName: string }
  | { kind: 'request'; body: RoomRequestInput };

export type PendingWrite = WriteContent & {
  /** Also the idempotency key. */
  id: string;
  boardDate?: string;
  /** In server time. Strictly increasing within a queue, so it is also the sort key. */
  occurredAt: string;
  /** A draft's photo failed to upload. Drafts and rejected writes wait for the user. */
  status: 'queued' | 'draft' | 'rejected';
  photo: PendingPhoto | null;
  serverErrorCount: number;
  rejections: Rejection[];
};

export type BedsWrite = Extract<PendingWrite, { kind: 'beds' }>;

const BLOCKING_SERVER_ERROR_COUNT = 5;

export function isQueued(write: PendingWrite): boolean {
  return write.status === 'queued';
}

export function needsUpload(write: PendingWrite): write is PendingWrite & { photo: PendingPhoto } {
  return isQueued(write) && write.photo?.url === null;
}

/** A write whose photo is still uploading lets later writes pass. */
export function isSendable(write: PendingWrite): boolean {
  return isQueued(write) && !needsUpload(write);
}

/** Whether `write` has made the server fail so often that the user may discard it. */
export function isBlocked(write: PendingWrite): boolean {
  return isQueued(write) && write.serverErrorCount >= BLOCKING_SERVER_ERROR_COUNT;
}

/** Whether `write` is listed under "Not saved". */
export function needsAttention(write: PendingWrite): boolean {
  return !isQueued(write) || isBlocked(write);
}

/** The number of changes that the server has yet to receive. Each bed counts as one. */
export function countWaitingChanges(writes: readonly PendingWrite[]): number {
  return writes
    .filter((write) => write.status !== 'rejected')
    .reduce((count, write) => count + (write.kind === 'beds' ? write.changes.length : 1), 0);
}
