import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { limits } from '../../api/limits';
import { confirmPasswordReset, requestPasswordReset } from '../../api/passwordReset';
import {
  AppText,
  Button,
  FormError,
  FormScreen,
  FormTextField,
  showToast,
} from '../../components/ui';
import {
  NEW_PASSWORD_PROPS,
  newPasswordField,
  requiredField,
  useSubmit,
  useZodForm,
} from '../../forms';
import { translateError, useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/types';
import { startSession } from '../../stores/sessionActions';

const schema = z.object({ code: requiredField, newPassword: newPasswordField });

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useZodForm(schema, { code: '', newPassword: '' });
  const submit = useSubmit(form, async (values) =>
    startSession(await confirmPasswordReset({ ...values, email })),
  );
  const resend = useMutation({
    mutationFn: () => requestPasswordReset({ email }),
    onSuccess: () => showToast(t('auth.reset.resent'), 'success'),
    onError: (error) => showToast(translateError(t, error), 'error'),
  });

  return (
    <FormScreen
      icon="mail"
      title={t('auth.reset.title')}
      subtitle={email}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.change.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{t('auth.reset.message')}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code', { length: limits.resetCodeLength })}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { limit: limits.passwordMinLength })}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        variant="plain"
        size="small"
        label={t('auth.reset.resend')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </FormScreen>
  );
}
