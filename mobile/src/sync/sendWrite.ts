import {
  createExtraTime,
  createNote,
  createRoomRequest,
  updateBeds,
  type WriteStamp,
} from '../api/queuedWrites';
import type { BedChange } from '../api/types';
import { groupBy } from '../domain/collections';
import type { PendingWrite, Rejection } from '../domain/pendingWrite';
import { receiveBeds, refreshBoard } from '../stores/boardStore';
import { refetchAfterEvent } from './eventEffects';

async function sendBedChanges(changes: BedChange[], stamp: WriteStamp): Promise<Rejection[]> {
  const result = await updateBeds({ changes, ...stamp });
  await receiveBeds(result);
  // The result omits the beds that the user no longer holds.
  if (result.beds.length < changes.length) void refreshBoard();
  return [...groupBy(result.outcomes, ({ outcome }) => outcome)].flatMap(([reason, outcomes]) =>
    reason === 'applied' ? [] : [{ reason, bedIds: outcomes.map(({ bedId }) => bedId) }],
  );
}

/**
 * Sends `write`, and resolves with the parts that did not count once the screens have the server's
 * copy, so that nothing disappears when the write leaves the queue.
 */
export async function sendWrite(write: PendingWrite): Promise<Rejection[]> {
  const { id: idempotencyKey, boardDate, occurredAt } = write;
  const stamp = { idempotencyKey, boardDate, occurredAt };
  const photoUrl = write.photo?.url ?? undefined;
  switch (write.kind) {
    case 'beds':
      return sendBedChanges(write.changes, stamp);
    case 'note':
      await createNote({ ...write.body, photoUrl, ...stamp });
      break;
    case 'extraTime':
      await createExtraTime({ ...write.body, ...stamp });
      break;
    case 'request':
      await createRoomRequest({ ...write.body, photoUrl, ...stamp });
      break;
  }
  await refetchAfterEvent(write.kind === 'request' ? 'request.created' : 'room.updated');
  return [];
}
