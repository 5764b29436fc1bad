import { formatUtcOffset, getTimeZoneCity, searchTimeZones } from './timeZones';

test.each([
  ['its own city', 'new york', 'America/New_York'],
  ['another large city', 'barcelona', 'Europe/Madrid'],
  ['its country', 'italy', 'Europe/Rome'],
  ['a name with accents', 'São Paulo', 'America/Sao_Paulo'],
])('a zone is found by %s', (_case, query, expected) => {
  expect(searchTimeZones('en', query).map(({ timeZone }) => timeZone)).toContain(expected);
});

test('a zone whose city starts with the query comes first', () => {
  expect(searchTimeZones('en', 'rom')[0]?.timeZone).toBe('Europe/Rome');
});

test('a zone is found by the translated name of its city', () => {
  expect(searchTimeZones('it', 'londra')).toEqual([{ timeZone: 'Europe/London' }]);
});

test('a zone that is found by another city names that city', () => {
  expect(searchTimeZones('en', 'milan')).toEqual([
    { timeZone: 'Europe/Rome', matchedName: 'Milan' },
  ]);
});

test('the city of a zone is translated', () => {
  expect(getTimeZoneCity('es', 'Europe/Lisbon')).toBe('Lisboa');
});

test.each([
  ['America/Los_Angeles', 'GMT-8'],
  ['Asia/Kolkata', 'GMT+5:30'],
])('the offset of %s in January is %s', (timeZone, expected) => {
  expect(formatUtcOffset(timeZone, Date.parse('2027-01-10T12:00:00Z'))).toBe(expected);
});

test('a zone is displayed as its city', () => {
  expect(getTimeZoneCity('en', 'America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
