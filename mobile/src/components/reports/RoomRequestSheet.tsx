import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '../../api/limits';
import type { RequestValues } from '../../domain/report';
import { textField, useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { addRoomRequest } from '../../stores/writeActions';
import { Button, FormError, FormTextField, Sheet, showToast } from '../ui';
import { PhotoField } from './PhotoField';
import { photoUriField, savePhoto } from './reportPhoto';

const EMPTY_REQUEST: RequestValues = { message: '', photoUri: null };

const requestSchema = z.object({ message: textField, photoUri: photoUriField });

type Props = { initialValues?: Partial<RequestValues>; onClose: () => void };

export function RoomRequestSheet({ initialValues, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(requestSchema, { ...EMPTY_REQUEST, ...initialValues });
  const values = { ...EMPTY_REQUEST, ...useWatch({ control: form.control }) };

  const submit = useSubmit(form, async ({ message, photoUri }) => {
    addRoomRequest({ message: message || null }, await savePhoto(photoUri));
    showToast(t('reports.request.saved'), 'success');
    onClose();
  });

  return (
    <Sheet
      title={t('reports.request.title')}
      subtitle={t('reports.request.subtitle')}
      isDirty={values.message.trim() !== '' || values.photoUri !== null}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('reports.request.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="message"
        label={t('reports.request.message')}
        placeholder={t('reports.request.messagePlaceholder')}
        characterLimit={limits.textLength}
        multiline
      />
      <PhotoField
        report={{ kind: 'request', values }}
        onChange={(photoUri) => form.setValue('photoUri', photoUri)}
      />
    </Sheet>
  );
}
