import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LiveBoard } from '../../api/liveBoard';
import { AppText, PullToRefresh } from '../../components/ui';
import type { FloorView } from '../../domain/boardView';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { spacing } from '../../theme';
import {
  buildGridItems,
  chooseGridLayout,
  FLOOR_LABEL_HEIGHT,
  measureGridContent,
  TILE_GAP,
  type GridItem,
} from './gridLayout';
import { RoomTile } from './RoomTile';

type Props = {
  floors: readonly FloorView[];
  ticketCounts: LiveBoard['ticketCounts'] | undefined;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
};

export function RoomGrid({ floors, ticketCounts, footer, onRefresh }: Props) {
  const navigation = useNavigation();
  const paddingBottom = useBottomSpace();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [size, setSize] = useState({ width: windowWidth, height: 0 });
  const { columnCount, tileWidth, tileHeight, hasLargeText } = chooseGridLayout(
    {
      width: size.width - 2 * spacing.md,
      // Tiles stay small above a footer, which needs the room.
      height: footer ? 0 : size.height - paddingBottom,
      fontScale,
    },
    measureGridContent(floors),
  );

  const openRoom = useCallback(
    (roomId: string) => navigation.navigate('RoomDetail', { roomId }),
    [navigation],
  );

  function renderItem({ item }: { item: GridItem }) {
    if (item.type === 'floor') {
      return (
        <View style={styles.floorLabel}>
          <AppText variant="label" color="textSecondary" role="heading">
            {item.name}
          </AppText>
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {item.rooms.map((room, columnIndex) => (
          <RoomTile
            // The list recycles rows, and a key by column lets it recycle their tiles too.
            key={columnIndex}
            room={room}
            ticketCount={ticketCounts?.[room.id] ?? 0}
            width={tileWidth}
            height={tileHeight}
            hasLargeText={hasLargeText}
            onPress={openRoom}
          />
        ))}
      </View>
    );
  }

  return (
    <View
      testID="room-grid"
      style={styles.grid}
      // A screen behind another one can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <FlashList
        data={buildGridItems(floors, columnCount)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  floorLabel: {
    justifyContent: 'center',
    minHeight: FLOOR_LABEL_HEIGHT,
    paddingHorizontal: spacing.xxs,
  },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  footer: { paddingTop: spacing.xs },
});
