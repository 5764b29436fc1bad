import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RoomView } from '../../domain/boardView';
import { isToDo } from '../../domain/progress';
import type { Report } from '../../domain/report';
import { useTranslation } from '../../locales';
import { cleanBeds } from '../../stores/undoStore';
import { spacing } from '../../theme';
import { Button, IconButton } from '../ui';

/** On a narrower screen the icon would wrap the label of "Room done". */
const MIN_WIDTH_FOR_ICON = 375;

type Props = { room: RoomView; onReport: (report: Report) => void };

/** A housekeeper's buttons below the beds of a room: note, extra time and "Room done". */
export function CleaningActions({ room, onReport }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pendingBedIds = room.beds.filter(isToDo).map((bed) => bed.id);

  function finishRoom() {
    void notificationAsync(NotificationFeedbackType.Success);
    cleanBeds(pendingBedIds, t('myRooms.undo.roomCleaned', { name: room.name }));
  }

  return (
    <View style={styles.actions}>
      <IconButton
        size="large"
        color="primary"
        icon="create-outline"
        label={t('reports.note.title')}
        onPress={() => onReport({ kind: 'note', roomId: room.id })}
      />
      <IconButton
        size="large"
        color="primary"
        icon="timer-outline"
        label={t('reports.extraTime.open')}
        onPress={() => onReport({ kind: 'extraTime', roomId: room.id })}
      />
      {room.progress.totalCount > 0 && (
        <Button
          icon={width < MIN_WIDTH_FOR_ICON ? undefined : 'checkmark-done'}
          label={t('myRooms.roomDone')}
          disabled={pendingBedIds.length === 0}
          onPress={finishRoom}
          style={styles.doneButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  doneButton: { flexGrow: 1, flexBasis: 120, paddingHorizontal: spacing.xs },
});
