import { sampleCorrelation } from 'simple-statistics';
import type { Factor } from '../../air/factors';
import type { DayMeans } from '../history';
import type { Diary } from './diary';
import type { Verdict } from './findings';
import { timelineOf, type DiaryDay } from './timeline';

const MIN_IN_STEP_CORRELATION = 0.4;

export interface LivedDay extends DiaryDay {
  /** The air where the person was. */
  air: DayMeans | undefined;
}

export function livedDaysOf(diary: Diary): LivedDay[] {
  const airAt = diary.places.map((days) => new Map(days.map((day) => [day.date, day])));
  return timelineOf(diary).map(({ date, severity, heaviest, place }) => ({
    date,
    severity,
    heaviest,
    place,
    air: airAt[place]?.get(date),
  }));
}

export function meansOf(days: readonly LivedDay[], factor: Factor): (number | null)[] {
  return days.map(({ air }) => air?.[factor] ?? null);
}

/** Each day's value less the mean at its place. An unknown one becomes 0, which speaks for nothing. */
export function centredByPlace(days: readonly LivedDay[], values: readonly (number | null)[]): number[] {
  const totals: number[] = [];
  const counts: number[] = [];
  days.forEach(({ place }, day) => {
    const value = values[day] ?? null;
    totals[place] = (totals[place] ?? 0) + (value ?? 0);
    counts[place] = (counts[place] ?? 0) + Number(value !== null);
  });
  return days.map(({ place }, day) => {
    const value = values[day] ?? null;
    return value === null ? 0 : value - (totals[place] ?? 0) / (counts[place] ?? 1);
  });
}

type Trend = Pick<Verdict, 'factor' | 'direction'>;

/** Whether two things tended to come on the same days, within each place. */
export function moveInStep(days: readonly LivedDay[], a: Trend, b: Trend): boolean {
  const swings = ({ factor }: Trend): number[] => centredByPlace(days, meansOf(days, factor));
  const sign = a.direction === b.direction ? 1 : -1;
  return sign * sampleCorrelation(swings(a), swings(b)) >= MIN_IN_STEP_CORRELATION;
}
