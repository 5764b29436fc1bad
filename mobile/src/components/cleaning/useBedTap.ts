import { useCallback } from 'react';

import { isSingleRoom } from '../../domain/cleaningOrder';
import { isToDo } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { getBoardView } from '../../stores/boardViewStore';
import { cleanBeds, undoCleaning } from '../../stores/undoStore';
import { showToast } from '../ui';

/** Returns the handler of a housekeeper's tap on a bed of `roomId`. It survives board changes. */
export function useBedTap(roomId: string): (bedId: string) => void {
  const { t } = useTranslation();

  return useCallback(
    (bedId) => {
      const room = getBoardView()?.roomsById.get(roomId);
      const bed = room?.beds.find(({ id }) => id === bedId);
      if (!room || !bed) return;
      const name = isSingleRoom(room) ? room.name : bed.label;

      if (bed.state === 'stayOver') {
        showToast(t('myRooms.stayOver', { name }), 'info');
      } else if (isToDo(bed)) {
        cleanBeds([bedId], t('myRooms.undo.bedCleaned', { name }));
      } else if (!undoCleaning([bedId])) {
        showToast(t('myRooms.undo.tooLate', { name }), 'info');
      }
    },
    [roomId, t],
  );
}
