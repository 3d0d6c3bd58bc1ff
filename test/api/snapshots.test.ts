import { SNAPSHOT_BATCH_POINTS } from '@catkin/core/api/replies';
import { HOUR_MS, isoAt } from '@catkin/core/time/instants';
import { expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { eventually } from '../support/api-database';
import { apiWithFreshFeed, BERLIN_CELL } from '../support/feed-api';

const api = apiWithFreshFeed();
const environment = async (query) => (await api.get('/environment', query).expect(200)).body;
const batch = async (points) =>
  (await api.caller.http.post('/environment/batch').send({ points }).expect(200)).body.snapshots;
const snapshotAt = async (at) => (await batch([{ ...BERLIN_CELL, at }]))[0];

test('this hour has every field, and null for what has no source', async () => {
  api.feed.air = () => ({ ...NO_POLLEN, aqi: 72 });
  expect(await environment()).toEqual({
    ...{ id: expect.any(String), locationId: '52.5,13.4', ...BERLIN_CELL, pending: [], credit: 'Test feed' },
    ...{ takenAt: '2027-05-11T09:00:00.000Z', fetchedAt: '2027-05-11T09:00:00.000Z' },
    ...{ pm25: 7, pm10: 15, ozone: 60, no2: 20, so2: 2, co: 200, aqi: 72, tempC: 19, humidity: 48 },
    subIndexes: { pm25: 39, pm10: 14, ozone: 28, no2: 10, so2: 1, co: 2 },
    ...{ pollen: NO_POLLEN, mold: null, dander: null },
  });
});

test.each(['2027-05-11T10:10:00+05:30', '2027-05-11T10:10 05:30', '2027-05-11T04:40:00.000Z'])(
  'a log in Delhi at %s gets the whole 04:00 UTC hour',
  async (at) => {
    api.feed.air = (hour) => ({ pm25: new Date(hour).getUTCHours() });
    api.feed.weather = (hour) => ({ tempC: 30 + new Date(hour).getUTCHours() });
    const snapshot = await environment({ lat: 28.6, lon: 77.2, at });
    expect(snapshot).toMatchObject({ takenAt: '2027-05-11T04:00:00.000Z', pm25: 4, tempC: 34, pending: [] });
  },
);

test('a reply kept from one hour is not served as the next', async () => {
  api.clock.set('2027-05-11T09:59:00Z');
  await environment();
  api.clock.set('2027-05-11T10:00:00Z');
  expect((await environment()).takenAt).toBe('2027-05-11T10:00:00.000Z');
});

test('a negative or non-numeric value is null, and the rest still counts', async () => {
  api.feed.air = () => ({ pm25: -1, ozone: '60', grass: NaN, no2: Infinity });
  api.feed.weather = () => ({ tempC: -12.5, humidity: -3 });
  expect(await environment()).toMatchObject({
    ...{ pm25: null, ozone: null, no2: null, humidity: null, pollen: { grass: null, birch: 4 } },
    ...{ pm10: 15, tempC: -12.5, pending: [] },
  });
});

test.each([
  [['air'], { aqi: null, tempC: 19 }],
  [['weather'], { aqi: 39, tempC: null }],
  [['air', 'weather'], { aqi: null, tempC: null, fetchedAt: null }],
])('%j stays pending while it is down, and fills in once it is back', async (pending, meanwhile) => {
  for (const part of pending) api.feed.down[part] = true;
  expect(await snapshotAt('2027-05-11T08:30Z')).toMatchObject({ ...meanwhile, pending });
  api.feed.setDown(false);
  expect(await snapshotAt('2027-05-11T08:30Z')).toMatchObject({ aqi: 39, tempC: 19, pending: [] });
});

test('a recent hour with no value at all is pending, and is asked for again', async () => {
  api.feed.air = (at) => (at === Date.parse('2027-05-08T07:00Z') ? null : {});
  expect(await snapshotAt('2027-05-08T07:15Z')).toMatchObject({ pending: ['air'], tempC: 19 });
  api.feed.air = () => ({});
  expect(await snapshotAt('2027-05-08T07:15Z')).toMatchObject({ pending: [], aqi: 39 });
});

test('an old hour with no value at all is a gap, which nobody waits for', async () => {
  api.feed.air = () => null;
  expect(await snapshotAt('2027-02-01T07:15Z')).toMatchObject({ pending: [], aqi: null, tempC: 19 });
});

test('an hour before the feed’s record is a gap too, and the feed is not asked', async () => {
  expect(await snapshotAt('1970-01-01T00:05Z')).toMatchObject({ pending: [], aqi: null, tempC: null });
  expect(api.feed.calls).toEqual([]);
});

test('an old forecast of an hour is shown while the feed is down, but not given to a log for good', async () => {
  await environment();
  api.feed.setDown(true);
  api.clock.advance(5 * HOUR_MS);
  expect((await environment()).aqi).toBe(39);
  expect(await snapshotAt(isoAt(api.clock.now()))).toMatchObject({ aqi: null, pending: ['air', 'weather'] });
});

test('the snapshot of a log from a fast clock waits for its hour', async () => {
  const at = '2027-05-11T12:20:00Z';
  expect((await snapshotAt(at)).pending).toEqual(['air', 'weather']);
  expect((await api.get('/environment', { at }).expect(400)).body.error.field).toBe('at');
  api.clock.set('2027-05-11T12:00:00Z');
  expect(await snapshotAt(at)).toMatchObject({ pending: [], takenAt: '2027-05-11T12:00:00.000Z' });
});

test('a full batch over three months and two places is answered in order, from a few calls', async () => {
  api.feed.air = (at, { lat }) => ({ pm25: at / HOUR_MS, pm10: lat });
  const hours = Array.from({ length: SNAPSHOT_BATCH_POINTS }, (_, n) => api.clock.now() - n * 11 * HOUR_MS);
  const points = hours.map((hour, n) => ({ lat: n % 2 ? 52.5 : 48.1, lon: 11.6, at: isoAt(hour) }));
  await eventually(() => batch(points)).toMatchObject(
    points.map(({ lat, at }, n) => ({ takenAt: at, pm25: hours[n] / HOUR_MS, pm10: lat, pending: [] })),
  );
  expect(api.feed.calls.length).toBeLessThanOrEqual(20);
});

test('a batch of more places than a minute’s allowance fills in over later tries', async () => {
  const points = Array.from({ length: SNAPSHOT_BATCH_POINTS }, (_, n) => ({ lat: 40 + n / 10, lon: 10 }));
  const waiting = async () => (await batch(points)).filter(({ pending }) => pending.length > 0).length;
  expect(await waiting()).toSatisfy((count) => count > 0 && count < points.length);
  await eventually(() => api.sql('delete from rate_limits').then(waiting)).toBe(0);
});

test('a batch that is one point too long is refused', async () => {
  const points = Array(SNAPSHOT_BATCH_POINTS + 1).fill(BERLIN_CELL);
  const { body } = await api.caller.http.post('/environment/batch').send({ points }).expect(400);
  expect(body.error.field).toBe('points');
});
