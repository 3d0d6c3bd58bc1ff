import { extent } from 'simple-statistics';
import { centredByPlace, meansOf, type LivedDay } from './lived-days';
import type { Suspect } from './suspects';

/** The share of a day's reaction that is left from the day before: almost none, or enough to last three days. */
const CARRY_OVERS = [0.1, 0.4];
/** A dose that varies by less than this share of a full reaction explains nothing. */
const MIN_DOSE_RANGE = 0.3;
const MIN_MEASURED_DAYS = 7;
const COLDS_A_DAY = 5 / 365;
/** A cold fades to half over these days, and ends. */
const COLD_DAYS = 10;
const DAYS_BETWEEN_ONSETS = 3;

/** One way in which a cause could have acted: its strength on each day, where a full reaction is 1. */
export interface Dose {
  byDay: number[];
  /** Its weight before the diary is read. */
  prior: number;
}

function lingering(doses: readonly number[], carryOver: number): number[] {
  let felt = doses[0] ?? 0;
  return doses.map((dose) => (felt = (1 - carryOver) * dose + carryOver * felt));
}

function variesEnough(doses: number[]): boolean {
  const [least, most] = extent(doses);
  return most - least >= MIN_DOSE_RANGE;
}

/** None if the suspect was hardly measured, or never moved between levels that differ to a sufferer. */
export function dosesOf(days: readonly LivedDay[], { factor, curves }: Suspect): Dose[] {
  const means = meansOf(days, factor);
  if (means.filter((mean) => mean !== null).length < MIN_MEASURED_DAYS) return [];
  const prior = 1 / (curves.length * CARRY_OVERS.length);
  return curves
    .map((curve) =>
      centredByPlace(
        days,
        means.map((mean) => (mean === null ? null : curve(mean))),
      ),
    )
    .filter(variesEnough)
    .flatMap((doses) => CARRY_OVERS.map((carryOver) => ({ byDay: lingering(doses, carryOver), prior })));
}

/** A head cold, for each time at which one could have begun. */
export function coldsDuring(days: readonly LivedDay[]): Dose[] {
  const strengthAt = (age: number): number => (age >= 0 && age < COLD_DAYS ? 1 - age / (2 * COLD_DAYS) : 0);
  return Array.from({ length: Math.ceil(days.length / DAYS_BETWEEN_ONSETS) }, (_, index) => {
    const onset = (index - 1) * DAYS_BETWEEN_ONSETS;
    return {
      byDay: days.map((_day, day) => strengthAt(day - onset)),
      prior: COLDS_A_DAY * DAYS_BETWEEN_ONSETS,
    };
  });
}
