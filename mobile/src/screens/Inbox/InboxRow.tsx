import { memo } from 'react';
import { View } from 'react-native';

import type { InboxEntry } from '../../api/inbox';
import {
  getNoteAppearance,
  REPORT_APPEARANCE,
  type Appearance,
} from '../../components/reports/reportAppearance';
import { AppText, Card, Divider, IconCircle, ListRow } from '../../components/ui';
import { describeInboxEntry } from '../../domain/describeInboxEntry';
import { joinFacts } from '../../domain/text';
import { useTranslation } from '../../locales';
import { createStyles, radius, spacing } from '../../theme';

function getAppearance(entry: InboxEntry): Appearance {
  switch (entry.kind) {
    case 'roomCleaned':
      return { icon: 'checkmark-done', tone: 'success' };
    case 'noteAdded':
      return getNoteAppearance(entry.note?.maintenance);
    case 'extraTime':
      return REPORT_APPEARANCE.extraTime;
    case 'requestNew':
      return REPORT_APPEARANCE.request;
    case 'requestResolved':
      return entry.request?.status === 'approved'
        ? { icon: 'checkmark', tone: 'success' }
        : { icon: 'close', tone: 'danger' };
    case 'assigned':
      return entry.isRemoval
        ? { icon: 'swap-horizontal', tone: 'neutral' }
        : { icon: 'bed-outline', tone: 'primary' };
  }
}

type Props = {
  entry: InboxEntry;
  /** The rows of a day join into one card, which its first and last rows round off. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (entry: InboxEntry) => void;
};

export const InboxRow = memo(function InboxRow({ entry, isFirst, isLast, onPress }: Props) {
  const { t, formatTime } = useTranslation();
  const styles = useStyles();
  const { title, body } = describeInboxEntry(t, entry);
  const time = formatTime(entry.createdAt);

  return (
    <Card style={[styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {!isFirst && <Divider />}
      <ListRow
        aria-label={joinFacts(!entry.read && t('inbox.unread'), title, body, time)}
        leading={<IconCircle {...getAppearance(entry)} />}
        title={title}
        titleColor={entry.read ? 'textSecondary' : 'text'}
        subtitle={body}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="caption" color={entry.read ? 'textSecondary' : 'primary'}>
              {time}
            </AppText>
            {!entry.read && <View style={styles.unreadDot} />}
          </View>
        }
        onPress={() => onPress(entry)}
      />
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0, marginBottom: spacing.sm },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: 0 },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
