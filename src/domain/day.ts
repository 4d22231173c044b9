import dayjs, { type Dayjs } from 'dayjs';

/** A calendar day, counted from 1 January 1970. It has no zone, so a stored day never moves. */
export type Day = number;

const DAY_MS = 86_400_000;

/** The device's calendar day at a moment, or the day that a YYYY-MM-DD date names. */
export function dayOf(moment: number | string): Day {
  const local = dayjs(moment);
  return Date.UTC(local.year(), local.month(), local.date()) / DAY_MS;
}

/** A day at a local time of day, in the zone that the device is in now. */
export function localTime(day: Day, hour = 0, minute = 0): Dayjs {
  return dayjs(new Date(1970, 0, day + 1, hour, minute));
}

export function isoDate(day: Day): string {
  return localTime(day).format('YYYY-MM-DD');
}

/** The Monday of a day's week. Day 0 was a Thursday. */
export function mondayOf(day: Day): Day {
  return day - ((day + 3) % 7);
}
