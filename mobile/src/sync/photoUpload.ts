import { toApiError, type ApiError } from '../api/ApiError';
import { uploadImage } from '../api/media';
import { needsUpload, type PendingPhoto } from '../domain/pendingWrite';
import { getServices } from '../services/registry';
import { refreshBoard } from '../stores/boardStore';
import { useConnectionStore } from '../stores/connectionStore';
import { markUploadFailed, updateWrite, useWriteQueueStore } from '../stores/writeQueueStore';
import type { StepResult } from './serialWorker';

const MAX_RETRY_COUNT = 3;

async function uploadPhoto(writeId: string, photoId: string, signal: AbortSignal): Promise<string> {
  function reportProgress(fraction: number): void {
    useWriteQueueStore.setState({ upload: { writeId, fraction } });
  }

  try {
    reportProgress(0);
    const form = new FormData();
    await getServices().photoStore.appendToForm(form, 'file', photoId);
    if (signal.aborted) throw new Error('The session ended while the photo was being read.');
    return (await uploadImage(form, reportProgress)).url;
  } finally {
    useWriteQueueStore.setState({ upload: null });
  }
}

/** An unanswered upload is the upload's own failure only if the API answers another request. */
async function isCausedByConnection(error: ApiError): Promise<boolean> {
  if (error.status !== null) return error.isSessionError;
  await refreshBoard();
  return !useConnectionStore.getState().isOnline;
}

function recordFailure(writeId: string, photo: PendingPhoto, error: ApiError): StepResult {
  const failureCount = photo.failureCount + 1;
  if (error.isTransient && failureCount <= MAX_RETRY_COUNT) {
    updateWrite(writeId, { photo: { ...photo, failureCount } });
    return 'failed';
  }
  markUploadFailed(writeId);
  return 'done';
}

/** Uploads the oldest waiting photo. Its write then joins the replay. */
export async function uploadNextPhoto(signal: AbortSignal): Promise<StepResult> {
  const write = useWriteQueueStore.getState().writes.find(needsUpload);
  if (!write || !useConnectionStore.getState().isOnline) return 'idle';
  try {
    const url = await uploadPhoto(write.id, write.photo.id, signal);
    updateWrite(write.id, { photo: { ...write.photo, url } });
    return 'done';
  } catch (thrown) {
    const error = toApiError(thrown);
    if ((await isCausedByConnection(error)) || signal.aborted) return 'failed';
    return recordFailure(write.id, write.photo, error);
  }
}
