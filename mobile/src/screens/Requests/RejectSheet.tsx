import { z } from 'zod';

import { limits } from '../../api/limits';
import { rejectRequest, type RoomRequest } from '../../api/requests';
import { Button, FormError, FormTextField, Sheet, showToast } from '../../components/ui';
import { textField, useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { useAnswerRequest } from './useAnswerRequest';

const rejectionSchema = z.object({ reason: textField });

type Props = { request: RoomRequest; onClose: () => void };

export function RejectSheet({ request, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(rejectionSchema, { reason: '' });
  const rejection = useAnswerRequest((reason: string) => rejectRequest(request.id, { reason }));
  const submit = useSubmit(form, async ({ reason }) => {
    await rejection.mutateAsync(reason);
    showToast(t('requests.rejection.saved'));
  });

  return (
    <Sheet
      title={t('requests.rejection.title')}
      subtitle={t('requests.rejection.subtitle', { name: request.housekeeper.displayName })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('requests.reject')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('requests.rejection.reason')}
        characterLimit={limits.textLength}
        multiline
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
