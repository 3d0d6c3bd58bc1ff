import { ALLERGENS, levelsOf, POLLENS, POLLUTANTS } from '../air/factors';
import type { DailyForecast, ForecastHour } from '../forecast/forecast';
import { isDaytime } from '../forecast/outdoors';
import { isoAt } from '../time/instants';
import { localTimeAt, type Clock } from '../time/local-time';
import type { FeedHour } from './feed-hour';
import { indexesOfDay, meansOfDay, overDay, peakOver, type LocalDay } from './local-days';

/** WMO codes above this mean fog or something falling, and rise with its severity. */
const OVERCAST_CODE = 3;

function highest(values: readonly (number | null | undefined)[]): number | null {
  const known = values.filter((value) => typeof value === 'number');
  return known.length > 0 ? Math.max(...known) : null;
}

function forecastHour(hour: FeedHour, offsetAt: Clock['offsetAt']): ForecastHour {
  return {
    at: isoAt(hour.at),
    time: localTimeAt(hour.at, offsetAt(hour.at)),
    pollen: highest(POLLENS.map((species) => hour[species])),
    ...levelsOf(['aqi', 'pm25', 'tempC', 'humidity', 'weatherCode'], (variable) => hour[variable] ?? null),
  };
}

/** The worst daytime weather; on a dry day, the usual amount of cloud. */
function weatherOfDay(hours: readonly ForecastHour[]): number | null {
  const daytime = hours.filter(isDaytime);
  const codes = daytime.flatMap(({ weatherCode }) => weatherCode ?? []).sort((a, b) => a - b);
  const worst = codes.at(-1);
  if (worst === undefined || codes.length < daytime.length / 2) return null;
  return worst > OVERCAST_CODE ? worst : (codes[Math.floor(codes.length / 2)] ?? null);
}

export function summariseDay(
  day: LocalDay,
  offsetAt: Clock['offsetAt'],
  source: Pick<DailyForecast, 'locationId' | 'fetchedAt'>,
): DailyForecast {
  const hours = day.hours.map((hour) => forecastHour(hour, offsetAt));
  return {
    ...source,
    date: day.date,
    startsAt: isoAt(day.startsAt),
    endsAt: isoAt(day.endsAt),
    ...indexesOfDay(day),
    aqi: peakOver(day, 'aqi'),
    allergenLevels: levelsOf(ALLERGENS, (allergen) => peakOver(day, allergen)),
    subIndexes: levelsOf(POLLUTANTS, (pollutant) => peakOver(day, `${pollutant}Index`)),
    means: meansOfDay(day),
    tempMin: overDay(day, 'tempC', (values) => Math.min(...values)),
    tempMax: peakOver(day, 'tempC'),
    weatherCode: weatherOfDay(hours),
    hours,
  };
}
