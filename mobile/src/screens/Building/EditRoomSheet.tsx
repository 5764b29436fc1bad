import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { deleteRoom, updateRoom } from '../../api/building';
import { AppText, Button, ChipRow, FormError, FormTextField, Sheet } from '../../components/ui';
import type { BoardView, RoomView } from '../../domain/boardView';
import { useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { spacing } from '../../theme';
import { DeleteButton } from './DeleteButton';
import { createRoomNameField } from './roomFields';
import { ROOM_TYPES, RoomTypeControl } from './RoomTypeControl';

type Props = { room: RoomView; view: BoardView; onClose: () => void };

export function EditRoomSheet({ room, view, onClose }: Props) {
  const { t } = useTranslation();
  const otherRooms = view.rooms.filter(({ id }) => id !== room.id);
  const schema = z.object({
    name: createRoomNameField(t, otherRooms),
    type: z.enum(ROOM_TYPES),
    floorId: z.string(),
  });
  const form = useZodForm(schema, { name: room.name, type: room.type, floorId: room.floorId });
  const { isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, (values) =>
    updateRoom(room.id, values).then(refreshBoard).then(onClose),
  );
  const floorOptions = view.floors.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Sheet
      title={t('building.room.edit')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => <RoomTypeControl value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('building.room.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <View style={styles.floorField}>
        <AppText variant="label">{t('building.room.floor')}</AppText>
        <Controller
          control={form.control}
          name="floorId"
          render={({ field }) => (
            <ChipRow
              layout="wrap"
              options={floorOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <DeleteButton
        label={t('building.room.delete')}
        question={t('building.deletion.title', { name: room.name })}
        message={t('building.deletion.room', {
          beds: t('common.bedCount', { count: room.beds.length }),
        })}
        beds={room.beds}
        onDelete={() => deleteRoom(room.id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  floorField: { gap: spacing.xs },
});
