import { z } from 'zod';

import { requestHostelDeletion, requestOwnDeletion } from '../../api/deletion';
import { AppText, Button, FormError, FormTextField, Sheet } from '../../components/ui';
import { requiredField, useSubmit, useZodForm } from '../../forms';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { endSession } from '../../stores/sessionActions';
import { setHostel } from '../../stores/sessionStore';

const schema = z.object({ hostelCode: requiredField });

/** A manager's request covers the whole hostel; a housekeeper's covers only that person. */
export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { user, hostel } = useAccount();
  const form = useZodForm(schema, { hostelCode: '' });
  const submit = useSubmit(form, async (values) => {
    if (user.role === 'manager') {
      setHostel(await requestHostelDeletion(values));
    } else {
      await requestOwnDeletion(values);
      await endSession('account_erased');
    }
    onClose();
  });

  return (
    <Sheet
      title={t(`settings.deletion.${user.role}.title`)}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t(`settings.deletion.${user.role}.confirm`)}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">
        {t(`settings.deletion.${user.role}.message`, { hostel: hostel.name })}
      </AppText>
      <FormTextField
        control={form.control}
        name="hostelCode"
        label={t('settings.deletion.codeLabel', { code: hostel.code })}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
