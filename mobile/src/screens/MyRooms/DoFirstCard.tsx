import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chip } from '../../components/ui';
import type { BedGroup } from '../../domain/bedGroups';
import type { RoomView } from '../../domain/boardView';
import { getPriorityRooms, isSingleRoom } from '../../domain/cleaningOrder';
import { summarizeBeds } from '../../domain/describeBeds';
import { isToDo } from '../../domain/progress';
import { useTranslation, type Translate } from '../../locales';
import { useUndoStore } from '../../stores/undoStore';
import { spacing } from '../../theme';

const MAX_LISTED_LABELS = 3;

function describePriorityRoom(t: Translate, { room, beds }: BedGroup): string {
  if (isSingleRoom(room)) return room.name;
  const bedsText = summarizeBeds(t, beds, MAX_LISTED_LABELS);
  return `${room.name}: ${bedsText}`;
}

type Props = { rooms: RoomView[]; onSelect: (roomId: string) => void };

/** Lists the pending early check-ins. One that was just cleaned stays, ticked, until a pause. */
export function DoFirstCard({ rooms, onSelect }: Props) {
  const { t } = useTranslation();
  const recentBedIds = useUndoStore((state) => state.recentBedIds);
  const priorityRooms = getPriorityRooms(rooms, recentBedIds);
  if (priorityRooms.length === 0) return null;

  return (
    <Card testID="do-first">
      <View style={styles.header}>
        <AppText variant="heading" color="danger" role="heading">
          {t('myRooms.doFirst.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="right" style={styles.reason}>
          {t('myRooms.doFirst.reason')}
        </AppText>
      </View>
      <View style={styles.chips}>
        {priorityRooms.map((entry) => (
          <View key={entry.room.id} style={styles.cell}>
            <Chip
              size="large"
              icon={entry.beds.some(isToDo) ? 'flash' : 'checkmark-circle'}
              label={describePriorityRoom(t, entry)}
              onPress={() => onSelect(entry.room.id)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  reason: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
