import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { saveAssignment } from '../../api/assignments';
import type { Person, Schemas } from '../../api/types';
import { getBedIds, getBeds, isWholeRoom, type BedGroup } from '../../domain/bedGroups';
import { getHolders, getSharedInstructions } from '../../domain/workload';
import { textField, useSubmit, useZodForm } from '../../forms';
import { translateError, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { showToast } from '../ui';

const assignSchema = z.object({ instructions: textField });

function toRoomSelection(group: BedGroup): Schemas['RoomSelection'] {
  return { roomId: group.room.id, bedIds: isWholeRoom(group) ? [] : getBedIds([group]) };
}

/** Starts from the only possible housekeeper, or from the one who holds all of the beds. */
function getInitialPersonId(groups: readonly BedGroup[], housekeepers: readonly Person[]) {
  const beds = getBeds(groups);
  if (housekeepers.length === 1) return housekeepers[0]?.id;
  const holders = getHolders(beds);
  return holders.length === 1 && beds.every((bed) => bed.assignee) ? holders[0]?.id : undefined;
}

export function useAssignForm(
  groups: readonly BedGroup[],
  housekeepers: readonly Person[],
  onSaved: () => void,
) {
  const { t } = useTranslation();
  const [personId, setPersonId] = useState(() => getInitialPersonId(groups, housekeepers));
  const [initialInstructions] = useState(() => getSharedInstructions(groups));
  const form = useZodForm(assignSchema, { instructions: initialInstructions });
  const person = housekeepers.find(({ id }) => id === personId);
  const beds = getBeds(groups);
  const rooms = groups.map(toRoomSelection);

  function finish(message: string) {
    showToast(message, 'success');
    onSaved();
    void refreshBoard();
  }

  const submit = useSubmit(form, async ({ instructions }) => {
    if (!person) return;
    // Null keeps the instructions of each room, which the form does not show when they differ.
    const isUntouched = instructions === '' && initialInstructions === '';
    await saveAssignment({
      housekeeperId: person.id,
      instructions: isUntouched ? null : instructions,
      rooms,
    });
    finish(t('assign.assigned', { count: beds.length, name: person.displayName }));
  });

  const unassignment = useMutation({
    mutationFn: async () => {
      await saveAssignment({ housekeeperId: null, rooms });
      finish(t('assign.unassigned', { count: beds.filter((bed) => bed.assignee).length }));
    },
    onError: (error) => form.setError('root', { message: translateError(t, error) }),
  });

  return { form, person, setPersonId, submit, unassignment };
}
