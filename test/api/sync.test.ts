import { randomUUID } from 'node:crypto';
import { startSyncEra } from '@catkin/api/services/sync-era';
import { blankSnapshot } from '@catkin/core/diary/snapshot';
import { putRecord } from '@catkin/core/sync/merge';
import { SYNC_BATCH_RECORDS } from '@catkin/core/sync/records';
import { BERLIN, homeIn } from '@catkin/dev/server/sample-records';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { holdLocks, untilBlocked } from '../support/api-database';
import { deleted, edited, newLog, pullPage, pushStates, stateOf } from '../support/api-records';
import { startTestApi } from '../support/test-api';

let api, user;
beforeAll(async () => (api = await startTestApi()));
beforeEach(async () => (user = await api.signUp()));
afterEach(() => api.sql('delete from remote_config'));
afterAll(() => api.stop());

const manyLogs = (length) => Array.from({ length }, () => newLog());

/** What the server holds once these states have arrived, one upload each. */
async function heldAfter(...states) {
  for (const state of states) await pushStates(user, [state].flat());
  return (await pullPage(user)).records;
}

test('the later edit wins though it arrives first', async () => {
  const log = newLog();
  const [sooner, later] = [edited(log, { note: 'sooner' }, 2e6), edited(log, { note: 'later' }, 3e6)];
  expect(await heldAfter(log, later, sooner)).toEqual([later]);
});

test('an edit made after seeing another wins though its clock is behind', async () => {
  const fast = edited(newLog(), { note: 'fast' }, 9e12);
  const slow = edited(fast, { note: 'slow' }, 5);
  expect(await heldAfter(fast, slow)).toEqual([slow]);
});

test('a deleted log stays deleted, and keeps no note, when another phone uploads its copy', async () => {
  const log = newLog({ note: 'private' });
  const removal = deleted(log, 2e6);
  expect(await heldAfter(log, removal, log, edited(log, {}, 9e6))).toEqual([removal]);
  expect(await api.sql(`select from records where state::text like '%private%'`)).toEqual([]);
});

test('undoing a delete brings the log back', async () => {
  const log = newLog();
  const removal = deleted(log, 2e6);
  const restored = edited(removal, log.data, 10);
  expect(await heldAfter(log, restored, removal)).toEqual([restored]);
});

test('filling in a snapshot leaves an edited note alone, and a whole one beats a later part', async () => {
  const log = newLog();
  const blank = stateOf(putRecord('snapshot', blankSnapshot(randomUUID(), BERLIN, log.data.loggedAt)));
  const noted = edited(log, { note: 'from the other phone' }, 2e6);
  const whole = edited(blank, { aqi: 39, tempC: -4, pending: [] }, 3e6);
  const part = edited(blank, { tempC: -4, pending: ['air'] }, 4e6);
  expect(await heldAfter(log, blank, noted, whole, part)).toEqual([noted, whole]);
});

test('two states of one record in one upload leave the winner', async () => {
  const log = newLog();
  const later = edited(log, { note: 'later' }, 2e6);
  await pushStates(user, [log, later, log]);
  expect(await pullPage(user)).toEqual({ records: [later], cursor: 1, hasMore: false });
});

test('an upload that is sent again, even at the same moment, changes nothing', async () => {
  const logs = manyLogs(3);
  await Promise.all([pushStates(user, logs), pushStates(user, logs)]);
  expect(await pushStates(user, logs)).toEqual({ refused: [], cursorBefore: 3, cursor: 3 });
  expect(await pullPage(user, 3)).toEqual({ records: [], cursor: 3, hasMore: false });
});

test('an empty upload deletes nothing', async () => {
  const logs = manyLogs(2);
  await pushStates(user, logs);
  await pushStates(user, []);
  expect((await pullPage(user)).records).toEqual(logs);
});

test('pages hold every record, and one that is edited between them comes again', async () => {
  const [first, rest] = [manyLogs(SYNC_BATCH_RECORDS), manyLogs(20)];
  await pushStates(user, first);
  expect((await pullPage(user)).hasMore).toBe(false);
  await pushStates(user, rest);

  const page = await pullPage(user);
  expect(page).toEqual({ records: first, cursor: SYNC_BATCH_RECORDS, hasMore: true });
  const changed = edited(first[0], { note: 'meanwhile' }, 2e6);
  await pushStates(user, [changed]);
  expect(await pullPage(user, page.cursor)).toMatchObject({ records: [...rest, changed], hasMore: false });
});

test('a page whose records have all been edited since is empty, and says that more follow', async () => {
  const logs = manyLogs(SYNC_BATCH_RECORDS);
  const removals = logs.map((log) => deleted(log, 2e6));
  expect(await heldAfter(logs, removals)).toEqual([]);
  const { cursor, hasMore } = await pullPage(user);
  expect([hasMore, (await pullPage(user, cursor)).records]).toEqual([true, removals]);
});

test('a cursor cannot pass an upload that commits late', async () => {
  const [slow, quick] = [homeIn(BERLIN).map(stateOf), manyLogs(1)];
  // A change of home stalls here, with its records written and not yet committed.
  const release = await holdLocks(api, 'lock table alert_watches');
  const uploads = [pushStates(user, slow)];
  await untilBlocked(api);
  uploads.push(pushStates(user, quick));
  await untilBlocked(api, 2);

  const during = await pullPage(user);
  release();
  await Promise.all(uploads);
  const after = await pullPage(user, during.cursor);
  expect([...during.records, ...after.records]).toEqual([...slow, ...quick]);
});

test('a cursor beyond what the server holds is told to upload everything again', async () => {
  const { cursor } = await pushStates(user, manyLogs(2));
  const { status, body } = await user.http.get('/sync').query({ cursor: cursor + 1 });
  expect([status, body.error.code]).toEqual([409, 'cursor_ahead']);
});

test('after a restore, a second phone is told too, though the first has moved the server past its cursor', async () => {
  for (let restores = 0; restores < 2; restores += 1) {
    const { cursor: secondPhone } = await pushStates(user, manyLogs(1));
    await startSyncEra(api.services.db);
    const page = await pullPage(user);
    const logs = manyLogs(2);
    const { cursorBefore, cursor } = await pushStates(user, logs);
    expect(cursorBefore).toBe(page.cursor);
    expect(await pullPage(user, page.cursor)).toEqual({ records: logs, cursor, hasMore: false });
    expect((await user.http.get('/sync').query({ cursor: secondPhone })).body.error.code).toBe(
      'cursor_ahead',
    );
  }
});
