import { create } from 'zustand';

import { isSendable, type PendingWrite, type Rejection } from '../domain/pendingWrite';
import { getServices } from '../services/registry';
import { addNotice } from './noticeStore';
import { ignoreStorageError, removeValues, waitForStorage } from './storage';
import { deleteWrite, loadWrites, saveWrite } from './writeStorage';

interface WriteQueueState {
  authorId: string | null;
  /** Oldest first. */
  writes: PendingWrite[];
  /** Whether a write has failed or been slow since the queue was last empty. */
  isDelayed: boolean;
  /** The running photo upload. */
  upload: { writeId: string; fraction: number } | null;
}

export const useWriteQueueStore = create<WriteQueueState>(() => ({
  authorId: null,
  writes: [],
  isDelayed: false,
  upload: null,
}));

const { getState, setState } = useWriteQueueStore;

export async function restoreWriteQueue(authorId: string): Promise<void> {
  const { writes, corruptKeys } = await loadWrites(authorId);
  setState({ authorId, writes, isDelayed: writes.some(isSendable) });
  if (corruptKeys.length > 0) addNotice({ kind: 'writeUnreadable' });
  await Promise.all(corruptKeys.map(removeValues)).catch(ignoreStorageError);
}

function findWrite(writeId: string): PendingWrite | undefined {
  return getState().writes.find((write) => write.id === writeId);
}

function setWrites(writes: PendingWrite[]): void {
  setState(({ isDelayed }) => ({ writes, isDelayed: isDelayed && writes.some(isSendable) }));
}

/** A write that cannot be stored is still sent, so the user is only warned. */
function persistWrite(authorId: string, write: PendingWrite): void {
  saveWrite(authorId, write).catch(() => addNotice({ kind: 'storageFailed' }));
}

/** Deletes the file once no stored write refers to it. */
function deletePhoto({ photo }: PendingWrite): void {
  if (!photo) return;
  waitForStorage()
    .then(() => getServices().photoStore.remove(photo.id))
    .catch(ignoreStorageError);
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
  deletePhoto(write);
  setWrites(writes.filter((other) => other !== write));
}

/** Takes a write out of the replay and keeps it under "Not saved" until the user dismisses it. */
export function rejectWrite(writeId: string, rejections: Rejection[]): void {
  updateWrite(writeId, { status: 'rejected', rejections });
  const write = findWrite(writeId);
  if (write) addNotice({ kind: 'writeRejected', write });
}

export function markUploadFailed(writeId: string): void {
  updateWrite(writeId, { status: 'draft' });
  addNotice({ kind: 'uploadFailed' });
}

/** Returns a draft to the queue, with a new set of upload attempts. */
export function retryUpload(writeId: string): void {
  const photo = findWrite(writeId)?.photo;
  if (!photo) return;
  updateWrite(writeId, { status: 'queued', photo: { id: photo.id, url: null, failureCount: 0 } });
}

export function sendWithoutPhoto(writeId: string): void {
  const write = findWrite(writeId);
  if (!write) return;
  updateWrite(writeId, { status: 'queued', photo: null });
  deletePhoto(write);
}

export function markQueueDelayed(): void {
  setState(({ writes }) => ({ isDelayed: writes.some(isSendable) }));
}
