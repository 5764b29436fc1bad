import { buildInboxEntry } from '../testing/reportBuilders';
import { getInboxDestination } from './inboxDestination';

const ROOM_DETAIL = { screen: 'RoomDetail', roomId: 'room-1' };
const MY_ROOMS = { screen: 'MyRooms' };

describe('for a manager', () => {
  it('opens the room, also one that has left the board', () => {
    expect(getInboxDestination(buildInboxEntry(), 'manager', [])).toEqual(ROOM_DETAIL);
  });

  it('opens the request of a new request', () => {
    const entry = buildInboxEntry({ kind: 'requestNew', refId: 'request-1', room: null });

    expect(getInboxDestination(entry, 'manager', [])).toEqual({
      screen: 'Requests',
      requestId: 'request-1',
    });
  });
});

describe('for a housekeeper', () => {
  const assigned = buildInboxEntry({ kind: 'assigned' });

  it('opens a room that they hold', () => {
    expect(getInboxDestination(assigned, 'housekeeper', ['room-1'])).toEqual(ROOM_DETAIL);
  });

  it('opens My rooms once they no longer hold the room', () => {
    expect(getInboxDestination(assigned, 'housekeeper', ['room-2'])).toEqual(MY_ROOMS);
  });

  it('opens My rooms for an assignment of several rooms', () => {
    const entry = { ...assigned, roomCount: 2 };

    expect(getInboxDestination(entry, 'housekeeper', ['room-1'])).toEqual(MY_ROOMS);
  });

  it('opens My rooms for a rejected request', () => {
    const entry = buildInboxEntry({ kind: 'requestResolved', room: null });

    expect(getInboxDestination(entry, 'housekeeper', ['room-1'])).toEqual(MY_ROOMS);
  });
});
