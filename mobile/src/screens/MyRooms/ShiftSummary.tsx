import { StyleSheet, View } from 'react-native';

import { AppText, Card, EmptyState, IconButton, ProgressBar } from '../../components/ui';
import type { Progress } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { useUndoStore } from '../../stores/undoStore';
import { spacing } from '../../theme';

type Props = { progress: Progress; onRequestRoom: () => void };

/** The number of beds left or, after the last undo window, the all-done state. */
export function ShiftSummary({ progress: { cleanCount, totalCount }, onRequestRoom }: Props) {
  const { t } = useTranslation();
  const hasRecentTap = useUndoStore((state) => state.recentBedIds.size > 0);
  const count = totalCount - cleanCount;

  if (count === 0 && !hasRecentTap) {
    return (
      <Card style={styles.doneCard}>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t(totalCount > 0 ? 'myRooms.allDone.title' : 'common.room.nothingToClean')}
          message={
            totalCount > 0
              ? t('myRooms.allDone.message', { count: totalCount })
              : t('myRooms.allDone.onlyStayOvers')
          }
          action={{ label: t('reports.request.open'), icon: 'add', onPress: onRequestRoom }}
        />
      </Card>
    );
  }

  const caption = t('myRooms.bedsToGo', { count });
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${count} ${caption}`} style={styles.progress}>
        <AppText variant="display">{count}</AppText>
        <View style={styles.details}>
          <AppText variant="heading" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {caption}
          </AppText>
          <ProgressBar value={cleanCount} total={totalCount} />
        </View>
      </View>
      <IconButton
        size="large"
        color="primary"
        icon="add"
        label={t('reports.request.open')}
        onPress={onRequestRoom}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  doneCard: { padding: 0 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: spacing.xxs },
});
