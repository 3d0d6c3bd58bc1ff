import type { Band } from '../air/bands';
import type { Factor, Levels, Pollutant } from '../air/factors';
import type { Coordinates } from '../place/grid';

export const REPORT_WINDOWS = [30, 90] as const;
export type ReportWindow = (typeof REPORT_WINDOWS)[number];
/** The longest window, and a day for a phone whose date lags the place's. */
export const HISTORY_DAY_COUNT = 91;

/** A day's means at one place, cut in that place's zone. */
export interface DayMeans extends Levels<Factor> {
  date: string;
}

export interface PastDay extends DayMeans {
  /** The day's indexes, which are what alerts go by. */
  pollenIndex: Band | null;
  pollutionIndex: Band | null;
}

export interface PlaceHistory extends Coordinates {
  /** Oldest first, ending with the place's own today. */
  days: PastDay[];
  /** For each window, every pollutant's mean concentration in each of the 24 UTC hours of the day. */
  hourlyMeans: Record<ReportWindow, Levels<Pollutant>[]>;
  /** The weather feed was down, so temperature and humidity are missing for now. */
  weatherFailed: boolean;
  fetchedAt: string;
  credit: string;
}

/** A new reply, keeping the temperature and humidity of the cached one if its own weather failed. */
export function withCachedWeather(fresh: PlaceHistory, cached: PlaceHistory | undefined): PlaceHistory {
  if (!fresh.weatherFailed) return fresh;
  const days = fresh.days.map((day) => {
    const { tempC = null, humidity = null } = cached?.days.find(({ date }) => date === day.date) ?? {};
    return { ...day, tempC, humidity };
  });
  return { ...fresh, days };
}
