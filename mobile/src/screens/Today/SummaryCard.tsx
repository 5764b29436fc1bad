import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ButtonRow, Card, ProgressBar, SkeletonBlock } from '../../components/ui';
import { getBeds } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import { getProgressStatus, isToDo } from '../../domain/progress';
import { joinFacts } from '../../domain/text';
import { isUnassignedWork } from '../../domain/workload';
import { useTranslation, type Translate } from '../../locales';
import { radius, sizes, spacing } from '../../theme';

/** Names what most needs the manager's attention. */
function getSummaryLine(t: Translate, view: BoardView): string {
  const status = getProgressStatus(view.progress);
  if (status === 'nothingToClean') return t('common.room.nothingToClean');
  if (status === 'done') return t('today.summary.allClean');

  const toDoBeds = getBeds(view.rooms).filter(isToDo);
  const earlyCount = toDoBeds.filter((bed) => bed.state === 'earlyCheckin').length;
  const unassignedCount = toDoBeds.filter(isUnassignedWork).length;
  const facts = [
    earlyCount > 0 && t('today.summary.earlyCheckins', { count: earlyCount }),
    unassignedCount > 0 && t('today.summary.unassigned', { count: unassignedCount }),
  ];
  return joinFacts(...facts) || t('today.summary.allAssigned', { count: toDoBeds.length });
}

type Props = {
  view: BoardView;
  isReadOnly: boolean;
  /** The buttons are then disabled, not removed, so that the beds below do not move. */
  isSelecting: boolean;
};

export function SummaryCard({ view, isReadOnly, isSelecting }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cleanCount, totalCount } = view.progress;
  const isDone = getProgressStatus(view.progress) === 'done';

  return (
    <Card color={isDone ? 'successSoft' : 'surface'}>
      <View style={styles.progress}>
        <View
          accessible
          role="heading"
          aria-label={t('common.room.progress', { clean: cleanCount, total: totalCount })}
          style={styles.figure}
        >
          <AppText variant="figure" color={isDone ? 'success' : 'text'}>
            {cleanCount}
          </AppText>
          <AppText variant="title" color="textSecondary">
            {t('today.summary.total', { count: totalCount })}
          </AppText>
        </View>
        <ProgressBar value={cleanCount} total={totalCount} />
        {!isReadOnly && (
          <AppText variant="secondary" color="textSecondary">
            {getSummaryLine(t, view)}
          </AppText>
        )}
      </View>
      {!isReadOnly && (
        <ButtonRow>
          <Button
            variant="soft"
            label={t('today.checkOuts.title')}
            disabled={isSelecting}
            onPress={() => navigation.navigate('SetCheckOuts')}
          />
          <Button
            label={t('assign.title')}
            disabled={isSelecting}
            onPress={() => navigation.navigate('Assign')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

export function SummarySkeleton() {
  return (
    <Card>
      <SkeletonBlock width="55%" height={60} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock height={sizes.control} radius={radius.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
