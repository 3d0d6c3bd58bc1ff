import { getDistance } from 'geolib';
import type { Coordinates } from './grid';

const SAME_PLACE_KM = 25;

export function kmApart(a: Coordinates, b: Coordinates): number {
  return getDistance({ latitude: a.lat, longitude: a.lon }, { latitude: b.lat, longitude: b.lon }) / 1000;
}

export function isSamePlace(a: Coordinates, b: Coordinates): boolean {
  return (a.lat === b.lat && a.lon === b.lon) || kmApart(a, b) <= SAME_PLACE_KM;
}
