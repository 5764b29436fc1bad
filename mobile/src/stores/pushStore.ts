import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import type { PushPermission } from '../services/types';
import { ignoreStorageError, readValue, writeValue } from './storage';

const STORAGE_KEY = 'topsheet/push';

const storedPushSchema = z.object({
  /** The push token. */
  installationId: z.string(),
  isPromptDismissed: z.boolean(),
  /** Server time in ms. The user has seen older entries as a badge, so they are not announced. */
  lastOpenedAt: z.number(),
  /** The most recently announced entries. */
  deliveredIds: z.array(z.string()),
});

type StoredPush = z.infer<typeof storedPushSchema>;

interface PushState extends StoredPush {
  /** Null until it has been read from the OS. */
  permission: PushPermission | null;
}

export const usePushStore = create<PushState>(() => ({
  installationId: '',
  isPromptDismissed: false,
  lastOpenedAt: 0,
  deliveredIds: [],
  permission: null,
}));

export function updatePushState(changes: Partial<StoredPush>): void {
  usePushStore.setState(changes);
  // Parsing leaves out the permission, which the OS stores.
  writeValue(STORAGE_KEY, storedPushSchema.parse(usePushStore.getState())).catch(
    ignoreStorageError,
  );
}

/** Reads the stored state once, and creates the installation id at the first launch. */
export async function restorePushState(): Promise<void> {
  const stored = await readValue<StoredPush>(STORAGE_KEY, storedPushSchema).catch(
    ignoreStorageError,
  );
  if (usePushStore.getState().installationId) return;
  updatePushState(stored ?? { installationId: randomUUID() });
}
