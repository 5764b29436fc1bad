import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Floor } from '../../api/types';
import { getBedIds, type BedGroup } from '../../domain/bedGroups';
import type { BedSelection } from '../../hooks/useBedSelection';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { spacing } from '../../theme';
import { AppText, PressableScale, PullToRefresh, SectionHeader } from '../ui';

type Row =
  | { type: 'floor'; key: string; floor: Floor; groups: BedGroup[] }
  | { type: 'room' | 'compactRoom'; key: string; group: BedGroup };

type Props = {
  groups: readonly BedGroup[];
  renderRoom: (group: BedGroup) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** Adds "Select all" to each floor. */
  selection?: BedSelection;
  bottomSpace?: number;
  onRefresh?: () => Promise<unknown>;
};

function buildRows(groups: readonly BedGroup[]): Row[] {
  return groups.flatMap((group, index) => {
    const { id, floor, beds } = group.room;
    const roomRow: Row = { type: beds.length === 1 ? 'compactRoom' : 'room', key: id, group };
    if (groups[index - 1]?.room.floorId === floor.id) return [roomRow];
    const floorGroups = groups.filter(({ room }) => room.floorId === floor.id);
    return [{ type: 'floor', key: floor.id, floor, groups: floorGroups }, roomRow];
  });
}

/** The virtualized list of a manager's rooms under their floors. */
export function RoomList({
  groups,
  renderRoom,
  header,
  empty,
  selection,
  bottomSpace = 0,
  onRefresh = refreshBoard,
}: Props) {
  function renderRow({ item: row }: { item: Row }) {
    if (row.type !== 'floor') return <View style={styles.room}>{renderRoom(row.group)}</View>;
    return (
      <View style={styles.floor}>
        <SectionHeader
          title={row.floor.name}
          trailing={
            selection && <FloorToggle floor={row.floor} groups={row.groups} selection={selection} />
          }
        />
      </View>
    );
  }

  return (
    <FlashList
      data={buildRows(groups)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // Anchoring the first visible room would scroll the filters away when they add rooms above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom: bottomSpace }}
    />
  );
}

type FloorToggleProps = { floor: Floor; groups: BedGroup[]; selection: BedSelection };

function FloorToggle({ floor, groups, selection }: FloorToggleProps) {
  const { t } = useTranslation();
  const bedIds = getBedIds(groups);
  if (bedIds.length === 0) return null;
  const isSelected = bedIds.every((id) => selection.selectedIds.has(id));
  const action = t(isSelected ? 'today.selection.none' : 'today.selection.all');

  return (
    <PressableScale
      aria-label={t('today.selection.floor', { action, floor: floor.name })}
      hitSlop={spacing.sm}
      onPress={() => selection.toggleBeds(bedIds)}
    >
      <AppText variant="valueStrong" color="primary">
        {action}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  floor: { paddingBottom: spacing.xs },
  room: { paddingBottom: spacing.sm },
});
