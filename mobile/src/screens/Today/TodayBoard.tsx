import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BedMenuSheet } from '../../components/board/BedMenuSheet';
import { BoardRoomCard, getSelectionProps } from '../../components/board/BoardRoomCard';
import { EarlierDayNotice } from '../../components/board/EarlierDayNotice';
import { RoomList } from '../../components/board/RoomList';
import { IconButton, ScreenHeader } from '../../components/ui';
import { findBedsById, getBeds, type BedGroup } from '../../domain/bedGroups';
import { getNextState } from '../../domain/bedState';
import { filterBoard } from '../../domain/boardFilter';
import type { BoardView } from '../../domain/boardView';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBedSelection } from '../../hooks/useBedSelection';
import { useBoard } from '../../hooks/useBoard';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { getBoardView } from '../../stores/boardViewStore';
import { writeBeds } from '../../stores/writeActions';
import { spacing } from '../../theme';
import { BulkBar } from './BulkBar';
import { FilterChips } from './FilterChips';
import { NoMatchState } from './NoMatchState';
import { SearchHeader } from './SearchHeader';
import { SummaryCard } from './SummaryCard';
import { TodayHeader } from './TodayHeader';
import { useBoardCriteria } from './useBoardCriteria';

export function TodayBoard({ view }: { view: BoardView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEarlierDay } = useBoard();
  const tabBarSpace = useBottomSpace();
  const { criteria, updateCriteria, pinBed } = useBoardCriteria();
  const selection = useBedSelection();
  const { toggleBeds } = selection;
  const [isSearching, setIsSearching] = useState(false);
  const [hasSelectionStarted, setHasSelectionStarted] = useState(false);
  const [menuBedId, setMenuBedId] = useState<string | null>(null);
  const [bulkBarSpace, setBulkBarSpace] = useState(0);

  const isSelecting = hasSelectionStarted && !isEarlierDay;
  const selectedGroups = findBedsById(view.rooms, selection.selectedIds);

  // The callbacks that the cards receive are stable, so that a tap renders only its own card.
  const cycleBed = useCallback(
    (bedId: string) => {
      const bed = getBeds(getBoardView()?.rooms ?? []).find(({ id }) => id === bedId);
      if (!bed) return;
      pinBed(bedId);
      writeBeds([bedId], { state: getNextState(bed.state) });
    },
    [pinBed],
  );
  const openRoom = useCallback(
    (_bedIds: string[], roomId: string) => navigation.navigate('RoomDetail', { roomId }),
    [navigation],
  );
  const startSelection = useCallback(
    (bedIds: string[]) => {
      setHasSelectionStarted(true);
      toggleBeds(bedIds);
    },
    [toggleBeds],
  );

  function endSelection() {
    setHasSelectionStarted(false);
    selection.clear();
  }
  useBackHandler(endSelection, useIsFocused() && isSelecting);

  function endSearch() {
    setIsSearching(false);
    updateCriteria({ query: '' });
  }

  function refresh() {
    updateCriteria();
    return refreshBoard();
  }

  function renderRoom(group: BedGroup) {
    if (isEarlierDay) return <BoardRoomCard {...group} onPressRoom={openRoom} />;
    if (isSelecting) {
      return <BoardRoomCard {...group} {...getSelectionProps(group.beds, selection)} />;
    }
    return (
      <BoardRoomCard
        {...group}
        onPressBed={cycleBed}
        onLongPressBed={setMenuBedId}
        onPressRoom={openRoom}
        onLongPressRoom={startSelection}
      />
    );
  }

  function renderHeader() {
    if (isSelecting) {
      const count = getBeds(selectedGroups).length;
      return (
        <ScreenHeader
          title={count > 0 ? t('today.selection.count', { count }) : t('today.select')}
          subtitle={t('today.selection.hint')}
          actions={<IconButton icon="close" label={t('common.cancel')} onPress={endSelection} />}
        />
      );
    }
    if (isSearching) {
      return (
        <SearchHeader
          query={criteria.query}
          onChangeQuery={(query) => updateCriteria({ query })}
          onClose={endSearch}
        />
      );
    }
    return (
      <TodayHeader>
        <IconButton icon="search" label={t('common.search')} onPress={() => setIsSearching(true)} />
        {!isEarlierDay && (
          <IconButton
            icon="checkmark-done"
            label={t('today.select')}
            onPress={() => startSelection([])}
          />
        )}
      </TodayHeader>
    );
  }

  return (
    <>
      {renderHeader()}
      <RoomList
        // Search results start at the top, wherever the board was scrolled to.
        key={criteria.query === '' ? 'board' : 'results'}
        groups={filterBoard(view.rooms, criteria)}
        renderRoom={renderRoom}
        selection={isSelecting ? selection : undefined}
        bottomSpace={isSelecting ? bulkBarSpace : tabBarSpace}
        onRefresh={refresh}
        header={
          <View style={styles.listHeader}>
            <EarlierDayNotice />
            {!isSearching && (
              <SummaryCard view={view} isReadOnly={isEarlierDay} isSelecting={isSelecting} />
            )}
            <FilterChips
              view={view}
              filter={criteria.filter}
              onChange={(filter) => updateCriteria({ filter })}
            />
          </View>
        }
        empty={
          <NoMatchState
            filter={criteria.filter}
            query={criteria.query.trim()}
            onShowAll={() => updateCriteria({ filter: 'all', query: '' })}
          />
        }
      />
      {isSelecting && (
        <BulkBar groups={selectedGroups} onDone={endSelection} onMeasure={setBulkBarSpace} />
      )}
      {menuBedId && <BedMenuSheet bedId={menuBedId} onClose={() => setMenuBedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
});
