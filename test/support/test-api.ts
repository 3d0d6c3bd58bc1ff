import { randomUUID } from 'node:crypto';
import { openLog } from '@catkin/api/logging';
import { launchServer } from '@catkin/api/server';
import { Inbox } from '@catkin/dev/server/inbox';
import { dropDatabase, ensureDatabase } from '@catkin/dev/server/postgres';
import supertest from 'supertest';
import { FixedFeed } from '../doubles/fixed-feed';

/** A clock that stands still until a test moves it. */
export function testClock(start = '2027-05-11T09:00:00Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    set: (instant) => (time = Date.parse(instant)),
    advance: (ms) => (time += ms),
  };
}

export async function scratchDatabase() {
  const name = `catkin_test_${randomUUID().slice(0, 8)}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

export function clientsOf(url, inbox) {
  return {
    /** Calls without a token. */
    http: supertest(url),
    /** Signs up by mailed code, from a client of its own. The result's `http` carries the token. */
    async signUp(email = `${randomUUID()}@example.com`) {
      const client = supertest.agent(url).set('X-Forwarded-For', randomUUID());
      await client.post('/auth/signup').send({ email }).expect(202);
      const { body } = await client
        .post('/auth/login')
        .send({ email, code: inbox.codeFor(email) })
        .expect(200);
      return { ...body, email, http: client.auth(body.token, { type: 'bearer' }) };
    },
  };
}

/**
 * The real server on loopback, with an inbox, fixed feed records and a clock that the test holds. It has a database
 * of its own unless `databaseUrl` is given. Any other option goes to the server.
 */
export async function startTestApi({ clock = testClock(), feed = new FixedFeed(), ...options } = {}) {
  const database = options.databaseUrl ? { url: options.databaseUrl } : await scratchDatabase();
  const inbox = new Inbox();
  const logLines = [];
  const server = await launchServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    proxyHops: 1,
    webOrigins: [],
    runsJobs: false,
    mailer: inbox,
    provider: feed,
    verifiers: new Map(),
    now: clock.now,
    log: openLog('info', { write: (line) => logLines.push(line) }),
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  const sql = async (text, values) => (await server.services.db.$client.query(text, values)).rows;

  return {
    url,
    databaseUrl: database.url,
    services: server.services,
    clock,
    feed,
    inbox,
    logLines,
    sql,
    ...clientsOf(url, inbox),
    /** Drops what the server remembers of the feed. */
    async forgetFeed() {
      await sql('delete from feed_days');
      server.services.replyCache.replies.clear();
    },
    async stop() {
      await server.stop();
      await database.drop?.();
    },
  };
}
