import { aqiBand, pollenBand, rankPollens, rankPollutants, type Band } from '../air/bands';
import { ALLERGENS, FACTORS, isPollen, isPollutant, isWeather, levelsOf, POLLUTANTS } from '../air/factors';
import type { AirFactor, Pollen, Pollutant } from '../air/factors';
import { FEED_PARTS, type FeedPart } from '../air/readings';
import { isoAt } from '../time/instants';
import { MAX_FEED_AGE_MS } from './forecast';
import type { DailyForecast, Forecast, ForecastHour } from './forecast';

/** A forecast as it stands at one moment, however long ago it was cached. */
export interface Outlook extends Forecast {
  today: DailyForecast;
  thisHour: ForecastHour;
}

/** A day with its air from one source and its weather from another. A missing source leaves nulls. */
function spliceDay(day: DailyForecast, air?: DailyForecast, weather?: DailyForecast): DailyForecast {
  return {
    ...day,
    pollenIndex: air?.pollenIndex ?? null,
    pollutionIndex: air?.pollutionIndex ?? null,
    aqi: air?.aqi ?? null,
    allergenLevels: air?.allergenLevels ?? levelsOf(ALLERGENS, () => null),
    subIndexes: air?.subIndexes ?? levelsOf(POLLUTANTS, () => null),
    ...levelsOf(['tempMin', 'tempMax', 'weatherCode'], (key) => weather?.[key] ?? null),
    means: levelsOf(FACTORS, (factor) => (isWeather(factor) ? weather : air)?.means[factor] ?? null),
    hours: day.hours.map((hour, index) => ({
      ...hour,
      ...levelsOf(['pollen', 'aqi', 'pm25'], (key) => air?.hours[index]?.[key] ?? null),
      ...levelsOf(['tempC', 'humidity', 'weatherCode'], (key) => weather?.hours[index]?.[key] ?? null),
    })),
  };
}

function splice(base: Forecast, sourceOf: (part: FeedPart) => Forecast | undefined): Forecast {
  const [air, weather] = FEED_PARTS.map(sourceOf);
  const partsFetchedAt = {
    air: air?.partsFetchedAt.air ?? null,
    weather: weather?.partsFetchedAt.weather ?? null,
  };
  const dayOf = (source: Forecast | undefined, date: string) => source?.days.find((day) => day.date === date);
  return {
    ...base,
    days: base.days.map((day) => spliceDay(day, dayOf(air, day.date), dayOf(weather, day.date))),
    covered: air?.covered ?? [],
    failed: FEED_PARTS.filter((part) => partsFetchedAt[part] === null),
    partsFetchedAt,
    fetchedAt: FEED_PARTS.flatMap((part) => partsFetchedAt[part] ?? []).sort()[0] ?? base.fetchedAt,
  };
}

/** A new reply, with whatever failed in it taken from the cached one, at its own age. */
export function withCachedParts(fresh: Forecast, cached: Forecast | undefined): Forecast {
  if (fresh.failed.length === 0) return fresh;
  return splice(fresh, (part) => (fresh.failed.includes(part) ? cached : fresh));
}

export function isFeedDataUsable(fetchedAt: string | null, now: number): boolean {
  return fetchedAt !== null && now - Date.parse(fetchedAt) < MAX_FEED_AGE_MS;
}

/** Drops the days that have ended and the parts that are too old. Null when nothing is left to show. */
export function outlookAt(forecast: Forecast, now: number): Outlook | null {
  const usable = FEED_PARTS.filter((part) => isFeedDataUsable(forecast.partsFetchedAt[part], now));
  if (usable.length === 0) return null;
  const current =
    usable.length === FEED_PARTS.length
      ? forecast
      : splice(forecast, (part) => (usable.includes(part) ? forecast : undefined));
  const instant = isoAt(now);
  const days = current.days.filter((day) => day.endsAt > instant);
  const [today] = days;
  // In a half-hour zone, the day's first UTC hour starts after midnight.
  const thisHour = today?.hours.filter((hour) => hour.at <= instant).at(-1) ?? today?.hours[0];
  return today && thisHour ? { ...current, days, today, thisHour } : null;
}

/** Why a value is null: nobody measures it here, the forecast stops short of it, or its source is down. */
export type Absence = 'noSource' | 'noForecast' | 'down';
export type IndexKind = 'pollen' | 'pollution';

export function absenceOf(forecast: Forecast, subject: AirFactor | IndexKind): Absence {
  if (forecast.failed.includes('air')) return 'down';
  const hasSource = forecast.covered.some((factor) => {
    if (subject === 'pollen') return isPollen(factor);
    return subject === 'pollution' ? isPollutant(factor) : factor === subject;
  });
  return hasSource ? 'noForecast' : 'noSource';
}

export function levelOfHour(
  hour: ForecastHour,
  kind: IndexKind,
): { value: number | null; band: Band | null } {
  return kind === 'pollen'
    ? { value: hour.pollen, band: pollenBand(hour.pollen) }
    : { value: hour.aqi, band: aqiBand(hour.aqi) };
}

export interface DayPeak {
  kind: IndexKind;
  /** Null when the provider gives an AQI without its sub-indexes. */
  factor: Pollen | Pollutant | null;
  band: Band;
  time: string;
  /** Where this hour stands: in the peak's band, or below it with the peak still ahead or behind. */
  course: 'now' | 'ahead' | 'behind';
}

/** The worse of a day's pollen and pollution; pollen when they are level. */
export function peakOfDay(day: DailyForecast, thisHour: ForecastHour): DayPeak | null {
  const kind = (day.pollenIndex ?? -1) >= (day.pollutionIndex ?? 0) ? 'pollen' : 'pollution';
  const band = kind === 'pollen' ? day.pollenIndex : day.pollutionIndex;
  if (band === null) return null;
  const [leader] = kind === 'pollen' ? rankPollens(day.allergenLevels) : rankPollutants(day.subIndexes);
  const valueAt = (hour: ForecastHour): number => levelOfHour(hour, kind).value ?? -1;
  const inBand = day.hours
    .filter((hour) => levelOfHour(hour, kind).band === band)
    .sort((a, b) => valueAt(b) - valueAt(a));
  // A second rise that is still to come matters more than a higher one that has passed.
  const coming = inBand.find((hour) => hour.at > thisHour.at);
  const course = levelOfHour(thisHour, kind).band === band ? 'now' : coming ? 'ahead' : 'behind';
  return { kind, factor: leader?.factor ?? null, band, time: (coming ?? inBand[0] ?? thisHour).time, course };
}
