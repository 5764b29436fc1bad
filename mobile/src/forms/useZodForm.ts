import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useTranslation, type Translate } from '../locales';

function translateIssue(t: Translate, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'number') return t('errors.fields.tooSmall', { limit });
    return limit === 1 ? t('errors.fields.required') : t('errors.fields.tooShort', { limit });
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'number' ? 'errors.fields.tooLarge' : 'errors.fields.tooLong';
    return t(key, { limit: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('errors.fields.email');
  return t('errors.fields.invalid');
}

/** Returns a form validated by `schema`, whose messages are in the user's language. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const resolver = zodResolver(schema, { error: (issue) => translateIssue(t, issue) });
  return useForm({ resolver, defaultValues });
}
