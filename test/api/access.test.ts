import { hash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dumpTables } from '../support/api-database';
import { deleted, pullPage, pushStates } from '../support/api-records';
import {
  callRoute,
  OPEN_ROUTES,
  PRIVATE_NOTE,
  ROUTES,
  signUpBusyUser,
  startApiWithStore,
} from '../support/api-routes';

const GUARDED = ROUTES.filter((route) => !OPEN_ROUTES.includes(route));

let api, owner, expired;
beforeAll(async () => {
  api = await startApiWithStore({ webOrigins: ['https://app.example'] });
  [owner, expired] = [await signUpBusyUser(api), await api.signUp()];
  await api.sql('update sessions set expires_at = $1 where user_id = $2', [
    new Date(api.clock.now()),
    expired.user.id,
  ]);
});
afterAll(() => api.stop());

/** The owner's rows. A stranger's own row may quote the owner's id, since the stranger wrote it. */
async function ownersRows(stranger) {
  const rows = Object.values(await dumpTables(api)).flat();
  return rows.filter((row) => row.includes(owner.user.id) && !row.includes(stranger.user.id));
}

test('every route has a well-formed input for these tests to send', () => {
  expect(Object.keys(owner.inputs).sort()).toEqual([...ROUTES].sort());
});

test.each(GUARDED)('%s reads and changes nothing without a live token', async (route) => {
  const before = await dumpTables(api);
  const tokens = [expired.token, `${owner.token}x`, hash('sha256', owner.token), ''];
  const headers = [...tokens.map((token) => `Bearer ${token}`), `Basic ${owner.token}`];
  for (const header of [{}, ...headers.map((Authorization) => ({ Authorization }))]) {
    const { status, body } = await callRoute(api.http, route, owner.inputs[route]).set(header);
    expect([status, body]).toEqual([401, { error: { code: 'unauthorized', message: 'Sign in first.' } }]);
  }
  expect(await dumpTables(api)).toEqual(before);
});

test.each(GUARDED)('%s with another account’s ids reads and changes nothing of theirs', async (route) => {
  const stranger = await api.signUp();
  const before = await ownersRows(stranger);
  const ids = { userId: owner.user.id, email: owner.email };
  const { query, body } = owner.inputs[route];
  const reply = await callRoute(stranger.http, route, {
    query: { ...ids, ...query },
    body: body && { ...ids, ...body },
  });
  expect([200, 201, 204, 403, 409]).toContain(reply.status);
  for (const theirs of [owner.user.id, owner.email, PRIVATE_NOTE, '"notifyAt"', '"status":"active"']) {
    expect(reply.text).not.toContain(theirs);
  }
  expect(await ownersRows(stranger)).toEqual(before);
});

test('deleting records by another account’s ids deletes none of theirs', async () => {
  const { records } = owner.inputs['PUT /sync'].body;
  const removals = records.map((record) => deleted(record, 9e12));
  await pushStates(await api.signUp(), removals);
  expect((await pullPage(owner)).records).toEqual(records);
});

test('an unknown route gets the same JSON as any failure', async () => {
  expect((await owner.http.get('/%E0%A4%A').expect(404)).body.error.code).toBe('not_found');
});

test('no reply may be cached, and only a listed web origin may read one', async () => {
  const headersFor = async (origin) => (await owner.http.get('/sync').set('Origin', origin)).headers;
  expect(await headersFor('https://app.example')).toMatchObject({
    'access-control-allow-origin': 'https://app.example',
    'cache-control': 'no-store',
  });
  expect(await headersFor('https://other.example')).not.toHaveProperty('access-control-allow-origin');
});
