import { useState } from 'react';
import { z } from 'zod';

import { resetUserPassword } from '../../api/team';
import type { User } from '../../api/types';
import { AppText, Button, FormError, Sheet } from '../../components/ui';
import { generateTemporaryPassword } from '../../domain/temporaryPassword';
import { newPasswordField, useSubmit, useZodForm } from '../../forms';
import { useRefreshTeam } from '../../hooks/useTeam';
import { useTranslation } from '../../locales';
import type { Handover } from './HandoverSheet';
import { TemporaryPasswordField } from './TemporaryPasswordField';

const schema = z.object({ temporaryPassword: newPasswordField });

type Props = { user: User; onReset: (handover: Handover) => void; onClose: () => void };

export function ResetPasswordSheet({ user, onReset, onClose }: Props) {
  const { t } = useTranslation();
  const refreshTeam = useRefreshTeam();
  const [initialPassword] = useState(generateTemporaryPassword);
  const form = useZodForm(schema, { temporaryPassword: initialPassword });
  const { isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, async ({ temporaryPassword }) => {
    await resetUserPassword(user.id, temporaryPassword);
    void refreshTeam();
    onReset({ user, password: temporaryPassword });
  });

  return (
    <Sheet
      title={t('team.reset.action')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('team.reset.confirm')} isLoading={isSubmitting} onPress={submit} />}
    >
      <AppText color="textSecondary">{t('team.reset.message', { name: user.displayName })}</AppText>
      <TemporaryPasswordField control={form.control} name="temporaryPassword" />
      <FormError control={form.control} />
    </Sheet>
  );
}
