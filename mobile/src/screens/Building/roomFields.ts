import { z } from 'zod';

import { limits } from '../../api/limits';
import { getBeds } from '../../domain/bedGroups';
import { getBedLabelErrors, proposeBedLabels } from '../../domain/bedLabels';
import type { RoomView } from '../../domain/boardView';
import { isNameTaken } from '../../domain/nextName';
import { nameField } from '../../forms';
import type { Translate } from '../../locales';

/**
 * The beds that a form is about to create. `labels` always holds a full room's worth and the first
 * `count` of them apply, so lowering the count for a moment loses no edited label.
 */
export type BedsDraft = { count: string; labels: string[] };

/** Returns a draft of `labels`, continued in their pattern, for a room with `existingLabels`. */
export function createBedsDraft(
  t: Translate,
  labels: string[],
  existingLabels: string[] = [],
): BedsDraft {
  const usedLabels = [...existingLabels, ...labels];
  const spareLabels = proposeBedLabels(t, usedLabels, limits.bedsPerRoom - labels.length);
  return { count: String(Math.max(labels.length, 1)), labels: [...labels, ...spareLabels] };
}

export function getDraftLabels({ count, labels }: BedsDraft): string[] {
  return labels.slice(0, Number(count));
}

export function createRoomNameField(t: Translate, otherRooms: readonly RoomView[]) {
  const takenNames = otherRooms.map((room) => room.name);
  return nameField.refine(
    (name) => !isNameTaken(name, takenNames),
    t('errors.codes.room_name_taken'),
  );
}

/** Validates a `BedsDraft` for a room with `existingLabels`, and yields the labels to create. */
export function createBedsField(
  t: Translate,
  rooms: readonly RoomView[],
  existingLabels: string[] = [],
) {
  const hostelBedCount = getBeds(rooms).length;

  function getCountError(count: number): string | null {
    if (count < 1) return t('errors.fields.tooSmall', { limit: 1 });
    if (existingLabels.length + count > limits.bedsPerRoom) {
      return t('errors.limits.bedsPerRoom', { maximum: limits.bedsPerRoom });
    }
    if (hostelBedCount + count > limits.bedsPerHostel) {
      return t('errors.limits.bedsPerHostel', { maximum: limits.bedsPerHostel });
    }
    return null;
  }

  function getFirstLabelError(labels: string[]): string | null {
    const errors = getBedLabelErrors(labels, existingLabels);
    const index = errors.findIndex(Boolean);
    const error = errors[index];
    const params = { label: labels[index] ?? '', maximum: limits.bedLabelLength };
    return error ? t(`building.beds.errors.${error}`, params) : null;
  }

  return z
    .object({ count: z.string(), labels: z.array(z.string()) })
    .superRefine((draft, context) => {
      const countError = getCountError(Number(draft.count));
      const labelError = getFirstLabelError(getDraftLabels(draft));
      if (countError) context.addIssue({ code: 'custom', path: ['count'], message: countError });
      if (labelError) context.addIssue({ code: 'custom', path: ['labels'], message: labelError });
    })
    .transform(getDraftLabels);
}
