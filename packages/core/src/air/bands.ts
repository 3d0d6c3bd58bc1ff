import { ALLERGENS, POLLENS, POLLUTANTS } from './factors';
import type { Allergen, Levels, Pollen, Pollutant } from './factors';

export type Band = 0 | 1 | 2 | 3 | 4 | 5;

// The lowest whole value of bands 1 to 5 on each scale.
const POLLEN_FLOORS_GRAINS = [1, 11, 51, 201, 501];
const AQI_FLOORS = [0, 51, 101, 151, 201];
/** The US National Allergy Bureau's levels, which stop at "very high". */
const MOLD_FLOORS_SPORES = [1, 6_500, 13_000, 50_000];
const DANDER_FLOORS = [1, 2, 3, 4, 5];

function bandOn(floors: readonly number[], value: number): Band {
  const whole = Math.round(value);
  return floors.filter((floor) => whole >= floor).length as Band;
}

export function pollenBand(grains: number | null): Band | null {
  return grains === null ? null : bandOn(POLLEN_FLOORS_GRAINS, grains);
}

/** The band of a US AQI, or of one pollutant's sub-index. */
export function aqiBand(aqi: number | null): Band | null {
  return aqi === null ? null : bandOn(AQI_FLOORS, aqi);
}

export function allergenBand(allergen: Allergen, level: number | null): Band | null {
  if (level === null) return null;
  if (allergen === 'mold') return bandOn(MOLD_FLOORS_SPORES, level);
  return allergen === 'dander' ? bandOn(DANDER_FLOORS, level) : pollenBand(level);
}

export interface BandedLevel<Key> {
  factor: Key;
  value: number;
  band: Band;
}

function worstFirst<Key extends string>(
  keys: readonly Key[],
  levels: Levels<Key>,
  bandOf: (key: Key, value: number | null) => Band | null,
  tieBreak: (level: BandedLevel<Key>) => number = (level) => level.value,
): BandedLevel<Key>[] {
  return keys
    .flatMap((factor) => {
      const value: number | null = levels[factor];
      const band = bandOf(factor, value);
      return value === null || band === null ? [] : [{ factor, value, band }];
    })
    .sort((a, b) => b.band - a.band || tieBreak(b) - tieBreak(a));
}

/** The species that have a value, highest first. The first one's band is the pollen index. */
export function rankPollens(levels: Levels<Pollen>): BandedLevel<Pollen>[] {
  return worstFirst(POLLENS, levels, (_, grains) => pollenBand(grains));
}

/** Allergens that have a value, by band. Spores and grains do not compare, so pollen leads within a band. */
export function rankAllergens(levels: Levels<Allergen>): BandedLevel<Allergen>[] {
  return worstFirst(ALLERGENS, levels, allergenBand, ({ factor, value }) =>
    factor === 'mold' || factor === 'dander' ? -1 : value,
  );
}

/** Pollutants that have a value, by US AQI sub-index: their concentrations do not compare. */
export function rankPollutants(subIndexes: Levels<Pollutant>): BandedLevel<Pollutant>[] {
  return worstFirst(POLLUTANTS, subIndexes, (_, subIndex) => aqiBand(subIndex));
}

/** The ranked factors, then those that have no value. */
export function rankedFirst<Key>(ranked: readonly BandedLevel<Key>[], all: readonly Key[]): Key[] {
  return [...new Set([...ranked.map(({ factor }) => factor), ...all])];
}
