import { BERLIN, homeIn } from '@catkin/dev/server/sample-records';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FixedFeed } from '../doubles/fixed-feed';
import { MADRID, onDate, signUpResident, storedAlerts } from '../support/api-alerts';
import { eventually } from '../support/api-database';
import { alertSetting, pushChanges } from '../support/api-records';
import { startTestApi } from '../support/test-api';

const VILLAGE = { ...BERLIN, id: 'gps', name: 'Current location', lat: 53.3 };

let api, worker, earlyUser;
beforeAll(async () => {
  const feed = new FixedFeed();
  feed.air = (at, { lat }) => onDate('2027-05-12', lat === MADRID.lat ? { olive: 600 } : { grass: 60 })(at);
  api = await startTestApi({ feed });
  earlyUser = await signUpResident(api);
  await api.sql('select graphile_worker.remove_job(key) from graphile_worker.jobs');
  await api.sql(`insert into rate_limits values ('long spent', 1, 0)`);
  worker = await startTestApi({ feed, databaseUrl: api.databaseUrl, runsJobs: true });
});
afterAll(() => worker.stop().then(api.stop));

test('a server that starts raises everyone’s alerts and clears what has expired', async () => {
  await eventually(() => storedAlerts(api, earlyUser)).toMatchObject([{ band: 3, place: 'Berlin' }]);
  await eventually(() => api.sql(`select from rate_limits where key = 'long spent'`)).toEqual([]);
});

test('a changed setting is decided by a job, on whichever server runs them', async () => {
  const user = await signUpResident(api, BERLIN, [alertSetting('pollen', { threshold: 4 })]);
  await eventually(() => jobsFor(user)).toEqual([]);
  expect(await storedAlerts(api, user)).toEqual([]);
  await pushChanges(user, [alertSetting('pollen', { threshold: 3 })]);
  await eventually(() => storedAlerts(api, user)).toMatchObject([{ band: 3, cause: 'grass' }]);
});

test('a new home is decided by a job', async () => {
  await pushChanges(earlyUser, homeIn(MADRID));
  await eventually(() => storedAlerts(api, earlyUser)).toMatchObject([{ cause: 'olive', place: 'Madrid' }]);
});

test('a job that gets no forecast raises nothing, and tries again by itself', async () => {
  const working = api.feed.air;
  api.feed.air = (at, cell) =>
    cell.lat === VILLAGE.lat && cell.lon === VILLAGE.lon ? null : working(at, cell);
  const user = await signUpResident(api, VILLAGE);
  await eventually(() => jobsFor(user)).toEqual([{ last_error: 'No forecast for 1 of 1 cells.' }]);
  expect(await storedAlerts(api, user)).toEqual([]);
  api.feed.air = working;
  await eventually(() => storedAlerts(api, user)).toHaveLength(1);
});

test('a job gives the cities their indexes', async () => {
  const largest = async () => (await earlyUser.http.get('/cities')).body.cities[0];
  await eventually(largest).toMatchObject({ name: 'Tokyo', pollutionIndex: 1 });
});

test('the recurring jobs are on the schedule', async () => {
  const scheduled = await api.sql(
    'select identifier from graphile_worker._private_known_crontabs order by 1',
  );
  expect(scheduled.map(({ identifier }) => identifier)).toEqual([
    'clear_expired',
    'raise_alerts',
    'refresh_cities',
    'reverify_entitlements',
  ]);
});

function jobsFor({ user }) {
  return api.sql(`select last_error from graphile_worker.jobs where key like '%' || $1`, [user.id]);
}
