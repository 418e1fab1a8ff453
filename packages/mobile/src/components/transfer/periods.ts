import { dateToDay, dayToDate, type Day } from '@saybill/shared';

export interface Period {
  from: Day;
  to: Day;
}

const SPANS = {
  this_month: { months: 1, back: 0 },
  last_month: { months: 1, back: 1 },
  this_quarter: { months: 3, back: 0 },
  last_quarter: { months: 3, back: 1 },
  this_year: { months: 12, back: 0 },
  last_year: { months: 12, back: 1 },
};

export type PeriodName = keyof typeof SPANS;
export const PERIOD_NAMES = Object.keys(SPANS) as PeriodName[];

export function namedPeriod(name: PeriodName, today: Day): Period {
  const { months, back } = SPANS[name];
  const date = dayToDate(today);
  const firstMonth = (Math.floor(date.getMonth() / months) - back) * months;
  return {
    from: dateToDay(new Date(date.getFullYear(), firstMonth, 1)),
    // Day 0 of a month is the last day of the month before.
    to: dateToDay(new Date(date.getFullYear(), firstMonth + months, 0)),
  };
}
