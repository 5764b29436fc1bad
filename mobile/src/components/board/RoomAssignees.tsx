import { StyleSheet, View } from 'react-native';

import type { RoomView } from '../../domain/boardView';
import { joinFacts } from '../../domain/text';
import { getHolders, isUnassignedWork } from '../../domain/workload';
import { useTranslation, type Translate } from '../../locales';
import { spacing } from '../../theme';
import { AppText, Avatar } from '../ui';

const MAX_AVATARS = 3;

function getUnassignedText(t: Translate, room: RoomView): string | undefined {
  const count = room.beds.filter(isUnassignedWork).length;
  if (count === 0) return undefined;
  return room.assignments.length > 0
    ? t('today.room.unassignedCount', { count })
    : t('today.room.unassigned');
}

/** What RoomAssignees shows, in full, for screen readers. Empty if it shows nothing. */
export function describeAssignees(t: Translate, room: RoomView): string {
  const names = getHolders(room.beds).map((person) => person.displayName);
  return joinFacts(...names, getUnassignedText(t, room));
}

/** Who has the room, and whether any of its work has nobody. */
export function RoomAssignees({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const holders = getHolders(room.beds);
  const unassignedText = getUnassignedText(t, room);
  const text = unassignedText ?? (holders.length === 1 ? holders[0]?.displayName : undefined);
  const hiddenCount = holders.length - MAX_AVATARS;

  return (
    <View style={styles.row}>
      {holders.slice(0, MAX_AVATARS).map((person) => (
        <Avatar key={person.id} name={person.displayName} size="small" />
      ))}
      {(text || hiddenCount > 0) && (
        <AppText
          variant="secondary"
          color={unassignedText ? 'danger' : 'textSecondary'}
          numberOfLines={unassignedText ? 2 : 1}
          style={styles.text}
        >
          {text ?? `+${hiddenCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
