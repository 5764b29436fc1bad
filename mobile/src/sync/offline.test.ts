import { refreshBoard, useBoardStore } from '../stores/boardStore';
import { getBoardView } from '../stores/boardViewStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { writeBeds } from '../stores/writeActions';
import { BED_IDS, MARIA_ID } from '../testing/sync/ModelHostel';
import { advanceTime, HOUR_MS, SECOND_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

let phone: SimulatedPhone;
beforeEach(async () => (phone = await SimulatedPhone.install()));
afterEach(() => phone.uninstall());

describe('a tap', () => {
  it('shows before any request is answered', () => {
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    expect(phone.getBed('bed-1')).toMatchObject({ cleanStatus: 'clean', cleanedById: MARIA_ID });
  });

  it('never carries the pending mark online', async () => {
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    while (phone.getWrites().length > 0) {
      expect(phone.getBed('bed-1')?.isPendingSync).toBe(false);
      await advanceTime(1);
    }
    expect(phone.server.hostel.getBed('bed-1').cleanStatus).toBe('clean');
  });

  it('carries the pending mark at once offline', async () => {
    await phone.setOnline(false);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    expect(phone.getBeds().map((bed) => bed.isPendingSync)).toEqual([true, false, false, false]);
  });

  it('gets the pending mark when its request hangs', async () => {
    phone.server.addFaults('PATCH /beds', 'timeout');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime(2 * SECOND_MS);
    expect(phone.getBed('bed-1')?.isPendingSync).toBe(true);
  });

  it('is not undone by a refetch', async () => {
    phone.server.addFaults('PATCH /beds', 'timeout');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    phone.server.writeAsManager('bed-2', { state: 'lateCheckout' });
    await Promise.all([refreshBoard(), advanceTime()]);
    expect(phone.getBed('bed-1')?.cleanStatus).toBe('clean');
  });
});

describe('writes made offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    writeBeds(BED_IDS, { cleanStatus: 'clean' });
    writeBeds(['bed-2'], { cleanStatus: 'pending' });
    await advanceTime(60 * SECOND_MS);
  });

  function expectReplayed(): void {
    const statuses = BED_IDS.map((bedId) => phone.server.hostel.getBed(bedId).cleanStatus);
    expect(statuses).toEqual(['clean', 'pending', 'clean', 'clean']);
    expect(phone.getWrites()).toEqual([]);
  }

  it('replay in order on reconnect', async () => {
    await phone.setOnline(true);
    expectReplayed();
  });

  it('replay on foreground', async () => {
    await phone.setAppState('background');
    phone.server.setReachable(true);
    await phone.setAppState('active');
    expectReplayed();
  });

  it('replay on start', async () => {
    await phone.kill();
    phone.server.setReachable(true);
    await phone.start();
    expectReplayed();
  });

  it('show with their mark after an offline restart', async () => {
    await phone.restart();
    expect(phone.getBed('bed-1')).toMatchObject({ cleanStatus: 'clean', isPendingSync: true });
    expect(phone.getBed('bed-2')).toMatchObject({ cleanStatus: 'pending', isPendingSync: true });
  });

  it('lose their mark once sent', async () => {
    await phone.setOnline(true);
    expect(phone.getBeds().filter((bed) => bed.isPendingSync)).toEqual([]);
  });
});

describe('a start without the network', () => {
  it('opens the cached board with its date', async () => {
    await phone.setOnline(false);
    await phone.restart();
    expect(getBoardView()?.date).toBe('2027-01-10');
    expect(phone.getBeds()).toHaveLength(4);
    expect(useBoardStore.getState().error?.errorCode).toBe('network_error');
    expect(useConnectionStore.getState().isOnline).toBe(false);
  });

  it('stays signed in after the access token has expired', async () => {
    await phone.setOnline(false);
    phone.skipTime(2 * HOUR_MS);
    await phone.restart();
    expect(useSessionStore.getState().account?.user.id).toBe(MARIA_ID);
  });

  it('shows a tap wherever in its acknowledgement the app was killed', async () => {
    phone.server.isHoldingEvents = true;
    for (let microtaskCount = 0; microtaskCount < 80; microtaskCount += 1) {
      const cleanStatus = microtaskCount % 2 === 0 ? 'clean' : 'pending';
      writeBeds(['bed-1'], { cleanStatus });
      await advanceTime(39);
      jest.advanceTimersByTime(1);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      await phone.kill();
      phone.server.setReachable(false);
      await phone.start();
      expect(phone.getBed('bed-1')?.cleanStatus).toBe(cleanStatus);
      await phone.setOnline(true);
    }
    expect(phone.server.hostel.log).toHaveLength(80);
  });
});
