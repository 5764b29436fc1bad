import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText, Avatar, Icon, ListRow, Notice } from '../../components/ui';
import { joinFacts } from '../../domain/text';
import { useTranslation } from '../../locales';
import { createStyles, radius, spacing } from '../../theme';

/** One person's totals, which expand to each bed and each entry of extra time. */
export function PersonWork({ work }: { work: Schemas['PersonWork'] }) {
  const { t, formatTime } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { person, bedCount, extraMinutes, rooms, extraTimes } = work;
  const totals = [
    t('common.bedCount', { count: bedCount }),
    extraMinutes > 0 && t('history.extraMinutes', { minutes: extraMinutes }),
  ];

  return (
    <View>
      <ListRow
        leading={<Avatar name={person.displayName} />}
        title={person.displayName}
        subtitle={joinFacts(...totals)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {rooms.map((room) => (
            <RoomCleanings key={room.id} room={room} />
          ))}
          {extraTimes.map(({ id, minutes, reason, roomName, occurredAt }) => (
            <Notice
              key={id}
              icon="timer-outline"
              message={joinFacts(
                t('history.extraMinutes', { minutes }),
                roomName,
                formatTime(occurredAt),
                reason,
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function RoomCleanings({ room }: { room: Schemas['RoomCleanings'] }) {
  const { formatTime } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.room}>
      <AppText variant="label" color="textSecondary">
        {room.name}
      </AppText>
      <View style={styles.beds}>
        {room.cleanings.map(({ bedLabel, occurredAt }, index) => (
          <View
            key={index}
            accessible
            aria-label={`${room.name}, ${bedLabel}, ${formatTime(occurredAt)}`}
            style={styles.bed}
          >
            <AppText variant="bedLabel" style={styles.bedLabel}>
              {bedLabel}
            </AppText>
            <AppText variant="secondary" color="success">
              {formatTime(occurredAt)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  room: { gap: spacing.xxs },
  beds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  bed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.successSoft,
  },
  bedLabel: { flexShrink: 1 },
}));
