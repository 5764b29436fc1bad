import { getTimeZoneCity, searchTimeZones } from './timeZones';

test.each([
  ['its own city', 'new york', 'America/New_York'],
  ['another large city', 'barcelona', 'Europe/Madrid'],
  ['its country', 'italy', 'Europe/Rome'],
  ['a name with accents', 'São Paulo', 'America/Sao_Paulo'],
])('a zone is found by %s', (_case, query, expected) => {
  expect(searchTimeZones(query)).toContain(expected);
});

test('a zone whose city starts with the query comes first', () => {
  expect(searchTimeZones('rom')[0]).toBe('Europe/Rome');
});

test('a zone is displayed as its city', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
