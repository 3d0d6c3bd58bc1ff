import { levelsOf, POLLUTANTS } from '../air/factors';
import type { Levels, Pollutant } from '../air/factors';
import type { PlaceHistory } from '../report/history';
import { DAY_MS, HOUR_MS } from '../time/instants';
import { indexesOfDay, meansOfDay, roundedMean, valuesIn, type LocalDay } from './local-days';

function meansByUtcHour(days: readonly LocalDay[]): Levels<Pollutant>[] {
  const hours = days.flatMap((day) => day.hours);
  return Array.from({ length: DAY_MS / HOUR_MS }, (_, hourOfDay) => {
    const alike = hours.filter(({ at }) => at % DAY_MS === hourOfDay * HOUR_MS);
    return levelsOf(POLLUTANTS, (pollutant) => {
      const values = valuesIn(alike, pollutant);
      return values.length > 0 ? roundedMean(values) : null;
    });
  });
}

export function summarisePast(days: readonly LocalDay[]): Pick<PlaceHistory, 'days' | 'hourlyMeans'> {
  return {
    days: days.map((day) => ({ date: day.date, ...meansOfDay(day), ...indexesOfDay(day) })),
    hourlyMeans: { 30: meansByUtcHour(days.slice(-30)), 90: meansByUtcHour(days.slice(-90)) },
  };
}
