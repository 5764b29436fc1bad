import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssignSheet } from '../../components/board/AssignSheet';
import { BoardRoomCard, getSelectionProps } from '../../components/board/BoardRoomCard';
import { EarlierDayNotice } from '../../components/board/EarlierDayNotice';
import { NoTeamState } from '../../components/board/NoTeamState';
import { RoomList } from '../../components/board/RoomList';
import { ScreenFooter } from '../../components/board/ScreenFooter';
import { Button, ChipRow, EmptyState, Group, IconCircle, ListRow } from '../../components/ui';
import { findBeds, findBedsById, getBedIds, getBeds } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import { getActiveHousekeepers, isUnassignedWork } from '../../domain/workload';
import { useBedSelection } from '../../hooks/useBedSelection';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

export function AssignBoard({ view }: { view: BoardView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEarlierDay } = useBoard();
  const selection = useBedSelection();
  const unassignedCount = getBeds(view.rooms).filter(isUnassignedWork).length;
  const [showsAll, setShowsAll] = useState(unassignedCount === 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (getActiveHousekeepers(view).length === 0) {
    return <NoTeamState onAddTeam={() => navigation.navigate('Team')} />;
  }

  // A room with open work also lists its free stay-overs, so that its header selects the whole room.
  const openRooms = view.rooms.filter((room) => room.beds.some(isUnassignedWork));
  const groups = showsAll
    ? findBeds(view.rooms, () => true)
    : findBeds(openRooms, (bed) => bed.assignee === null);
  const selectedIds = getBedIds(findBedsById(view.rooms, selection.selectedIds));

  const header = (
    <View style={styles.listHeader}>
      <EarlierDayNotice />
      {unassignedCount > 0 && !isEarlierDay && (
        <Group>
          <ListRow
            title={t('assign.split.title')}
            subtitle={t('assign.split.teaser', { count: unassignedCount })}
            leading={<IconCircle icon="git-network-outline" />}
            onPress={() => navigation.navigate('SplitEvenly')}
          />
        </Group>
      )}
      <ChipRow
        options={[
          { value: false, label: t('today.filters.unassigned', { count: unassignedCount }) },
          { value: true, label: t('today.filters.all') },
        ]}
        value={showsAll}
        onChange={setShowsAll}
      />
    </View>
  );

  return (
    <>
      <RoomList
        groups={groups}
        renderRoom={(group) => (
          <BoardRoomCard namesAssignees {...group} {...getSelectionProps(group.beds, selection)} />
        )}
        selection={selection}
        header={header}
        empty={
          <EmptyState
            icon="checkmark"
            tone="success"
            title={t('today.noMatch.unassigned')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        }
      />
      {(groups.length > 0 || selectedIds.length > 0) && (
        <ScreenFooter>
          <Button
            label={
              selectedIds.length > 0
                ? t('assign.assignBeds', { count: selectedIds.length })
                : t('assign.chooseBeds')
            }
            disabled={selectedIds.length === 0 || isEarlierDay}
            onPress={() => setIsSheetOpen(true)}
          />
        </ScreenFooter>
      )}
      {isSheetOpen && (
        <AssignSheet
          bedIds={selectedIds}
          onClose={() => setIsSheetOpen(false)}
          onDone={selection.clear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
});
