const PREFERRED_TIME_ZONE = 'Europe/Rome';
/** It is afternoon here while it is midnight in the preferred zone. */
const FALLBACK_TIME_ZONE = 'America/Los_Angeles';

function isNearMidnight(timeZone: string): boolean {
  const format = new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  const hour = Number(format.format());
  return hour >= 22 || hour < 1;
}

/**
 * Returns the zone of the phones and the hostels, chosen so that no daily reset falls within the
 * run. Playwright's workers inherit the choice through the environment.
 */
export function getTimeZone(): string {
  process.env.E2E_TIME_ZONE ??= isNearMidnight(PREFERRED_TIME_ZONE)
    ? FALLBACK_TIME_ZONE
    : PREFERRED_TIME_ZONE;
  return process.env.E2E_TIME_ZONE;
}
