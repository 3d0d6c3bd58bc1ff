import type { Coordinates } from '../place/grid';
import { isPollen, levelsOf, POLLENS, POLLUTANTS } from './factors';
import type { Factor, Levels, Pollen, Pollutant } from './factors';

/** The two halves of the feed, which fail apart from each other. */
export const FEED_PARTS = ['air', 'weather'] as const;
export type FeedPart = (typeof FEED_PARTS)[number];

/** One hour's air. Pollutants are in µg/m³. */
export interface AirReadings extends Levels<Pollutant> {
  /** The US AQI, as the provider gives it. */
  aqi: number | null;
  /** Each pollutant's US AQI sub-index, as the provider gives it. */
  subIndexes: Levels<Pollutant>;
  /** Grains/m³. */
  pollen: Levels<Pollen>;
  /** Spores/m³. */
  mold: number | null;
  /** A level from 0 to 5. */
  dander: number | null;
}

export interface Readings extends AirReadings {
  tempC: number | null;
  humidity: number | null;
}

/** The environment at one grid cell for one UTC hour. */
export interface EnvSnapshot extends Readings, Coordinates {
  id: string;
  locationId: string;
  /** The start of the hour. */
  takenAt: string;
  /** The parts still to be filled in; their values are null meanwhile. */
  pending: FeedPart[];
  /** The provider's credit line, once any part is filled in. */
  credit: string | null;
}

export const UNKNOWN_AIR: AirReadings = {
  ...levelsOf(POLLUTANTS, () => null),
  aqi: null,
  subIndexes: levelsOf(POLLUTANTS, () => null),
  pollen: levelsOf(POLLENS, () => null),
  mold: null,
  dander: null,
};

export function readingOf(readings: Readings, factor: Factor): number | null {
  return isPollen(factor) ? readings.pollen[factor] : readings[factor];
}
