import type { Band } from '../air/bands';
import { kmApart } from './distance';
import { toCell, type Coordinates } from './grid';

export const MAX_SAVED_PLACES = 10;
export const LOCATION_SOURCES = ['gps', 'search', 'metro'] as const;
/** The one location that moves with the phone. Whoever has it as home follows GPS. */
export const GPS_LOCATION_ID = 'gps';
const NEAR_CITY_KM = 50;

/** Where something happened. */
export interface Place extends Coordinates {
  name: string;
}

export interface Location extends Place {
  id: string;
  country: string | null;
  isMetro: boolean;
  saved: boolean;
  source: (typeof LOCATION_SOURCES)[number];
}

export interface City extends Place {
  id: string;
  country: string;
  /** What else people call it, for search. */
  otherNames?: string[];
}

export interface CityToday extends City {
  /** The end of the city's own day, which the indexes are for; null while there are none. */
  endsAt: string | null;
  pollenIndex: Band | null;
  pollutionIndex: Band | null;
}

export function placeOf(place: Place): Place {
  return { name: place.name, ...toCell(place) };
}

/** The listed city that a position can be named after, if one is close. */
export function cityNear(position: Coordinates, cities: readonly City[]): City | undefined {
  return cities
    .map((city) => ({ city, km: kmApart(city, position) }))
    .filter(({ km }) => km <= NEAR_CITY_KM)
    .sort((a, b) => a.km - b.km)[0]?.city;
}
