import type { BedState } from '../api/types';

/** In the order in which a tap cycles through them. */
export const BED_STATES = [
  'stayOver',
  'toClean',
  'lateCheckout',
  'earlyCheckin',
] as const satisfies BedState[];

export function getNextState(state: BedState): BedState {
  return BED_STATES[BED_STATES.indexOf(state) + 1] ?? BED_STATES[0];
}
