import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group, Icon, ListRow } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { describeRoom } from '../../domain/describeBuilding';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { BedPictogram } from './BedPictogram';
import type { OpenBuildingSheet } from './buildingSheet';

type Props = { room: RoomView; onOpenSheet: OpenBuildingSheet };

export const RoomRow = memo(function RoomRow({ room, onOpenSheet }: Props) {
  const { t } = useTranslation();
  return (
    <Group>
      <ListRow
        title={room.name}
        subtitle={describeRoom(t, room)}
        trailing={
          <View style={styles.trailing}>
            <BedPictogram bedCount={room.beds.length} />
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </View>
        }
        onPress={() => onOpenSheet({ kind: 'room', roomId: room.id })}
      />
    </Group>
  );
});

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
