import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EarlierDayNotice } from '../../components/board/EarlierDayNotice';
import { useUndoBarSpace } from '../../components/cleaning/UndoBar';
import { NotificationPrompt } from '../../components/NotificationPrompt';
import { PullToRefresh, SectionHeader } from '../../components/ui';
import type { BoardView, RoomView } from '../../domain/boardView';
import type { Report } from '../../domain/report';
import { refreshBoard } from '../../stores/boardStore';
import { spacing } from '../../theme';
import { DoFirstCard } from './DoFirstCard';
import { MyRequests } from './MyRequests';
import { MyRoomCard } from './MyRoomCard';
import { ShiftSummary } from './ShiftSummary';

type Props = {
  view: BoardView;
  isEarlierDay: boolean;
  onReport: (report: Report) => void;
};

export function MyRoomList({ view: { date, rooms, progress }, isEarlierDay, onReport }: Props) {
  const navigation = useNavigation();
  const paddingBottom = useUndoBarSpace();
  const listRef = useRef<FlashListRef<RoomView>>(null);

  const openRoom = useCallback(
    (roomId: string) => navigation.navigate('RoomDetail', { roomId }),
    [navigation],
  );

  function scrollToRoom(roomId: string) {
    const index = rooms.findIndex((room) => room.id === roomId);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <FlashList
      ref={listRef}
      data={rooms}
      keyExtractor={(room) => room.id}
      renderItem={({ item: room, index }) => (
        <View style={styles.item}>
          {room.floorId !== rooms[index - 1]?.floorId && <SectionHeader title={room.floor.name} />}
          <MyRoomCard room={room} isReadOnly={isEarlierDay} onOpen={openRoom} onReport={onReport} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isEarlierDay ? (
            <EarlierDayNotice />
          ) : (
            <>
              <ShiftSummary
                progress={progress}
                onRequestRoom={() => onReport({ kind: 'request' })}
              />
              <DoFirstCard rooms={rooms} onSelect={scrollToRoom} />
            </>
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.item}>
          <MyRequests date={date} />
          <NotificationPrompt />
        </View>
      }
      // Below the top, the visible rooms stay in place when one is added or collapses above them.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.md }}
      refreshControl={<PullToRefresh onRefresh={refreshBoard} />}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  item: { gap: spacing.xs, paddingTop: spacing.sm },
});
