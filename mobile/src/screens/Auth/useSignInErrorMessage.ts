import { toApiError } from '../../api/ApiError';
import { translateError, useTranslation } from '../../locales';

const MINUTE_MS = 60_000;

/** Returns a function that explains a failed sign-in, with the time at which a lock ends. */
export function useSignInErrorMessage(invalidCredentialsMessage: string) {
  const { t, formatTime } = useTranslation();

  return (error: unknown): string => {
    const { errorCode, details } = toApiError(error);
    if (errorCode === 'invalid_credentials') return invalidCredentialsMessage;
    if (errorCode === 'sign_in_locked' && details.lockedUntil) {
      // Rounded up, so that the lock has ended at the minute shown.
      const unlockTime = Math.ceil(Date.parse(details.lockedUntil) / MINUTE_MS) * MINUTE_MS;
      return t('auth.lockedUntil', { time: formatTime(unlockTime) });
    }
    return translateError(t, error);
  };
}
