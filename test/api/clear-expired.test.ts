import { clearExpired } from '@catkin/api/jobs/clear-expired';
import { DAY_MS, MINUTE_MS } from '@catkin/core/time/instants';
import { expect, onTestFinished, test } from 'vitest';
import { dumpTables } from '../support/api-database';
import { signUpBusyUser, startApiWithStore } from '../support/api-routes';

test('each kind of row is cleared once it has expired, and what users keep never is', async () => {
  const api = await startApiWithStore();
  onTestFinished(api.stop);
  const start = api.clock.now();
  await signUpBusyUser(api);
  await api.sql('update rate_limits set expire = $1', [start + 15 * MINUTE_MS]);
  await api.sql(`insert into city_indexes values ('berlin-de', '2027-05-11', $1, $2, 1, 1, $1)`, [
    new Date(start),
    new Date(start + DAY_MS),
  ]);

  async function tablesThatShrinkAt(age) {
    const before = await dumpTables(api);
    await clearExpired(api.services.db, start + age);
    const after = await dumpTables(api);
    return Object.keys(before).filter((name) => after[name].length < before[name].length);
  }

  expect(await tablesThatShrinkAt(9 * MINUTE_MS)).toEqual([]);
  expect(await tablesThatShrinkAt(11 * MINUTE_MS)).toEqual(['public.sign_in_codes']);
  expect(await tablesThatShrinkAt(16 * MINUTE_MS)).toEqual(['public.rate_limits']);
  expect(await tablesThatShrinkAt(14 * DAY_MS)).toEqual(['public.city_indexes']);
  expect(await tablesThatShrinkAt(90 * DAY_MS)).toEqual(['public.alerts']);
  expect(await tablesThatShrinkAt(364 * DAY_MS)).toEqual(['public.feed_days']);
  expect(await tablesThatShrinkAt(366 * DAY_MS)).toEqual(['public.sessions']);
  expect(await tablesThatShrinkAt(9000 * DAY_MS)).toEqual([]);

  await api.sql('select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))');
  expect(await tablesThatShrinkAt(0)).toEqual(['graphile_worker._private_jobs']);
});
