import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { NoTeamState } from '../../components/board/NoTeamState';
import { ScreenFooter } from '../../components/board/ScreenFooter';
import { Button, EmptyState, ErrorNotice, ScreenScroll, showToast } from '../../components/ui';
import { getBeds, type BedGroup } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import { getActiveHousekeepers } from '../../domain/workload';
import { translateError, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { spacing } from '../../theme';
import { MoveRoomSheet } from './MoveRoomSheet';
import { ShareCard } from './ShareCard';
import type { Shift } from './useShift';
import { useSplit } from './useSplit';

export function SplitEditor({ view, shift }: { view: BoardView; shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [move, setMove] = useState<{ group: BedGroup; currentPersonId: string } | null>(null);
  const housekeepers = getActiveHousekeepers(view);
  const people = housekeepers.filter((person) => shift.isOnShift(person.id));
  const split = useSplit(view, people, handleSaved);
  const { proposal, shares, saving } = split;

  function openToday() {
    navigation.navigate('ManagerTabs', { screen: 'Today' }, { pop: true });
  }

  function handleSaved({ assignedBedCount, skippedBedIds }: Schemas['SplitResult']) {
    if (skippedBedIds.length > 0) {
      showToast(t('assign.split.skipped', { count: skippedBedIds.length }), 'info');
    } else {
      showToast(t('assign.split.saved', { count: assignedBedCount }), 'success');
    }
    openToday();
    void refreshBoard();
  }

  function togglePerson(personId: string) {
    shift.togglePerson(personId);
    split.resetMoves();
  }

  function renderButton() {
    if (people.length === 0) {
      return <Button disabled label={t('assign.split.chooseShift')} onPress={saving.mutate} />;
    }
    if (proposal.isError) {
      return <Button label={t('common.retry')} onPress={proposal.refetch} />;
    }
    const count = getBeds(shares.flatMap((share) => share.newGroups)).length;
    return (
      <Button
        label={t('assign.assignBeds', { count })}
        disabled={proposal.isSuccess && !proposal.isPlaceholderData && count === 0}
        isLoading={proposal.isPending || proposal.isPlaceholderData || saving.isPending}
        onPress={saving.mutate}
      />
    );
  }

  if (housekeepers.length === 0)
    return <NoTeamState onAddTeam={() => navigation.navigate('Team')} />;
  if (split.openBedCount === 0) {
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('today.noMatch.unassigned')}
        action={{ label: t('common.done'), onPress: openToday }}
      />
    );
  }

  const error = proposal.error ?? saving.error;
  return (
    <>
      {error && (
        <View style={styles.error}>
          <ErrorNotice message={translateError(t, error)} />
        </View>
      )}
      <ScreenScroll contentContainerStyle={styles.list}>
        {housekeepers.map((person) => (
          <ShareCard
            key={person.id}
            person={person}
            share={shares.find((share) => share.person.id === person.id)}
            isLoading={proposal.isLoading}
            onToggle={() => togglePerson(person.id)}
            onPressRoom={(group) => setMove({ group, currentPersonId: person.id })}
          />
        ))}
      </ScreenScroll>
      <ScreenFooter>{renderButton()}</ScreenFooter>
      {move && (
        <MoveRoomSheet
          {...move}
          shares={shares}
          onMove={(personId) => split.moveRoom(move.group, personId)}
          onClose={() => setMove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  list: { paddingBottom: spacing.xs },
});
