const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a hostel's phones from retrying all at once. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
