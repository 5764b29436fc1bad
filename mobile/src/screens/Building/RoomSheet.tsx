import { useState } from 'react';

import { BedGrid } from '../../components/BedGrid';
import { AppText, Button, ButtonRow, Sheet } from '../../components/ui';
import type { BoardView, RoomView } from '../../domain/boardView';
import { describeRoom } from '../../domain/describeBuilding';
import { useTranslation } from '../../locales';
import { AddBedsSheet } from './AddBedsSheet';
import { BedLabelButton } from './BedLabelTile';
import { EditBedSheet } from './EditBedSheet';
import { EditRoomSheet } from './EditRoomSheet';

type Props = { room: RoomView; view: BoardView; onAddSimilar: () => void; onClose: () => void };

/** A room's beds, and everything that can be done to the room. */
export function RoomSheet({ room, view, onAddSimilar, onClose }: Props) {
  const { t } = useTranslation();
  const [openForm, setOpenForm] = useState<'editRoom' | 'addBeds' | null>(null);
  const [editedBedId, setEditedBedId] = useState<string | null>(null);
  const editedBed = room.beds.find((bed) => bed.id === editedBedId);
  const closeForm = () => setOpenForm(null);

  return (
    <>
      <Sheet
        title={room.name}
        subtitle={`${describeRoom(t, room)}, ${room.floor.name}`}
        closeLabel={t('common.done')}
        onClose={onClose}
        footer={
          <>
            <ButtonRow>
              <Button
                variant="soft"
                label={t('building.room.edit')}
                onPress={() => setOpenForm('editRoom')}
              />
              <Button
                variant="soft"
                label={t('building.beds.add')}
                onPress={() => setOpenForm('addBeds')}
              />
            </ButtonRow>
            <Button
              icon="duplicate-outline"
              label={t('building.room.addSimilar')}
              onPress={onAddSimilar}
            />
          </>
        }
      >
        <AppText variant="secondary" color="textSecondary">
          {t(room.beds.length > 0 ? 'building.beds.editHint' : 'building.beds.none')}
        </AppText>
        <BedGrid
          beds={room.beds}
          renderBed={(bed) => (
            <BedLabelButton label={bed.label} onPress={() => setEditedBedId(bed.id)} />
          )}
        />
      </Sheet>
      {openForm === 'editRoom' && <EditRoomSheet room={room} view={view} onClose={closeForm} />}
      {openForm === 'addBeds' && (
        <AddBedsSheet room={room} rooms={view.rooms} onClose={closeForm} />
      )}
      {editedBed && (
        <EditBedSheet bed={editedBed} room={room} onClose={() => setEditedBedId(null)} />
      )}
    </>
  );
}
