export const POLLENS = ['grass', 'birch', 'alder', 'ragweed', 'mugwort', 'olive'] as const;
export const ALLERGENS = [...POLLENS, 'mold', 'dander'] as const;
export const POLLUTANTS = ['pm25', 'pm10', 'ozone', 'no2', 'so2', 'co'] as const;
export const AIR_FACTORS = [...ALLERGENS, ...POLLUTANTS] as const;
/** Everything that can be a trigger. The AQI is derived from the pollutants, so it is not one. */
export const FACTORS = [...AIR_FACTORS, 'tempC', 'humidity'] as const;

export type Pollen = (typeof POLLENS)[number];
export type Allergen = (typeof ALLERGENS)[number];
export type Pollutant = (typeof POLLUTANTS)[number];
export type AirFactor = (typeof AIR_FACTORS)[number];
export type Factor = (typeof FACTORS)[number];

/** A value for each key. Null means that nobody knows it, and is never read as zero. */
export type Levels<Key extends string> = Record<Key, number | null>;

export function levelsOf<Key extends string>(
  keys: readonly Key[],
  read: (key: Key) => number | null,
): Levels<Key> {
  const levels = {} as Levels<Key>;
  for (const key of keys) levels[key] = read(key);
  return levels;
}

export function isPollen(name: string): name is Pollen {
  return (POLLENS as readonly string[]).includes(name);
}

export function isPollutant(name: string): name is Pollutant {
  return (POLLUTANTS as readonly string[]).includes(name);
}

export function isWeather(factor: Factor): factor is Exclude<Factor, AirFactor> {
  return factor === 'tempC' || factor === 'humidity';
}
