import type { PushPermission } from '../../mobile/src/services/types';
import type { Phone } from './phone';

const LOG_PREFIX = '[push] ';

export interface LoggedPush {
  userId: string;
  kind: string;
  title: string;
  body: string;
}

/** Returns a live list of what mobile/dev/fakePushGateway.ts delivers on `phone`. */
export function recordPushes(phone: Phone): LoggedPush[] {
  const pushes: LoggedPush[] = [];
  phone.page.on('console', (message) => {
    const text = message.text();
    if (text.startsWith(LOG_PREFIX)) pushes.push(JSON.parse(text.slice(LOG_PREFIX.length)));
  });
  return pushes;
}

/** Call it before signing in. */
export async function setPushPermission(phone: Phone, permission: PushPermission): Promise<void> {
  await phone.page.evaluate(`globalThis.TOPSHEET_PUSH_PERMISSION = '${permission}'`);
}
