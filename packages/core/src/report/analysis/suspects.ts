import type { Factor } from '../../air/factors';
import type { Verdict } from './findings';

/** The share of a full reaction, from 0 to 1, that a daily mean brings on. */
type DoseCurve = (mean: number) => number;

/** Something that could be a trigger. docs/trigger-method.md gives the sources of these figures. */
export interface Suspect extends Pick<Verdict, 'factor' | 'direction'> {
  /** Its odds against there being no trigger, before the diary is read. */
  priorOdds: number;
  /** One for each degree of sensitivity, all equally likely. */
  curves: DoseCurve[];
}

const COMMON = 0.4;
/** For what seldom is the trigger, yet often moves with one. */
const UNCOMMON = 0.04;

/** Hill curves that reach half strength at multiples of a reference level. */
function levelling(multiples: number[], steepness: number): (reference: number) => DoseCurve[] {
  return (reference) =>
    multiples.map(
      (multiple) => (mean) => (mean > 0 ? 1 / (1 + ((multiple * reference) / mean) ** steepness) : 0),
    );
}

/** Logistic curves, which fall if the scale is negative. */
function around(midpoints: number[], scale: number): DoseCurve[] {
  return midpoints.map((midpoint) => (mean) => 1 / (1 + Math.exp((midpoint - mean) / scale)));
}

const allergen = levelling([0.3, 0.7, 1.5, 4], 1.5);
const pollutant = levelling([1, 2, 3, 5], 3);
const ozone = levelling([0.8, 1, 1.25, 1.5], 5);

export const SUSPECTS: readonly Suspect[] = [
  { factor: 'grass', direction: 'high', priorOdds: COMMON, curves: allergen(20) },
  { factor: 'birch', direction: 'high', priorOdds: COMMON, curves: allergen(45) },
  { factor: 'alder', direction: 'high', priorOdds: COMMON, curves: allergen(45) },
  { factor: 'ragweed', direction: 'high', priorOdds: COMMON, curves: allergen(9) },
  { factor: 'mugwort', direction: 'high', priorOdds: COMMON, curves: allergen(9) },
  { factor: 'olive', direction: 'high', priorOdds: COMMON, curves: allergen(162) },
  { factor: 'mold', direction: 'high', priorOdds: COMMON, curves: allergen(2_800) },
  { factor: 'dander', direction: 'high', priorOdds: COMMON, curves: around([1.5, 2.5, 3.5], 0.6) },
  { factor: 'pm25', direction: 'high', priorOdds: COMMON, curves: pollutant(15) },
  { factor: 'pm10', direction: 'high', priorOdds: UNCOMMON, curves: pollutant(45) },
  { factor: 'ozone', direction: 'high', priorOdds: COMMON, curves: ozone(70) },
  { factor: 'no2', direction: 'high', priorOdds: COMMON, curves: pollutant(25) },
  { factor: 'so2', direction: 'high', priorOdds: UNCOMMON, curves: pollutant(40) },
  { factor: 'co', direction: 'high', priorOdds: UNCOMMON, curves: pollutant(4_000) },
  { factor: 'tempC', direction: 'low', priorOdds: UNCOMMON, curves: around([-8, 0, 5, 10], -3) },
  { factor: 'tempC', direction: 'high', priorOdds: UNCOMMON, curves: around([20, 26, 32], 3) },
  { factor: 'humidity', direction: 'low', priorOdds: UNCOMMON, curves: around([30, 45, 60], -8) },
  { factor: 'humidity', direction: 'high', priorOdds: UNCOMMON, curves: around([70, 80, 90], 8) },
];

/** Fine particles are part of PM10, so evidence for either is evidence for particles. */
export function isSameKind(a: Suspect, b: Suspect): boolean {
  const kindOf = ({ factor }: Suspect): Factor => (factor === 'pm10' ? 'pm25' : factor);
  return kindOf(a) === kindOf(b);
}
