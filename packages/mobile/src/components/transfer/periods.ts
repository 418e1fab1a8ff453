import { periodsAround, plusDays, type Day, type DayRange } from '@saybill/shared';

const UNITS = {
  this_month: 'month',
  last_month: 'month',
  this_quarter: 'quarter',
  last_quarter: 'quarter',
  this_year: 'year',
  last_year: 'year',
} as const;

type PeriodName = keyof typeof UNITS;
export const PERIOD_NAMES = Object.keys(UNITS) as PeriodName[];

export function namedPeriod(name: PeriodName, today: Day): DayRange {
  const unit = UNITS[name];
  const current = periodsAround(today)[unit];
  return name.startsWith('this') ? current : periodsAround(plusDays(current.from, -1))[unit];
}
