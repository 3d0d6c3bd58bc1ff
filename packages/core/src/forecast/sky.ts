export type Sky = 'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'rain' | 'snow' | 'thunder';

/** The first WMO weather code of each run, highest first. */
const SKY_FROM_CODE: readonly [number, Sky][] = [
  [95, 'thunder'],
  [85, 'snow'],
  [80, 'rain'],
  [71, 'snow'],
  [51, 'rain'],
  [45, 'fog'],
  [3, 'cloudy'],
  [2, 'partlyCloudy'],
  [0, 'clear'],
];

export function skyOf(weatherCode: number | null): Sky | null {
  return weatherCode === null ? null : (SKY_FROM_CODE.find(([from]) => weatherCode >= from)?.[1] ?? null);
}
