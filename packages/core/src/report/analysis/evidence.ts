import { sum } from 'simple-statistics';
import type { Dose } from './doses';
import { intensityOf, occurrenceOf } from './outcomes';
import { doseTestFor, type DoseTest, type Series } from './regression';
import type { Suspect } from './suspects';
import type { DiaryDay } from './timeline';

/** Where a trigger shows in a diary, and for what share of people. */
const SHOWS_IN = { both: 0.5, intensity: 0.4, occurrence: 0.1 };
/** The share of people who show a bad day by logging more often, rather than by a heavier log. */
const REPEAT_LOGGERS = 0.2;
const SUNDAY = 0;
const SATURDAY = 6;

export interface Candidate {
  suspect: Suspect;
  doses: Dose[];
}

export interface Evidence {
  suspect: Suspect;
  bayesFactor: number;
  /** The dose that fits best. */
  dose: Series;
}

/** People log differently in each place and at weekends, when the air differs too. */
function habitsOf(days: readonly DiaryDay[]): Series[] {
  const places = [...new Set(days.map(({ place }) => place))];
  return [
    ...places.map((place) => days.map((day) => Number(day.place === place))),
    days.map(({ date }) => Number([SATURDAY, SUNDAY].includes(new Date(date).getUTCDay()))),
  ];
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
  const occurrence = doseTestFor(occurrenceOf(days), controls);
  const intensity = intensityTest(days, controls);
  if (!occurrence || !intensity) return occurrence ?? intensity ?? (() => 1);
  return (dose) => {
    const whether = occurrence(dose);
    const howBad = intensity(dose);
    return SHOWS_IN.both * whether * howBad + SHOWS_IN.intensity * howBad + SHOWS_IN.occurrence * whether;
  };
}

/** How much better each candidate explains the diary than the person's habits and the given doses do. */
export function evidenceFor(
  days: readonly DiaryDay[],
  candidates: readonly Candidate[],
  given: readonly Series[] = [],
): Evidence[] {
  const test = diaryTest(days, [...habitsOf(days), ...given]);
  return candidates.map(({ suspect, doses }) => {
    const fits = doses.map(({ byDay, share }) => share * test(byDay));
    const dose = doses[fits.indexOf(Math.max(...fits))]?.byDay ?? [];
    return { suspect, bayesFactor: sum(fits), dose };
  });
}
