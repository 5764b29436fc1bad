import { AppState } from 'react-native';

import { toApiError } from '../api/ApiError';
import type { InboxEntry } from '../api/inbox';
import { describeInboxEntry } from '../domain/describeInboxEntry';
import { createTranslate } from '../locales/translate';
import { getServices } from '../services/registry';
import type { PushPermission } from '../services/types';
import { getServerTime } from '../stores/clock';
import { getLanguage } from '../stores/language';
import { restorePushState, updatePushState, usePushStore } from '../stores/pushStore';
import { useSessionStore } from '../stores/sessionStore';
import { subscribeToEvent } from './socket';

/** Several inbox pages: the background task looks at the first page only. */
const MAX_DELIVERED_IDS = 200;

/** The inbox is the record, so a push that fails is only logged. Being offline is no failure. */
function logPushError(error: unknown): void {
  if (toApiError(error).errorCode !== 'network_error') console.warn('Push failed.', error);
}

/** Announces `entry` if it is the signed-in user's and has not been announced yet. */
export async function deliverEntry(entry: InboxEntry): Promise<void> {
  await restorePushState();
  const { deliveredIds } = usePushStore.getState();
  const userId = useSessionStore.getState().account?.user.id;
  if (entry.recipientId !== userId || deliveredIds.includes(entry.id)) return;

  updatePushState({ deliveredIds: [...deliveredIds, entry.id].slice(-MAX_DELIVERED_IDS) });
  const text = describeInboxEntry(createTranslate(getLanguage()), entry);
  await getServices().pushGateway.deliver(userId, { entry, ...text });
}

async function applyPermission(permission: PushPermission): Promise<void> {
  const { pushGateway } = getServices();
  await restorePushState();
  usePushStore.setState({ permission });
  if (AppState.currentState !== 'background') updatePushState({ lastOpenedAt: getServerTime() });

  const { installationId } = usePushStore.getState();
  if (permission === 'granted') await pushGateway.register(installationId);
  else await pushGateway.unregister(installationId);
}

/** Brings the push token in step with the permission, which can change in the phone's settings. */
export function refreshPushRegistration(): void {
  getServices().pushGateway.getPermission().then(applyPermission).catch(logPushError);
}

/** Shows the permission dialog of the OS. */
export function requestPushPermission(): void {
  getServices().pushGateway.requestPermission().then(applyPermission).catch(logPushError);
}

/** Delivers the entries that the server pushes. Returns the stop function. */
export function startPush(): () => void {
  const unsubscribe = subscribeToEvent('notification.pushed', (entry) => {
    deliverEntry(entry).catch(logPushError);
  });

  return () => {
    unsubscribe();
    // The next user of a shared phone must not read the notifications of this one.
    if (!useSessionStore.getState().account) {
      getServices().pushGateway.dismissAll().catch(logPushError);
    }
  };
}
