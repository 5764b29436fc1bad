import type { InboxEntry } from '../api/inbox';
import type { Role } from '../api/types';

export type InboxDestination =
  | { screen: 'RoomDetail'; roomId: string }
  | { screen: 'Requests'; requestId: string }
  | { screen: 'MyRooms' };

/** Decides what `entry` opens, from the inbox and from a push alike. */
export function getInboxDestination(
  entry: InboxEntry,
  role: Role,
  heldRoomIds: readonly string[],
): InboxDestination {
  const { room, refId, roomCount } = entry;
  if (role === 'manager') {
    return room
      ? { screen: 'RoomDetail', roomId: room.id }
      : { screen: 'Requests', requestId: refId };
  }
  return room && roomCount === 1 && heldRoomIds.includes(room.id)
    ? { screen: 'RoomDetail', roomId: room.id }
    : { screen: 'MyRooms' };
}
