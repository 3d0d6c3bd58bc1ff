import { DAY_MS } from '@catkin/core/time/instants';
import { beforeAll, expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { apiWithFreshFeed, BERLIN_CELL } from '../support/feed-api';

const api = apiWithFreshFeed();
beforeAll(() => api.services.entitlements.grant(api.caller.user.id, 30));

const history = async () => (await api.get('/history').expect(200)).body;
const valuesOf = ({ days }, factor) => [...new Set(days.map((day) => day[factor]))];

test('a history is 91 daily means, cut at the place’s midnight and ending with its today', async () => {
  api.feed.air = (at) => (at === Date.parse('2027-05-10T00:00+02:00') ? { grass: 258 } : {});
  const { days } = await history();
  expect([days.length, days[0].date]).toEqual([91, '2027-02-10']);
  expect(days.slice(-3)).toMatchObject([
    { date: '2027-05-09', grass: 18, pollenIndex: 2 },
    { date: '2027-05-10', grass: 28, pollenIndex: 4 },
    { date: '2027-05-11', grass: 18, tempC: 19, mold: null },
  ]);
});

test('each window has the pollutants’ means by UTC hour', async () => {
  const lastThirtyDays = Date.parse('2027-04-12T00:00+02:00');
  api.feed.air = (at) => ({ ozone: new Date(at).getUTCHours(), pm25: at >= lastThirtyDays ? 30 : 0 });
  const { hourlyMeans } = await history();
  expect(hourlyMeans[30].map(({ ozone }) => ozone)).toEqual([...Array(24).keys()]);
  expect([hourlyMeans[30][12].pm25, hourlyMeans[90][12].pm25]).toEqual([30, 10]);
});

test('a place with no pollen source has null on every day, never 0', async () => {
  api.feed.air = () => NO_POLLEN;
  const reply = await history();
  expect([valuesOf(reply, 'grass'), valuesOf(reply, 'pollenIndex')]).toEqual([[null], [null]]);
});

test('with weather down the air is served, and the weather follows once it is back', async () => {
  api.feed.down.weather = true;
  const partial = await history();
  expect([partial.weatherFailed, valuesOf(partial, 'tempC'), valuesOf(partial, 'pm25')]).toEqual([
    true,
    [null],
    [7],
  ]);
  api.feed.down.weather = false;
  expect(valuesOf(await history(), 'tempC')).toEqual([19]);
});

test.each([
  ['down', (feed) => (feed.down.air = true)],
  ['answering with nulls', (feed) => (feed.air = () => null)],
])('with the air feed %s, the few cached days do not pass for a history', async (_, breakFeed) => {
  await api.get('/forecast').expect(200);
  breakFeed(api.feed);
  expect((await api.get('/history')).body.error?.code).toBe('feed_unavailable');
  api.feed.setDown(false);
  api.feed.air = () => ({});
  expect(valuesOf(await history(), 'pm25')).toEqual([7]);
});

test('a feed whose record starts a month ago gives null for the days before, hour after hour', async () => {
  api.feed.air = (at) => (at < Date.parse('2027-04-11') ? null : {});
  expect(valuesOf(await history(), 'pm25')).toEqual([null, 7]);
  api.clock.advance(DAY_MS);
  await api.get('/forecast').expect(200);
  expect(valuesOf(await history(), 'pm25')).toEqual([null, 7]);
});

test('days that the feed has stopped revising are not fetched again', async () => {
  await history();
  api.feed.calls.length = 0;
  api.clock.advance(2 * DAY_MS);
  expect((await history()).days.at(-1).date).toBe('2027-05-13');
  expect(api.feed.calls.map(({ span }) => span.first)).toEqual(['2027-05-10', '2027-05-10']);
});

test('an account without the report is refused, also when the reply is cached', async () => {
  await history();
  const { http } = await api.signUp();
  expect((await http.get('/history').query(BERLIN_CELL).expect(403)).body.error.code).toBe('not_entitled');
});
