import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/types';
import { Avatar, EmptyState, Group, ListRow, Tag } from '../../components/ui';
import { joinFacts } from '../../domain/text';
import { sortByDisplayName } from '../../domain/workload';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { getLogin } from './login';

const GROUP_NAMES = ['housekeepers', 'managers', 'deactivated'] as const;

function getGroupName(user: User): (typeof GROUP_NAMES)[number] {
  return user.active ? `${user.role}s` : 'deactivated';
}

function isPending(user: User): boolean {
  return user.active && user.mustChange;
}

type Props = { users: readonly User[]; onAdd: () => void; onOpen: (userId: string) => void };

export function MemberGroups({ users, onAdd, onOpen }: Props) {
  const { t } = useTranslation();
  const sortedUsers = sortByDisplayName(users);
  const groups = GROUP_NAMES.map((name) => ({
    name,
    members: sortedUsers.filter((user) => getGroupName(user) === name),
  })).filter(({ members }) => members.length > 0);

  return (
    <View style={styles.groups}>
      {!groups.some(({ name }) => name === 'housekeepers') && (
        <EmptyState
          icon="people"
          title={t('team.empty.title')}
          message={t('team.empty.message')}
          action={{ label: t('team.empty.action'), icon: 'add', onPress: onAdd }}
        />
      )}
      {groups.map(({ name, members }) => (
        <Group
          key={name}
          title={t(`team.groups.${name}`)}
          footnote={members.some(isPending) ? t('team.status.pendingHint') : undefined}
        >
          {members.map((user) => (
            <MemberRow key={user.id} user={user} onPress={() => onOpen(user.id)} />
          ))}
        </Group>
      ))}
    </View>
  );
}

function MemberRow({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation();
  const isSelf = useAccount().user.id === user.id;
  const title = isSelf ? t('team.status.you', { name: user.displayName }) : user.displayName;
  const status = isPending(user) && t('team.status.pending');

  return (
    <ListRow
      aria-label={joinFacts(title, getLogin(user), status)}
      leading={
        <Avatar
          name={user.displayName}
          backgroundColor={user.active ? 'primarySoft' : 'surfaceVariant'}
        />
      }
      title={title}
      titleColor={user.active ? 'text' : 'textSecondary'}
      subtitle={getLogin(user)}
      subtitleLineCount={1}
      trailing={status ? <Tag label={status} tone="warning" /> : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg, paddingTop: spacing.xxs },
});
