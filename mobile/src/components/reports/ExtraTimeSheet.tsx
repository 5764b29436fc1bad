import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '../../api/limits';
import type { RoomView } from '../../domain/boardView';
import { textField, useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { addExtraTime } from '../../stores/writeActions';
import { Button, FormTextField, Sheet, showToast } from '../ui';
import { MinutesPicker } from './MinutesPicker';

const DEFAULT_MINUTES = 15;

const extraTimeSchema = z.object({ minutes: z.number(), reason: textField });

export function ExtraTimeSheet({ room, onClose }: { room: RoomView; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(extraTimeSchema, { minutes: DEFAULT_MINUTES, reason: '' });
  const [minutes, reason] = useWatch({ control: form.control, name: ['minutes', 'reason'] });

  const submit = useSubmit(form, (values) => {
    addExtraTime({ roomId: room.id, minutes, reason: values.reason || null });
    showToast(t('reports.extraTime.saved', { minutes, room: room.name }), 'success');
    onClose();
  });

  return (
    <Sheet
      title={t('reports.extraTime.title')}
      subtitle={room.name}
      isDirty={reason.trim() !== ''}
      onClose={onClose}
      footer={<Button label={t('reports.extraTime.submit', { minutes })} onPress={submit} />}
    >
      <MinutesPicker value={minutes} onChange={(value) => form.setValue('minutes', value)} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reports.extraTime.reason')}
        placeholder={t('reports.extraTime.reasonPlaceholder')}
        characterLimit={limits.textLength}
        multiline
      />
    </Sheet>
  );
}
