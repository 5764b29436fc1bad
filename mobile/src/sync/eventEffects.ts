import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { EventName } from '../api/types';
import { refreshBoard } from '../stores/boardStore';
import { refreshAccount } from '../stores/sessionStore';

type Resource = keyof typeof queryKeys | 'board' | 'account';

/** What each socket event makes stale. `bed.updated` carries its beds, so it needs no refetch. */
const STALE_RESOURCES: Record<EventName, Resource[]> = {
  'bed.updated': ['history'],
  'board.changed': ['board', 'rooms', 'liveBoard', 'history', 'tickets', 'requests', 'inbox'],
  'assignment.created': ['board', 'rooms'],
  'room.updated': ['board', 'rooms', 'liveBoard', 'history'],
  'request.created': ['requests'],
  'request.resolved': ['requests', 'board', 'inbox'],
  'inbox.updated': ['inbox'],
  'notification.pushed': [],
  'ticket.updated': ['tickets', 'liveBoard'],
  'team.updated': ['team', 'board', 'rooms', 'history', 'tickets', 'requests', 'inbox'],
  'account.updated': ['account'],
};

function refetchResource(resource: Resource): Promise<void> {
  if (resource === 'board') return refreshBoard();
  if (resource === 'account') return refreshAccount();
  return queryClient.invalidateQueries({ queryKey: queryKeys[resource] });
}

/** Never rejects, since the poll repairs a failed refetch. Ignores an event of a newer server. */
export async function refetchAfterEvent(name: EventName): Promise<void> {
  await Promise.allSettled((STALE_RESOURCES[name] ?? []).map(refetchResource));
}
