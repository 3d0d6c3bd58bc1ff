import { aqiBand, pollenBand, type Band } from '../air/bands';
import type { DailyForecast, ForecastHour } from './forecast';
import { skyOf } from './sky';

const DAY_STARTS = '06:00';
const DAY_ENDS = '21:00';
/** From this band on, guidance asks sensitive people to take care outdoors. */
export const CAUTION_BAND = 3;

export function isDaytime({ time }: ForecastHour): boolean {
  return time >= DAY_STARTS && time < DAY_ENDS;
}

export function isThundery({ weatherCode }: ForecastHour): boolean {
  return skyOf(weatherCode) === 'thunder';
}

function daytimeFrom(day: DailyForecast, thisHour: string): ForecastHour[] {
  return day.hours.filter((hour) => isDaytime(hour) && hour.at >= thisHour);
}

/** The days that can still be planned: today drops out once its daytime is over. */
export function daysStillAhead(days: readonly DailyForecast[], thisHour: string): DailyForecast[] {
  return days.filter((day) => daytimeFrom(day, thisHour).length > 0);
}

interface Burden<Item> {
  item: Item;
  worst: number;
  total: number;
}

/**
 * Ranks days or hours by their worse band, then by both together. One that lacks an index which another has is
 * left out: unknown is not good.
 */
function lightestFirst<Item>(
  items: readonly Item[],
  bandsOf: (item: Item) => (Band | null)[],
): Burden<Item>[] {
  const rated = items.map((item) => ({ item, bands: bandsOf(item).filter((band) => band !== null) }));
  const mostKnown = Math.max(1, ...rated.map(({ bands }) => bands.length));
  return rated
    .filter(({ bands }) => bands.length === mostKnown)
    .map(({ item, bands }) => ({
      item,
      worst: Math.max(...bands),
      total: bands.reduce<number>((a, b) => a + b, 0),
    }))
    .sort((a, b) => a.worst - b.worst || a.total - b.total);
}

const weighsTheSame = (a: Burden<unknown>, b: Burden<unknown>): boolean =>
  a.worst === b.worst && a.total === b.total;

export interface BestDay {
  day: DailyForecast;
  /** Below the caution band, and so not merely the least bad. */
  isGood: boolean;
  /** No day is any better than another. */
  allAlike: boolean;
  /** Its air is the lightest, but rain, snow or thunder is forecast. */
  isWet: boolean;
}

const isWet = ({ weatherCode }: DailyForecast): boolean =>
  ['rain', 'snow', 'thunder'].includes(skyOf(weatherCode) ?? '');

/** The day with the lightest air, and a dry one if there is a choice. */
export function bestDayOutside(days: readonly DailyForecast[]): BestDay | null {
  const dryFirst = [...days].sort((a, b) => Number(isWet(a)) - Number(isWet(b)));
  const ranked = lightestFirst(dryFirst, (day) => [day.pollenIndex, day.pollutionIndex]);
  const [best] = ranked;
  if (!best || ranked.length < 2) return null;
  return {
    day: best.item,
    isGood: best.worst < CAUTION_BAND,
    isWet: isWet(best.item),
    allAlike: ranked.every((other) => weighsTheSame(other, best) && !isWet(other.item)),
  };
}

export type BestHours = { kind: 'hours'; from: string; to: string } | { kind: 'none' | 'unknown' | 'over' };

/** The longest stretch of the day's lightest daytime hours that are still to come, if they are below the caution band. */
export function bestHoursOutside(day: DailyForecast, thisHour: string): BestHours {
  const ahead = daytimeFrom(day, thisHour);
  if (ahead.length === 0) return { kind: 'over' };
  const ranked = lightestFirst(ahead, (hour) => [pollenBand(hour.pollen), aqiBand(hour.aqi)]);
  if (ranked.length < ahead.length / 2) return { kind: 'unknown' };
  const calm = ranked.filter(({ item }) => !isThundery(item));
  const [best] = calm;
  if (!best || best.worst >= CAUTION_BAND) return { kind: 'none' };

  const lightest = new Set(calm.filter((other) => weighsTheSame(other, best)).map(({ item }) => item));
  let longest = { start: 0, end: 0 };
  let start = 0;
  day.hours.forEach((hour, index) => {
    if (!lightest.has(hour)) start = index + 1;
    else if (index + 1 - start > longest.end - longest.start) longest = { start, end: index + 1 };
  });
  return {
    kind: 'hours',
    from: day.hours[longest.start]?.time ?? DAY_STARTS,
    to: day.hours[longest.end]?.time ?? DAY_ENDS,
  };
}
