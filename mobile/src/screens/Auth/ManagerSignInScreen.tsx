import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import {
  Button,
  FormError,
  FormScreen,
  FormTextField,
  Group,
  IconCircle,
  ListRow,
} from '../../components/ui';
import {
  CURRENT_PASSWORD_PROPS,
  currentPasswordField,
  EMAIL_PROPS,
  emailField,
  NEXT_FIELD_PROPS,
  useSubmit,
  useZodForm,
} from '../../forms';
import { useTranslation } from '../../locales';
import { signInManager } from '../../stores/sessionActions';
import { useSignInErrorMessage } from './useSignInErrorMessage';

const schema = z.object({ email: emailField, password: currentPasswordField });

export function ManagerSignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(schema, { email: '', password: '' });
  const getErrorMessage = useSignInErrorMessage(t('auth.manager.notRecognised'));
  const submit = useSubmit(form, signInManager, getErrorMessage);

  return (
    <FormScreen
      icon="key"
      title={t('auth.signIn')}
      subtitle={t('auth.manager.subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('auth.signIn')} isLoading={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        {...EMAIL_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        variant="plain"
        size="small"
        label={t('auth.manager.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <Group title={t('auth.manager.newHere')}>
        <ListRow
          leading={<IconCircle icon="business-outline" />}
          title={t('auth.signUp.title')}
          subtitle={t('auth.signUp.subtitle')}
          onPress={() => navigation.navigate('ManagerSignUp')}
        />
      </Group>
    </FormScreen>
  );
}
