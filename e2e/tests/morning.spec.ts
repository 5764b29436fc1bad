import type { Schemas } from '../support/api';
import { expect, test } from '../support/fixtures';
import type { Hostel, Room } from '../support/hostel';
import type { Phone } from '../support/phone';
import { REFERENCE_FLOORS, REFERENCE_HOUSEKEEPERS } from '../support/referenceHostel';
import { startTapCounter } from '../support/tapCounter';

const MAX_TAP_COUNT = 85;
const SCROLL_STEP_PIXELS = 400;
const OFF_SHIFT_NAME = REFERENCE_HOUSEKEEPERS[5]!;

/** 45 check-outs, of which 4 are late and 6 have an early check-in; 25 empty beds; 70 stay-overs. */
const BED_COUNTS = {
  'Check-out': 35,
  'Late check-out': 4,
  'Early check-in': 6,
  Empty: 25,
  'Stay-over': 70,
};
type Mark = keyof typeof BED_COUNTS;

const EXPECTED_STATUSES: Record<Mark, string> = {
  'Check-out': 'toClean pending',
  'Late check-out': 'lateCheckout pending',
  'Early check-in': 'earlyCheckin pending',
  Empty: 'toClean clean',
  'Stay-over': 'stayOver pending',
};

interface PlannedBed {
  room: Room;
  bed: Schemas['Bed'];
  mark: Mark;
}

async function buildRooms(hostel: Hostel): Promise<Room[]> {
  const rooms: Room[] = [];
  for (const { name, dormSizes, privateRoomCount } of REFERENCE_FLOORS) {
    const floor = await hostel.addFloor(name);
    for (const size of dormSizes) {
      const labels = Array.from({ length: size }, (_, index) => `B${index + 1}`);
      rooms.push(await hostel.addRoom(floor, `Dorm ${rooms.length + 1}`, labels));
    }
    for (let index = 0; index < privateRoomCount; index++) {
      rooms.push(await hostel.addRoom(floor, `Room ${rooms.length + 1}`));
    }
  }
  return rooms;
}

/** Scatters the marks over the building, so that no tap on a room's header saves any. */
function planMorning(rooms: Room[]): PlannedBed[] {
  const marks = Object.entries(BED_COUNTS).flatMap(([mark, count]) =>
    Array<Mark>(count).fill(mark as Mark),
  );
  // The stride is coprime with the number of beds, so each mark is used once.
  const stride = 53;
  return rooms
    .flatMap((room) => room.beds.map((bed) => ({ room, bed })))
    .map((entry, index) => ({ ...entry, mark: marks[(index * stride) % marks.length]! }));
}

async function setCheckOuts(phone: Phone, plan: PlannedBed[]): Promise<void> {
  await phone.tapButton('Set check-outs');
  const tools = ['Check-out', 'Late check-out', 'Early check-in', 'Empty'];
  let previousIndex = 0;
  for (const tool of tools) {
    await phone.getByRole('radio', new RegExp(`^${tool},`)).tap();
    for (const [index, { room, bed, mark }] of plan.entries()) {
      if (mark !== tool) continue;
      const card = phone.page.getByTestId(`check-outs-${room.name}`);
      await phone.scrollUntilMounted(card, Math.sign(index - previousIndex) * SCROLL_STEP_PIXELS);
      await card.getByRole('button', { name: new RegExp(`^${bed.label}, stay-over`) }).tap();
      previousIndex = index;
    }
  }
  await phone.tapButton(/^Save 45\scheck.outs, 25\sempty, 70\sstay.overs$/);
}

async function splitEvenly(phone: Phone): Promise<void> {
  await phone.tapButton('Assign');
  await phone.tapButton(/^Split evenly/);
  await phone.getByRole('checkbox', new RegExp(`^${OFF_SHIFT_NAME}`)).tap();
  await phone.tapButton('Assign 45 beds');
}

/** Returns the beds that each housekeeper has to do. */
function getToDoBedsByHolder({ beds, assignments }: Schemas['Board']): Schemas['Bed'][][] {
  const toDoBeds = beds.filter((bed) => bed.state !== 'stayOver' && bed.cleanStatus === 'pending');
  const getHolderId = (bed: Schemas['Bed']) =>
    assignments.find(
      ({ roomId, bedIds }) =>
        roomId === bed.roomId && (bedIds.length === 0 || bedIds.includes(bed.id)),
    )?.housekeeperId;
  const holderIds = new Set(assignments.map((assignment) => assignment.housekeeperId));
  return [...holderIds].map((id) => toDoBeds.filter((bed) => getHolderId(bed) === id));
}

test(`the reference morning takes at most ${MAX_TAP_COUNT} taps`, async ({ hostel, phone }) => {
  test.slow();
  const plan = planMorning(await buildRooms(hostel));
  for (const [index, name] of REFERENCE_HOUSEKEEPERS.entries()) {
    await hostel.addNewHousekeeper(name, `housekeeper${index}`);
  }
  await phone.signIn(hostel.manager);
  const getTapCount = await startTapCounter(phone.page);

  await setCheckOuts(phone, plan);
  await splitEvenly(phone);

  await expect(phone.getByRole('heading', '25 of 70 clean')).toBeVisible();
  await expect(phone.getByRole('radio', 'Unassigned 0')).toBeVisible();
  const tapCount = await getTapCount();
  console.log(`The morning took ${tapCount} taps.`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  const board = await hostel.getBoard();
  expect(new Map(board.beds.map((bed) => [bed.id, `${bed.state} ${bed.cleanStatus}`]))).toEqual(
    new Map(plan.map(({ bed, mark }) => [bed.id, EXPECTED_STATUSES[mark]])),
  );
  expect(getToDoBedsByHolder(board).map((beds) => beds.length)).toEqual([9, 9, 9, 9, 9]);
});
