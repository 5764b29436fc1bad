import { create } from 'zustand';

import { isQueued, type PendingWrite, type Rejection } from '../domain/pendingWrite';
import { addNotice } from './noticeStore';
import { ignoreStorageError, removeValues } from './storage';
import { deleteWrite, loadWrites, saveWrite } from './writeStorage';

interface WriteQueueState {
  authorId: string | null;
  /** Oldest first. */
  writes: PendingWrite[];
  /** Whether a write has failed or been slow since the queue was last empty. */
  isDelayed: boolean;
}

export const useWriteQueueStore = create<WriteQueueState>(() => ({
  authorId: null,
  writes: [],
  isDelayed: false,
}));

const { getState, setState } = useWriteQueueStore;

export async function restoreWriteQueue(authorId: string): Promise<void> {
  const { writes, corruptKeys } = await loadWrites(authorId);
  setState({ authorId, writes, isDelayed: writes.some(isQueued) });
  if (corruptKeys.length > 0) addNotice({ kind: 'writeUnreadable' });
  await Promise.all(corruptKeys.map(removeValues)).catch(ignoreStorageError);
}

export function findWrite(writeId: string): PendingWrite | undefined {
  return getState().writes.find((write) => write.id === writeId);
}

function setWrites(writes: PendingWrite[]): void {
  setState(({ isDelayed }) => ({ writes, isDelayed: isDelayed && writes.some(isQueued) }));
}

/** A write that cannot be stored is still sent, so the user is only warned. */
function persistWrite(authorId: string, write: PendingWrite): void {
  saveWrite(authorId, write).catch(() => addNotice({ kind: 'storageFailed' }));
}

export function appendWrite(write: PendingWrite): void {
  const { authorId, writes } = getState();
  if (!authorId) return;
  persistWrite(authorId, write);
  setWrites([...writes, write]);
}

/** Does nothing if the write has left the queue, or its author has signed out. */
export function updateWrite(writeId: string, changes: Partial<PendingWrite>): void {
  const { authorId, writes } = getState();
  const write = findWrite(writeId);
  if (!authorId || !write) return;
  const updatedWrite = { ...write, ...changes } as PendingWrite;
  persistWrite(authorId, updatedWrite);
  setWrites(writes.map((other) => (other === write ? updatedWrite : other)));
}

export function removeWrite(writeId: string): void {
  const { authorId, writes } = getState();
  const write = findWrite(writeId);
  if (!authorId || !write) return;
  deleteWrite(authorId, writeId).catch(ignoreStorageError);
  setWrites(writes.filter((other) => other !== write));
}

/** Takes a write out of the replay and keeps it under "Not saved" until the user dismisses it. */
export function rejectWrite(writeId: string, rejections: Rejection[]): void {
  updateWrite(writeId, { status: 'rejected', rejections });
  const write = findWrite(writeId);
  if (write) addNotice({ kind: 'writeRejected', write });
}

export function markQueueDelayed(): void {
  setState(({ writes }) => ({ isDelayed: writes.some(isQueued) }));
}
