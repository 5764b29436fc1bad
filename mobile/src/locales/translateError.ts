import { z } from 'zod';

import { errors } from './en/errors';
import type { Translate } from './types';

const apiErrorSchema = z.object({
  errorCode: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

/** Returns the user-facing text for any thrown value. */
export function translateError(t: Translate, error: unknown): string {
  const errorCode = apiErrorSchema.safeParse(error).data?.errorCode ?? '';
  return isKeyOf(errors.codes, errorCode) ? t(`errors.codes.${errorCode}`) : t('errors.unknown');
}

/** Returns the user-facing text for each request field that the API refused. */
export function translateFieldErrors(t: Translate, error: unknown): Record<string, string> {
  const fields = apiErrorSchema.safeParse(error).data?.details?.fields ?? {};
  return Object.fromEntries(Object.keys(fields).map((name) => [name, t('errors.fields.invalid')]));
}
