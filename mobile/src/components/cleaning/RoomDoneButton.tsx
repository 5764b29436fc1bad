import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RoomView } from '../../domain/boardView';
import { isToDo } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { cleanBeds } from '../../stores/undoStore';
import { Button } from '../ui';

/** Marks the pending beds that the housekeeper sees in `room` clean. */
export function RoomDoneButton({ room, style }: { room: RoomView; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const pendingBedIds = room.beds.filter(isToDo).map((bed) => bed.id);

  function finishRoom() {
    void notificationAsync(NotificationFeedbackType.Success);
    cleanBeds(pendingBedIds, t('myRooms.undo.roomCleaned', { name: room.name }));
  }

  return (
    <Button
      icon="checkmark-done"
      label={t('myRooms.roomDone')}
      disabled={pendingBedIds.length === 0}
      onPress={finishRoom}
      style={style}
    />
  );
}
