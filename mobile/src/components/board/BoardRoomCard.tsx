import { memo } from 'react';

import type { BedView, RoomView } from '../../domain/boardView';
import { getNightsCaption } from '../../domain/describeBeds';
import { getHolders } from '../../domain/workload';
import type { BedSelection } from '../../hooks/useBedSelection';
import { useTranslation } from '../../locales';
import { BedGrid } from '../BedGrid';
import { BedTile } from '../BedTile';
import { RoomCard } from '../RoomCard';
import { AppText } from '../ui';
import { haveEqualProps } from './haveEqualProps';
import { hasActivity, RoomActivityTags } from './RoomActivityTags';
import { describeAssignees, RoomAssignees } from './RoomAssignees';

/** A longer room name takes the whole header, and the assignees go on a line below it. */
const MAX_SHORT_NAME_LENGTH = 14;

type Props = {
  room: RoomView;
  /** The beds to show, which a filter may have reduced. */
  beds: BedView[];
  /** Those of `beds` that are selected. Undefined outside selection mode. */
  selectedIds?: string[];
  /** In a room that several people share, a bed's caption is its assignee's name. */
  namesAssignees?: boolean;
  onPressBed?: (bedId: string) => void;
  onLongPressBed?: (bedId: string) => void;
  onPressRoom: (bedIds: string[], roomId: string) => void;
  onLongPressRoom?: (bedIds: string[]) => void;
};

/** Returns the props that put the card of `beds` in selection mode. */
export function getSelectionProps(beds: readonly BedView[], selection: BedSelection) {
  return {
    selectedIds: beds.map((bed) => bed.id).filter((id) => selection.selectedIds.has(id)),
    onPressBed: selection.toggleBed,
    onPressRoom: selection.toggleBeds,
  };
}

/** A room as a manager sees it. With stable callbacks, it renders only when that room changes. */
export const BoardRoomCard = memo(function BoardRoomCard({
  room,
  beds,
  selectedIds,
  namesAssignees = false,
  onPressBed,
  onLongPressBed,
  onPressRoom,
  onLongPressRoom,
}: Props) {
  const { t } = useTranslation();
  const bedIds = beds.map((bed) => bed.id);
  const isCompact = room.beds.length === 1;
  const isShared = getHolders(room.beds).length > 1 || room.beds.some((bed) => !bed.assignee);
  const assigneeText = describeAssignees(t, room);
  const assignees = assigneeText !== '' && <RoomAssignees room={room} />;
  const hasAssigneeLine = assignees && !isCompact && room.name.length > MAX_SHORT_NAME_LENGTH;
  const tags = hasActivity(room) && <RoomActivityTags room={room} />;

  const renderBed = (bed: BedView) => (
    <BedTile
      key={bed.id}
      bed={bed}
      caption={
        (namesAssignees && isShared && bed.assignee?.displayName) || getNightsCaption(t, bed)
      }
      isSelected={selectedIds?.includes(bed.id)}
      isCompact={isCompact}
      accessibilityHint={selectedIds ? undefined : t('today.bed.hint')}
      onPress={onPressBed}
      onLongPress={onLongPressBed}
    />
  );

  return (
    <RoomCard
      name={room.name}
      {...room.progress}
      layout={isCompact ? 'compact' : 'full'}
      trailing={!hasAssigneeLine && assignees}
      trailingLabel={assigneeText}
      marker={
        (hasAssigneeLine || tags) && (
          <>
            {hasAssigneeLine && assignees}
            {tags}
          </>
        )
      }
      isSelected={selectedIds && beds.length > 0 && selectedIds.length === beds.length}
      onPress={() => onPressRoom(bedIds, room.id)}
      onLongPress={onLongPressRoom && (() => onLongPressRoom(bedIds))}
      testID={`room-${room.name}`}
    >
      {isCompact ? beds.map(renderBed) : <BedGrid beds={beds} renderBed={renderBed} />}
      {beds.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('today.room.noBeds')}
        </AppText>
      )}
    </RoomCard>
  );
}, haveEqualProps);
