import { afterEach, beforeEach, expect, test } from 'vitest';
import { eventually } from '../support/api-database';
import {
  callRoute,
  ENDS_SESSION,
  PRIVATE_NOTE,
  ROUTES,
  signUpBusyUser,
  soundInputs,
  startApiWithStore,
} from '../support/api-routes';

let api, user;
beforeEach(async () => {
  api = await startApiWithStore();
  user = await signUpBusyUser(api);
  user.http.set('X-Forwarded-For', '192.0.2.44');
});
afterEach(() => api.stop());

/** Checks every line, and returns them without the fields that hold any digits by chance. */
function expectDiscreet({ logLines }) {
  const entries = logLines.map(JSON.parse).map(({ time, pid, hostname, ...entry }) => entry);
  const codes = api.inbox.mails.map(({ code }) => code);
  const secrets = [
    user.email,
    user.token,
    user.user.id,
    PRIVATE_NOTE,
    ...codes,
    '192.0.2.44',
    '52.5',
    '13.3777',
  ];
  expect(secrets.filter((secret) => JSON.stringify(entries).includes(secret))).toEqual([]);
  return entries;
}

async function callEveryRoute() {
  await api.forgetFeed();
  const inputs = soundInputs(user);
  const replies = {};
  for (const route of ROUTES.filter((each) => !ENDS_SESSION.includes(each))) {
    replies[route] = (await callRoute(user.http, route, inputs[route])).body.error;
  }
  return replies;
}

/** PostgreSQL then quotes the whole row in its error, and the query builder every parameter. */
async function refuseWritesTo(...tables) {
  for (const table of tables) await api.sql(`alter table ${table} add check (false) not valid`);
}

test('a request is logged by its route and status, and by nothing that the caller wrote', async () => {
  await user.http.get(`/${user.email}?lat=52.5`).expect(404);
  await user.http.post('/feedback').type('json').send(`{"text":"${PRIVATE_NOTE}`).expect(400);
  expect(expectDiscreet(api)).toContainEqual({
    ...{ level: 30, msg: 'request', method: 'GET', route: '/forecast', status: 200 },
    ms: expect.any(Number),
  });
});

test('a database error is logged by its code, and neither log nor reply quotes the query', async () => {
  await refuseWritesTo('records', 'feedback', 'sign_in_codes', 'feed_days', 'entitlements');
  const replies = await callEveryRoute();
  for (const route of ['PUT /sync', 'POST /feedback', 'POST /auth/signup']) {
    expect(replies[route]).toEqual({ code: 'internal', message: 'Something went wrong on the server.' });
  }
  expect(JSON.stringify(expectDiscreet(api))).toContain('"code":"23514"');
});

test('errors of the feed and the mailer are logged without what they quote', async () => {
  api.feed.setDown(true);
  api.inbox.send = async ({ to, text }) => {
    throw Object.assign(new Error(`Refused\n    at ${to}\n${text}`), { code: 'EENVELOPE', rejected: [to] });
  };
  expect(await callEveryRoute()).toMatchObject({
    'POST /auth/code': { code: 'mail_unavailable' },
    'GET /forecast': { code: 'feed_unavailable' },
  });
  const entries = expectDiscreet(api);
  expect(entries.map(({ msg }) => msg)).toContain('feed unavailable');
  expect(entries.map(({ err }) => err?.cause?.code)).toContain('EENVELOPE');
});

test('a job that fails is logged by its task, without its query', async () => {
  await api.sql('delete from alerts');
  await refuseWritesTo('alerts');
  const worker = await startApiWithStore({ databaseUrl: api.databaseUrl, runsJobs: true });
  try {
    await eventually(() => worker.logLines.join()).toContain('"task":"raise_user_alerts"');
  } finally {
    await worker.stop();
  }
  expectDiscreet(worker);
});
