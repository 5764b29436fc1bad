import { randomUUID } from 'expo-crypto';

import type { ExtraTimeInput, NoteInput, RoomRequestInput } from '../api/queuedWrites';
import type { BedChange, BedValue } from '../api/types';
import { isQueued, type BedName, type WriteContent } from '../domain/pendingWrite';
import { updateIsEarlierDay, useBoardStore } from './boardStore';
import { getBoardView } from './boardViewStore';
import { getServerTime } from './clock';
import { addNotice } from './noticeStore';
import { appendWrite, useWriteQueueStore } from './writeQueueStore';

interface WriteOptions {
  photoId?: string | null;
  /** The times of the writes whose effect the user saw. */
  seenTimes?: string[];
}

/** Stamps `content` later than every waiting write and than each of `seenTimes`, and queues it. */
function enqueueWrite(content: WriteContent, { photoId, seenTimes = [] }: WriteOptions = {}): void {
  const waitingTimes = useWriteQueueStore
    .getState()
    .writes.filter(isQueued)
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
    photo: photoId ? { id: photoId, url: null, failureCount: 0 } : null,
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
  enqueueWrite({ kind: 'beds', changes, bedNames }, { seenTimes });
  return true;
}

export function writeBeds(bedIds: readonly string[], value: BedValue): boolean {
  return writeBedChanges(bedIds.map((bedId) => ({ bedId, ...value })));
}

function getRoomName(roomId: string): string {
  return getBoardView()?.roomsById.get(roomId)?.name ?? '';
}

/** The queue takes over the file `photoId`, and deletes it when the write leaves the queue. */
export function addNote(body: NoteInput, photoId: string | null = null): void {
  enqueueWrite({ kind: 'note', body, roomName: getRoomName(body.roomId) }, { photoId });
}

export function addExtraTime(body: ExtraTimeInput): void {
  enqueueWrite({ kind: 'extraTime', body, roomName: getRoomName(body.roomId) });
}

/** The queue takes over the file `photoId`, and deletes it when the write leaves the queue. */
export function addRoomRequest(body: RoomRequestInput, photoId: string | null = null): void {
  enqueueWrite({ kind: 'request', body }, { photoId });
}
