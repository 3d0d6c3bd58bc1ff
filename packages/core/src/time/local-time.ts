import { DAY_MS, isoAt, MINUTE_MS } from './instants';

/** A device's sense of time. */
export interface Clock {
  now(): number;
  /** Minutes ahead of UTC at an instant: 120 for Berlin in summer. */
  offsetAt(ms: number): number;
}

/** An instant together with the local day that it fell on, kept for good. */
export interface Moment {
  loggedAt: string;
  localDate: string;
  utcOffsetMinutes: number;
}

/** Which day, as `YYYY-MM-DD`, an instant falls on. Every other "which day" derives from this one. */
export function localDateAt(ms: number, utcOffsetMinutes: number): string {
  return isoAt(ms + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
}

/** The wall clock, as `HH:mm`. */
export function localTimeAt(ms: number, utcOffsetMinutes: number): string {
  return isoAt(ms + utcOffsetMinutes * MINUTE_MS).slice(11, 16);
}

export function momentAt(ms: number, utcOffsetMinutes: number): Moment {
  return { loggedAt: isoAt(ms), localDate: localDateAt(ms, utcOffsetMinutes), utcOffsetMinutes };
}

export function momentOn(clock: Clock, ms: number = clock.now()): Moment {
  return momentAt(ms, clock.offsetAt(ms));
}

export function timeOfMoment({ loggedAt, utcOffsetMinutes }: Moment): string {
  return localTimeAt(Date.parse(loggedAt), utcOffsetMinutes);
}

/**
 * The moment when a zone's wall clock reads this date and time. A time that a clock change repeats is its first
 * occurrence, and one that it skips moves forward.
 */
export function momentOfWallClock(date: string, time: string, offsetAt: Clock['offsetAt']): Moment {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const instantWith = (offset: number): number => wall - offset * MINUTE_MS;
  const before = offsetAt(wall - DAY_MS);
  const offset = [before, offsetAt(wall + DAY_MS)].find((each) => offsetAt(instantWith(each)) === each);
  const ms = instantWith(offset ?? before);
  return momentAt(ms, offsetAt(ms));
}

export function shiftDate(date: string, days: number): string {
  return localDateAt(Date.parse(date) + days * DAY_MS, 0);
}

export function daysApart(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The `count` dates that end with `last`, oldest first. */
export function datesEnding(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));
}
