import type { ReactNode } from 'react';
import { z } from 'zod';

import { limits } from '../api/limits';
import { requiredField, useSubmit, useZodForm } from '../forms';
import { useTranslation } from '../locales';
import { Button, FormError, FormTextField, Sheet } from './ui';

type Props = {
  title: string;
  label: string;
  initialName: string;
  maxLength?: number;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** The sheet closes when this succeeds, and shows the error when it throws. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Below the field, such as a Delete button. */
  children?: ReactNode;
};

/** Edits one name. */
export function NameSheet({
  title,
  label,
  initialName,
  maxLength = limits.nameLength,
  submitLabel,
  onSave,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const form = useZodForm(z.object({ name: requiredField.max(maxLength) }), { name: initialName });
  const { isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, async ({ name }) => {
    await onSave(name);
    onClose();
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      {children}
    </Sheet>
  );
}
