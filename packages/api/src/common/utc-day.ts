import { dayIn, type Day } from '@saybill/shared';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Daily caps count in UTC, so that changing the profile's time zone starts no new day. */
export function utcDay(instant: Date): Day {
  return dayIn('UTC', instant);
}

export function msUntilNextUtcDay(instant: Date): number {
  return DAY_MS - (instant.getTime() % DAY_MS);
}
