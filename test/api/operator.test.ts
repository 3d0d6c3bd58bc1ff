import { DAY_MS } from '@catkin/core/time/instants';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newLog, pushStates } from '../support/api-records';
import { runScript } from '../support/npm-script';
import { startTestApi, testClock } from '../support/test-api';

let api, user;
beforeAll(async () => {
  api = await startTestApi({ clock: testClock(new Date().toISOString()) });
  user = await api.signUp('mia@example.com');
});
afterAll(() => api.stop());

const operator = (...args) => runScript(['operator', '--', ...args], { DATABASE_URL: api.databaseUrl }).ended;

async function rowsFrom(...args) {
  const { status, stdout, stderr } = await operator(...args);
  expect([status, stderr]).toEqual([0, '']);
  expect(stdout.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
  return stdout.trim().split('\n').map(JSON.parse);
}

test('feedback lists the latest first, one a line, with nothing that could steer a terminal', async () => {
  const hostile = 'Two\nlines \u001b[2J \u009b2J \u202e 🌾';
  for (const text of ['Oldest', 'Older', hostile]) {
    api.clock.advance(1);
    await user.http.post('/feedback').send({ text, category: 'idea' }).expect(201);
  }
  expect(await rowsFrom('feedback', '--count', '2')).toMatchObject([
    { from: user.email, category: 'idea', text: hostile },
    { text: 'Older' },
  ]);
});

test('grant opens the report for an address however it is typed', async () => {
  const [granted] = await rowsFrom('grant', '--email', ' Mia@Example.com', '--days', '10');
  expect((Date.parse(granted.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(10);
  expect((await user.http.get('/entitlement')).body).toEqual({ ...granted, status: 'active' });
});

test('config shows the rule without storing it, and changes it for a running server', async () => {
  expect(await rowsFrom('config')).toEqual([{ minLogs: 7, minDays: 3, windowDays: 30 }]);
  expect(await api.sql(`select from remote_config where key = 'eligibility'`)).toEqual([]);
  await rowsFrom('config', '--minLogs', '10');
  expect((await user.http.get('/config')).body).toEqual({ minLogs: 10, minDays: 3, windowDays: 30 });
});

test('restored makes a phone upload everything again', async () => {
  const { cursor } = await pushStates(user, [newLog()]);
  expect(await rowsFrom('restored')).toEqual([{ accounts: 1 }]);
  expect((await user.http.get('/sync').query({ cursor })).body.error.code).toBe('cursor_ahead');
});

test.each([
  ['constructor', 'Usage'],
  ['grant --email nobody@example.com', 'No account has the address'],
  ['grant --email mia@example.com --days 1.5', 'days must be an integer'],
  ['config --minDays 31', 'minDays cannot be more than windowDays'],
])('"%s" fails with "%s"', async (command, message) => {
  expect(await operator(...command.split(' '))).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
