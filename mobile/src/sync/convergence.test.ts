import fc from 'fast-check';

import type { BedValue } from '../api/types';
import { BED_STATES } from '../domain/bedState';
import type { BedsWrite } from '../domain/pendingWrite';
import { refreshBoard } from '../stores/boardStore';
import { useSessionStore } from '../stores/sessionStore';
import { writeBeds } from '../stores/writeActions';
import { errorReply } from '../testing/stubApi';
import { BED_IDS, MARIA_ID, TOM_ID } from '../testing/sync/ModelHostel';
import { WIFI_LOGIN_PAGE, type Fault } from '../testing/sync/ModelServer';
import { advanceTime, HOUR_MS, MINUTE_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

// SYNC_SEED and SYNC_RUNS widen the search on a developer's machine.
const SEED = Number(process.env.SYNC_SEED ?? 4);
const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 100);

interface Run {
  phone: SimulatedPhone;
  /** Every write that the user made, oldest first. */
  writes: BedsWrite[];
}

interface Step {
  execute(run: Run): unknown;
  toString(): string;
}

function defineStep<Input>(
  name: string,
  input: fc.Arbitrary<Input>,
  execute: (run: Run, input: Input) => unknown,
  weight = 1,
): fc.WeightedArbitrary<Step> {
  const arbitrary = input.map((value) => ({
    execute: (run: Run) => execute(run, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { arbitrary, weight };
}

async function makeWrite({ phone, writes }: Run, bedIds: string[], value: BedValue): Promise<void> {
  const visibleBedIds = bedIds.filter((bedId) => phone.getBed(bedId));
  if (writeBeds(visibleBedIds, value)) writes.push(phone.getWrites().at(-1) as BedsWrite);
  await advanceTime(0);
}

async function signInIfSignedOut(phone: SimulatedPhone): Promise<void> {
  const isSignedOut = !useSessionStore.getState().account;
  if (isSignedOut && phone.server.isReachable) await phone.signIn('maria.k');
}

const none = fc.constant(null);
const bedId = fc.constantFrom(...BED_IDS);
const bedIds = fc.subarray(BED_IDS, { minLength: 1 });
const managerValue = fc.constantFrom<BedValue>(
  { cleanStatus: 'clean' },
  { cleanStatus: 'pending' },
  ...BED_STATES.map((state) => ({ state })),
);
const route = fc.constantFrom('PATCH /beds', 'PATCH /beds', 'GET /board', 'POST /auth/refresh');
const fault = fc.constantFrom<Fault>(
  'lostRequest',
  'lostResponse',
  'timeout',
  WIFI_LOGIN_PAGE,
  errorReply(500, 'internal_error'),
  errorReply(429, 'rate_limited'),
  errorReply(403, 'forbidden'),
);

const step = fc.oneof(
  defineStep('tap', bedIds, (run, ids) => makeWrite(run, ids, { cleanStatus: 'clean' }), 8),
  defineStep('undo', bedIds, (run, ids) => makeWrite(run, ids, { cleanStatus: 'pending' }), 4),
  defineStep('wait', fc.constantFrom(1, 10, 25, 45, 1500, 20_000), (_, ms) => advanceTime(ms), 8),
  defineStep('fail', fc.tuple(route, fault), (run, args) => run.phone.server.addFaults(...args), 5),
  defineStep('setOnline', fc.boolean(), ({ phone }, isOnline) => phone.setOnline(isOnline), 3),
  defineStep('restart', none, ({ phone }) => phone.restart(), 3),
  defineStep('refetch', none, () => void refreshBoard(), 3),
  defineStep('deliverEvent', fc.nat(), deliverEvent, 4),
  defineStep('managerWrite', fc.tuple(bedId, managerValue), writeAsManager, 4),
  defineStep('assign', fc.tuple(bedId, fc.constantFrom(MARIA_ID, TOM_ID)), ({ phone }, args) =>
    phone.server.hostel.assignBed(...args),
  ),
  defineStep('deleteBed', bedId, ({ phone }, id) => phone.server.hostel.deleteBed(id)),
  defineStep('shiftClock', fc.constantFrom(-3, 3), ({ phone }, hourCount) =>
    phone.shiftClock(hourCount * HOUR_MS),
  ),
  defineStep('suspend', fc.constantFrom(1, 8), ({ phone }, hourCount) =>
    phone.skipTime(hourCount * HOUR_MS),
  ),
  defineStep('endSession', none, async ({ phone }) => {
    phone.server.endSessions();
    await advanceTime();
    await signInIfSignedOut(phone);
  }),
);

function deliverEvent({ phone }: Run, index: number): void {
  const { heldEvents } = phone.server;
  heldEvents.splice(index % heldEvents.length, 1)[0]?.();
}

function writeAsManager({ phone }: Run, [id, value]: [string, BedValue]): void {
  phone.server.writeAsManager(id, value);
}

/** Ends the faults and waits. Events that are still held stay lost, and nobody pulls to refresh. */
async function waitForRecovery(phone: SimulatedPhone): Promise<void> {
  phone.server.clearFaults();
  phone.server.setReachable(true);
  await advanceTime(MINUTE_MS);
  await signInIfSignedOut(phone);
  await advanceTime(MINUTE_MS);
}

function expectAppliedOnceOrReported({ phone, writes }: Run): void {
  const log = phone.server.hostel.log.filter((entry) => entry.authorId === MARIA_ID);
  const receivedKeys = [...new Set(log.map((entry) => entry.idempotencyKey))];
  // The server received only the user's own keys, in the user's order.
  expect(receivedKeys).toEqual(
    writes.map(({ id }) => id).filter((id) => receivedKeys.includes(id)),
  );

  for (const { id, changes } of writes) {
    const appliedBedIds = log
      .filter((entry) => entry.idempotencyKey === id && entry.outcome === 'applied')
      .map((entry) => entry.change.bedId);
    const rejections = phone.getWrites().find((write) => write.id === id)?.rejections ?? [];
    const reportedBedIds = rejections.flatMap((rejection) => rejection.bedIds);
    expect(new Set([...appliedBedIds, ...reportedBedIds])).toEqual(
      new Set(changes.map((change) => change.bedId)),
    );
  }
}

function expectScreenEqualsServer({ phone }: Run): void {
  const serverBeds = phone.server.hostel.getVisibleBeds(MARIA_ID);
  expect(phone.getBeds()).toMatchObject(
    serverBeds.map((bed) => ({ ...bed, isPendingSync: false })),
  );
  expect(phone.getWrites().filter((write) => write.status !== 'rejected')).toEqual([]);
}

it('applies each write once or reports it, and ends with the screen equal to the server', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const run: Run = { phone: await SimulatedPhone.install(), writes: [] };
      try {
        run.phone.server.isHoldingEvents = true;
        for (const nextStep of steps) await nextStep.execute(run);
        await waitForRecovery(run.phone);
        expectAppliedOnceOrReported(run);
        expectScreenEqualsServer(run);
      } finally {
        await run.phone.uninstall();
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 600_000);
