import { request } from './client';
import type { Schemas } from './types';

export type InboxEntry = Schemas['Notification'];
export type InboxPage = Schemas['InboxPage'];

export function fetchInboxPage(cursor: string | null = null): Promise<InboxPage> {
  return request({ method: 'GET', url: '/notifications', params: { cursor } });
}

/** Without `ids`, marks every entry read. */
export function markInboxRead(data: Schemas['InboxRead']): Promise<void> {
  return request({ method: 'POST', url: '/notifications/read', data });
}

export function registerPushToken(token: string): Promise<void> {
  return request({ method: 'PUT', url: `/me/push-tokens/${token}` });
}

export function unregisterPushToken(token: string): Promise<void> {
  return request({ method: 'DELETE', url: `/me/push-tokens/${token}` });
}
