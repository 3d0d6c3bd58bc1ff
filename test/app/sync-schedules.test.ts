import { hash } from 'node:crypto';
import { snapshotHour } from '@catkin/core/diary/snapshot';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';
import { momentOn } from '@catkin/core/time/local-time';
import { readDiary } from '@catkin/mobile/src/db/diary-queries';
import { readOutbox } from '@catkin/mobile/src/db/outbox-queries';
import { openAccount } from '@catkin/mobile/src/services/account';
import { changeUnits } from '@catkin/mobile/src/services/household';
import { editLog, removeLog, saveLog } from '@catkin/mobile/src/services/logging';
import { markFeelingFine } from '@catkin/mobile/src/services/one-tap';
import { toggleSavedCity } from '@catkin/mobile/src/services/places';
import { syncRecords } from '@catkin/mobile/src/services/record-sync';
import { fillSnapshots } from '@catkin/mobile/src/services/snapshot-filling';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cityNamed, seedAccount } from '../support/seed-account';
import { startTestApi } from '../support/test-api';
import { draftFor, testDevice } from '../support/test-phone';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.stop());

class Interrupted extends Error {}

const change = fc.record({
  phone: fc.nat(2),
  action: fc.constantFrom('save', 'save', 'editNote', 'editNote', 'editTime', 'remove', 'undo', 'setting'),
  pick: fc.nat(50),
});
const exchange = fc.record({
  phone: fc.nat(2),
  work: fc.constantFrom('sync', 'sync', 'sync', 'fill'),
  fault: fc.constantFrom('none', 'none', 'loseRequest', 'loseReply', 'repeat', 'arriveLate', 'restart'),
  /** Which call, or for a restart which SQL statement, the fault strikes. */
  at: fc.nat(7),
  /** Made, and on another phone sometimes synced, while a reply is on its way. */
  meanwhile: fc.option(change),
});
const schedule = fc.record({
  skews: fc.array(fc.constantFrom(0, -DAY_MS, DAY_MS), { minLength: 3, maxLength: 3 }),
  steps: fc.array(fc.oneof(change, exchange), { minLength: 15, maxLength: 60, size: 'max' }),
});

/** Three phones of one account, and what must become of each log whatever the network does. */
async function household(skews) {
  const { userId, profileIds } = await seedAccount(api.services);
  const login = { token: await api.services.sessions.open(userId), user: { id: userId } };
  let made = 0;
  const newId = () => hash('md5', String((made += 1))).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const phones = [];
  for (const skewMs of skews) {
    const device = { ...testDevice(api.url, api.clock.now), newId };
    device.clock.skewMs = skewMs;
    const phone = { device, undos: [], open: async () => (phone.account = await openAccount(device, login)) };
    await syncRecords(await phone.open());
    phones.push(phone);
  }
  return { userId, profileId: profileIds.Mia, phones, fates: new Map(), lateRequests: [], newId };
}

async function applyChange({ phones, profileId, fates, newId }, { phone, action, pick }) {
  const { account, undos } = phones[phone];
  const { logs } = await readDiary(account.db, profileId);
  const log = logs[pick % logs.length]?.log;
  const note = newId();
  api.clock.advance(pick % 2 ? 1000 : 0);

  if (action === 'setting') {
    await changeUnits(account, pick % 2 ? 'metric' : 'imperial');
    await toggleSavedCity(account, cityNamed('Leeds'));
    await markFeelingFine(account, profileId);
  } else if (action === 'undo') {
    await undos.pop()?.();
  } else if (action === 'save' || !log) {
    expect(await saveLog(account, note, draftFor(profileId, { note }))).toBe('saved');
    fates.set(note, { deletes: 0, undos: 0, latestNotes: new Set([note]) });
  } else if (action === 'remove') {
    const undo = await removeLog(account, log.id);
    fates.get(log.id).deletes += 1;
    undos.push(() => undo().then(() => (fates.get(log.id).undos += 1)));
  } else {
    const { clock } = account.device;
    const moment = action === 'editTime' ? momentOn(clock, clock.now() - pick * HOUR_MS) : log;
    expect(await editLog(account, log.id, draftFor(profileId, { note, moment }))).toBe('saved');
    fates.get(log.id).latestNotes.add(note).delete(log.note);
  }
}

async function applyExchange(world, { phone: index, work, fault, at, meanwhile }) {
  const phone = world.phones[index];
  const { account, device } = phone;
  let calls = 0;
  let statements = 0;
  const killAtStatement = () => {
    if (fault === 'restart' && statements++ >= at) throw new Interrupted();
  };
  async function call(...request) {
    const strikes = calls++ === at % 2 ? fault : 'none';
    if (strikes === 'arriveLate') world.lateRequests.push(() => account.call(...request));
    if (strikes === 'loseRequest' || strikes === 'arriveLate') throw new Interrupted();
    if (strikes === 'repeat') await account.call(...request);
    const reply = await account.call(...request);
    device.databases.beforeStatement = () => undefined;
    if (meanwhile && calls <= 2) {
      await applyChange(world, meanwhile);
      if (meanwhile.phone !== index && meanwhile.pick % 3 === 0)
        await syncRecords(world.phones[meanwhile.phone].account);
    }
    device.databases.beforeStatement = killAtStatement;
    if (strikes === 'loseReply') throw new Interrupted();
    return reply;
  }

  if (fault === 'none') await world.lateRequests.shift()?.();
  device.databases.beforeStatement = killAtStatement;
  await (work === 'sync' ? syncRecords : fillSnapshots)({ ...account, call }).catch((error) => {
    if (!(error instanceof Interrupted) && error.code !== 'feed_unavailable') throw error;
  });
  device.databases.beforeStatement = () => undefined;
  if (fault === 'restart') await phone.open();
}

async function settle({ phones, lateRequests }) {
  // By then, the hours that a fast clock has logged have come.
  api.clock.advance(DAY_MS + HOUR_MS);
  for (const { account } of phones) await syncRecords(account);
  for (const request of lateRequests) await request();
  await fillSnapshots(phones[2].account);
  for (const { account } of [phones[2], ...phones]) await syncRecords(account);
}

async function expectAgreement({ userId, profileId, phones, fates }) {
  const onServer = await api.sql(
    'select state from records where user_id = $1 order by kind collate "C", id collate "C"',
    [userId],
  );
  for (const { account } of phones) {
    const onPhone = await account.db.query('select state from records order by kind, id');
    expect(onPhone.map(({ state }) => JSON.parse(state))).toEqual(onServer.map(({ state }) => state));
    expect(await readOutbox(account.db)).toMatchObject({ unsent: 0, awaitingFeed: 0 });
  }

  const { logs } = await readDiary(phones[0].account.db, profileId);
  expect(logs.filter(({ log }) => !fates.has(log.id))).toEqual([]);
  for (const { log, snapshot } of logs) {
    expect(snapshot).toMatchObject({ takenAt: snapshotHour(log.loggedAt), pm25: 7, tempC: 19 });
  }
  for (const [id, { deletes, undos, latestNotes }] of fates) {
    const copies = logs.filter(({ log }) => log.id === id);
    if (undos === deletes) expect(copies).toHaveLength(1);
    if (undos === 0 && deletes > 0) expect(copies).toHaveLength(0);
    // A note that someone saw and replaced never returns.
    if (deletes === 0) expect(latestNotes).toContain(copies[0].log.note);
  }
}

test(
  'three phones and the server agree, and no log is lost, doubled or brought back',
  { timeout: 10_000 * SCHEDULES },
  async () => {
    await fc.assert(
      fc.asyncProperty(schedule, async ({ skews, steps }) => {
        api.clock.set('2027-05-11T09:00:00Z');
        const world = await household(skews);
        for (const step of steps) await (step.work ? applyExchange(world, step) : applyChange(world, step));
        await settle(world);
        await expectAgreement(world);
        for (const { account } of world.phones) await account.close({ keepDatabase: false });
      }),
      { seed: SEED, numRuns: SCHEDULES },
    );
  },
);
