import { dateToDay, dayToDate, type Day } from './days.ts';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** An end that is left out is open. */
export function isWithin(day: Day, { from = day, to = day }: Partial<DayRange>): boolean {
  return day >= from && day <= to;
}

interface Periods extends Record<'month' | 'quarter' | 'year', DayRange> {
  /** Oldest first, ending with `month`. */
  twelveMonths: DayRange[];
}

/** The calendar periods that hold this day. */
export function periodsAround(day: Day): Periods {
  const date = dayToDate(day);
  const [year, month] = [date.getFullYear(), date.getMonth()];
  // Date carries months outside 0 to 11 into other years, and day 0 is the last of the month before.
  const months = (first: number, count: number): DayRange => ({
    from: dateToDay(new Date(year, first, 1)),
    to: dateToDay(new Date(year, first + count, 0)),
  });
  return {
    month: months(month, 1),
    quarter: months(month - (month % 3), 3),
    year: months(0, 12),
    twelveMonths: Array.from({ length: 12 }, (_, index) => months(month - 11 + index, 1)),
  };
}
