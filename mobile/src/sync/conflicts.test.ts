import { useBoardStore } from '../stores/boardStore';
import { getBoardView } from '../stores/boardViewStore';
import { writeBeds } from '../stores/writeActions';
import { MARIA_ID, TOM_ID } from '../testing/sync/ModelHostel';
import { advanceTime, HOUR_MS, MINUTE_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

const TIME_UNTIL_MIDNIGHT_MS = 15 * HOUR_MS;

let phone: SimulatedPhone;
afterEach(() => phone.uninstall());

function getRejections() {
  return phone.getWrites().flatMap((write) => write.rejections);
}

describe('a cleaning made offline', () => {
  beforeEach(async () => {
    phone = await SimulatedPhone.install();
    await phone.setOnline(false);
    writeBeds(['bed-1', 'bed-2'], { cleanStatus: 'clean' });
    await advanceTime(MINUTE_MS);
  });

  it('counts when the bed was reassigned afterwards, and the bed leaves the list', async () => {
    phone.server.hostel.assignBed('bed-1', TOM_ID);
    await phone.setOnline(true);
    expect(phone.server.hostel.getBed('bed-1').cleanedById).toBe(MARIA_ID);
    expect(phone.getBed('bed-1')).toBeUndefined();
    expect(getRejections()).toEqual([]);
  });

  it('is reported when the bed was reassigned before it', async () => {
    phone.server.hostel.assignBed('bed-3', TOM_ID);
    await advanceTime(MINUTE_MS);
    writeBeds(['bed-3'], { cleanStatus: 'clean' });
    await phone.setOnline(true);
    expect(getRejections()).toEqual([{ reason: 'forbidden', bedIds: ['bed-3'] }]);
  });

  it('is reported by name for a deleted bed, and counts for the others', async () => {
    phone.server.hostel.deleteBed('bed-1');
    await phone.setOnline(true);
    expect(phone.getWrites()).toMatchObject([
      {
        rejections: [{ reason: 'forbidden', bedIds: ['bed-1'] }],
        bedNames: { 'bed-1': { roomName: 'Dorm 1', label: 'A1' } },
      },
    ]);
    expect(phone.getBed('bed-2')?.cleanStatus).toBe('clean');
  });

  it('does not make a bed ready that became a stay-over', async () => {
    phone.server.writeAsManager('bed-1', { state: 'stayOver' });
    await phone.setOnline(true);
    expect(phone.getBed('bed-1')?.state).toBe('stayOver');
    expect(getBoardView()?.progress).toEqual({ cleanCount: 1, totalCount: 3 });
  });

  it('loses to the manager cleaning and reopening the bed, and says so', async () => {
    phone.server.writeAsManager('bed-1', { cleanStatus: 'clean' });
    phone.server.writeAsManager('bed-1', { cleanStatus: 'pending' });
    await phone.setOnline(true);
    expect(phone.getBed('bed-1')?.cleanStatus).toBe('pending');
    expect(getRejections()).toEqual([{ reason: 'superseded', bedIds: ['bed-1'] }]);
  });

  it('cleans no bed of the next day, and says that the day had ended', async () => {
    phone.skipTime(TIME_UNTIL_MIDNIGHT_MS);
    await phone.setOnline(true);
    expect(phone.server.hostel.getBed('bed-1').cleanStatus).toBe('pending');
    expect(getRejections()).toEqual([{ reason: 'expired', bedIds: ['bed-1', 'bed-2'] }]);
  });
});

describe('midnight', () => {
  beforeEach(async () => {
    phone = await SimulatedPhone.install(null);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    phone.skipTime(TIME_UNTIL_MIDNIGHT_MS - 50_000);
  });

  it('changes an open screen to the new day within a second', async () => {
    await advanceTime(50_000);
    expect(getBoardView()?.date).toBe('2027-01-11');
    expect(useBoardStore.getState().isEarlierDay).toBe(false);
  });

  it('offline marks the board as an earlier day with no bed ready', async () => {
    await phone.setOnline(false);
    await advanceTime(50_000);
    expect(useBoardStore.getState().isEarlierDay).toBe(true);
    expect(getBoardView()).toMatchObject({ date: '2027-01-10', progress: { cleanCount: 0 } });
  });

  it('offline makes the board read-only', async () => {
    await phone.setOnline(false);
    phone.skipTime(MINUTE_MS);
    expect(writeBeds(['bed-2'], { cleanStatus: 'clean' })).toBe(false);
    expect(phone.getWrites()).toEqual([]);
    expect(phone.getNotices()).toEqual([{ kind: 'dayEnded' }]);
  });

  it("refuses a manager's state change of the day before", async () => {
    await phone.setOnline(false);
    writeBeds(['bed-2'], { state: 'stayOver' });
    phone.skipTime(MINUTE_MS);
    await phone.setOnline(true);
    expect(phone.getBed('bed-2')?.state).toBe('toClean');
    expect(getRejections()).toEqual([{ reason: 'stale_date', bedIds: ['bed-2'] }]);
  });
});

describe.each([-20, 20])("a phone's clock that is wrong by %i hours", (hourCount) => {
  beforeEach(async () => {
    phone = await SimulatedPhone.install();
    phone.shiftClock(hourCount * HOUR_MS);
    await phone.setAppState('active');
    phone.server.writeAsManager('bed-2', { cleanStatus: 'pending' });
    await phone.setOnline(false);
    await phone.restart();
    writeBeds(['bed-1', 'bed-2'], { cleanStatus: 'clean' });
    await advanceTime(MINUTE_MS);
  });

  it('does not end the day', () => {
    expect(useBoardStore.getState().isEarlierDay).toBe(false);
  });

  it('does not change which write wins', async () => {
    phone.server.writeAsManager('bed-1', { cleanStatus: 'pending' });
    await phone.setOnline(true);
    expect(phone.getBed('bed-1')?.cleanStatus).toBe('pending');
    expect(phone.getBed('bed-2')?.cleanStatus).toBe('clean');
  });
});

describe("a phone's clock that changes while offline", () => {
  beforeEach(async () => {
    phone = await SimulatedPhone.install();
    await phone.setOnline(false);
  });

  it('keeps an undo after its tap when it goes back', async () => {
    await advanceTime(MINUTE_MS);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    phone.shiftClock(-3 * HOUR_MS);
    writeBeds(['bed-1'], { cleanStatus: 'pending' });
    await phone.setOnline(true);
    expect(phone.server.hostel.getBed('bed-1').cleanStatus).toBe('pending');
    expect(getRejections()).toEqual([]);
  });

  it('reports the refused write when it goes forward, and accepts the next', async () => {
    phone.shiftClock(3 * HOUR_MS);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await phone.setOnline(true);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    expect(getRejections()).toEqual([{ reason: 'clock_skew', bedIds: ['bed-1'] }]);
    expect(phone.server.hostel.getBed('bed-1').cleanStatus).toBe('clean');
  });
});
