import { hash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dumpTables } from '../support/api-database';
import { pullPage } from '../support/api-records';
import { signUpBusyUser, startApiWithStore } from '../support/api-routes';

/** A new table belongs here only if it can hold nothing about a person. */
const IMPERSONAL = [
  'drizzle.__drizzle_migrations',
  'graphile_worker._private_job_queues',
  'graphile_worker._private_known_crontabs',
  'graphile_worker._private_tasks',
  'graphile_worker.migrations',
  'public.city_indexes',
  'public.feed_days',
  'public.remote_config',
];

let api;
beforeAll(async () => (api = await startApiWithStore()));
afterAll(() => api.stop());

/** By table, the rows that hold a user's id or address, or a hash of either. */
async function tracesOf({ user, email }) {
  const marks = [user.id, email].flatMap((mark) => [mark, hash('sha256', mark)]);
  const tables = Object.entries(await dumpTables(api))
    .map(([name, rows]) => [name, rows.filter((row) => marks.some((mark) => row.includes(mark)))])
    .filter(([, rows]) => rows.length > 0);
  return Object.fromEntries(tables);
}

test('deleting an account leaves nothing of it in any table, and all of everyone else', async () => {
  const [leaver, stayer] = [await signUpBusyUser(api), await signUpBusyUser(api)];
  const personal = Object.keys(await dumpTables(api)).filter((name) => !IMPERSONAL.includes(name));
  expect(Object.keys(await tracesOf(leaver))).toEqual(personal);
  const kept = await tracesOf(stayer);

  await leaver.http.delete('/me').expect(204);
  expect(await tracesOf(leaver)).toEqual({});
  expect(await tracesOf(stayer)).toEqual(kept);
});

test('a job of theirs that was replaced while it ran, and then failed, goes too', async () => {
  const leaver = await signUpBusyUser(api);
  await api.sql(
    `update graphile_worker._private_jobs set key = null, attempts = max_attempts where key like '%' || $1`,
    [leaver.user.id],
  );
  await leaver.http.delete('/me').expect(204);
  expect(await tracesOf(leaver)).toEqual({});
});

test('every phone is signed out, and the same address then makes a new, empty account', async () => {
  const phone = await signUpBusyUser(api);
  const tablet = await api.signUp(phone.email);
  await phone.http.delete('/me').expect(204);
  await tablet.http.put('/sync').send(phone.inputs['PUT /sync'].body).expect(401);

  const again = await api.signUp(phone.email);
  expect(again.user.id).not.toBe(phone.user.id);
  expect((await pullPage(again)).records).toEqual([]);
});
