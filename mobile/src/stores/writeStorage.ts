import { z } from 'zod';

import type { PendingWrite } from '../domain/pendingWrite';
import {
  getUserKey,
  ignoreStorageError,
  listKeys,
  readValue,
  removeValues,
  writeValue,
} from './storage';

const writeSchema = z
  .object({
    id: z.string(),
    occurredAt: z.iso.datetime(),
    status: z.enum(['queued', 'draft', 'rejected']),
    rejections: z.array(z.object({ bedIds: z.array(z.string()) })),
  })
  .and(
    z.union([
      z.object({
        kind: z.literal('beds'),
        changes: z.array(z.object({ bedId: z.string() })),
        bedNames: z.object({}),
      }),
      z.object({ kind: z.enum(['note', 'extraTime', 'request']), body: z.object({}) }),
    ]),
  );

// Each write has its own entry: a tap stores only itself, and a corrupt entry affects no other.
function getWriteKey(userId: string, writeId: string): string {
  return getUserKey(userId, `writes/${writeId}`);
}

export function saveWrite(userId: string, write: PendingWrite): Promise<void> {
  return writeValue(getWriteKey(userId, write.id), write);
}

export function deleteWrite(userId: string, writeId: string): Promise<void> {
  return removeValues(getWriteKey(userId, writeId));
}

/** Reads a user's writes, oldest first. An entry that the storage fails to return is skipped. */
export async function loadWrites(
  userId: string,
): Promise<{ writes: PendingWrite[]; corruptKeys: string[] }> {
  const writes: PendingWrite[] = [];
  const corruptKeys: string[] = [];
  const keys = await listKeys(getWriteKey(userId, '')).catch(ignoreStorageError);
  for (const key of keys ?? []) {
    await readValue<PendingWrite>(key, writeSchema).then(
      (write) => (write ? writes.push(write) : corruptKeys.push(key)),
      ignoreStorageError,
    );
  }
  writes.sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
  return { writes, corruptKeys };
}
