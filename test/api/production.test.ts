import { blankSnapshot, fillSnapshot } from '@catkin/core/diary/snapshot';
import { putRecord } from '@catkin/core/sync/merge';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../support/api-database';
import { newLog, pullPage, pushStates, stateOf } from '../support/api-records';
import { runScript } from '../support/npm-script';
import { startProductionServer } from '../support/production-server';
import { scratchDatabase } from '../support/test-api';

async function started(env) {
  const server = await startProductionServer({ env });
  onTestFinished(server.stop);
  return server;
}

test('it refuses to start without its settings, naming each', async () => {
  const { status, stderr } = await runScript(['start'], { MAIL_FROM: ' ' }).ended;
  expect(status).toBe(1);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'ENVIRONMENT_URL']) {
    expect(stderr).toContain(`${name} is not set`);
  }
});

test('it names each setting that is wrong, and quotes no password', async () => {
  const env = {
    DATABASE_URL: 'mysql://catkin:hunter2@127.0.0.1/catkin',
    SMTP_URL: 'smtp://catkin:hunter2@127.0.0.1:port',
    ENVIRONMENT_URL: 'http://',
    WEB_ORIGINS: 'app.example',
    ...{ PORT: '70000', PROXY_HOPS: 'one', RUN_JOBS: 'maybe', LOG_LEVEL: 'loud' },
  };
  const { status, stderr } = await runScript(['start'], env).ended;
  expect([status, Object.keys(env).filter((name) => !stderr.includes(name))]).toEqual([1, []]);
  expect(stderr).not.toContain('hunter2');
});

test('someone signs up by real mail, syncs a log and gets its snapshot from the feed server', async () => {
  const server = await started({ RUN_JOBS: 'false', WEB_ORIGINS: 'https://a.example, https://B.example/' });
  const user = await server.signUp('mia@example.com');
  expect(server.inbox.mails).toMatchObject([{ from: 'codes@catkin.example', to: 'mia@example.com' }]);

  const log = newLog({ at: new Date().toISOString() });
  const { envSnapshotId, place, loggedAt } = log.data;
  const { body, headers } = await user.http
    .post('/environment/batch')
    .set('Origin', 'https://b.example')
    .send({ points: [{ ...place, at: loggedAt }] });
  expect(headers['access-control-allow-origin']).toBe('https://b.example');
  const snapshot = fillSnapshot(blankSnapshot(envSnapshotId, place, loggedAt), body.snapshots[0]);
  await pushStates(user, [log, stateOf(putRecord('snapshot', snapshot))]);

  const credit = expect.stringContaining('Open-Meteo');
  expect((await pullPage(user)).records).toMatchObject([
    log,
    { data: { aqi: 39, pollen: { grass: 18 }, tempC: 19, mold: null, pending: [], credit } },
  ]);
});

test('two servers start at once on one empty database, and share its sessions', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const [first, second] = await Promise.all([started({ DATABASE_URL: url }), started({ DATABASE_URL: url })]);
  const user = await first.signUp();
  const askSecond = () => second.http.get('/config').auth(user.token, { type: 'bearer' });
  expect((await askSecond()).status).toBe(200);
  await user.http.post('/auth/logout').expect(204);
  expect((await askSecond()).status).toBe(401);
});

test.each([
  ['Ctrl-C', ({ signalGroup }) => signalGroup('SIGINT')],
  ['SIGTERM to npm alone', ({ npm }) => npm.kill('SIGTERM')],
])('on %s it takes no new request, finishes the one under way, and stops', async (_, signal) => {
  const server = await started();
  const { http } = await server.signUp();
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  server.feed.delay = () => held;
  const underWay = Promise.resolve(http.get('/forecast?lat=-77.7&lon=0'));
  await eventually(() => server.feed.requests.join()).toContain('latitude=-77.7');

  signal(server.script);
  await eventually(() => server.http.get('/health').then(() => 'answered', String)).toContain('ECONNREFUSED');
  answer();
  expect((await underWay).body).toMatchObject({ failed: [] });
  expect(await server.script.ended).toMatchObject({
    stdout: expect.stringContaining('"stopped"'),
    stderr: '',
  });
});
