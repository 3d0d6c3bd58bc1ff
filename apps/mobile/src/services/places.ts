import { isSamePlace } from '@catkin/core/place/distance';
import { toCell, type Coordinates } from '@catkin/core/place/grid';
import { cityNear, GPS_LOCATION_ID, MAX_SAVED_PLACES, placeOf } from '@catkin/core/place/location';
import type { City, Location, Place } from '@catkin/core/place/location';
import { putRecord, type Change } from '@catkin/core/sync/merge';
import { readHousehold } from '../db/household-queries';
import type { Sql } from '../db/local-database';
import { placeText } from '../i18n/places';
import type { AccountContext } from './account-context';
import { citiesQuery } from './remote-data';

/** Where the person is: the last known position if they follow GPS, otherwise home. */
export function whereabouts(home: Location, position: Place | null): Place {
  return placeOf((home.source === 'gps' && position) || home);
}

export async function whereLogsGo({ memory }: AccountContext, sql: Sql): Promise<Place> {
  const { home } = await readHousehold(sql);
  if (!home) throw new Error('There is no home location yet.');
  return whereabouts(home, memory.get('position'));
}

function locationOfCity(city: City, source: Location['source'], saved: boolean): Change {
  return putRecord('location', {
    id: city.id,
    ...placeOf(city),
    country: city.country,
    isMetro: true,
    source,
    saved,
  });
}

function gpsLocation(place: Place): Change {
  return putRecord('location', {
    id: GPS_LOCATION_ID,
    ...place,
    country: null,
    isMetro: false,
    source: 'gps',
    saved: false,
  });
}

const homeAt = (homeLocationId: string): Change => putRecord('home', { id: 'home', homeLocationId });

export function setHomeCity(
  { records }: AccountContext,
  city: City,
  source: 'search' | 'metro',
): Promise<void> {
  return records.edit(async (sql) => {
    const held = (await readHousehold(sql)).locations.find(({ id }) => id === city.id);
    return [locationOfCity(city, source, held?.saved ?? false), homeAt(city.id)];
  });
}

export async function toggleSavedCity({ records }: AccountContext, city: City): Promise<'done' | 'full'> {
  let outcome: 'done' | 'full' = 'full';
  await records.edit(async (sql) => {
    const saved = (await readHousehold(sql)).locations.filter((location) => location.saved);
    const isSaved = saved.some(({ id }) => id === city.id);
    if (!isSaved && saved.length >= MAX_SAVED_PLACES) return [];
    outcome = 'done';
    return [locationOfCity(city, 'metro', !isSaved)];
  });
  return outcome;
}

/** Named from our own city list, since the phone's geocoder would send the position to its vendor. */
async function rememberPosition(context: AccountContext, position: Coordinates): Promise<Place> {
  const list = await context.queries.ensureQueryData(citiesQuery(context)).catch(() => null);
  const city = cityNear(position, list?.cities ?? []);
  const place = { name: city ? placeText.near(city.name) : placeText.currentLocation, ...toCell(position) };
  await context.memory.set('position', place);
  return place;
}

export async function followGps(context: AccountContext): Promise<'following' | 'denied' | 'unavailable'> {
  const position = await context.device.positioning.request();
  if (typeof position === 'string') return position;
  const place = await rememberPosition(context, position);
  await context.records.edit(() => [gpsLocation(place), homeAt(GPS_LOCATION_ID)]);
  return 'following';
}

/** For someone who follows GPS, notes where the phone is, and moves home once that is another place. */
export async function trackPosition(context: AccountContext): Promise<void> {
  const { db, device, records } = context;
  if ((await readHousehold(db)).home?.source !== 'gps') return;
  const position = await device.positioning.peek();
  if (!position) return;
  const place = await rememberPosition(context, position);
  await records.edit(async (sql) => {
    const { home } = await readHousehold(sql);
    if (home?.source !== 'gps') return [];
    // A home that was set before the city list had arrived gets its name now.
    const gainsName = home.name === placeText.currentLocation && place.name !== home.name;
    return gainsName || !isSamePlace(home, place) ? [gpsLocation(place)] : [];
  });
}
