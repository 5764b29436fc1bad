import { memo } from 'react';

import { hasActivity, RoomActivityTags } from '../../components/board/RoomActivityTags';
import { CleaningActions } from '../../components/cleaning/CleaningActions';
import { CleaningBeds } from '../../components/cleaning/CleaningBeds';
import { RoomCard } from '../../components/RoomCard';
import { AppText, Notice } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { getLastCleaningTime, isSingleRoom } from '../../domain/cleaningOrder';
import { getProgressStatus } from '../../domain/progress';
import type { Report } from '../../domain/report';
import { useTranslation } from '../../locales';
import { useHasRecentTap } from '../../stores/undoStore';

type Props = {
  room: RoomView;
  isReadOnly: boolean;
  onOpen: (roomId: string) => void;
  onReport: (report: Report) => void;
};

/** A room on the housekeeper's list. Once finished and past its undo window, it is one row. */
export const MyRoomCard = memo(function MyRoomCard(props: Props) {
  const hasRecentTap = useHasRecentTap(props.room.beds);
  const isCollapsed = getProgressStatus(props.room.progress) === 'done' && !hasRecentTap;
  return isCollapsed ? <CollapsedCard {...props} /> : <ExpandedCard {...props} />;
});

function CollapsedCard({ room, onOpen }: Props) {
  const { t, formatTime } = useTranslation();
  const cleaningTime = getLastCleaningTime(room.beds);
  const doneText = cleaningTime
    ? t('myRooms.doneAt', { time: formatTime(cleaningTime) })
    : t('common.done');
  const status = room.beds.some((bed) => bed.isPendingSync)
    ? t('common.bed.pendingSync')
    : doneText;

  return (
    <RoomCard
      {...room.progress}
      layout="collapsed"
      name={room.name}
      trailing={
        <AppText variant="label" color="success" align="right">
          {status}
        </AppText>
      }
      trailingLabel={status}
      hasChevron
      onPress={() => onOpen(room.id)}
      testID={`room-${room.name}`}
    />
  );
}

function ExpandedCard({ room, isReadOnly, onOpen, onReport }: Props) {
  const isCompact = isSingleRoom(room);
  const instructions = [...new Set(room.assignments.flatMap((entry) => entry.instructions ?? []))];

  return (
    <RoomCard
      {...room.progress}
      layout={isCompact ? 'compact' : 'full'}
      name={room.name}
      marker={
        <>
          {instructions.length > 0 && (
            <Notice icon="chatbubble-ellipses-outline" message={instructions.join('\n')} />
          )}
          {hasActivity(room) && <RoomActivityTags room={room} />}
        </>
      }
      footer={!isReadOnly && <CleaningActions room={room} onReport={onReport} />}
      hasChevron
      onPress={() => onOpen(room.id)}
      testID={`room-${room.name}`}
    >
      <CleaningBeds room={room} isCompact={isCompact} isReadOnly={isReadOnly} onReport={onReport} />
    </RoomCard>
  );
}
