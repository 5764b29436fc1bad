import { countWaitingChanges, type PendingWrite } from '../domain/pendingWrite';
import { useWriteQueueStore } from '../stores/writeQueueStore';

/** The signed-in user's queued, draft and rejected writes, oldest first. */
export function usePendingWrites(): PendingWrite[] {
  return useWriteQueueStore((state) => state.writes);
}

export function useWaitingWriteCount(): number {
  return useWriteQueueStore((state) => countWaitingChanges(state.writes));
}

/** The uploaded fraction of a write's photo, or null unless it is uploading. */
export function useUploadProgress(writeId: string): number | null {
  return useWriteQueueStore(({ upload }) => (upload?.writeId === writeId ? upload.fraction : null));
}
