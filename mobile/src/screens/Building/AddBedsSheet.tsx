import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { createBeds } from '../../api/building';
import { Button, FormError, Sheet } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { BedsField } from './BedsField';
import { createBedsDraft, createBedsField, getDraftLabels } from './roomFields';

type Props = { room: RoomView; rooms: readonly RoomView[]; onClose: () => void };

export function AddBedsSheet({ room, rooms, onClose }: Props) {
  const { t } = useTranslation();
  // Fixed at opening: otherwise the new beds would be marked as duplicates once they are saved.
  const [existingLabels] = useState(() => room.beds.map((bed) => bed.label));
  const [initialDraft] = useState(() => createBedsDraft(t, [], existingLabels));
  const schema = z.object({ beds: createBedsField(t, rooms, existingLabels) });
  const form = useZodForm(schema, { beds: initialDraft });
  const { field } = useController({ control: form.control, name: 'beds' });
  const { errors, isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, ({ beds }) =>
    createBeds(room.id, beds).then(refreshBoard).then(onClose),
  );

  return (
    <Sheet
      title={t('building.beds.add')}
      subtitle={room.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('building.beds.addCount', { count: getDraftLabels(field.value).length })}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <BedsField
        value={field.value}
        errors={errors.beds}
        existingLabels={existingLabels}
        onChange={field.onChange}
      />
    </Sheet>
  );
}
