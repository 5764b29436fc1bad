import { z } from 'zod';

import { requestPasswordReset } from '../../api/passwordReset';
import { AppText, Button, FormError, FormScreen, FormTextField } from '../../components/ui';
import { EMAIL_PROPS, emailField, useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/types';

const schema = z.object({ email: emailField });

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { email: route.params.email });
  const submit = useSubmit(form, async (values) => {
    await requestPasswordReset(values);
    navigation.navigate('ResetPassword', values);
  });

  return (
    <FormScreen
      icon="lock-open"
      title={t('auth.forgot.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.forgot.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{t('auth.forgot.message')}</AppText>
      <FormTextField
        {...EMAIL_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
    </FormScreen>
  );
}
