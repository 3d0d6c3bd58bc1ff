import { DAY_MS } from '@catkin/core/time/instants';
import { expect, test } from './support/fixtures';

const logsOn = (days, who) => days.map((day, index) => ({ at: `2027-05-0${day}T1${index}:00:00Z`, who }));
const ELIGIBLE = { logs: logsOn([1, 1, 1, 4, 4, 9, 9]) };

async function subscribe(phone) {
  const account = await phone.signInWith(ELIGIBLE);
  await phone.openReport();
  await phone.press('Subscribe');
  await expect(phone.heading('Likely culprits')).toBeVisible();
  return account;
}

test('acceptance 4: with 6 logs the report says "6 of 7" and has no purchase button', async ({ phone }) => {
  await phone.signInWith({ logs: logsOn([1, 2, 3, 4, 5, 6]) });
  await phone.openReport();
  await expect(phone.text('6 of 7 logs')).toBeVisible();
  await expect(phone.button('Subscribe')).toHaveCount(0);
});

test('acceptance 5: with 7 logs on 3 days the purchase button shows, with what has no data', async ({
  phone,
}) => {
  await phone.signInWith(ELIGIBLE);
  await phone.openReport();
  await expect(phone.button('Subscribe for €3.99 / 30 days')).toBeVisible();
  await expect(phone.text('Not available for Berlin: mold and pet dander.')).toBeVisible();
});

test('acceptance 6: a purchase opens the report, until 30 days ahead', async ({ phone, stack }) => {
  const { userId } = await subscribe(phone);
  for (const name of ['Top pollutants exposed to', 'Exposure against the area average'])
    await expect(phone.heading(name)).toBeVisible();
  await expect(phone.text('It renews on 10 June 2027')).toBeVisible();
  const { status, expiresAt } = await stack.services.entitlements.of(userId);
  expect(status).toBe('active');
  expect((Date.parse(expiresAt) - stack.clock.now()) / DAY_MS).toBeCloseTo(30, 2);
});

test('acceptance 11: after a reinstall, Restore makes an active subscription the entitlement', async ({
  phone,
  newPhone,
  stack,
}) => {
  const { email, userId } = await subscribe(phone);
  // With the server's own record gone, only the store's receipt can bring it back.
  await stack.sql('delete from entitlements');
  const reinstalled = await newPhone();
  await reinstalled.signIn(email);
  await reinstalled.press('Settings', 'Restore purchases No subscription');
  await expect(reinstalled.button('Restore purchases')).toContainText('Subscription active');
  expect((await stack.services.entitlements.of(userId)).status).toBe('active');
  await reinstalled.press('Back');
  await reinstalled.openReport();
  await expect(reinstalled.heading('Likely culprits')).toBeVisible();
});

test('eligibility is each person’s own, by the operator’s rule, which is kept for offline', async ({
  phone,
  stack,
}) => {
  await phone.signInWith({
    people: ['Ana', 'Mia'],
    logs: [...logsOn([1, 2, 3, 4, 5], 'Ana'), ...logsOn([1, 1, 2], 'Mia')],
  });
  await phone.openReport();
  await expect(phone.text('5 of 7 logs')).toBeVisible();
  await phone.press('switch person', 'Mia');
  await expect(phone.text('3 of 7 logs')).toBeVisible();

  await stack.sql(
    `insert into remote_config values ('eligibility', '{"minLogs":9,"minDays":4,"windowDays":20}')`,
  );
  await phone.press('Back', '’s report');
  await phone.cached('"minLogs":9');
  await phone.cutOffServer();
  await phone.restart();
  await phone.openReport();
  await expect(phone.text('3 of 9 logs')).toBeVisible();
  await expect(phone.text('2 of 4 different days')).toBeVisible();
});

test('a failed, a cancelled and a cut-off purchase each say so, and the last is not lost', async ({
  phone,
  stack,
}) => {
  await phone.signInWith(ELIGIBLE);
  await phone.openReport();
  for (const [outcome, wording] of [
    ['failed', 'could not complete the purchase'],
    ['cancelled', 'Purchase cancelled'],
  ]) {
    stack.store.nextPurchase = outcome;
    await phone.press('Subscribe');
    await expect(phone.text(wording)).toBeVisible();
  }
  await phone.cutOffServer();
  await phone.press('Subscribe');
  await expect(phone.text('Your purchase is safe')).toBeVisible();
  await expect(phone.button('Subscribe')).toHaveCount(0);
  await phone.cutOffServer(false);
  await expect(phone.heading('Likely culprits')).toBeVisible();
});

test('renewal, cancellation, grace and expiry each have their wording', async ({ phone, stack }) => {
  await subscribe(phone);
  const wordings = {
    renewed: 'It renews on 10 July 2027',
    cancelled: 'It will not renew',
    grace: 'The report stays open until 14 May 2027',
    expired: 'Your subscription ended on 11 May 2027',
  };
  for (const [standing, wording] of Object.entries(wordings)) {
    await phone.page.request.put(`${stack.urls.control}/store`, {
      data: { standing, nextPurchase: 'purchased' },
    });
    await phone.resume();
    await expect(phone.text(wording)).toBeVisible();
    await expect(phone.heading('Likely culprits')).toBeVisible({ visible: standing !== 'expired' });
  }
  await expect(phone.button('Subscribe')).toBeVisible();
});

test('a cold start offline, with 10 paid days left, opens the report', async ({ phone }) => {
  await subscribe(phone);
  await phone.cached('hourlyMeans');
  await phone.cutOffServer();
  await phone.setTime('2027-05-31T09:00:00Z');
  await phone.restart();
  await phone.openReport();
  await expect(phone.heading('Likely culprits')).toBeVisible();
});
