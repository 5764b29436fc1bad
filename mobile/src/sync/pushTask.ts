import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { fetchInboxPage, type InboxEntry } from '../api/inbox';
import { PUSH_TASK_NAME } from '../services/localPushGateway';
import { setServices } from '../services/registry';
import type { Services } from '../services/types';
import { getServerTime } from '../stores/clock';
import { restorePushState, usePushStore } from '../stores/pushStore';
import { restoreSession } from '../stores/sessionActions';
import { useSessionStore } from '../stores/sessionStore';
import { deliverEntry } from './push';

/** The server waits as long, so that a room is not announced while it can still be undone. */
const ROOM_CLEANED_DELAY_MS = 12_000;

function isDue(entry: InboxEntry): boolean {
  const createdAt = Date.parse(entry.createdAt);
  if (entry.read || createdAt < usePushStore.getState().lastOpenedAt) return false;
  return entry.kind !== 'roomCleaned' || getServerTime() - createdAt >= ROOM_CLEANED_DELAY_MS;
}

async function deliverUnreadEntries(): Promise<void> {
  // The OS may have started the process for this task alone, without mounting the app.
  await restoreSession();
  if (!useSessionStore.getState().account) return;
  await restorePushState();
  const { entries } = await fetchInboxPage();
  for (const entry of entries.filter(isDue).reverse()) await deliverEntry(entry);
}

/** Defines the task that announces entries while the app is suspended. Call it at module scope. */
export function definePushTask(services: Services): void {
  defineTask(PUSH_TASK_NAME, () => {
    setServices(services);
    return deliverUnreadEntries().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    );
  });
}
