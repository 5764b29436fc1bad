import { PasswordChangeFields, usePasswordChangeForm } from '../../components/PasswordChangeForm';
import { Button, Sheet, showToast } from '../../components/ui';
import { useTranslation } from '../../locales';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { form, submit } = usePasswordChangeForm({
    onChanged: () => {
      onClose();
      showToast(t('settings.password.changed'), 'success');
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <Sheet
      title={t('settings.password.title')}
      subtitle={t('settings.password.message')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('auth.change.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <PasswordChangeFields
        form={form}
        currentPasswordLabel={t('settings.password.current')}
        onSubmit={submit}
      />
    </Sheet>
  );
}
