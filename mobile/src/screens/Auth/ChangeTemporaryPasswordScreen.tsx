import { useState } from 'react';

import { PasswordChangeFields, usePasswordChangeForm } from '../../components/PasswordChangeForm';
import { AppText, Button, FormScreen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { signOut } from '../../stores/sessionActions';
import { useSessionStore } from '../../stores/sessionStore';

export function ChangeTemporaryPasswordScreen() {
  const { t } = useTranslation();
  const { user, hostel } = useAccount();
  // The password is known right after sign-in, and must be typed again after a restart.
  const [temporaryPassword] = useState(useSessionStore.getState().temporaryPassword);
  const { form, submit } = usePasswordChangeForm({ currentPassword: temporaryPassword ?? '' });

  return (
    <FormScreen
      icon="lock-closed"
      title={t('auth.change.title')}
      subtitle={`${user.displayName}, ${hostel.name}`}
      footer={
        <>
          <Button
            label={t('auth.change.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
          <Button
            variant="plain"
            size="small"
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('auth.change.message')}</AppText>
      <PasswordChangeFields
        form={form}
        currentPasswordLabel={temporaryPassword ? undefined : t('auth.change.temporaryPassword')}
        onSubmit={submit}
      />
    </FormScreen>
  );
}
