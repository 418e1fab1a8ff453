import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../schemas/fields.ts';

/** A calendar day as `YYYY-MM-DD`. Text compares in order and no time zone can shift it. */
export type Day = string;

const DATE_LOCALES = { en: enGB, fr };

/** Local midnight of that day, as date pickers want it. */
export function dayToDate(day: Day): Date {
  return parseISO(day);
}

export function dateToDay(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

export function plusDays(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** `pattern` is a date-fns one. The default spells the month, which no reader can take for the day. */
export function formatDay(day: Day, language: Language, pattern = 'd MMM yyyy'): string {
  return format(dayToDate(day), pattern, { locale: DATE_LOCALES[language] });
}

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

/** The day it is in that time zone at that instant. */
export function dayIn(timeZone: string, instant: Date): Day {
  const key = timeZone.toLowerCase();
  let formatter = zoneFormatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    zoneFormatters.set(key, formatter);
  }
  return formatter.format(instant).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

export function isTimeZone(name: string): boolean {
  try {
    dayIn(name, new Date(0));
    return true;
  } catch {
    return false;
  }
}
