import { z } from 'zod';

import { getUserKey, ignoreStorageError, readValue, writeValue } from './storage';

// The absent people are stored, not the present ones, so that a new login starts on shift.
const getKey = (managerId: string) => getUserKey(managerId, 'offShiftIds');

export async function loadOffShiftIds(managerId: string): Promise<string[]> {
  const ids = await readValue<string[]>(getKey(managerId), z.array(z.string())).catch(
    ignoreStorageError,
  );
  return ids ?? [];
}

export function saveOffShiftIds(managerId: string, personIds: string[]): void {
  writeValue(getKey(managerId), personIds).catch(ignoreStorageError);
}
