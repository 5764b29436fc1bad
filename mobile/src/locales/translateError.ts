import { z } from 'zod';

import { errors } from './en/errors';
import type { Translate } from './types';

const apiErrorSchema = z.object({
  errorCode: z.string(),
  details: z
    .object({
      field: z.string(),
      fieldErrors: z.record(z.string(), z.string()),
      limitName: z.string(),
      maximum: z.number(),
    })
    .partial()
    .optional(),
});

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

/** Returns the user-facing text for any thrown value. */
export function translateError(t: Translate, error: unknown): string {
  const { errorCode = '', details = {} } = apiErrorSchema.safeParse(error).data ?? {};
  const { limitName = '', maximum = 0 } = details;

  if (isKeyOf(errors.limits, limitName)) return t(`errors.limits.${limitName}`, { maximum });
  if (isKeyOf(errors.codes, errorCode)) return t(`errors.codes.${errorCode}`, { maximum });
  return t('errors.unknown');
}

/** Returns the user-facing text for each request field that the API refused. */
export function translateFieldErrors(t: Translate, error: unknown): Record<string, string> {
  const { field, fieldErrors = {} } = apiErrorSchema.safeParse(error).data?.details ?? {};
  if (field) return { [field]: translateError(t, error) };
  return Object.fromEntries(
    Object.keys(fieldErrors).map((name) => [name, t('errors.fields.invalid')]),
  );
}
