import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormError, FormScreen, FormTextField } from '../../components/ui';
import {
  CURRENT_PASSWORD_PROPS,
  currentPasswordField,
  NEXT_FIELD_PROPS,
  requiredField,
  useSubmit,
  useZodForm,
} from '../../forms';
import { useTranslation } from '../../locales';
import { useDeviceStore, type RecentLogin } from '../../stores/deviceStore';
import { signInHousekeeper } from '../../stores/sessionActions';
import { RecentLogins } from './RecentLogins';
import { useSignInErrorMessage } from './useSignInErrorMessage';

const schema = z.object({
  code: requiredField,
  username: requiredField,
  password: currentPasswordField,
});

export function HousekeeperSignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rememberedCode = useDeviceStore((state) => state.hostelCode);
  const hasRecentLogins = useDeviceStore((state) => state.recentLogins.length > 0);
  const form = useZodForm(schema, { code: rememberedCode, username: '', password: '' });
  const [code, username] = useWatch({ control: form.control, name: ['code', 'username'] });
  const getErrorMessage = useSignInErrorMessage(t('errors.codes.invalid_credentials'));
  const submit = useSubmit(form, signInHousekeeper, getErrorMessage);

  function selectLogin(login: RecentLogin) {
    form.clearErrors();
    form.setValue('code', login.hostelCode);
    form.setValue('username', login.username);
    form.setValue('password', '');
    form.setFocus('password');
  }

  return (
    <FormScreen
      icon={hasRecentLogins ? undefined : 'sparkles'}
      title={t('auth.signIn')}
      subtitle={t('auth.housekeeper.subtitle')}
      onBack={navigation.goBack}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('auth.signIn')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <RecentLogins code={code} username={username} onSelect={selectLogin} />
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="code"
        label={t('auth.housekeeper.code')}
        hint={rememberedCode ? undefined : t('auth.housekeeper.codeHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="username"
        label={t('auth.housekeeper.username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.housekeeper.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
