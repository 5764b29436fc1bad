import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { translateError, translateFieldErrors, useTranslation } from '../locales';

/**
 * Returns the submit handler of `form`, which ignores calls while `save` runs. If `save` throws,
 * the input stays, and the error appears beside its field or, without one, in `<FormError>`,
 * worded by `getErrorMessage` if given.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => unknown,
  getErrorMessage?: (error: unknown) => string,
): () => Promise<void> {
  const { t } = useTranslation();
  const isSavingRef = useRef(false);

  function showError(error: unknown) {
    const fieldErrors = Object.entries(translateFieldErrors(t, error)).filter(
      ([name]) => name in form.getValues(),
    );
    for (const [name, message] of fieldErrors) form.setError(name as Path<Input>, { message });
    if (fieldErrors.length > 0) return;
    form.setError('root', { message: getErrorMessage?.(error) ?? translateError(t, error) });
  }

  async function saveValues(values: Output) {
    try {
      await save(values);
    } catch (error) {
      showError(error);
    }
  }

  return async () => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await form.handleSubmit(saveValues)();
    } finally {
      isSavingRef.current = false;
    }
  };
}
