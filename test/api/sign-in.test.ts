import { DAY_MS, MINUTE_MS } from '@catkin/core/time/instants';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.stop());

const logIn = (email, code) => api.http.post('/auth/login').send({ email, code });
const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

async function codeFor(email) {
  await api.http.post('/auth/signup').send({ email }).expect(202);
  return api.inbox.mails[0].code;
}

test('a mailed code signs in once', async () => {
  const code = await codeFor('once@example.com');
  const replies = await Promise.all([logIn('once@example.com', code), logIn('once@example.com', code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('addresses ignore case and outer spaces, and codes their spaces', async () => {
  const first = await api.signUp('mia@example.com');
  const code = await codeFor('  Mia@Example.COM ');
  const { body } = await logIn('MIA@example.com\n', ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  expect(body.user.id).toBe(first.user.id);
});

test('only the mail tells whether an address has an account', async () => {
  const { email } = await api.signUp();
  const known = await api.http.post('/auth/code').send({ email });
  const unknown = await api.http.post('/auth/code').send({ email: 'nobody@example.com' });
  expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  expect(api.inbox.codeFor(email)).toMatch(/^\d{6}$/);
  expect(api.inbox.mails[0]).toMatchObject({
    code: undefined,
    text: expect.stringContaining('create an account'),
  });
});

test('a code lives for ten minutes', async () => {
  const [early, late] = [await codeFor('early@example.com'), await codeFor('late@example.com')];
  api.clock.advance(10 * MINUTE_MS - 1);
  expect((await logIn('early@example.com', early)).status).toBe(200);
  api.clock.advance(1);
  expect((await logIn('late@example.com', late)).body.error.code).toBe('wrong_code');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets a %i', async (tries, status) => {
  const email = `tries-${tries}@example.com`;
  const code = await codeFor(email);
  await Promise.all(Array.from({ length: tries }, () => logIn(email, otherThan(code)).expect(401)));
  expect((await logIn(email, code)).status).toBe(status);
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await api.signUp();
  const code = await codeFor('hashed@example.com');
  const stored = [...(await api.sql('table sign_in_codes')), ...(await api.sql('table sessions'))];
  expect(stored.flatMap(Object.values).filter((value) => value === code || value === token)).toEqual([]);
});

test('logging out ends that session alone', async () => {
  const phone = await api.signUp();
  const tablet = await api.signUp(phone.email);
  await phone.http.post('/auth/logout').expect(204);
  expect((await phone.http.get('/config')).status).toBe(401);
  expect((await tablet.http.get('/config')).body).toEqual({ minLogs: 7, minDays: 3, windowDays: 30 });
});

test('a session lasts a year from its last use', async () => {
  const [used, idle] = [await api.signUp(), await api.signUp()];
  api.clock.advance(300 * DAY_MS);
  await used.http.get('/config').expect(200);
  api.clock.advance(66 * DAY_MS);
  expect((await used.http.get('/config')).status).toBe(200);
  expect((await idle.http.get('/config')).status).toBe(401);
});

test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'nobody', '', 7])(
  'the address %j is refused by name',
  async (email) => {
    const { body } = await api.http.post('/auth/signup').send({ email }).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'email' });
  },
);
