import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { signOut } from '../stores/sessionActions';
import { useSessionStore } from '../stores/sessionStore';
import { Reply } from '../testing/stubApi';
import { TOM_ID } from '../testing/sync/ModelHostel';
import { advanceTime, HOUR_MS, SECOND_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';
import { subscribeToEvent } from './socket';

jest.mock('socket.io-client');

const POLL_INTERVAL_MS = 30 * SECOND_MS;

let phone: SimulatedPhone;
beforeEach(async () => (phone = await SimulatedPhone.install()));
afterEach(() => phone.uninstall());

/** Mounts a query as a screen does, and returns its fetch function with the first call cleared. */
async function mountTeamQuery(queryFn = jest.fn(async () => [])): Promise<jest.Mock> {
  new QueryObserver(queryClient, { queryKey: queryKeys.team, queryFn }).subscribe(() => undefined);
  await advanceTime();
  queryFn.mockClear();
  return queryFn;
}

async function expectLiveEvents(): Promise<void> {
  phone.server.writeAsManager('bed-4', { state: 'earlyCheckin' });
  await advanceTime(50);
  expect(phone.getBed('bed-4')?.state).toBe('earlyCheckin');
  expect(phone.server.getConnectedSockets()).toHaveLength(1);
}

describe('an event', () => {
  it('updates a bed without a request', async () => {
    const requestCount = phone.server.requests.length;
    await expectLiveEvents();
    expect(phone.server.requests).toHaveLength(requestCount);
  });

  it('that arrives late does not overwrite a newer one', async () => {
    phone.server.isHoldingEvents = true;
    phone.server.writeAsManager('bed-1', { cleanStatus: 'clean' });
    phone.server.writeAsManager('bed-1', { cleanStatus: 'pending' });
    phone.server.heldEvents.reverse().forEach((deliver) => deliver());
    expect(phone.getBed('bed-1')?.cleanStatus).toBe('pending');
  });

  it('about assignments refetches the board', async () => {
    phone.server.hostel.assignBed('bed-1', TOM_ID);
    phone.server.emit('assignment.created');
    await advanceTime();
    expect(phone.getBed('bed-1')).toBeUndefined();
  });

  it('refetches the queries that it makes stale', async () => {
    const fetchTeam = await mountTeamQuery();
    phone.server.emit('team.updated');
    phone.server.emit('ticket.updated');
    await advanceTime();
    expect(fetchTeam).toHaveBeenCalledTimes(1);
  });

  it('reaches a subscriber until it unsubscribes', async () => {
    const handler = jest.fn();
    const unsubscribe = subscribeToEvent('inbox.updated', handler);
    phone.server.emit('inbox.updated');
    await advanceTime();
    unsubscribe();
    phone.server.emit('inbox.updated');
    await advanceTime();
    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('the socket', () => {
  it('recovers from a server restart', async () => {
    phone.server.setReachable(false);
    await advanceTime(5 * SECOND_MS);
    phone.server.setReachable(true);
    await advanceTime(2 * SECOND_MS);
    await expectLiveEvents();
  });

  it('recovers from a refusal of its expired token', async () => {
    phone.skipTime(HOUR_MS);
    phone.server.getConnectedSockets()[0]?.disconnect('transport close');
    await advanceTime(3 * SECOND_MS);
    await expectLiveEvents();
  });

  it('recovers when the server closes it', async () => {
    phone.server.getConnectedSockets()[0]?.disconnect('io server disconnect');
    await advanceTime(2 * SECOND_MS);
    await expectLiveEvents();
  });

  it.each([
    ['a network change', () => phone.setOnline(true)],
    ['time in the background', () => phone.setAppState('active')],
  ])('is replaced after %s, even if it died unnoticed', async (_name, resume) => {
    phone.server.getConnectedSockets().forEach((socket) => (socket.connected = false));
    await resume();
    await expectLiveEvents();
  });

  it('signs the user out when the server ends the session', async () => {
    phone.server.endSessions();
    await advanceTime();
    expect(useSessionStore.getState().account).toBeNull();
  });

  it('closes at sign-out', async () => {
    await signOut();
    await advanceTime(POLL_INTERVAL_MS);
    expect(phone.server.getConnectedSockets()).toEqual([]);
  });
});

describe('the poll', () => {
  beforeEach(() => void (phone.server.isHoldingEvents = true));

  it('repairs a missed bed event', async () => {
    phone.server.writeAsManager('bed-1', { state: 'stayOver' });
    await advanceTime(POLL_INTERVAL_MS);
    expect(phone.getBed('bed-1')?.state).toBe('stayOver');
  });

  it('repairs the account and the mounted queries after any change', async () => {
    const fetchTeam = await mountTeamQuery();
    phone.server.accounts.forEach((account) => (account.hostel.plan = 'pro'));
    phone.server.hostel.revision += 1;
    await advanceTime(POLL_INTERVAL_MS);
    expect(useSessionStore.getState().account?.hostel.plan).toBe('pro');
    expect(fetchTeam).toHaveBeenCalledTimes(1);
  });

  it('is one conditional request when nothing changed', async () => {
    const fetchTeam = await mountTeamQuery();
    phone.server.requests.length = 0;
    await advanceTime(POLL_INTERVAL_MS);
    expect(phone.server.requests.map(({ config }) => config.headers['If-None-Match'])).toEqual([
      'housekeeper-1/1',
    ]);
    expect(fetchTeam).not.toHaveBeenCalled();
  });

  it('retries a failed query although nothing changed', async () => {
    const fetchTeam = await mountTeamQuery(jest.fn().mockRejectedValue(new Error('offline')));
    await advanceTime(POLL_INTERVAL_MS);
    expect(fetchTeam).toHaveBeenCalledTimes(1);
  });

  it('pauses in the background', async () => {
    await phone.setAppState('background');
    phone.server.requests.length = 0;
    await advanceTime(5 * POLL_INTERVAL_MS);
    expect(phone.server.requests).toEqual([]);
  });

  it('accepts the older board of a database restored from a backup', async () => {
    const backup = phone.server.hostel.getBoard('housekeeper-1');
    phone.server.writeAsManager('bed-1', { cleanStatus: 'clean' });
    await advanceTime(POLL_INTERVAL_MS);
    phone.server.routes['GET /board'] = () => new Reply(200, backup);
    await advanceTime(POLL_INTERVAL_MS);
    expect(phone.getBed('bed-1')?.cleanStatus).toBe('pending');
  });
});
