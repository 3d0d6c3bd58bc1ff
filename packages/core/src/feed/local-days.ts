import { aqiBand, rankPollens, type Band } from '../air/bands';
import { FACTORS, levelsOf, POLLENS } from '../air/factors';
import type { Factor, Levels } from '../air/factors';
import { HOUR_MS } from '../time/instants';
import { momentOfWallClock, shiftDate, type Clock } from '../time/local-time';
import type { FeedHour, FeedVariable } from './feed-hour';

/** A day needs this many hours of data to have an index, a peak or a mean. */
const MIN_HOURS_PER_DAY = 18;

export interface LocalDay {
  date: string;
  startsAt: number;
  endsAt: number;
  /** Every UTC hour that starts within the day, known to the feed or not: 23 or 25 when the clocks change. */
  hours: FeedHour[];
}

function midnight(date: string, offsetAt: Clock['offsetAt']): number {
  return Date.parse(momentOfWallClock(date, '00:00', offsetAt).loggedAt);
}

export function cutLocalDay(
  date: string,
  known: ReadonlyMap<number, FeedHour>,
  offsetAt: Clock['offsetAt'],
): LocalDay {
  const startsAt = midnight(date, offsetAt);
  const endsAt = midnight(shiftDate(date, 1), offsetAt);
  const hours: FeedHour[] = [];
  for (let at = Math.ceil(startsAt / HOUR_MS) * HOUR_MS; at < endsAt; at += HOUR_MS) {
    hours.push(known.get(at) ?? { at });
  }
  return { date, startsAt, endsAt, hours };
}

export function valuesIn(hours: readonly FeedHour[], variable: FeedVariable): number[] {
  return hours.map((hour) => hour[variable]).filter((value) => value !== undefined);
}

/** A mean to two decimals, which is finer than any feed measures. */
export function roundedMean(values: readonly number[]): number {
  return Math.round((100 * values.reduce((total, value) => total + value, 0)) / values.length) / 100;
}

/** Sums up a day's values, unless too few of its hours have one. */
export function overDay(
  day: LocalDay,
  variable: FeedVariable,
  sumUp: (values: number[]) => number,
): number | null {
  const values = valuesIn(day.hours, variable);
  return values.length < MIN_HOURS_PER_DAY ? null : sumUp(values);
}

export function peakOver(day: LocalDay, variable: FeedVariable): number | null {
  return overDay(day, variable, (values) => Math.max(...values));
}

/** A day's index is that of its peak hour. */
export function indexesOfDay(day: LocalDay): { pollenIndex: Band | null; pollutionIndex: Band | null } {
  const [leader] = rankPollens(levelsOf(POLLENS, (species) => peakOver(day, species)));
  return { pollenIndex: leader?.band ?? null, pollutionIndex: aqiBand(peakOver(day, 'aqi')) };
}

export function meansOfDay(day: LocalDay): Levels<Factor> {
  return levelsOf(FACTORS, (factor) => overDay(day, factor, roundedMean));
}
