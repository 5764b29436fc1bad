import { z } from 'zod';

import type { BedUpdate, Board } from '../api/types';
import { mergeBeds } from '../domain/mergeBoard';
import { getUserKey, ignoreStorageError, readValue, removeValues, writeValue } from './storage';

/** Above this many changed beds, a new snapshot is cheaper than rewriting them at each tap. */
const MAX_CHANGED_BEDS = 200;

const recordsSchema = z.array(z.object({ id: z.string() }));
const changesSchema = z.object({ date: z.string(), beds: recordsSchema });
const snapshotSchema = changesSchema.extend({
  endsAt: z.string(),
  revision: z.number(),
  floors: recordsSchema,
  rooms: recordsSchema,
  assignments: recordsSchema,
  people: recordsSchema,
  roomActivity: z.array(z.object({ roomId: z.string() })),
});

export interface BoardCache {
  load(): Promise<Board | null>;
  save(board: Board): Promise<void>;
}

/** Stores a board as a snapshot plus the beds changed since, so a tap serializes only a few beds. */
export function createBoardCache(userId: string): BoardCache {
  const snapshotKey = getUserKey(userId, 'board/snapshot');
  const changesKey = getUserKey(userId, 'board/changes');
  let snapshot: Board | null = null;

  async function load(): Promise<Board | null> {
    snapshot = await readValue<Board>(snapshotKey, snapshotSchema);
    const changes = await readValue<BedUpdate>(changesKey, changesSchema);
    return snapshot && changes ? mergeBeds(snapshot, changes) : snapshot;
  }

  async function save(board: Board): Promise<void> {
    const beds = board.beds.filter((bed, index) => bed !== snapshot?.beds[index]);
    const isSameFetch = snapshot?.date === board.date && snapshot.revision === board.revision;
    if (isSameFetch && beds.length <= MAX_CHANGED_BEDS) {
      await writeValue(changesKey, { date: board.date, beds });
    } else {
      snapshot = board;
      await Promise.all([writeValue(snapshotKey, board), removeValues(changesKey)]);
    }
  }

  return {
    load: () => load().catch(ignoreStorageError),
    save: async (board) => void (await save(board).catch(ignoreStorageError)),
  };
}
