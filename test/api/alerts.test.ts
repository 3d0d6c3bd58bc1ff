import { HOUR_MS } from '@catkin/core/time/instants';
import { BERLIN, homeIn } from '@catkin/dev/server/sample-records';
import { beforeEach, expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { MADRID, onDate, signUpResident, storedAlerts } from '../support/api-alerts';
import { holdLocks, untilBlocked } from '../support/api-database';
import { alertSetting, pushChanges } from '../support/api-records';
import { apiWithFreshFeed } from '../support/feed-api';
import { startTestApi } from '../support/test-api';

const [TODAY, TOMORROW] = ['2027-05-11', '2027-05-12'];

const api = apiWithFreshFeed();
let user;
beforeEach(async () => {
  await api.sql('delete from users');
  user = await signUpResident(api);
});

/** The user's alerts after the next hourly run, with this forecast. */
async function afterRunWith(air) {
  api.feed.air = air;
  api.clock.advance(HOUR_MS);
  await api.services.alerts.raiseAll();
  return storedAlerts(api, user);
}

test('an alert names its place and cause, falls due at 07:00 there, and carries advice', async () => {
  api.feed.air = onDate(TOMORROW, { birch: 320, grass: 90 });
  expect((await user.http.get('/alerts')).body.alerts).toEqual([
    {
      ...{ id: `${TOMORROW}_pollen`, type: 'pollen', date: TOMORROW, band: 4, cause: 'birch', value: 320 },
      ...{ notifyAt: '2027-05-12T05:00:00.000Z', endsAt: '2027-05-12T22:00:00.000Z' },
      ...{ placeName: 'Berlin', forecastAt: '2027-05-11T09:00:00.000Z' },
      advice: expect.objectContaining({ trigger: 'treePollen' }),
    },
  ]);
});

test('hourly runs on two servers, a restart and a rising band make one alert that day', async () => {
  const { databaseUrl, clock, feed } = api;
  for (const [grass, band] of [
    [300, 4],
    [900, 5],
  ]) {
    const second = await startTestApi({ databaseUrl, clock, feed });
    feed.air = onDate(TODAY, { grass });
    for (let hour = 0; hour < 3; hour += 1) {
      clock.advance(HOUR_MS);
      await Promise.all([api, second].map(({ services }) => services.alerts.raiseAll()));
    }
    await second.stop();
    expect(await storedAlerts(api, user)).toMatchObject([{ date: TODAY, type: 'pollen', band }]);
  }
});

test('an AQI of 100 raises nothing, and 101 a pollution and an air-quality alert', async () => {
  expect(await afterRunWith(onDate(TOMORROW, { aqi: 100, pm25Index: 100 }))).toEqual([]);
  expect(await afterRunWith(onDate(TOMORROW, { aqi: 101, pm25Index: 101 }))).toMatchObject([
    { type: 'aqi', band: 3, cause: null },
    { type: 'pollution', band: 3, cause: 'pm25' },
  ]);
});

test('a coming day’s alert is revised, then withdrawn, as the forecast changes', async () => {
  expect(await afterRunWith(onDate(TOMORROW, { grass: 300 }))).toMatchObject([{ band: 4, cause: 'grass' }]);
  expect(await afterRunWith(onDate(TOMORROW, { birch: 60 }))).toMatchObject([{ band: 3, cause: 'birch' }]);
  expect(await afterRunWith(onDate(TOMORROW, { birch: 50 }))).toEqual([]);
});

test('an alert that a later forecast confirms says when that forecast came', async () => {
  await afterRunWith(onDate(TOMORROW, { grass: 300 }));
  api.clock.set('2027-05-11T18:00:00Z');
  expect((await user.http.get('/alerts')).body.alerts).toMatchObject([
    { forecastAt: '2027-05-11T18:00:00.000Z' },
  ]);
});

test('an alert whose hour has come stays in the list when the air clears', async () => {
  await afterRunWith(onDate(TODAY, { grass: 300 }));
  expect(await afterRunWith(() => ({}))).toMatchObject([{ date: TODAY, band: 4 }]);
});

test('null raises no alert, even at the lowest threshold, and withdraws none', async () => {
  await pushChanges(user, [alertSetting('pollen', { threshold: 1 })]);
  expect(await afterRunWith(() => NO_POLLEN)).toEqual([]);
  expect(await afterRunWith(() => ({}))).toHaveLength(5);
  expect(await afterRunWith(() => NO_POLLEN)).toHaveLength(5);
});

test('a feed that is down decides nothing, not even from its cache, and the list still opens', async () => {
  await afterRunWith(onDate(TOMORROW, { grass: 300 }));
  const newcomer = await signUpResident(api);
  api.feed.down.air = true;
  await expect(afterRunWith(() => ({}))).rejects.toMatchObject({ code: 'feed_unavailable' });
  expect((await newcomer.http.get('/alerts')).body.alerts).toEqual([]);
  expect((await user.http.get('/alerts')).body.alerts).toMatchObject([{ band: 4 }]);
});

test('neither the weather nor another cell being down holds an alert back', async () => {
  await signUpResident(api, MADRID);
  api.feed.down.weather = true;
  const air = (at, { lat }) => (lat === MADRID.lat ? null : onDate(TODAY, { grass: 300 })(at));
  await expect(afterRunWith(air)).rejects.toThrow('1 of 2 cells');
  expect(await storedAlerts(api, user)).toHaveLength(1);
});

test('a run waits for a feed that is slower than a person would wait for', async () => {
  await afterRunWith(() => ({}));
  api.feed.delay = () => new Promise((resolve) => setTimeout(resolve, 3200));
  expect(await afterRunWith(onDate(TOMORROW, { grass: 300 }))).toHaveLength(1);
});

test('one forecast serves everyone in a cell, each by their own settings', async () => {
  const others = [
    await signUpResident(api, BERLIN, [alertSetting('pollen', { threshold: 4 })]),
    await signUpResident(api, BERLIN, [alertSetting('pollen', { threshold: 5 })]),
    await signUpResident(api, BERLIN, [alertSetting('pollen', { enabled: false })]),
  ];
  expect(await afterRunWith(onDate(TOMORROW, { grass: 300 }))).toHaveLength(1);
  const raised = await Promise.all(others.map((other) => storedAlerts(api, other)));
  expect(raised.map(({ length }) => length)).toEqual([1, 0, 0]);
  expect(api.feed.calls).toMatchObject([{ part: 'air' }]);
});

test.each([
  ['turning it off', [alertSetting('pollen', { enabled: false })]],
  ['a higher threshold', [alertSetting('pollen', { threshold: 5 })]],
  ['a new home', homeIn(MADRID)],
])('%s withdraws a coming alert at once, without the feed', async (_, changes) => {
  expect(await afterRunWith(onDate(TOMORROW, { grass: 300 }))).toHaveLength(1);
  await pushChanges(user, changes);
  expect(await storedAlerts(api, user)).toEqual([]);
});

test.each([
  ['deletes their account', (leaver) => leaver.http.delete('/me').expect(204)],
  ['turns the alert off', (leaver) => pushChanges(leaver, [alertSetting('pollen', { enabled: false })])],
])('someone who %s during a run gets none, and their neighbour gets theirs', async (_, leave) => {
  const leaver = await signUpResident(api);
  // Both end by changing the job queue, so this stalls them just short of their commit.
  const release = await holdLocks(api, 'lock table graphile_worker.jobs');
  const leaving = Promise.resolve(leave(leaver));
  await untilBlocked(api);
  const run = afterRunWith(onDate(TOMORROW, { grass: 300 }));
  await untilBlocked(api, 2).finally(release);
  await leaving;
  expect(await run).toHaveLength(1);
  expect(await storedAlerts(api, leaver)).toEqual([]);
});
