import { StyleSheet, View } from 'react-native';

import type { RoomView } from '../../domain/boardView';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { REPORT_APPEARANCE } from '../reports/reportAppearance';
import { Tag } from '../ui';

export function hasActivity(room: RoomView): boolean {
  return room.noteCount > 0 || room.extraMinutes > 0;
}

/** Today's note count and extra time, for the `marker` of a RoomCard. */
export function RoomActivityTags({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const { noteCount: count, extraMinutes: minutes } = room;

  return (
    <View style={styles.tags}>
      {count > 0 && <Tag {...REPORT_APPEARANCE.note} label={t('today.room.notes', { count })} />}
      {minutes > 0 && (
        <Tag {...REPORT_APPEARANCE.extraTime} label={t('today.room.extraTime', { minutes })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
