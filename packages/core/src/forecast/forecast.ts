import type { Band } from '../air/bands';
import type { AirFactor, Allergen, Factor, Levels, Pollutant } from '../air/factors';
import type { FeedPart } from '../air/readings';
import { DAY_MS } from '../time/instants';

export const FORECAST_DAY_COUNT = 5;
/** Counted from when the backend got the data from the feed. */
export const MAX_FEED_AGE_MS = DAY_MS;

export interface ForecastHour {
  /** The start of the UTC hour. */
  at: string;
  /** The place's wall clock at that instant, `HH:mm`. */
  time: string;
  /** Grains/m³ of the highest species. */
  pollen: number | null;
  aqi: number | null;
  pm25: number | null;
  tempC: number | null;
  humidity: number | null;
  /** WMO weather code. */
  weatherCode: number | null;
}

/** One day, cut in the place's own zone. */
export interface DailyForecast {
  locationId: string;
  date: string;
  startsAt: string;
  endsAt: string;
  pollenIndex: Band | null;
  pollutionIndex: Band | null;
  /** The day's peak US AQI. */
  aqi: number | null;
  /** Each allergen's peak. */
  allergenLevels: Levels<Allergen>;
  /** Each pollutant's peak US AQI sub-index. */
  subIndexes: Levels<Pollutant>;
  /** Daily means, in the units of the trigger report. */
  means: Levels<Factor>;
  tempMin: number | null;
  tempMax: number | null;
  /** The WMO code that stands for the daytime. */
  weatherCode: number | null;
  hours: ForecastHour[];
  fetchedAt: string;
}

export interface Forecast {
  locationId: string;
  timezone: string;
  /** Five days, from the place's own today. */
  days: DailyForecast[];
  /** The factors that have a source here. A null for one of these is "No forecast yet", not "Not available here". */
  covered: AirFactor[];
  /** The parts that are down, with nothing cached under 24 hours old. */
  failed: FeedPart[];
  /** When the backend got each part from the feed; null for one that failed. */
  partsFetchedAt: Record<FeedPart, string | null>;
  /** The older of those. */
  fetchedAt: string;
  credit: string;
}
