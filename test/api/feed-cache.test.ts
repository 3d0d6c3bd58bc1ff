import { RATE_LIMITS } from '@catkin/api/services/rate-limits';
import { HOUR_MS, MINUTE_MS } from '@catkin/core/time/instants';
import { expect, onTestFinished, test } from 'vitest';
import { apiWithFreshFeed, BERLIN_CELL } from '../support/feed-api';
import { startTestApi } from '../support/test-api';

const api = apiWithFreshFeed();
const partsAsked = () => api.feed.calls.map(({ part }) => part).sort();

async function forecastAfterRestart() {
  const { databaseUrl, clock, feed, caller } = api;
  const restarted = await startTestApi({ databaseUrl, clock, feed });
  const asking = restarted.http.get('/forecast').query(BERLIN_CELL).auth(caller.token, { type: 'bearer' });
  return Promise.resolve(asking).finally(restarted.stop);
}

test('with the feed down, data keeps its age through restarts, and is not served past 24 hours', async () => {
  const fetchedAt = '2027-05-10T08:00:00.000Z';
  api.clock.set(fetchedAt);
  const { body: fresh } = await api.get('/forecast').expect(200);
  api.feed.setDown(true);

  api.clock.set('2027-05-10T20:00:00Z');
  expect((await api.get('/environment')).body).toMatchObject({ fetchedAt, aqi: 39, pending: [] });
  for (const ask of [() => api.get('/forecast'), forecastAfterRestart, forecastAfterRestart]) {
    expect((await ask()).body).toEqual({ ...fresh, fetchedAt });
  }

  api.clock.set('2027-05-11T07:59:00Z');
  expect((await api.get('/forecast')).body.fetchedAt).toBe(fetchedAt);
  api.clock.set('2027-05-11T08:01:00Z');
  for (const path of ['/forecast', '/environment']) {
    const { body } = await api.get(path).expect(503);
    expect(body.error).toEqual({ code: 'feed_unavailable', message: 'Data unavailable, retry' });
  }
});

test('a cell is fetched once an hour, and a cached reply keeps the time of that fetch', async () => {
  const { fetchedAt } = (await api.get('/forecast')).body;
  api.feed.air = () => ({ aqi: 120 });
  api.clock.advance(59 * MINUTE_MS);
  const nearby = await api.get('/environment', { lat: 52.5321, lon: 13.3777 });
  expect(nearby.body).toMatchObject({ ...BERLIN_CELL, fetchedAt, aqi: 39 });
  expect(partsAsked()).toEqual(['air', 'weather']);

  api.clock.advance(MINUTE_MS);
  expect((await api.get('/environment')).body).toMatchObject({
    fetchedAt: '2027-05-11T10:00:00.000Z',
    aqi: 120,
  });
});

test('many simultaneous askers cause one call for each part', async () => {
  const paths = Array.from({ length: 40 }, (_, index) => (index % 2 ? '/forecast' : '/environment'));
  await Promise.all(paths.map((path) => api.get(path).expect(200)));
  expect(partsAsked()).toEqual(['air', 'weather']);
});

test('an asker who is over their allowance does not spoil the answer for one who asks with them', async () => {
  const { throttle, forecasts } = api.services;
  await throttle.spend('feedLookupsPerUser', 'greedy');
  await api.sql('update rate_limits set points = $1', [RATE_LIMITS.feedLookupsPerUser.points]);
  const answers = await Promise.allSettled(['greedy', 'modest'].map((id) => forecasts.at(BERLIN_CELL, id)));
  expect(answers).toMatchObject([{ reason: { code: 'rate_limited' } }, { value: { failed: [] } }]);
});

test.each([
  ['was down', (feed) => feed.setDown(true)],
  ['had no air', (feed) => (feed.down.air = true)],
  ['answered with nulls', (feed) => (feed.air = () => null)],
  ['had nothing past yesterday', (feed) => (feed.air = (at) => (at < Date.parse('2027-05-11') ? {} : null))],
])('all five days are back as soon as a feed that %s is', async (_, breakFeed) => {
  breakFeed(api.feed);
  expect((await api.get('/forecast')).body.failed).not.toEqual([]);
  api.feed.setDown(false);
  api.feed.air = () => ({});
  const { days, failed } = (await api.get('/forecast')).body;
  expect([failed, days.map(({ pollenIndex }) => pollenIndex)]).toEqual([[], [2, 2, 2, 2, 2]]);
});

test.each([
  ['all its data', () => null],
  ['the coming days', (at) => (at < Date.parse('2027-05-12') ? {} : null)],
])('a feed that has lost %s neither erases what it said before nor makes that look new', async (_, air) => {
  const { body: before } = await api.get('/forecast');
  api.feed.air = air;
  api.clock.advance(2 * HOUR_MS);
  const { body } = await api.get('/forecast');
  expect(body).toMatchObject({ days: before.days, failed: [], partsFetchedAt: { air: before.fetchedAt } });
});

test('a feed that hangs does not hold back what is cached', async () => {
  const { body: before } = await api.get('/forecast');
  api.clock.advance(2 * HOUR_MS);
  const hanging = new Promise((_, reject) => onTestFinished(() => reject(new Error('Timed out'))));
  api.feed.delay = () => hanging;
  expect((await api.get('/forecast')).body).toEqual(before);
});
