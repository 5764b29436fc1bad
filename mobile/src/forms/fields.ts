import { z } from 'zod';

import type { Translate } from '../locales';

export const MAX_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const requiredField = z.string().trim().min(1);
export const nameField = requiredField.max(MAX_NAME_LENGTH);
export const emailField = requiredField.pipe(z.email());
export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export function createUsernameField(t: Translate) {
  return requiredField.toLowerCase().regex(/^[a-z0-9._]{3,20}$/, t('errors.fields.username'));
}
