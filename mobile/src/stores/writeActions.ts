import { randomUUID } from 'expo-crypto';

import type { BedChange, BedValue } from '../api/types';
import type { BedName, WriteContent } from '../domain/pendingWrite';
import { updateIsEarlierDay, useBoardStore } from './boardStore';
import { getBoardView } from './boardViewStore';
import { getServerTime } from './clock';
import { addNotice } from './noticeStore';
import { appendWrite, useWriteQueueStore } from './writeQueueStore';

/** Stamps `content` later than every waiting write and than each of `seenTimes`, and queues it. */
function enqueueWrite(content: WriteContent, seenTimes: string[] = []): void {
  const waitingTimes = useWriteQueueStore
    .getState()
    .writes.filter((write) => write.status === 'queued')
    .map((write) => write.occurredAt);
  const time = [...waitingTimes, ...seenTimes].reduce(
    (latest, earlierTime) => Math.max(latest, Date.parse(earlierTime) + 1),
    getServerTime(),
  );
  appendWrite({
    ...content,
    id: randomUUID(),
    boardDate: useBoardStore.getState().board?.date,
    occurredAt: new Date(time).toISOString(),
    status: 'queued',
    serverErrorCount: 0,
    rejections: [],
  });
}

/** Queues `changes` as one write. Returns false if there are none, or the board's day has ended. */
export function writeBedChanges(changes: BedChange[]): boolean {
  if (changes.length === 0) return false;
  if (updateIsEarlierDay()) {
    addNotice({ kind: 'dayEnded' });
    return false;
  }
  const bedIds = new Set(changes.map((change) => change.bedId));
  const bedNames: Record<string, BedName> = {};
  const seenTimes: string[] = [];
  for (const room of getBoardView()?.rooms ?? []) {
    for (const bed of room.beds.filter(({ id }) => bedIds.has(id))) {
      bedNames[bed.id] = { roomName: room.name, label: bed.label };
      if (bed.writtenAt) seenTimes.push(bed.writtenAt);
    }
  }
  enqueueWrite({ kind: 'beds', changes, bedNames }, seenTimes);
  return true;
}

export function writeBeds(bedIds: readonly string[], value: BedValue): boolean {
  return writeBedChanges(bedIds.map((bedId) => ({ bedId, ...value })));
}
