import type { InboxEntry, InboxPage } from '../api/inbox';
import type { RoomRequest } from '../api/requests';
import type { Schemas } from '../api/types';
import { buildPerson, buildRoom } from './builders';

const REPORT = {
  idempotencyKey: 'key-1',
  roomId: 'room-1',
  author: buildPerson(),
  boardDate: '2027-01-10',
  occurredAt: '2027-01-10T09:30:00Z',
};

export function buildNote(overrides: Partial<Schemas['Note']> = {}): Schemas['Note'] {
  return {
    ...REPORT,
    id: 'note-1',
    bedId: null,
    bedLabel: null,
    preset: null,
    text: 'The window is stuck',
    maintenance: false,
    photoUrl: null,
    ...overrides,
  };
}

export function buildExtraTime(
  overrides: Partial<Schemas['ExtraTime']> = {},
): Schemas['ExtraTime'] {
  return { ...REPORT, id: 'extra-time-1', minutes: 15, reason: null, ...overrides };
}

export function buildRoomRequest(overrides: Partial<RoomRequest> = {}): RoomRequest {
  return {
    id: 'request-1',
    idempotencyKey: 'key-1',
    housekeeper: buildPerson(),
    occurredAt: '2027-01-10T09:30:00Z',
    message: null,
    photoUrl: null,
    status: 'pending',
    resolvedBy: null,
    resolvedAt: null,
    approvedRoom: null,
    rejectReason: null,
    ...overrides,
  };
}

/** The default manager's unread entry for Maria finishing Dorm 1. */
export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: 'entry-1',
    recipientId: 'manager-1',
    kind: 'roomCleaned',
    refId: 'room-1',
    read: false,
    createdAt: '2027-01-10T09:30:00Z',
    boardDate: '2027-01-10',
    actor: buildPerson(),
    room: buildRoom(),
    roomCount: 1,
    isRemoval: false,
    note: null,
    extraTime: null,
    request: null,
    ...overrides,
  };
}

export function buildInboxPage(entries: InboxEntry[], nextCursor: string | null = null): InboxPage {
  return { entries, nextCursor, unreadCount: entries.filter((entry) => !entry.read).length };
}
