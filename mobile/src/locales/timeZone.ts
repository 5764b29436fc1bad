import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars } from 'expo-localization';

/** Returns the phone's IANA time zone, or UTC if it reports only an offset such as GMT+01:00. */
export function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone?.includes('/') ? timeZone : 'UTC';
}

/** An older phone lacks the newest zone names, such as Europe/Kyiv. */
export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone));
}
