import { dateToDay, dayIn, isTimeZone, type Day, type Profile } from '@saybill/shared';

/** The zone may come from another device, under a name that this phone's system doesn't know. */
export function todayFor({ time_zone }: Pick<Profile, 'time_zone'>, now: Date): Day {
  return isTimeZone(time_zone) ? dayIn(time_zone, now) : dateToDay(now);
}
