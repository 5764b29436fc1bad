import { z } from 'zod';

import { limits } from '../api/limits';
import type { Translate } from '../locales';

export const requiredField = z.string().trim().min(1);
export const nameField = requiredField.max(limits.nameLength);
export const textField = z.string().trim().max(limits.textLength);
export const emailField = requiredField.max(limits.emailLength).pipe(z.email());
export const newPasswordField = z
  .string()
  .min(limits.passwordMinLength)
  .max(limits.passwordMaxLength);
export const currentPasswordField = z.string().min(1).max(limits.passwordMaxLength);

export function createUsernameField(t: Translate) {
  const pattern = new RegExp(
    `^[a-z0-9._]{${limits.usernameMinLength},${limits.usernameMaxLength}}$`,
  );
  return requiredField.toLowerCase().regex(pattern, t('errors.fields.username'));
}
