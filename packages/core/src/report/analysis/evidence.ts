import { sum } from 'simple-statistics';
import type { Dose } from './doses';
import { intensityOf, occurrenceOf } from './outcomes';
import { doseTestFor, type DoseTest, type Series } from './regression';
import type { DiaryDay } from './timeline';

/** Where a trigger shows in a diary, and for what share of people. */
const SHOWS_IN = { both: 0.5, intensity: 0.4, occurrence: 0.1 };
/** The share of people who show a bad day by logging more often, rather than by a heavier log. */
const REPEAT_LOGGERS = 0.2;
/** A normal model overrates a yes-or-no outcome whose rarer answer has less than this share. */
const BALANCED_SHARE = 1 / 3;
const SUNDAY = 0;
const SATURDAY = 6;

export interface Evidence {
  bayesFactor: number;
  /** The dose that fits best. */
  dose: Series;
}

/** Weighs a cause, from the ways in which it could have acted. */
export type Scales = (doses: readonly Dose[]) => Evidence;

/** People log differently in each place and at weekends, when the air differs too. */
function habitsOf(days: readonly DiaryDay[]): Series[] {
  const places = [...new Set(days.map(({ place }) => place))];
  return [
    ...places.map((place) => days.map((day) => Number(day.place === place))),
    days.map(({ date }) => Number([SATURDAY, SUNDAY].includes(new Date(date).getUTCDay()))),
  ];
}

function occurrenceTest(days: readonly DiaryDay[], controls: readonly Series[]): DoseTest | null {
  const observations = occurrenceOf(days);
  const logged = days.filter(({ severity }) => severity).length / observations.length;
  return doseTestFor(observations, controls, Math.min(logged, 1 - logged, BALANCED_SHARE) / BALANCED_SHARE);
}

function intensityTest(days: readonly DiaryDay[], controls: readonly Series[]): DoseTest | null {
  const byHeaviest = doseTestFor(intensityOf(days, 'heaviest'), controls);
  const hasRepeats = days.some(({ severity, heaviest }) => (severity ?? 0) > heaviest);
  const bySum = hasRepeats && doseTestFor(intensityOf(days, 'severity'), controls);
  if (!bySum) return byHeaviest;
  return (dose) => (1 - REPEAT_LOGGERS) * (byHeaviest?.(dose) ?? 1) + REPEAT_LOGGERS * bySum(dose);
}

/** A two-part model: whether symptoms came, and how bad they were when they did. */
function diaryTest(days: readonly DiaryDay[], controls: readonly Series[]): DoseTest {
  const occurrence = occurrenceTest(days, controls);
  const intensity = intensityTest(days, controls);
  if (!occurrence || !intensity) return occurrence ?? intensity ?? (() => 1);
  return (dose) => {
    const whether = occurrence(dose);
    const howBad = intensity(dose);
    return SHOWS_IN.both * whether * howBad + SHOWS_IN.intensity * howBad + SHOWS_IN.occurrence * whether;
  };
}

/** How much better a cause explains the diary than the person's habits and the given doses do. */
export function scalesFor(days: readonly DiaryDay[], given: readonly Series[]): Scales {
  const test = diaryTest(days, [...habitsOf(days), ...given]);
  return (doses) => {
    const fits = doses.map(({ byDay, prior }) => prior * test(byDay));
    return { bayesFactor: sum(fits), dose: doses[fits.indexOf(Math.max(...fits))]?.byDay ?? [] };
  };
}
