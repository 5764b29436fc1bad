import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button, ButtonRow, FormError, FormTextField, Sheet } from '../../components/ui';
import { useTranslation } from '../../locales';
import { BedsField } from './BedsField';
import { RoomTypeControl } from './RoomTypeControl';
import { useNewRoomForm, type NewRoomOptions } from './useNewRoomForm';

export function NewRoomSheet(options: NewRoomOptions) {
  const { t } = useTranslation();
  const { form, isDirty, hasAddedRoom, changeType, saveAndClose, saveAndProposeNext } =
    useNewRoomForm(options);
  const { errors, isSubmitting } = form.formState;
  const [lastSave, setLastSave] = useState<'close' | 'next' | null>(null);

  function getSaveProps(kind: 'close' | 'next', save: () => Promise<void>) {
    return {
      isLoading: isSubmitting && lastSave === kind,
      disabled: isSubmitting && lastSave !== kind,
      onPress: () => {
        setLastSave(kind);
        void save();
      },
    };
  }

  return (
    <Sheet
      title={t('building.room.addTitle')}
      subtitle={options.floor.name}
      closeLabel={t(hasAddedRoom ? 'common.done' : 'common.cancel')}
      isDirty={isDirty}
      onClose={options.onClose}
      footer={
        <>
          <FormError control={form.control} />
          <ButtonRow isProportional>
            <Button
              variant="soft"
              label={t('building.room.saveAndAddAnother')}
              {...getSaveProps('next', saveAndProposeNext)}
            />
            <Button label={t('common.save')} {...getSaveProps('close', saveAndClose)} />
          </ButtonRow>
        </>
      }
    >
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => <RoomTypeControl value={field.value} onChange={changeType} />}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('building.room.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <Controller
        control={form.control}
        name="beds"
        render={({ field }) => (
          <BedsField value={field.value} errors={errors.beds} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}
