import { memo } from 'react';

import type { Bed } from '../../api/types';
import { BedGrid } from '../../components/BedGrid';
import { BedTile } from '../../components/BedTile';
import { haveEqualProps } from '../../components/board/haveEqualProps';
import { RoomCard } from '../../components/RoomCard';
import { showToast } from '../../components/ui';
import { applyState } from '../../domain/applyPendingWrites';
import type { RoomView } from '../../domain/boardView';
import { canMark, getNextMark, type BedMark } from '../../domain/checkOuts';
import { getNightsCaption } from '../../domain/describeBeds';
import { getProgress, isToDo } from '../../domain/progress';
import { useTranslation, type Translate } from '../../locales';

type Props = {
  room: RoomView;
  /** The mark of each of `room.beds`. */
  marks: BedMark[];
  tool: BedMark;
  onMark: (beds: Bed[], mark: BedMark) => void;
};

/** Returns `bed` as it will be once `mark` is saved. */
function previewBed(bed: Bed, mark: BedMark): Bed {
  if (mark !== 'empty') return applyState(bed, mark);
  return { ...bed, state: 'toClean', cleanStatus: 'clean', isUnused: true };
}

function getCaption(t: Translate, bed: Bed): string | undefined {
  if (bed.state !== 'toClean') return getNightsCaption(t, bed);
  if (bed.isUnused) return t('today.checkOuts.empty');
  return isToDo(bed) ? t('today.checkOuts.checkOut') : undefined;
}

export const CheckOutRoomCard = memo(function CheckOutRoomCard({
  room,
  marks,
  tool,
  onMark,
}: Props) {
  const { t } = useTranslation();
  const isCompact = room.beds.length === 1;
  const markedBeds = room.beds.map((bed, index) => ({ bed, mark: marks[index] ?? 'stayOver' }));
  const previews = markedBeds.map(({ bed, mark }) => previewBed(bed, mark));

  function markRoom() {
    onMark(room.beds, getNextMark(markedBeds, tool));
  }

  function markBed(bedId: string) {
    const target = markedBeds.find(({ bed }) => bed.id === bedId);
    if (!target) return;
    const mark = getNextMark([target], tool);
    if (canMark(target.bed, mark)) onMark([target.bed], mark);
    else showToast(t('today.checkOuts.cleaned', { label: target.bed.label }), 'info');
  }

  const renderBed = (bed: Bed) => (
    <BedTile
      key={bed.id}
      bed={{ ...bed, isPendingSync: false }}
      caption={getCaption(t, bed)}
      isCompact={isCompact}
      onPress={markBed}
    />
  );

  return (
    <RoomCard
      name={room.name}
      {...getProgress(previews)}
      layout={isCompact ? 'compact' : 'full'}
      onPress={markRoom}
      testID={`check-outs-${room.name}`}
    >
      {isCompact ? previews.map(renderBed) : <BedGrid beds={previews} renderBed={renderBed} />}
    </RoomCard>
  );
}, haveEqualProps);
