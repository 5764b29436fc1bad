import { isBlocked } from '../domain/pendingWrite';
import { useConnectionStore } from '../stores/connectionStore';
import { useDeviceStore } from '../stores/deviceStore';
import { changePassword } from '../stores/sessionActions';
import { useSessionStore } from '../stores/sessionStore';
import { writeBeds } from '../stores/writeActions';
import { removeWrite } from '../stores/writeQueueStore';
import { loadWrites } from '../stores/writeStorage';
import { errorReply, Reply } from '../testing/stubApi';
import { MARIA_ID } from '../testing/sync/ModelHostel';
import { WIFI_LOGIN_PAGE, type Fault } from '../testing/sync/ModelServer';
import { advanceTime, HOUR_MS, MINUTE_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

const ROUTE = 'PATCH /beds';

let phone: SimulatedPhone;
beforeEach(async () => (phone = await SimulatedPhone.install()));
afterEach(() => phone.uninstall());

function getOutcomes(): string[] {
  return phone.server.hostel.log.map((entry) => entry.outcome);
}

describe('a transient failure', () => {
  it.each<[string, Fault]>([
    ['a network error', 'lostRequest'],
    ['a lost response', 'lostResponse'],
    ['a timeout', 'timeout'],
    ['408', errorReply(408, 'bad_request')],
    ['429', errorReply(429, 'rate_limited')],
    ['500', errorReply(500, 'internal_error')],
    ['503', errorReply(503, 'service_unavailable')],
    ['a Wi-Fi login page', WIFI_LOGIN_PAGE],
    ["a proxy's 403 page", new Reply(403, '<html></html>', { 'x-server-time': undefined })],
    ['a truncated body', new Reply(200, '{"date":"20')],
  ])('is retried with the same key, and applied once, after %s', async (_name, fault) => {
    phone.server.addFaults(ROUTE, fault);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime(MINUTE_MS);

    const [first, second] = phone.server.getRequests(ROUTE);
    expect(second?.body).toEqual(first?.body);
    expect(getOutcomes()).toEqual(['applied']);
    expect(phone.getWrites()).toEqual([]);
    expect(phone.getNotices()).toEqual([]);
  });

  it('counts a Wi-Fi login page as offline', async () => {
    phone.server.addFaults(ROUTE, WIFI_LOGIN_PAGE);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    expect(useConnectionStore.getState().isOnline).toBe(false);
  });

  it('is retried with backoff and without a limit', async () => {
    phone.server.routes[ROUTE] = () => errorReply(503, 'service_unavailable');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime(10 * MINUTE_MS);
    expect(phone.server.getRequests(ROUTE).length).toBeGreaterThan(20);
    expect(phone.server.getRequests(ROUTE).length).toBeLessThan(50);
    expect(phone.getWrites().map(isBlocked)).toEqual([false]);
  });

  it('keeps later writes behind the failing one', async () => {
    phone.server.addFaults(ROUTE, 'lostRequest', 'lostRequest');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    writeBeds(['bed-2'], { cleanStatus: 'clean' });
    await advanceTime(MINUTE_MS);
    expect(phone.server.hostel.log.map(({ change }) => change.bedId)).toEqual(['bed-1', 'bed-2']);
  });
});

describe('a write that makes the server fail', () => {
  async function failWrite(failureCount: number): Promise<void> {
    phone.server.addFaults(ROUTE, ...Array(failureCount).fill(errorReply(500, 'internal_error')));
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    writeBeds(['bed-2'], { cleanStatus: 'clean' });
    while (phone.getWrites()[0]?.serverErrorCount !== failureCount) await advanceTime(100);
  }

  it.each([
    [4, false],
    [5, true],
  ])('after %i 500s can be discarded: %s', async (failureCount, expected) => {
    await failWrite(failureCount);
    expect(phone.getWrites().map(isBlocked)).toEqual([expected, false]);
  });

  it('frees the queue at once when discarded', async () => {
    await failWrite(5);
    removeWrite(phone.getWrites()[0]!.id);
    await advanceTime();
    expect(phone.getCleanStatuses().slice(0, 2)).toEqual(['pending', 'clean']);
    expect(phone.getWrites()).toEqual([]);
  });
});

describe('a 401', () => {
  it('refreshes the token once and resends', async () => {
    phone.skipTime(HOUR_MS);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    expect(phone.server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(getOutcomes()).toEqual(['applied']);
  });

  it('keeps the session and the write when the refresh response is lost', async () => {
    phone.skipTime(HOUR_MS);
    phone.server.addFaults('POST /auth/refresh', 'lostResponse');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime(MINUTE_MS);
    expect(getOutcomes()).toEqual(['applied']);
  });

  describe('whose refresh is refused', () => {
    beforeEach(async () => {
      await phone.setOnline(false);
      writeBeds(['bed-1', 'bed-2'], { cleanStatus: 'clean' });
    });

    it('signs a deactivated housekeeper out, keeps the queue and says so', async () => {
      phone.server.endSessions();
      await phone.setOnline(true);
      expect(useSessionStore.getState().account).toBeNull();
      expect((await loadWrites(MARIA_ID)).writes).toHaveLength(1);
      expect(phone.getNotices()).toEqual([{ kind: 'sessionEnded', waitingChangeCount: 2 }]);
    });

    it('replays after a password reset only once the password is changed', async () => {
      phone.server.endSessions();
      phone.server.accounts.forEach((account) => (account.mustChange = true));
      await phone.setOnline(true);
      await phone.signIn('maria.k');
      await advanceTime(MINUTE_MS);
      expect(getOutcomes()).toEqual([]);

      const body = { currentPassword: 'correct horse', newPassword: 'battery staple' };
      await Promise.all([changePassword(body), advanceTime()]);
      expect(getOutcomes()).toEqual(['applied', 'applied']);
    });

    it('clears the queue and the tile of an erased account', async () => {
      phone.server.endSessions('account_erased');
      await phone.setOnline(true);
      expect((await loadWrites(MARIA_ID)).writes).toEqual([]);
      expect(useDeviceStore.getState().recentLogins).toEqual([]);
      expect(phone.getNotices()).toEqual([{ kind: 'accountErased' }]);
    });
  });
});

describe('another 4xx', () => {
  it.each([
    [403, 'forbidden'],
    [404, 'not_found'],
    [422, 'validation_failed'],
  ] as const)('(%i) drops the write, tells the user and goes on', async (status, reason) => {
    phone.server.addFaults(ROUTE, errorReply(status, reason));
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    writeBeds(['bed-2'], { cleanStatus: 'clean' });
    await advanceTime();

    expect(phone.getCleanStatuses().slice(0, 2)).toEqual(['pending', 'clean']);
    expect(phone.getNotices()).toMatchObject([
      { kind: 'writeRejected', write: { rejections: [{ reason, bedIds: ['bed-1'] }] } },
    ]);
  });

  it('leaves the write under "Not saved" after a restart, without resending it', async () => {
    phone.server.addFaults(ROUTE, errorReply(403, 'forbidden'));
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    await phone.restart();
    expect(phone.getWrites()).toMatchObject([{ status: 'rejected' }]);
    expect(phone.server.getRequests(ROUTE)).toHaveLength(1);
  });

  it('keeps the write when the server demands a password change', async () => {
    phone.server.accounts.forEach((account) => (account.mustChange = true));
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    expect(useSessionStore.getState().account?.mustChange).toBe(true);
    expect(phone.getWrites()).toMatchObject([{ status: 'queued' }]);
  });
});
