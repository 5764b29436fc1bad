import { registerPushToken, unregisterPushToken } from '../src/api/inbox';
import { queryClient } from '../src/api/queryClient';
import { queryKeys } from '../src/api/queryKeys';
import type { PushGateway, PushPermission } from '../src/services/types';

declare global {
  /** The permission of the fake, granted by default. The end-to-end tests set it. */
  var TOPSHEET_PUSH_PERMISSION: PushPermission | undefined;
}

/** Raises no notification: it brings the entry into the inbox and logs it. */
export const fakePushGateway: PushGateway = {
  getPermission: async () => globalThis.TOPSHEET_PUSH_PERMISSION ?? 'granted',
  requestPermission: async () => (globalThis.TOPSHEET_PUSH_PERMISSION = 'granted'),
  register: registerPushToken,
  unregister: unregisterPushToken,

  async deliver(userId, { entry, title, body }) {
    console.info('[push]', JSON.stringify({ userId, kind: entry.kind, title, body }));
    await queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
  },

  subscribeToOpen: () => () => undefined,
  dismissAll: async () => undefined,
};
