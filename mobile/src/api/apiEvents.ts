import mitt from 'mitt';

import type { ApiErrorCode } from './ApiError';

/** What the API layer learns on the side. The stores listen, since this layer cannot import them. */
export const apiEvents = mitt<{
  responded: { serverTime: number };
  unreachable: undefined;
  sessionEnded: { errorCode: ApiErrorCode };
  passwordChangeRequired: undefined;
}>();
