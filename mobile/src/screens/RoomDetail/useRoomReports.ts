import type { ExtraTime, Note, RoomDetail } from '../../api/roomDetail';
import type { PendingWrite } from '../../domain/pendingWrite';
import { getUnsentWrites } from '../../domain/report';
import { useAccount } from '../../hooks/useAccount';
import { useRoom } from '../../hooks/useBoard';
import { usePendingWrites } from '../../hooks/useWrites';

interface Entry {
  idempotencyKey: string;
  author: { displayName: string };
  occurredAt: string;
  /** Absent on a write that was queued before the board had loaded. */
  boardDate?: string;
  /** Set while the entry exists only on this phone. */
  write?: PendingWrite;
}

export type NoteEntry = Entry &
  Partial<Pick<Note, 'preset' | 'text' | 'bedLabel' | 'maintenance' | 'photoUrl'>>;

export type ExtraTimeEntry = Entry &
  Pick<ExtraTime, 'minutes'> &
  Partial<Pick<ExtraTime, 'reason'>>;

/** Returns the notes and extra time of `roomId`, newest first: the unsent ones, then `detail`'s. */
export function useRoomReports(
  roomId: string,
  detail: RoomDetail | undefined,
): { notes: NoteEntry[]; extraTimes: ExtraTimeEntry[] } {
  const { user } = useAccount();
  const beds = useRoom(roomId)?.beds ?? [];
  const writes = usePendingWrites().filter(
    (write) => 'roomName' in write && write.body.roomId === roomId,
  );
  const { notes = [], extraTimes = [] } = detail ?? {};

  function toEntry(write: PendingWrite): Entry {
    const { id, occurredAt, boardDate } = write;
    return { idempotencyKey: id, author: user, occurredAt, boardDate, write };
  }

  const unsentNotes = getUnsentWrites(writes, 'note', notes).map((write) => ({
    ...write.body,
    ...toEntry(write),
    bedLabel: beds.find((bed) => bed.id === write.body.bedId)?.label,
  }));
  const unsentExtraTimes = getUnsentWrites(writes, 'extraTime', extraTimes).map((write) => ({
    ...write.body,
    ...toEntry(write),
  }));
  return { notes: [...unsentNotes, ...notes], extraTimes: [...unsentExtraTimes, ...extraTimes] };
}
