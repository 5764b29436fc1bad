import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  FailedState,
  IconButton,
  ListSkeleton,
  PullToRefresh,
  Screen,
  ScreenHeader,
  ScreenScroll,
  StaleLine,
} from '../../components/ui';
import { describeTeam } from '../../domain/describeTeam';
import { useTeam } from '../../hooks/useTeam';
import { useTranslation } from '../../locales';
import { HandoverSheet, type Handover } from './HandoverSheet';
import { MemberGroups } from './MemberGroups';
import { MemberSheet } from './MemberSheet';
import { NewMemberSheet } from './NewMemberSheet';

type TeamSheet =
  | { kind: 'newMember' }
  | { kind: 'member'; userId: string }
  | { kind: 'handover'; handover: Handover; isNewMember: boolean };

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: users, error, refetch } = useTeam();
  const [sheet, setSheet] = useState<TeamSheet | null>(null);
  const member = sheet?.kind === 'member' && users?.find(({ id }) => id === sheet.userId);
  const addMember = () => setSheet({ kind: 'newMember' });
  const closeSheet = () => setSheet(null);

  return (
    <Screen>
      <ScreenHeader
        title={t('team.title')}
        subtitle={users && describeTeam(t, users)}
        onBack={navigation.goBack}
        actions={
          users && (
            <IconButton
              variant="filled"
              icon="add"
              label={t('team.add.action')}
              onPress={addMember}
            />
          )
        }
      />
      <ScreenScroll refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {!users && (error ? <FailedState error={error} onRetry={refetch} /> : <ListSkeleton />)}
        {users && error && <StaleLine onRetry={refetch} />}
        {users && (
          <MemberGroups
            users={users}
            onAdd={addMember}
            onOpen={(userId) => setSheet({ kind: 'member', userId })}
          />
        )}
      </ScreenScroll>
      {users && sheet?.kind === 'newMember' && (
        <NewMemberSheet
          users={users}
          onCreated={(handover) => setSheet({ kind: 'handover', handover, isNewMember: true })}
          onClose={closeSheet}
        />
      )}
      {member && (
        <MemberSheet
          user={member}
          onPasswordReset={(handover) =>
            setSheet({ kind: 'handover', handover, isNewMember: false })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'handover' && (
        <HandoverSheet
          {...sheet.handover}
          onAddAnother={sheet.isNewMember ? addMember : undefined}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
