import type { BedView, RoomView } from '../../domain/boardView';
import { sortEarlyCheckinsFirst } from '../../domain/cleaningOrder';
import { isToDo } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { BedGrid } from '../BedGrid';
import { BedTile } from '../BedTile';
import { useBedTap } from './useBedTap';

type Props = {
  room: RoomView;
  /** Draws the only bed of `room` lying sideways. */
  isCompact?: boolean;
  isReadOnly: boolean;
  onLongPress: (bedId: string) => void;
};

/** A housekeeper's beds in one room. A tap marks a bed clean, and a second tap undoes that. */
export function CleaningBeds({ room, isCompact = false, isReadOnly, onLongPress }: Props) {
  const { t } = useTranslation();
  const tapBed = useBedTap(room.id);

  const renderBed = (bed: BedView) => (
    <BedTile
      key={bed.id}
      id={bed.id}
      label={bed.label}
      state={bed.state}
      cleanStatus={bed.cleanStatus}
      isPendingSync={bed.isPendingSync}
      isCompact={isCompact}
      caption={bed.state === 'lateCheckout' && isToDo(bed) ? t('myRooms.waitForGuest') : undefined}
      accessibilityHint={isToDo(bed) ? t('myRooms.bedHint') : undefined}
      onPress={isReadOnly ? undefined : tapBed}
      onLongPress={onLongPress}
    />
  );

  if (isCompact) return room.beds.map(renderBed);
  return <BedGrid beds={sortEarlyCheckinsFirst(room.beds)} renderBed={renderBed} />;
}
