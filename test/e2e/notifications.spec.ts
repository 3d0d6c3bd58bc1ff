import { serverRecords } from '../support/seed-account';
import { expect, test } from './support/fixtures';

const WITH_A_LOG = {
  notifications: true,
  logs: [{ at: '2027-05-10T10:00:00Z', symptoms: { itchyEyes: 3 } }],
};

async function setReminder(phone, typedTime) {
  await phone.press('Settings', 'Alerts & Reminders');
  await phone.app.getByRole('switch', { name: 'Daily reminder' }).click();
  await phone.field('Reminder time').fill(typedTime);
  await phone.press('Set time');
  await expect(phone.toast).toHaveText('Reminder set for 21:00 every day');
  await expect.poll(() => phone.notificationCentre()).toMatchObject({ reminder: { time: '21:00' } });
  await phone.press('Back', 'Back');
}

test('acceptance 9: the reminder’s "Log symptoms" saves a log from a notification', async ({
  phone,
  stack,
}) => {
  await phone.signInWith(WITH_A_LOG);
  await setReminder(phone, '9 pm');
  await phone.setTime('2027-05-11T21:00:00+02:00');
  await phone.notifications.getByRole('button', { name: 'Log symptoms' }).click();
  await phone.tab('History');
  await expect(phone.button('From a notification')).toContainText(/Itchy eyes 3 severe21:00/);
  await expect
    .poll(async () => (await serverRecords(stack, 'log')).map(({ source }) => source))
    .toEqual(['app', 'notification']);
});

test('a reminder answered after midnight names the person and the day', async ({ phone }) => {
  await phone.signInWith(WITH_A_LOG);
  await setReminder(phone, '2100');
  await phone.setTime('2027-05-12T00:20:00+02:00');
  await phone.notifications.getByRole('button', { name: 'Log symptoms' }).click();
  await expect(phone.toast).toContainText('Itchy eyes saved for Mia, yesterday at 21:00');
});

test('with no earlier chips, the reminder’s action opens Quick Log', async ({ phone }) => {
  await phone.signInWith();
  await setReminder(phone, '21');
  await phone.setTime('2027-05-11T21:00:00+02:00');
  await phone.notifications.getByRole('button', { name: 'Log symptoms' }).click();
  await expect(phone.dialog.getByRole('checkbox')).toHaveCount(8);
});

test('a denied permission is explained, with the way to the system’s settings', async ({ phone }) => {
  await phone.page.evaluate(() =>
    localStorage.setItem('dev.notifications', '{"consent":"denied","pending":[],"shown":[]}'),
  );
  await phone.restart();
  await phone.signInWith({ notifications: true });
  await phone.press('Settings', 'Alerts & Reminders');
  await expect(phone.heading('Notifications are off for Catkin')).toBeVisible();
  await phone.press('Open system settings');
  await phone.resume();
  await expect(phone.heading('Notifications are off for Catkin')).toBeHidden();
});

test('acceptance 8: threshold 3 and a forecast band of 4 bring exactly one alert that day, with advice', async ({
  newPhone,
  stack,
}) => {
  stack.clock.set('2027-05-10T22:00:00+02:00');
  stack.feed.air = (at) => (at === Date.parse('2027-05-11T13:00:00Z') ? { birch: 286 } : {});
  const phone = await newPhone();
  await phone.signInWith({ notifications: true });
  await phone.press('Settings', 'Alerts & Reminders');
  await phone.app.getByRole('radio', { name: '5' }).click();
  await expect(phone.text('No alert')).toHaveCount(5);
  await expect.poll(() => stack.sql('select from alerts')).toEqual([]);
  await phone.app.getByRole('radio', { name: '3' }).click();
  await expect(phone.text('Pollen 4')).toHaveCount(1);
  await expect.poll(async () => (await phone.notificationCentre()).pending).toHaveLength(1);
  await expect(phone.notifications).toHaveCount(0);

  // It arrives with the server out of reach, and neither the job nor a restart repeats it.
  await phone.cutOffServer();
  await phone.setTime('2027-05-11T07:00:00+02:00');
  await expect(phone.notifications).toContainText('Berlin: birch pollen peaks at very high today');
  await phone.cutOffServer(false);
  await phone.setTime('2027-05-11T12:00:00+02:00');
  await stack.services.alerts.raiseAll();
  await Promise.all([phone.page.waitForResponse('**/alerts'), phone.restart()]);
  await expect(phone.button('Birch pollen peaks at very high')).toHaveCount(1);
  await expect(phone.notifications).toHaveCount(1);

  await phone.notifications.getByRole('button', { name: 'Open' }).click();
  await expect(phone.heading('Pollen alert')).toBeVisible();
  await expect(phone.text(/^Based on .* guidance$/)).toBeVisible();
  expect(await stack.sql('select type, band from alerts')).toEqual([{ type: 'pollen', band: 4 }]);
});

test('pollution and air-quality alerts share a notification, and stay two rows in the list', async ({
  phone,
  stack,
}) => {
  stack.feed.air = () => ({ aqi: 101, pm25Index: 101 });
  await phone.signInWith({ notifications: true });
  await expect(phone.notifications).toHaveCount(1);
  await phone.press('Settings', 'Alerts & Reminders', 'Recent alerts');
  await expect(phone.button('Berlin')).toContainText([
    'Fine particles peak at a poor level',
    'Air quality is poor',
  ]);
});
