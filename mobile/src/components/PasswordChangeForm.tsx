import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '../api/limits';
import {
  CURRENT_PASSWORD_PROPS,
  currentPasswordField,
  NEW_PASSWORD_PROPS,
  newPasswordField,
  NEXT_FIELD_PROPS,
  useSubmit,
  useZodForm,
} from '../forms';
import { useTranslation } from '../locales';
import { changePassword } from '../stores/sessionActions';
import { FormError, FormTextField } from './ui';

const schema = z.object({ currentPassword: currentPasswordField, newPassword: newPasswordField });

type Options = { currentPassword?: string; onChanged?: () => void };

export function usePasswordChangeForm({ currentPassword = '', onChanged }: Options) {
  const form = useZodForm(schema, { currentPassword, newPassword: '' });
  const submit = useSubmit(form, async (values) => {
    await changePassword(values);
    onChanged?.();
  });
  return { form, submit };
}

type Props = {
  form: UseFormReturn<z.infer<typeof schema>>;
  /** Without a label, the field is omitted because the form already holds the password. */
  currentPasswordLabel?: string;
  onSubmit: () => void;
};

export function PasswordChangeFields({ form, currentPasswordLabel, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {currentPasswordLabel && (
        <FormTextField
          {...CURRENT_PASSWORD_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="currentPassword"
          label={currentPasswordLabel}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { limit: limits.passwordMinLength })}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <FormError control={form.control} />
    </>
  );
}
