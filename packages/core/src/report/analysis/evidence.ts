import { sum } from 'simple-statistics';
import type { Dose } from './doses';
import type { Series } from './least-squares';
import { intensityOf, occurrenceOf } from './outcomes';
import { regressionOf, type DoseTest, type Regression } from './regression';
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

function occurrenceRegression(days: readonly DiaryDay[], controls: readonly Series[]): Regression {
  const observations = occurrenceOf(days);
  const logged = days.filter(({ severity }) => severity).length / observations.length;
  return regressionOf(observations, controls, Math.min(logged, 1 - logged, BALANCED_SHARE) / BALANCED_SHARE);
}

function intensityRegression(days: readonly DiaryDay[], controls: readonly Series[]): Regression {
  const ofHeaviest = regressionOf(intensityOf(days, 'heaviest'), controls);
  if (days.every(({ severity, heaviest }) => (severity ?? 0) === heaviest)) return ofHeaviest;
  const ofSum = regressionOf(intensityOf(days, 'severity'), controls);
  return (given) => {
    const [byHeaviest, bySum] = [ofHeaviest(given), ofSum(given)];
    if (!bySum) return byHeaviest;
    return (dose) => (1 - REPEAT_LOGGERS) * (byHeaviest?.(dose) ?? 1) + REPEAT_LOGGERS * bySum(dose);
  };
}

/** A two-part model: whether symptoms came, and how bad they were when they did. */
function bothParts(occurrence: DoseTest | null, intensity: DoseTest | null): DoseTest {
  if (!occurrence || !intensity) return occurrence ?? intensity ?? (() => 1);
  return (dose) => {
    const whether = occurrence(dose);
    const howBad = intensity(dose);
    return SHOWS_IN.both * whether * howBad + SHOWS_IN.intensity * howBad + SHOWS_IN.occurrence * whether;
  };
}

/** How much better a cause explains the diary than the person's habits and the given doses do. */
export function scalesFor(days: readonly DiaryDay[]): (given: readonly Series[]) => Scales {
  const habits = habitsOf(days);
  const [occurrence, intensity] = [occurrenceRegression(days, habits), intensityRegression(days, habits)];
  return (given) => {
    const test = bothParts(occurrence(given), intensity(given));
    return (doses) => {
      const fits = doses.map(({ byDay, prior }) => prior * test(byDay));
      return { bayesFactor: sum(fits), dose: doses[fits.indexOf(Math.max(...fits))]?.byDay ?? [] };
    };
  };
}
