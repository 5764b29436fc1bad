import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, PullToRefresh, StaleLine } from '../../components/ui';
import type { BoardView, FloorView, RoomView } from '../../domain/boardView';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { spacing } from '../../theme';
import type { OpenBuildingSheet } from './buildingSheet';
import { FloorHeader } from './FloorHeader';
import { NextSteps } from './NextSteps';
import { RoomRow } from './RoomRow';

type Props = { view: BoardView; isStale: boolean; onOpenSheet: OpenBuildingSheet };

function isFloor(item: FloorView | RoomView): item is FloorView {
  return 'rooms' in item;
}

export function BuildingList({ view, isStale, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomSpace();
  const topFloor = view.floors.at(-1);
  const addFloor = () => onOpenSheet({ kind: 'newFloor' });
  const addRoom = () =>
    onOpenSheet(topFloor ? { kind: 'newRoom', floorId: topFloor.id } : { kind: 'newFloor' });
  const addFloorAction = {
    label: t('building.floor.add'),
    icon: 'add',
    onPress: addFloor,
  } as const;

  return (
    <FlashList
      data={view.floors.flatMap((floor) => [floor, ...floor.rooms])}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (isFloor(item) ? 'floor' : 'room')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isFloor(item) ? (
            <FloorHeader floor={item} onOpenSheet={onOpenSheet} />
          ) : (
            <RoomRow room={item} onOpenSheet={onOpenSheet} />
          )}
        </View>
      )}
      ListHeaderComponent={isStale ? <StaleLine onRetry={refreshBoard} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="business"
          title={t('building.empty.title')}
          message={t('building.empty.message')}
          action={addFloorAction}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {topFloor && <Button variant="soft" {...addFloorAction} />}
          <NextSteps view={view} onAddRoom={addRoom} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={refreshBoard} />}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.xs },
  footer: { gap: spacing.xl, paddingTop: spacing.xs },
});
