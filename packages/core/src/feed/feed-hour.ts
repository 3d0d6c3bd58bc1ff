import { levelsOf, POLLENS, POLLUTANTS } from '../air/factors';
import type { Factor, Pollutant } from '../air/factors';
import type { Readings } from '../air/readings';

export type FeedVariable = Factor | 'aqi' | `${Pollutant}Index` | 'weatherCode';

/** What the feed knows of the UTC hour that starts at `at` (ms). It has no key for what it does not know. */
export type FeedHour = { at: number } & Partial<Record<FeedVariable, number>>;

/** An hour with only its believable values, or null when none is left. */
export function cleanFeedHour(at: number, values: Partial<Record<FeedVariable, unknown>>): FeedHour | null {
  const believable = Object.entries(values).filter(
    ([variable, value]) => Number.isFinite(value) && (variable === 'tempC' || (value as number) >= 0),
  );
  return believable.length > 0 ? { ...Object.fromEntries(believable), at } : null;
}

export function readingsOfHour(hour: Partial<FeedHour>): Readings {
  const read = (variable: FeedVariable): number | null => hour[variable] ?? null;
  return {
    ...levelsOf([...POLLUTANTS, 'aqi', 'mold', 'dander', 'tempC', 'humidity'], read),
    subIndexes: levelsOf(POLLUTANTS, (pollutant) => read(`${pollutant}Index`)),
    pollen: levelsOf(POLLENS, read),
  };
}
