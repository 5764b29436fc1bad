import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { limits } from '../../api/limits';
import type { RoomView } from '../../domain/boardView';
import { describeLocation } from '../../domain/describeBeds';
import { NOTE_PRESETS, type NotePreset } from '../../domain/describeNote';
import type { NoteValues } from '../../domain/report';
import { textField, useSubmit, useZodForm } from '../../forms';
import { useTranslation, type Translate } from '../../locales';
import { addNote } from '../../stores/writeActions';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  ChipRow,
  FormError,
  FormTextField,
  Sheet,
  showToast,
  SwitchRow,
} from '../ui';
import { PhotoField } from './PhotoField';
import { PresetPicker } from './PresetPicker';
import { photoUriField, savePhoto } from './reportPhoto';

const EMPTY_NOTE: NoteValues = {
  preset: null,
  text: '',
  bedId: null,
  maintenance: false,
  photoUri: null,
};

function createNoteSchema(t: Translate) {
  return z
    .object({
      preset: z.enum(NOTE_PRESETS).nullable(),
      text: textField,
      bedId: z.string().nullable(),
      maintenance: z.boolean(),
      photoUri: photoUriField,
    })
    .refine(({ preset, text }) => preset !== null || text !== '', {
      path: ['text'],
      error: t('reports.note.textRequired'),
    });
}

type Props = { room: RoomView; initialValues?: Partial<NoteValues>; onClose: () => void };

export function NoteSheet({ room, initialValues, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(createNoteSchema(t), { ...EMPTY_NOTE, ...initialValues });
  const values = { ...EMPTY_NOTE, ...useWatch({ control: form.control }) };
  const bed = room.beds.find(({ id }) => id === values.bedId);

  const submit = useSubmit(form, async ({ photoUri, text, ...note }) => {
    addNote({ ...note, roomId: room.id, text: text || null }, await savePhoto(photoUri));
    showToast(t('reports.note.saved', { room: room.name }), 'success');
    onClose();
  });

  function choosePreset(preset: NotePreset | null) {
    form.setValue('preset', preset);
    form.clearErrors('text');
    if (preset === 'somethingBroken' || values.preset === 'somethingBroken') {
      form.setValue('maintenance', preset === 'somethingBroken');
    }
  }

  return (
    <Sheet
      title={t('reports.note.title')}
      subtitle={describeLocation(t, room.name, bed?.label)}
      isDirty={values.text.trim() !== '' || values.photoUri !== null}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('reports.note.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <PresetPicker value={values.preset} onChange={choosePreset} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('reports.note.text')}
        placeholder={t('reports.note.textPlaceholder')}
        characterLimit={limits.textLength}
        multiline
      />
      {room.beds.length > 1 && (
        <View style={styles.field}>
          <AppText variant="label">{t('reports.note.bed')}</AppText>
          <ChipRow
            size="large"
            options={[
              { value: null, label: t('reports.note.wholeRoom') },
              ...room.beds.map(({ id, label }) => ({ value: id, label })),
            ]}
            value={values.bedId}
            onChange={(bedId) => form.setValue('bedId', bedId)}
          />
        </View>
      )}
      <PhotoField
        report={{ kind: 'note', roomId: room.id, values }}
        onChange={(photoUri) => form.setValue('photoUri', photoUri)}
      />
      <SwitchRow
        icon="construct-outline"
        title={t('reports.note.maintenance')}
        value={values.maintenance}
        onChange={(maintenance) => form.setValue('maintenance', maintenance)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
