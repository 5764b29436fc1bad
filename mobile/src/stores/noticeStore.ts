import { create } from 'zustand';

import type { PendingWrite } from '../domain/pendingWrite';

/** Something that the sync layer has to tell the user. `SyncNotices` shows each as a toast. */
export type Notice =
  | { kind: 'writeRejected'; write: PendingWrite }
  | { kind: 'sessionEnded'; waitingChangeCount: number }
  | { kind: 'accountErased' | 'dayEnded' | 'storageFailed' | 'uploadFailed' | 'writeUnreadable' };

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export function addNotice(notice: Notice): void {
  useNoticeStore.setState(({ notices }) => ({ notices: [...notices, notice] }));
}

export function removeNotice(notice: Notice): void {
  useNoticeStore.setState(({ notices }) => ({
    notices: notices.filter((candidate) => candidate !== notice),
  }));
}
