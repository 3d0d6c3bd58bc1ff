import { randomUUID } from 'node:crypto';
import { HOUR_MS, isoAt } from '@catkin/core/time/instants';
import { momentOn } from '@catkin/core/time/local-time';
import { removeLog, saveLog } from '@catkin/mobile/src/services/logging';
import { changeReminder, logFromReminder } from '@catkin/mobile/src/services/reminders';
import { expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { draftFor } from '../support/test-phone';

const api = apiForPhones();
const EARLIER = { logs: [{ at: '2027-05-10T10:00:00Z', symptoms: { itchyEyes: 3, fatigue: 1 } }] };
const deliveredAt = (instant) => ({ identifier: 'reminder', deliveredAt: Date.parse(instant) });
const fromNotifications = async (phone, profileId) =>
  (await phone.logs(profileId)).filter(({ source }) => source === 'notification');

test('the 21:00 reminder tapped at 00:20 logs the last chips at 21:00 the day before', async () => {
  const { phone, mia } = await familyOnPhone(api, EARLIER);
  api.clock.set('2027-05-12T00:20:00+02:00');
  await logFromReminder(phone.account, deliveredAt('2027-05-11T21:00:00+02:00'));
  expect(await fromNotifications(phone, mia)).toMatchObject([
    {
      loggedAt: '2027-05-11T19:00:00.000Z',
      localDate: '2027-05-11',
      entries: [
        { type: 'itchyEyes', severity: 3 },
        { type: 'fatigue', severity: 1 },
      ],
    },
  ]);
});

test('it repeats the chips picked last, for their person, even if that log was backdated', async () => {
  const { phone, sam } = await familyOnPhone(api, EARLIER);
  const moment = momentOn(phone.device.clock, Date.parse('2027-05-01T10:00:00Z'));
  await saveLog(phone.account, randomUUID(), draftFor(sam, { moment, note: 'not repeated' }));
  expect(await logFromReminder(phone.account, deliveredAt('2027-05-11T08:00:00Z'))).toMatchObject({
    profileId: sam,
    loggedAt: '2027-05-11T09:00:00.000Z',
    note: null,
    entries: [{ type: 'cough' }],
  });
});

test('one tap reported three times across a restart is one log, and the next day’s is another', async () => {
  const { phone, mia } = await familyOnPhone(api, EARLIER);
  const tap = deliveredAt('2027-05-11T08:00:00Z');
  await Promise.all([logFromReminder(phone.account, tap), logFromReminder(phone.account, tap)]);
  await phone.restart();
  await logFromReminder(phone.account, tap);
  api.clock.set('2027-05-12T09:00:00Z');
  await logFromReminder(phone.account, deliveredAt('2027-05-12T08:00:00Z'));
  expect((await fromNotifications(phone, mia)).map(({ localDate }) => localDate)).toEqual([
    '2027-05-12',
    '2027-05-11',
  ]);
});

test('a replayed tap does not bring back a log that was deleted', async () => {
  const { phone } = await familyOnPhone(api, EARLIER);
  const tap = deliveredAt('2027-05-11T08:00:00Z');
  await removeLog(phone.account, (await logFromReminder(phone.account, tap)).id);
  expect(await logFromReminder(phone.account, tap)).toBe('alreadyLogged');
});

/** When reminders fire over so many hours, with the app closed. */
function firingsOver({ device: { notifications } }, hours) {
  notifications.centre.shown = [];
  for (let hour = 0; hour < hours; hour++) {
    api.clock.advance(HOUR_MS);
    notifications.deliverDue();
  }
  return notifications.centre.shown.map(({ shownAt }) => isoAt(shownAt).slice(5, 16));
}

test('a reminder at 20:00 stays at 20:00 local over a clock change and a flight', async () => {
  api.clock.set('2027-03-27T09:00:00Z');
  const { phone } = await familyOnPhone(api);
  await phone.device.notifications.requestPermission();
  await changeReminder(phone.account, true, '20:00');
  await phone.settle();
  expect(firingsOver(phone, 52)).toEqual(['03-27T19:00', '03-28T18:00']);
  phone.device.clock.zone = 'America/New_York';
  await phone.settle();
  expect(firingsOver(phone, 24)).toEqual(['03-30T00:00']);
});

test('a reminder that is moved, through two restarts, fires once at its new time; turned off, never', async () => {
  const { phone } = await familyOnPhone(api);
  await phone.device.notifications.requestPermission();
  for (const time of ['18:00', '20:30']) await changeReminder(phone.account, true, time).then(phone.settle);
  await phone.restart().then(phone.settle);
  await phone.restart().then(phone.settle);
  expect(firingsOver(phone, 24)).toEqual(['05-11T18:30']);
  await changeReminder(phone.account, false, '20:30').then(phone.settle);
  expect(firingsOver(phone, 48)).toEqual([]);
});
