import { SAMPLE_FAMILY_EMAIL, seedSampleFamily } from '@catkin/dev/server/sample-family';
import { expect, test } from './support/fixtures';

test.use({ sampleWorld: true });
test.beforeEach(({ stack }) => seedSampleFamily(stack.services));

test('the sample family signs in by code, buys the report and reads each person’s trigger', async ({
  phone,
}) => {
  await phone.signIn(SAMPLE_FAMILY_EMAIL);
  await expect(phone.text('Sample data')).toBeVisible();
  await phone.openReport();
  await phone.press('Subscribe');
  await expect(phone.heading(/^Birch pollen is/)).toBeVisible();
  await phone.press('switch person', 'Sam');
  await expect(phone.heading(/^Fine particles are/)).toBeVisible();
});

test('the control page shows the inbox, and steers the feed and the notifications', async ({
  phone,
  stack,
}) => {
  const control = await phone.page.context().newPage();
  await control.goto(stack.urls.control);
  await expect(control.getByText('No mail yet.')).toBeVisible();
  await Promise.all([
    control.waitForResponse('**/feed'),
    control.getByLabel('Pollen band').selectOption('1'),
  ]);
  await Promise.all([
    control.waitForResponse('**/feed'),
    control.getByLabel('Pollution band').selectOption('2'),
  ]);

  await phone.signIn(SAMPLE_FAMILY_EMAIL, { notifications: true });
  await expect(control.getByRole('listitem')).toHaveText(
    `${SAMPLE_FAMILY_EMAIL}: ${stack.inbox.mails[0].code}`,
  );
  await expect(phone.app.getByRole('group', { name: 'now:' })).toHaveText([
    /1of 5 · Low/,
    /2of 5 · Moderate/,
  ]);

  await control.getByRole('button', { name: 'Fire the reminder now' }).click();
  await control.getByRole('button', { name: 'Inject an alert' }).click();
  await expect(phone.notifications).toContainText(['How was today?', 'grass pollen']);
  await phone.notifications.getByRole('button', { name: 'Open' }).last().click();
  await expect(phone.heading('Grass pollen peaks at very high')).toBeVisible();
});
