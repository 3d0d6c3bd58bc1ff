import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { DEFAULT_ELIGIBILITY_RULE, eligibilityOf } from '@catkin/core/report/eligibility';
import { putRecord } from '@catkin/core/sync/merge';
import { MINUTE_MS } from '@catkin/core/time/instants';
import { logDates } from '@catkin/mobile/src/db/diary-queries';
import { readHousehold } from '@catkin/mobile/src/db/household-queries';
import { readOutbox } from '@catkin/mobile/src/db/outbox-queries';
import { queueFeedback } from '@catkin/mobile/src/services/feedback-queue';
import {
  changeAlertSettings,
  changeUnits,
  removePerson,
  storeProfile,
} from '@catkin/mobile/src/services/household';
import { editLog, removeLog, saveLog } from '@catkin/mobile/src/services/logging';
import { markFeelingFine } from '@catkin/mobile/src/services/one-tap';
import { setHomeCity, toggleSavedCity } from '@catkin/mobile/src/services/places';
import { changeReminder } from '@catkin/mobile/src/services/reminders';
import { expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { cityNamed, serverRecords } from '../support/seed-account';
import { draftFor } from '../support/test-phone';

const api = apiForPhones();
const notesOf = (logs) => logs.map(({ note }) => note).sort();
const noted = (...notes) => notes.map((note, index) => ({ at: `2027-05-0${index + 1}T10:00:00Z`, note }));

test('a log saved offline joins those on the server, and a reinstall gets them all', async () => {
  const { phone, secondPhone, mia, userId } = await familyOnPhone(api, { logs: noted('A', 'B') });
  phone.wire.cut();
  await saveLog(phone.account, randomUUID(), draftFor(mia, { note: 'C' }));
  await phone.restart();
  phone.wire.mend();
  await phone.settle();
  expect(notesOf(await (await secondPhone()).logs(mia))).toEqual(['A', 'B', 'C']);
  expect(notesOf(await serverRecords(api, 'log', userId))).toEqual(['A', 'B', 'C']);
});

test('a deleted log stays deleted when another phone uploads its old copy', async () => {
  const { phone, secondPhone, mia, logs } = await familyOnPhone(api, { logs: noted(...'ABCDEFG') });
  const other = await secondPhone();
  other.wire.cut();
  await removeLog(phone.account, logs[0].id);
  await phone.settle();
  api.clock.advance(MINUTE_MS);
  await editLog(other.account, logs[0].id, draftFor(mia, { note: 'later', moment: logs[0] }));
  await phone.account.call('PUT /sync', { data: { records: await other.account.records.unsent(10) } });
  other.wire.mend();
  for (const each of [other, phone]) {
    await each.settle();
    const dates = await logDates(each.account.db, mia, {});
    expect(eligibilityOf(dates, DEFAULT_ELIGIBILITY_RULE, '2027-05-11')).toMatchObject({
      logs: 6,
      eligible: false,
    });
  }
});

test('a note of 280 emoji and CJK characters arrives unchanged', async () => {
  const { phone, secondPhone, mia } = await familyOnPhone(api);
  const note = '🤧花粉𠮷'.repeat(70);
  expect(await saveLog(phone.account, randomUUID(), draftFor(mia, { note }))).toBe('saved');
  await phone.settle();
  expect(notesOf(await (await secondPhone()).logs(mia))).toEqual([note]);
});

test('people, clear days, places and settings reach the other phone', async () => {
  const { phone, secondPhone, mia, sam, userId } = await familyOnPhone(api, {
    logs: [{ at: '2027-05-01T10:00:00Z', who: 'Sam' }],
  });
  const other = await secondPhone();
  await storeProfile(phone.account, mia, { name: 'Mia Rose', hasAsthma: true });
  await removePerson(phone.account, sam);
  await markFeelingFine(phone.account, mia);
  await toggleSavedCity(phone.account, cityNamed('Leeds'));
  await setHomeCity(phone.account, cityNamed('Leeds'), 'metro');
  await changeUnits(phone.account, 'imperial');
  await changeAlertSettings(phone.account, [{ type: 'aqi', enabled: false, threshold: 4 }]);
  await changeReminder(phone.account, true, '20:30');
  await phone.settle();
  await other.settle();

  expect(await readHousehold(other.account.db)).toMatchObject({
    profiles: [{ name: 'Mia Rose', hasAsthma: true }],
    home: { name: 'Leeds', saved: true },
    units: 'imperial',
    alertSettings: [{ enabled: true }, { enabled: true }, { enabled: false, threshold: 4 }],
    reminder: { enabled: true, time: '20:30', timezone: 'Europe/Berlin' },
  });
  expect((await other.diary(mia)).clearDays).toHaveLength(1);
  expect([
    ...(await serverRecords(api, 'log', userId)),
    ...(await serverRecords(api, 'snapshot', userId)),
  ]).toEqual([]);
});

test('a refused record blocks no other, and stays on the phone with the reason', async () => {
  const { phone, mia, userId, logs } = await familyOnPhone(api, { logs: noted('A') });
  phone.wire.cut();
  await phone.account.records.edit(() => [
    putRecord('log', { ...logs[0], id: randomUUID(), note: 'B', entries: [] }),
  ]);
  await saveLog(phone.account, randomUUID(), draftFor(mia, { note: 'C' }));
  phone.wire.mend();
  await phone.settle();
  expect(notesOf(await serverRecords(api, 'log', userId))).toEqual(['A', 'C']);
  expect(notesOf(await phone.logs(mia))).toEqual(['A', 'B', 'C']);
  expect(await readOutbox(phone.account.db)).toMatchObject({
    unsent: 1,
    refused: 1,
    refusalReason: 'A log needs at least one symptom.',
  });
});

test('a captive portal’s page is not taken for the server’s receipt', async () => {
  const { phone, mia } = await familyOnPhone(api);
  phone.wire.fault = (route) => route === 'PUT /sync' && 'captivePortal';
  await saveLog(phone.account, randomUUID(), draftFor(mia));
  await phone.settle();
  expect(await readOutbox(phone.account.db)).toMatchObject({ unsentLogs: 1 });
});

test('a call that is never answered times out, and is made again', async () => {
  const { phone, mia, userId } = await familyOnPhone(api);
  const faults = ['silence'];
  phone.wire.fault = (route) => route === 'PUT /sync' && faults.shift();
  await saveLog(phone.account, randomUUID(), draftFor(mia));
  await expect
    .poll(() => serverRecords(api, 'log', userId), { timeout: 40_000, interval: 500 })
    .toHaveLength(1);
});

test('uploads that fail while pulls succeed still back off', async () => {
  const { phone, mia } = await familyOnPhone(api);
  const uploads = () => phone.wire.routes.filter((route) => route === 'PUT /sync').length;
  phone.wire.fault = (route) => route === 'PUT /sync' && 'loseRequest';
  await saveLog(phone.account, randomUUID(), draftFor(mia));
  await expect.poll(uploads, { timeout: 30_000 }).toBeGreaterThan(0);
  await pause(1000);
  expect(uploads()).toBeLessThan(6);
});

test('a server restored from a backup gets back what the phone holds', async () => {
  const { phone, mia, userId } = await familyOnPhone(api, { logs: noted('A') });
  const backup = phone.account.memory.get('cursor');
  await saveLog(phone.account, randomUUID(), draftFor(mia, { note: 'B' }));
  await phone.settle();
  await api.sql('delete from records where user_id = $1 and position > $2', [userId, backup]);
  await api.sql('update users set sync_cursor = $2 where id = $1', [userId, backup]);
  await phone.settle();
  expect(notesOf(await serverRecords(api, 'log', userId))).toEqual(['A', 'B']);
});

test('feedback waits offline, across a restart, and is stored once though a reply is lost', async () => {
  const { phone, userId } = await familyOnPhone(api);
  phone.wire.cut();
  await queueFeedback(phone.account, { id: randomUUID(), category: 'idea', text: 'More trees' });
  await phone.restart();
  phone.wire.fault = (route) => route === 'POST /feedback' && 'loseReply';
  await phone.settle();
  expect(phone.account.memory.get('feedback')).toMatchObject([{ status: 'queued', sentAt: null }]);
  phone.wire.mend();
  await phone.settle();
  expect(phone.account.memory.get('feedback')).toMatchObject([{ status: 'sent' }]);
  expect(await api.sql('select text from feedback where user_id = $1', [userId])).toEqual([
    { text: 'More trees' },
  ]);
});
