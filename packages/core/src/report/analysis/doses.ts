import { extent } from 'simple-statistics';
import { centredByPlace, meansOf, type LivedDay } from './lived-days';
import type { Suspect } from './suspects';

/** The share of a day's reaction that is left from the day before: almost none, or enough to last three days. */
const CARRY_OVERS = [0.1, 0.4];
/** A dose that varies by less than this share of a full reaction explains nothing. */
const MIN_DOSE_RANGE = 0.3;
const MIN_MEASURED_DAYS = 7;

/** How strongly one kind of sufferer would have reacted on each day, against their usual at that place. */
export interface Dose {
  byDay: number[];
  /** The share of the suspect's sufferers who are of this kind. */
  share: number;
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
  const share = 1 / (curves.length * CARRY_OVERS.length);
  return curves
    .map((curve) =>
      centredByPlace(
        days,
        means.map((mean) => (mean === null ? null : curve(mean))),
      ),
    )
    .filter(variesEnough)
    .flatMap((doses) => CARRY_OVERS.map((carryOver) => ({ byDay: lingering(doses, carryOver), share })));
}
