import mitt from 'mitt';

import type { ApiErrorCode } from './ApiError';

/** Connection and session events. The stores subscribe, since this layer cannot import them. */
export const apiEvents = mitt<{
  responded: { serverTime: number };
  unreachable: undefined;
  sessionEnded: { errorCode: ApiErrorCode };
  passwordChangeRequired: undefined;
}>();
