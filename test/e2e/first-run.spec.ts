import { serverRecords } from '../support/seed-account';
import { expect, test } from './support/fixtures';

const NEAR_LEEDS = { permissions: ['geolocation'], geolocation: { latitude: 53.8312, longitude: -1.5634 } };

test('acceptance 1: a first log from an empty app shows in History with its snapshot', async ({
  newPhone,
  stack,
}) => {
  const phone = await newPhone(NEAR_LEEDS);
  await phone.enterCode('new@example.com', 'Create account');
  await phone.press('Use my location');
  await phone.field('Name').fill('Mia');
  await phone.press('Continue', 'Not now');
  await expect(phone.button('Near Leeds')).toBeVisible();

  await phone.tab('History');
  await expect(phone.heading('No logs yet')).toBeVisible();
  await phone.quickLog(['Runny nose']);
  await expect(phone.toast).toContainText('Runny nose saved for Mia');
  await expect(phone.button('Runny nose')).toHaveCount(1);
  await expect(phone.button('Runny nose')).toContainText(
    /2 moderate.*Pollen 2 · Moderate.*Pollution 1 · Good/,
  );

  await phone.press('Runny nose');
  await expect(phone.text('19 °C')).toBeVisible();
  await expect(phone.button('Grass')).toContainText('18');
  await expect
    .poll(() => serverRecords(stack, 'snapshot'))
    .toMatchObject([{ lat: 53.8, lon: -1.6, pm25: 7, pending: [] }]);
});

test('acceptance 2: with location denied, the city search appears and Today loads for the city', async ({
  phone,
  stack,
}) => {
  stack.feed.air = (_, { lat }) => (lat === 51.8 ? { birch: 260 } : {});
  await phone.enterCode('new@example.com', 'Create account');
  await phone.press('Use my location');
  await phone.field('Search cities').fill('lodz');
  await phone.press('Łódź');
  await phone.field('Name').fill('Ola');
  await phone.press('Continue', 'Not now');
  await expect(phone.button('Łódź · Tue 11 May')).toBeVisible();
  await expect(phone.heading('Birch pollen peaks at very high today')).toBeVisible();
});

test('from a fresh install to the first saved log takes at most 12 taps', async ({ newPhone }) => {
  const phone = await newPhone(NEAR_LEEDS);
  let taps = 0;
  await phone.page.exposeFunction('countTap', () => (taps += 1));
  await phone.page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));
  await phone.field('Email address').click();
  await phone.enterCode('new@example.com', 'Create account');
  await phone.press('Use my location');
  await expect(phone.field('Name')).toBeFocused();
  await phone.page.keyboard.type('Mia');
  await phone.press('Continue', 'Turn on notifications', 'Runny nose');
  await expect(phone.toast).toContainText('Runny nose saved for Mia');
  // A phone adds one tap for each of its two permission prompts.
  expect(taps).toBe(6);
});

test('mistakes on the way in are explained, and lose nothing', async ({ phone, stack }) => {
  await phone.field('Email address').fill('mia.example.com');
  await phone.press('Create account');
  await expect(phone.app.getByRole('alert')).toHaveText('That does not look like an email address.');
  await phone.field('Email address').fill(' Mia@Example.com ');
  await phone.cutOffServer();
  await phone.press('Create account');
  await expect(phone.app.getByRole('alert')).toContainText('cannot be reached');
  await phone.cutOffServer(false);
  await phone.press('Create account');

  await expect(phone.text('We wrote to mia@example.com')).toBeVisible();
  const code = stack.inbox.codeFor('mia@example.com');
  await phone.field('Code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.app.getByRole('alert')).toContainText('wrong or has expired');
  await phone.field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.press('Choose a city instead', 'Tokyo');
  await phone.field('Name').fill('    ');
  await phone.press('Continue');
  await expect(phone.app.getByRole('alert')).toHaveText('Enter a name.');
  await phone.field('Name').fill('x'.repeat(41));
  await expect(phone.app.getByRole('alert')).toHaveText('Use at most 40 characters.');
});
