import { rawTimeZones } from '@vvo/tzdb';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { normalizeSearchText } from '../../domain/searchText';
import { isKnownTimeZone, translateCityName, type Language } from '../../locales';

const MAX_RESULT_COUNT = 30;

export type TimeZoneMatch = {
  timeZone: string;
  /** The other city or the country that matched, when the zone's own city did not. */
  matchedName?: string;
};

/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function getTimeZoneCity(language: Language, timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return translateCityName(language, city);
}

/** Returns "GMT+1", or undefined for a zone that the phone does not know. */
export function formatUtcOffset(timeZone: string, timestamp: number): string | undefined {
  return isKnownTimeZone(timeZone) ? formatInTimeZone(timestamp, timeZone, 'O') : undefined;
}

/** Returns the zones whose name, country or main cities contain `query`, city names first. */
export function searchTimeZones(language: Language, query: string): TimeZoneMatch[] {
  const searchText = normalizeSearchText(query);
  const containsQuery = (text: string) => normalizeSearchText(text).includes(searchText);
  const startsWithQuery = ({ timeZone }: TimeZoneMatch) =>
    normalizeSearchText(getTimeZoneCity(language, timeZone)).startsWith(searchText);

  return rawTimeZones
    .flatMap(({ name: timeZone, countryName, mainCities }): TimeZoneMatch[] => {
      const ownNames = [
        timeZone,
        getTimeZoneCity('en', timeZone),
        getTimeZoneCity(language, timeZone),
      ];
      if (ownNames.some(containsQuery)) return [{ timeZone }];
      const matchedName = [...mainCities, countryName].find(containsQuery);
      return matchedName ? [{ timeZone, matchedName }] : [];
    })
    .sort((first, second) => Number(startsWithQuery(second)) - Number(startsWithQuery(first)))
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ timeZone }) => isKnownTimeZone(timeZone));
}
