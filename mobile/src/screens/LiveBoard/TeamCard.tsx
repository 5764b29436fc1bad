import { StyleSheet, View } from 'react-native';

import type { LiveBoard } from '../../api/liveBoard';
import { AppText, Avatar, Card, Notice, ProgressBar } from '../../components/ui';
import type { BoardView } from '../../domain/boardView';
import { getTeamProgress, type MemberProgress } from '../../domain/teamProgress';
import { joinFacts } from '../../domain/text';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

type Props = { view: BoardView; extraMinutes: LiveBoard['extraMinutes'] | undefined };

export function TeamCard({ view, extraMinutes }: Props) {
  const { t } = useTranslation();
  const { members, unassignedCount } = getTeamProgress(view);

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('liveBoard.team.title')}
      </AppText>
      {members.length === 0 && (
        <AppText variant="value" color="textSecondary">
          {t('liveBoard.team.empty')}
        </AppText>
      )}
      {members.map((member) => (
        <MemberRow
          key={member.person.id}
          {...member}
          minutes={extraMinutes?.[member.person.id] ?? 0}
        />
      ))}
      {unassignedCount > 0 && (
        <Notice
          icon="person-add-outline"
          message={t('liveBoard.team.unassignedCount', { count: unassignedCount })}
        />
      )}
    </Card>
  );
}

function MemberRow({ person, progress, minutes }: MemberProgress & { minutes: number }) {
  const { t } = useTranslation();
  const { cleanCount, totalCount } = progress;
  const extraTime = minutes > 0 && t('history.extraMinutes', { minutes });
  const label = [
    person.displayName,
    t('common.room.progress', { clean: cleanCount, total: totalCount }),
    extraTime,
  ];

  return (
    <View accessible aria-label={joinFacts(...label)} style={styles.row}>
      <Avatar name={person.displayName} size="small" />
      <View style={styles.name}>
        <AppText variant="value" numberOfLines={2}>
          {person.displayName}
        </AppText>
        {extraTime && (
          <AppText variant="caption" color="textSecondary">
            {extraTime}
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        <ProgressBar value={cleanCount} total={totalCount} />
      </View>
      <AppText variant="bedLabel" align="right" style={styles.fraction}>
        {cleanCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 5 },
  bar: { flex: 4 },
  fraction: { minWidth: 48 },
});
