import { serverRecords } from '../support/seed-account';
import { expect, test } from './support/fixtures';

test('acceptance 3: a log saved in airplane mode gets its snapshot on reconnecting', async ({
  phone,
  stack,
}) => {
  stack.feed.air = (at) => ({ birch: at === Date.parse('2027-05-11T09:00:00Z') ? 300 : 0 });
  await phone.signInWith();
  await phone.page.context().setOffline(true);
  await phone.quickLog(['Cough']);
  await phone.press('Settings');
  await expect(phone.text('1 log waiting to be sent. 1 snapshot still to come.')).toBeVisible();
  await phone.press('Back');
  await phone.tab('History');
  await expect(phone.button('Cough')).toContainText('Air still to come');

  await phone.setTime('2027-05-13T15:00:00Z');
  await phone.page.context().setOffline(false);
  await expect(phone.button('Cough')).toContainText('Pollen 4 · Very high');
});

test('after a reinstall the logs are all there, and onboarding asks for no profile', async ({
  phone,
  newPhone,
  stack,
}) => {
  const { email } = await phone.signInWith({
    logs: [{ at: '2027-05-09T10:00:00Z' }, { at: '2027-05-10T10:00:00Z' }],
  });
  await phone.cutOffServer();
  await phone.quickLog(['Sneezing']);
  await phone.restart();
  await phone.cutOffServer(false);
  await expect.poll(() => serverRecords(stack, 'log')).toHaveLength(3);

  const reinstalled = await newPhone();
  await reinstalled.signIn(email);
  await reinstalled.tab('History');
  await expect(reinstalled.button('Sneezing')).toHaveCount(3);
  expect(await serverRecords(stack, 'profile')).toHaveLength(1);
});

test('a 401 returns to Welcome, and the unsent log is sent after signing in again', async ({
  phone,
  stack,
}) => {
  const { email } = await phone.signInWith();
  await phone.cutOffServer();
  await phone.quickLog(['Cough']);
  await stack.sql('delete from sessions');
  await phone.cutOffServer(false);
  await expect(phone.text('Please sign in again')).toBeVisible();
  await phone.enterCode(email);
  await expect(phone.heading('How is Mia?')).toBeVisible();
  await expect.poll(() => serverRecords(stack, 'log')).toHaveLength(1);
});

test('signing out asks first only while logs are unsent', async ({ phone }) => {
  const { email } = await phone.signInWith();
  await phone.cutOffServer();
  await phone.quickLog(['Cough']);
  await phone.press('Settings', 'Sign out');
  await expect(phone.dialog).toContainText('1 log has not reached your account yet');
  await phone.press('Cancel');
  await phone.cutOffServer(false);
  await expect(phone.text('Everything is saved to your account.')).toBeVisible();
  await phone.press('Sign out');
  await expect(phone.button('Create account')).toBeVisible();
  await phone.signIn(email);
});

test('a second tab waits for the first', async ({ phone, stack }) => {
  await phone.signInWith();
  const second = await phone.page.context().newPage();
  await second.goto(stack.urls.app);
  await expect(second.getByText('open in another tab')).toBeVisible();
  await phone.page.close();
  await expect(second.getByRole('heading', { name: 'How is Mia?' })).toBeVisible();
});
