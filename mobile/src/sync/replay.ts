import { HttpStatusCode } from 'axios';

import { toApiError, type ApiError } from '../api/ApiError';
import { isSendable, type PendingWrite } from '../domain/pendingWrite';
import { refreshBoard } from '../stores/boardStore';
import { waitForStorage } from '../stores/storage';
import {
  markQueueDelayed,
  markUploadFailed,
  rejectWrite,
  removeWrite,
  updateWrite,
  useWriteQueueStore,
} from '../stores/writeQueueStore';
import { sendWrite } from './sendWrite';
import type { StepResult } from './serialWorker';

/** A write that is answered within this time never shows the "pending sync" mark. */
const SLOW_WRITE_MS = 2000;

function handleFailure(write: PendingWrite, error: ApiError): StepResult {
  if (error.isTransient || error.isSessionError) {
    markQueueDelayed();
    if (error.status === HttpStatusCode.InternalServerError) {
      updateWrite(write.id, { serverErrorCount: write.serverErrorCount + 1 });
    }
    return 'failed';
  }
  if (error.details.field === 'photoUrl') {
    // The server deletes an upload that no write refers to within 7 days.
    markUploadFailed(write.id);
    return 'done';
  }
  const bedIds = write.kind === 'beds' ? write.changes.map(({ bedId }) => bedId) : [];
  rejectWrite(write.id, [{ reason: error.errorCode, bedIds }]);
  void refreshBoard();
  return 'done';
}

/** Sends the oldest sendable write, once it is in storage. */
export async function replayNextWrite(signal: AbortSignal): Promise<StepResult> {
  const write = useWriteQueueStore.getState().writes.find(isSendable);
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
