import { phoneTests } from './support/phone';
import { until } from './support/until';

const test = phoneTests();

async function turnReminderOn(phone) {
  await phone.open('/settings/alerts');
  await phone.choose('switch', /Daily reminder/);
  await until(() => expect(phone.notifications.pending.has('reminder')).toBe(true));
}

const fromReminder = (logs) => logs.filter(({ source }) => source === 'notification');

test('the reminder’s button makes one log a day, from a cold start and however often it is reported', async (phone, api) => {
  const { notifications } = phone;
  const handled = () => until(() => expect(notifications.lastResponse).toBeNull());
  const { userId, profileIds } = await phone.signInWith({
    people: ['Mia', 'Sam'],
    logs: [{ at: '2027-05-10T08:00:00Z', who: 'Sam', symptoms: { cough: 3 } }],
  });
  await turnReminderOn(phone);
  phone.kill();

  await phone.setTime('2027-05-11T18:00:00.250Z');
  notifications.fire('reminder');
  const tap = notifications.tap('reminder', 'Log symptoms');
  let finishOpening;
  jest
    .spyOn(phone.sqlite, 'beforeOpen')
    .mockImplementationOnce(() => new Promise((resolve) => (finishOpening = resolve)));
  phone.isOffline = true;
  phone.launch();
  await until(() => expect(finishOpening).toBeDefined());
  expect(notifications.lastResponse).toBe(tap);
  finishOpening();
  await phone.text(/^Cough saved for Sam, today/);
  await handled();
  const first = fromReminder(phone.stored('log'));
  expect(first).toMatchObject([{ profileId: profileIds.Sam, entries: [{ type: 'cough', severity: 3 }] }]);

  notifications.report(tap);
  await handled();
  phone.kill();
  notifications.report(tap);
  phone.isOffline = false;
  phone.launch();
  await handled();
  expect(fromReminder(phone.stored('log'))).toEqual(first);

  // The next day's reminder has the same identifier, and is answered after midnight.
  await phone.setTime('2027-05-12T18:00:00Z');
  notifications.fire('reminder');
  await phone.setTime('2027-05-12T22:20:00Z');
  notifications.tap('reminder', 'Log symptoms');
  await phone.text('Cough saved for Sam, yesterday at 20:00');
  await until(async () => {
    const dates = fromReminder(await api.ask('records', 'log', userId)).map(({ localDate }) => localDate);
    expect(dates.sort()).toEqual(['2027-05-11', '2027-05-12']);
  });
});

test('with no symptoms to repeat, the reminder’s button opens Quick Log', async (phone) => {
  await phone.signInWith({});
  await turnReminderOn(phone);
  phone.notifications.fire('reminder');
  phone.notifications.tap('reminder', 'Log symptoms');
  await phone.find('heading', 'Log symptoms');
  expect(phone.stored('log')).toEqual([]);
});

test('tomorrow’s alert is scheduled for 07:00, and a tap on it starts the app at its advice', async (phone, api) => {
  const { notifications } = phone;
  await api.ask('setBirchDays', ['2027-05-12']);
  await phone.signInWith({});
  const isTomorrows = ({ trigger }) => trigger.timestamp === Date.parse('2027-05-12T07:00:00+02:00');
  await until(() => expect([...notifications.pending.values()].filter(isTomorrows)).toHaveLength(1));
  const { identifier } = [...notifications.pending.values()].find(isTomorrows);
  notifications.fire(identifier);
  phone.kill();

  await phone.setTime('2027-05-12T05:10:00Z');
  notifications.tap(identifier);
  phone.launch();
  await phone.find('heading', 'Pollen alert');
  await phone.press('Back');
  await phone.find('button', /^Feeling fine/);
  expect(notifications.shown.size).toBe(0);
});
