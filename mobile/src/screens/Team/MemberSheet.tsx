import { useState } from 'react';

import { updateUser } from '../../api/team';
import type { Schemas, User } from '../../api/types';
import { NameSheet } from '../../components/NameSheet';
import { ConfirmSheet, Group, ListRow, Notice, Sheet } from '../../components/ui';
import { getBeds } from '../../domain/bedGroups';
import { isToDo } from '../../domain/progress';
import { useAccount } from '../../hooks/useAccount';
import { useBoard } from '../../hooks/useBoard';
import { useRefreshTeam } from '../../hooks/useTeam';
import { useTranslation } from '../../locales';
import type { Handover } from './HandoverSheet';
import { getLogin } from './login';
import { ResetPasswordSheet } from './ResetPasswordSheet';

type Action = 'rename' | 'resetPassword' | 'deactivate' | 'reactivate';

type Props = { user: User; onPasswordReset: (handover: Handover) => void; onClose: () => void };

export function MemberSheet({ user, onPasswordReset, onClose }: Props) {
  const { t } = useTranslation();
  const refreshTeam = useRefreshTeam();
  const isSelf = useAccount().user.id === user.id;
  const [action, setAction] = useState<Action | null>(null);
  const name = user.displayName;
  const closeAction = () => setAction(null);
  const saveUser = (data: Schemas['UserUpdate']) => updateUser(user.id, data).then(refreshTeam);

  return (
    <>
      <Sheet
        title={name}
        subtitle={`${t(`common.roles.${user.role}`)}, ${getLogin(user)}`}
        closeLabel={t('common.done')}
        onClose={onClose}
      >
        {!user.active && (
          <Notice icon="lock-closed-outline" message={t('team.member.deactivated')} />
        )}
        {user.active && user.mustChange && (
          <Notice tone="warning" icon="key-outline" message={t('team.member.pending')} />
        )}
        <Group footnote={isSelf ? t('team.member.ownPassword') : undefined}>
          <ListRow
            icon="create-outline"
            title={t('team.member.rename')}
            onPress={() => setAction('rename')}
          />
          {user.active && !isSelf && (
            <ListRow
              icon="key-outline"
              title={t('team.reset.action')}
              onPress={() => setAction('resetPassword')}
            />
          )}
          {user.active && !isSelf && (
            <ListRow
              icon="person-remove-outline"
              title={t('team.deactivation.action')}
              titleColor="danger"
              onPress={() => setAction('deactivate')}
            />
          )}
          {!user.active && (
            <ListRow
              icon="person-add-outline"
              title={t('team.reactivation.action')}
              onPress={() => setAction('reactivate')}
            />
          )}
        </Group>
      </Sheet>
      {action === 'rename' && (
        <NameSheet
          title={t('team.member.rename')}
          label={t('team.fields.name')}
          initialName={name}
          onSave={(displayName) => saveUser({ displayName })}
          onClose={closeAction}
        />
      )}
      {action === 'resetPassword' && (
        <ResetPasswordSheet user={user} onReset={onPasswordReset} onClose={closeAction} />
      )}
      {action === 'deactivate' && (
        <ConfirmSheet
          title={t('team.deactivation.title', { name })}
          message={t('team.deactivation.message')}
          confirmLabel={t('team.deactivation.confirm')}
          onConfirm={() => saveUser({ active: false }).then(onClose)}
          onClose={closeAction}
        >
          <UnfinishedBedsNotice userId={user.id} />
        </ConfirmSheet>
      )}
      {action === 'reactivate' && (
        <ConfirmSheet
          variant="filled"
          title={t('team.reactivation.title', { name })}
          message={t('team.reactivation.message')}
          confirmLabel={t('team.reactivation.confirm')}
          onConfirm={() => saveUser({ active: true }).then(onClose)}
          onClose={closeAction}
        />
      )}
    </>
  );
}

function UnfinishedBedsNotice({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const beds = getBeds(useBoard().view?.rooms ?? []);
  const count = beds.filter((bed) => bed.assignee?.id === userId && isToDo(bed)).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="bed-outline"
      message={t('team.deactivation.unfinishedBeds', { count })}
    />
  );
}
