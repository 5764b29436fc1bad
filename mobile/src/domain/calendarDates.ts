/** Arithmetic on calendar dates such as `2027-01-10`, which compare correctly as strings. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns the month that is `monthOffset` months from the one that holds `date`. */
export function getMonth(date: string, monthOffset = 0): DateRange {
  const firstDay = addMonths(startOfMonth(parseISO(date)), monthOffset);
  return { startDate: toCalendarDate(firstDay), endDate: toCalendarDate(endOfMonth(firstDay)) };
}

/** Returns the whole weeks, Monday to Sunday, that cover `range`. */
export function getWeeks({ startDate, endDate }: DateRange): string[][] {
  const interval = { start: parseISO(startDate), end: parseISO(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    eachDayOfInterval({ start: monday, end: addDays(monday, 6) }).map(toCalendarDate),
  );
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}
