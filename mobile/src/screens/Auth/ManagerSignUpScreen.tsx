import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { limits } from '../../api/limits';
import { LanguageField } from '../../components/LanguageField';
import { Button, FormError, FormScreen, FormTextField } from '../../components/ui';
import {
  EMAIL_PROPS,
  emailField,
  nameField,
  NEW_PASSWORD_PROPS,
  newPasswordField,
  NEXT_FIELD_PROPS,
  useSubmit,
  useZodForm,
} from '../../forms';
import { getDeviceTimeZone, useTranslation } from '../../locales';
import { chooseLanguage } from '../../stores/language';
import { signUp } from '../../stores/sessionActions';

const schema = z.object({
  hostelName: nameField,
  displayName: nameField,
  email: emailField,
  password: newPasswordField,
});

export function ManagerSignUpScreen() {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(schema, { hostelName: '', displayName: '', email: '', password: '' });
  const submit = useSubmit(form, (values) =>
    signUp({ ...values, language, timeZone: getDeviceTimeZone() }),
  );

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('auth.signUp.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="hostelName"
        label={t('auth.signUp.hostelName')}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="displayName"
        label={t('auth.signUp.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { limit: limits.passwordMinLength })}
        returnKeyType="done"
      />
      <LanguageField label={t('settings.language')} value={language} onChange={chooseLanguage} />
    </FormScreen>
  );
}
