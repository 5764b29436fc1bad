import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton } from '../../components/ui';
import type { FloorView } from '../../domain/boardView';
import { describeRooms } from '../../domain/describeBuilding';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import type { OpenBuildingSheet } from './buildingSheet';

type Props = { floor: FloorView; onOpenSheet: OpenBuildingSheet };

export function FloorHeader({ floor, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const hasRooms = floor.rooms.length > 0;
  const addRoomLabel = t('building.room.addToFloor', { name: floor.name });
  const addRoom = () => onOpenSheet({ kind: 'newRoom', floorId: floor.id });

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {floor.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {hasRooms ? describeRooms(t, floor.rooms) : t('building.floor.noRooms')}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          label={t('building.floor.editNamed', { name: floor.name })}
          onPress={() => onOpenSheet({ kind: 'editFloor', floorId: floor.id })}
        />
        {hasRooms && (
          <IconButton variant="filled" icon="add" label={addRoomLabel} onPress={addRoom} />
        )}
      </View>
      {!hasRooms && (
        <Button
          icon="add"
          label={t('building.room.add')}
          accessibilityLabel={addRoomLabel}
          onPress={addRoom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, paddingLeft: spacing.xxs },
});
