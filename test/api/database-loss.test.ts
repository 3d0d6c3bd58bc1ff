import { connectDatabase } from '@catkin/api/db/connection';
import { openLog } from '@catkin/api/logging';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { signUpResident, storedAlerts } from '../support/api-alerts';
import { eventually } from '../support/api-database';
import { alertSetting, newLog, pullPage, stateOf } from '../support/api-records';
import { startProductionServer } from '../support/production-server';

const OF_SERVER = `pg_stat_activity where datname = current_database() and application_name = 'catkin'`;

let server;
beforeAll(async () => (server = await startProductionServer()));
afterAll(() => server.stop());

const dropConnections = () => server.sql(`select pg_terminate_backend(pid) from ${OF_SERVER}`);

function untilStalled(count) {
  const stalled = async () =>
    (await server.sql(`select from ${OF_SERVER} and wait_event = 'PgSleep'`)).length;
  return eventually(stalled).toBeGreaterThanOrEqual(count);
}

/** Stalls the server at a write, and drops its connections while it waits there. */
async function dropConnectionsAt(write, provoke) {
  await server.sql(`
    create function stall() returns trigger language plpgsql as 'begin perform pg_sleep(600); return null; end';
    create trigger stall after ${write} execute function stall()`);
  await provoke();
  await server.sql(
    `create or replace function stall() returns trigger language plpgsql as 'begin return null; end'`,
  );
  await dropConnections();
  await server.sql('drop function stall cascade');
}

/** Sent until it is taken, as a phone does. */
const upload = ({ http }, records) =>
  eventually(async () => (await http.put('/sync').send({ records })).status).toBe(200);

async function expectJobsToRunFor(user) {
  await upload(user, [stateOf(alertSetting('pollen', { threshold: 1 }))]);
  await eventually(() => storedAlerts(server, user)).not.toEqual([]);
}

test('requests and jobs carry on after PostgreSQL drops every connection', async () => {
  const user = await signUpResident(server);
  expect(await dropConnections()).not.toEqual([]);
  await expectJobsToRunFor(user);
});

test('an upload that loses its connection is not acknowledged, and is whole when sent again', async () => {
  const user = await server.signUp();
  const records = [newLog(), newLog()];
  let cutOff;
  await dropConnectionsAt('insert on records', () => {
    cutOff = Promise.resolve(user.http.put('/sync').send({ records }));
    return untilStalled(1);
  });
  expect((await cutOff).status).toBe(500);
  await upload(user, records);
  expect(await pullPage(user)).toEqual({ records, cursor: 2, hasMore: false });
});

test('jobs carry on when the connections drop just as two are marked done', async () => {
  const user = await signUpResident(server);
  await dropConnectionsAt('delete on graphile_worker._private_jobs', async () => {
    await Promise.all([signUpResident(server), signUpResident(server)]);
    await untilStalled(2);
  });
  await expectJobsToRunFor(user);
});

test('a connection that is lost as a transaction begins does not keep its place in the pool', async () => {
  const db = connectDatabase(server.databaseUrl, openLog('silent'));
  db.$client.once('acquire', (client) => client.connection.stream.destroy());
  await expect(db.transaction(async () => undefined)).rejects.toThrow();
  expect(db.$client.totalCount).toBe(0);
  onTestFinished(() => db.$client.end());
});
