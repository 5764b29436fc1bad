import { useCallback } from 'react';

import type { BedView, RoomView } from '../../domain/boardView';
import { sortEarlyCheckinsFirst } from '../../domain/cleaningOrder';
import { isToDo } from '../../domain/progress';
import type { Report } from '../../domain/report';
import { useTranslation } from '../../locales';
import { BedGrid } from '../BedGrid';
import { BedTile } from '../BedTile';
import { useBedTap } from './useBedTap';

type Props = {
  room: RoomView;
  /** Draws the only bed of `room` lying sideways. */
  isCompact?: boolean;
  isReadOnly: boolean;
  onReport: (report: Report) => void;
};

/** A housekeeper's beds. A tap cleans one, a second tap undoes that, a long press adds a note. */
export function CleaningBeds({ room, isCompact = false, isReadOnly, onReport }: Props) {
  const { t } = useTranslation();
  const tapBed = useBedTap(room.id);
  const addBedNote = useCallback(
    (bedId: string) => onReport({ kind: 'note', roomId: room.id, values: { bedId } }),
    [onReport, room.id],
  );

  const renderBed = (bed: BedView) => (
    <BedTile
      key={bed.id}
      bed={bed}
      isCompact={isCompact}
      caption={bed.state === 'lateCheckout' && isToDo(bed) ? t('myRooms.waitForGuest') : undefined}
      accessibilityHint={isToDo(bed) ? t('myRooms.bedHint') : undefined}
      onPress={isReadOnly ? undefined : tapBed}
      onLongPress={addBedNote}
    />
  );

  if (isCompact) return room.beds.map(renderBed);
  return <BedGrid beds={sortEarlyCheckinsFirst(room.beds)} renderBed={renderBed} />;
}
