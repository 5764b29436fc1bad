import { tzOffset } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';

import { normalizeSearchText } from '../../domain/searchText';

const MAX_RESULT_COUNT = 30;

/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** An older phone lacks the newest zones, and could not display their times. */
function isKnownToPhone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date()));
}

/** Returns the zones whose name, country or main cities contain `query`, city names first. */
export function searchTimeZones(query: string): string[] {
  const searchText = normalizeSearchText(query);
  const startsWithQuery = (name: string) =>
    normalizeSearchText(getTimeZoneCity(name)).startsWith(searchText);

  return rawTimeZones
    .filter(({ name, countryName, mainCities }) =>
      [name, getTimeZoneCity(name), countryName, ...mainCities].some((text) =>
        normalizeSearchText(text).includes(searchText),
      ),
    )
    .map(({ name }) => name)
    .filter(isKnownToPhone)
    .sort((first, second) => Number(startsWithQuery(second)) - Number(startsWithQuery(first)))
    .slice(0, MAX_RESULT_COUNT);
}
