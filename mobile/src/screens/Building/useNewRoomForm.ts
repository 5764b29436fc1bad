import { useState } from 'react';
import { z } from 'zod';

import { createRoom } from '../../api/building';
import type { RoomType } from '../../api/types';
import { showToast } from '../../components/ui';
import type { FloorView, RoomView } from '../../domain/boardView';
import {
  findNewestRoom,
  proposeRoom,
  proposeSimilarRoom,
  type RoomProposal,
} from '../../domain/buildingProposals';
import { getNextName } from '../../domain/nextName';
import { useSubmit, useZodForm } from '../../forms';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { createBedsDraft, createBedsField, createRoomNameField } from './roomFields';
import { ROOM_TYPES } from './RoomTypeControl';

export type NewRoomOptions = {
  floor: FloorView;
  /** Every room of the hostel. */
  rooms: readonly RoomView[];
  /** The room to copy. Defaults to the floor's newest room. */
  template?: RoomView;
  onClose: () => void;
};

export function useNewRoomForm({
  floor,
  rooms,
  template = findNewestRoom(floor.rooms),
  onClose,
}: NewRoomOptions) {
  const { t } = useTranslation();
  const toFormValues = ({ name, type, bedLabels }: RoomProposal) => ({
    name,
    type,
    beds: createBedsDraft(t, bedLabels),
  });
  const [initialValues] = useState(() =>
    toFormValues(
      template ? proposeSimilarRoom(template, floor, rooms) : proposeRoom(t, 'dorm', floor, rooms),
    ),
  );
  const schema = z.object({
    name: createRoomNameField(t, rooms),
    type: z.enum(ROOM_TYPES),
    beds: createBedsField(t, rooms),
  });
  const form = useZodForm(schema, initialValues);
  const [hasAddedRoom, setHasAddedRoom] = useState(false);
  // Reading dirtyFields subscribes to it, which keepDirtyValues requires.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;

  async function saveRoom({ name, type, beds }: z.output<typeof schema>) {
    await createRoom({ floorId: floor.id, name, type, bedLabels: beds });
    await refreshBoard();
    showToast(t('building.room.added', { name }), 'success');
  }

  const saveAndClose = useSubmit(form, (room) => saveRoom(room).then(onClose));

  const saveAndProposeNext = useSubmit(form, async (room) => {
    await saveRoom(room);
    setHasAddedRoom(true);
    const roomNames = rooms.map(({ name }) => name);
    form.reset({ ...form.getValues(), name: getNextName(room.name, roomNames) });
  });

  /** Proposes a room of `type`, and keeps the fields that the manager has edited. */
  function changeType(type: RoomType) {
    form.reset(toFormValues(proposeRoom(t, type, floor, rooms)), { keepDirtyValues: true });
  }

  return { form, isDirty, hasAddedRoom, changeType, saveAndClose, saveAndProposeNext };
}
