import { countDays, getMonth, getWeeks, shiftDate } from './calendarDates';

test('a shift crosses the end of a year', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('a range counts both ends, also over a clock change', () => {
  expect(countDays({ startDate: '2027-03-01', endDate: '2027-03-31' })).toBe(31);
});

test('the month before 31 March of a leap year ends on 29 February', () => {
  expect(getMonth('2028-03-31', -1)).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('weeks start on Monday and cover the month', () => {
  const days = getWeeks(getMonth('2027-01-10')).flat();
  expect([days[0], days.at(-1)]).toEqual(['2026-12-28', '2027-01-31']);
});
