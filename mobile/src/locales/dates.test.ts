import { createDateFormatters } from './dates';

test('a time is shown in the given time zone', () => {
  const { formatTime } = createDateFormatters('en', 'Asia/Tokyo');
  expect(formatTime('2027-01-10T09:12:00Z')).toBe('18:12');
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a calendar date stays the same day in %s',
  (timeZone) => {
    const { formatDay } = createDateFormatters('en', timeZone);
    expect(formatDay('2027-01-10')).toBe('Sunday 10 January');
  },
);

test.each([
  ['it', 'domenica 10 gennaio'],
  ['es', 'domingo 10 de enero'],
] as const)('a day follows the language %s', (language, expected) => {
  expect(createDateFormatters(language, 'UTC').formatDay('2027-01-10')).toBe(expected);
});

test('an age is counted back from now', () => {
  const { formatAge } = createDateFormatters('en', 'UTC');
  expect(formatAge('2027-01-10T09:00:00Z', Date.parse('2027-01-10T09:05:00Z'))).toBe(
    '5 minutes ago',
  );
});

test('a time ahead of the phone clock reads as just now', () => {
  const { formatAge } = createDateFormatters('en', 'UTC');
  expect(formatAge('2027-01-10T09:05:00Z', Date.parse('2027-01-10T09:00:00Z'))).toBe('just now');
});

test("a time zone that the phone lacks falls back to the phone's own", () => {
  const { formatTime } = createDateFormatters('en', 'Europe/Unknown');

  expect(formatTime(new Date(2027, 0, 10, 9, 12).getTime())).toBe('09:12');
});

test('a timestamp with microseconds and an offset is converted', () => {
  const { formatDateTime } = createDateFormatters('en', 'Asia/Kolkata');

  expect(formatDateTime('2027-01-10T20:12:00.123456+00:00')).toBe('11 Jan, 01:42');
});
