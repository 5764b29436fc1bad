import type { Bed, Board } from '../api/types';
import type { Services } from '../services/types';
import { useWriteQueueStore } from '../stores/writeQueueStore';
import { buildAccount, buildAssignment, buildBed, buildBoard } from './builders';
import { seedStores } from './stores';

/** Returns beds of the default room, with ids `bed-<label>`. */
export function buildBeds(bedsByLabel: Record<string, Partial<Bed>>): Bed[] {
  return Object.entries(bedsByLabel).map(([label, overrides]) =>
    buildBed({ id: `bed-${label}`, label, ...overrides }),
  );
}

/** Signs the default housekeeper in, holding Dorm 1 with the pending beds A1 and A2. */
export function seedHousekeeper(board: Partial<Board> = {}, services?: Partial<Services>): void {
  seedStores({
    account: buildAccount({ role: 'housekeeper' }),
    board: buildBoard({
      beds: buildBeds({ A1: {}, A2: {} }),
      assignments: [buildAssignment()],
      ...board,
    }),
    services,
  });
}

export function getQueuedWrites() {
  return useWriteQueueStore.getState().writes;
}
