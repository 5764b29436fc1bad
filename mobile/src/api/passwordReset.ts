import { requestPublic } from './client';
import type { Schemas, Session } from './types';

export function requestPasswordReset(data: Schemas['PasswordResetRequest']): Promise<void> {
  return requestPublic({ method: 'POST', url: '/auth/password-reset', data });
}

export function confirmPasswordReset(data: Schemas['PasswordResetConfirmation']): Promise<Session> {
  return requestPublic({ method: 'POST', url: '/auth/password-reset/confirm', data });
}
