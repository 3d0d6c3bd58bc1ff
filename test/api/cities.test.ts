import { METRO_AREAS } from '@catkin/api/services/city-list';
import { zoneAt } from '@catkin/api/services/zones';
import { DAY_MS } from '@catkin/core/time/instants';
import { beforeEach, expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { apiWithFreshFeed } from '../support/feed-api';

const api = apiWithFreshFeed();
beforeEach(() => api.sql('delete from city_indexes'));

const listed = async () => (await api.caller.http.get('/cities').expect(200)).body;
const city = async (wanted) => (await listed()).cities.find(({ id }) => id === wanted);

test('there are over 350 cities, each with an id of its own, a position and a zone', () => {
  expect(METRO_AREAS.length).toBeGreaterThan(350);
  expect(new Set(METRO_AREAS.map(({ id }) => id)).size).toBe(METRO_AREAS.length);
  const isSound = ({ id, name, country, lat, lon }) =>
    [id, name, country].every((text) => text && text === text.trim()) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Number.isFinite(zoneAt({ lat, lon }).offsetAt(api.clock.now()));
  expect(METRO_AREAS.filter((area) => !isSound(area))).toEqual([]);
});

test('the list opens without asking the feed, with null where it has no index', async () => {
  api.feed.setDown(true);
  const { cities, fetchedAt } = await listed();
  expect([cities.length, fetchedAt, api.feed.calls]).toEqual([METRO_AREAS.length, null, []]);
  expect(cities.filter(({ name }) => name === 'Hyderabad')).toMatchObject([
    { country: 'India', pollenIndex: null, pollutionIndex: null },
    { country: 'Pakistan', pollenIndex: null, pollutionIndex: null },
  ]);
});

test('a refresh gives each city the indexes of its own today, which last for 24 hours', async () => {
  api.feed.air = (at, { lon }) => ({
    ...(lon > 45 && NO_POLLEN),
    aqi: at >= Date.parse('2027-05-12T00:00+02:00') ? 160 : 39,
  });
  await api.services.cities.refresh();
  api.feed.setDown(true);
  expect((await listed()).cities.filter(({ pollutionIndex }) => pollutionIndex === null)).toEqual([]);

  api.clock.set('2027-05-12T01:00+09:00');
  expect(await city('tokyo-jp')).toMatchObject({ pollenIndex: null, pollutionIndex: 4 });
  expect(await city('berlin-de')).toMatchObject({ pollenIndex: 2, pollutionIndex: 1 });
  const { fetchedAt } = await listed();
  expect(fetchedAt).toBe('2027-05-11T09:00:00.000Z');

  api.clock.set(fetchedAt);
  api.clock.advance(DAY_MS);
  expect(await city('berlin-de')).toMatchObject({ pollenIndex: null, pollutionIndex: null });
});

test('a refresh soon gives up on a feed that is down, and fails so that it is retried', async () => {
  api.feed.setDown(true);
  await expect(api.services.cities.refresh()).rejects.toMatchObject({ code: 'feed_unavailable' });
  expect(api.feed.calls.length).toBeLessThan(30);
});
