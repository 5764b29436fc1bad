import { HttpStatusCode } from 'axios';

import { toApiError, type ApiError } from '../api/ApiError';
import { updateBeds } from '../api/beds';
import type { BedWriteResult } from '../api/types';
import { groupBy } from '../domain/collections';
import { isQueued, type PendingWrite, type Rejection } from '../domain/pendingWrite';
import { receiveBeds, refreshBoard } from '../stores/boardStore';
import { waitForStorage } from '../stores/storage';
import {
  markQueueDelayed,
  rejectWrite,
  removeWrite,
  updateWrite,
  useWriteQueueStore,
} from '../stores/writeQueueStore';
import type { StepResult } from './worker';

/** A write that is answered within this time never shows the "pending sync" mark. */
const SLOW_WRITE_MS = 2000;

function getRejections({ outcomes }: BedWriteResult): Rejection[] {
  return [...groupBy(outcomes, ({ outcome }) => outcome)].flatMap(([reason, group]) =>
    reason === 'applied' ? [] : [{ reason, bedIds: group.map(({ bedId }) => bedId) }],
  );
}

/** Sends `write` and stores the result. Resolves with the parts that did not count. */
async function sendWrite(write: PendingWrite): Promise<Rejection[]> {
  const { id: idempotencyKey, boardDate, occurredAt } = write;
  const result = await updateBeds({
    changes: write.changes,
    idempotencyKey,
    boardDate,
    occurredAt,
  });
  await receiveBeds(result);
  // The result omits the beds that the user no longer holds.
  if (result.beds.length < write.changes.length) void refreshBoard();
  return getRejections(result);
}

/** Whether `error` concerns the session, so that the write can succeed after the next sign-in. */
export function isSessionError(error: ApiError): boolean {
  return (
    error.status === HttpStatusCode.Unauthorized || error.errorCode === 'password_change_required'
  );
}

function handleFailure(write: PendingWrite, error: ApiError): StepResult {
  if (error.isTransient || isSessionError(error)) {
    markQueueDelayed();
    if (error.status === HttpStatusCode.InternalServerError) {
      updateWrite(write.id, { serverErrorCount: write.serverErrorCount + 1 });
    }
    return 'failed';
  }
  const bedIds = write.kind === 'beds' ? write.changes.map(({ bedId }) => bedId) : [];
  rejectWrite(write.id, [{ reason: error.errorCode, bedIds }]);
  void refreshBoard();
  return 'done';
}

/** Sends the oldest queued write, once it is in storage. */
export async function replayNextWrite(signal: AbortSignal): Promise<StepResult> {
  const write = useWriteQueueStore.getState().writes.find(isQueued);
  if (!write) return 'idle';
  const slowWriteTimer = setTimeout(markQueueDelayed, SLOW_WRITE_MS);
  try {
    await waitForStorage();
    if (signal.aborted) return 'idle';
    const rejections = await sendWrite(write);
    if (rejections.length > 0) rejectWrite(write.id, rejections);
    else removeWrite(write.id);
    return 'done';
  } catch (error) {
    return signal.aborted ? 'idle' : handleFailure(write, toApiError(error));
  } finally {
    clearTimeout(slowWriteTimer);
  }
}
