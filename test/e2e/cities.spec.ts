import { serverRecords } from '../support/seed-account';
import { expect, test } from './support/fixtures';

test('cities are found as people type them, though the feed has given no indexes', async ({ phone }) => {
  await phone.signInWith();
  await phone.tab('Cities');
  await expect(phone.text('Today’s indexes are unavailable')).toBeVisible();
  const typedFor = {
    'São Paulo': 'sao paulo',
    Łódź: 'lodz',
    İzmir: 'IZMIR',
    'Port-au-Prince': ' port au prince ',
    Copenhagen: 'københavn',
  };
  for (const [name, typed] of Object.entries(typedFor)) {
    await phone.field('Search cities').fill(typed);
    await expect(phone.app.getByRole('checkbox')).toHaveCount(1);
    await expect(phone.button(name)).toBeVisible();
  }
  await phone.field('Search cities').fill('atlantis');
  await expect(phone.heading('No city by that name')).toBeVisible();
});

test('of two cities with one name, only the starred one is saved, and comes first', async ({ phone }) => {
  await phone.signInWith();
  await phone.tab('Cities');
  await phone.field('Search cities').fill('Hyderabad');
  await expect(phone.button('Hyderabad')).toHaveText(['Hyderabad India', 'Hyderabad Pakistan']);
  await phone.app.getByRole('checkbox', { name: 'Pakistan' }).click();
  await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Save Hyderabad, Pakistan',
  );
  await phone.field('Search cities').fill('');
  await expect(phone.app.getByRole('checkbox').first()).toHaveAccessibleName('Save Hyderabad, Pakistan');
});

test('the eleventh star is refused with a message', async ({ phone }) => {
  await phone.signInWith();
  await phone.tab('Cities');
  for (let count = 0; count <= 10; count++) {
    await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveCount(count);
    await phone.app.getByRole('checkbox', { checked: false }).first().click();
  }
  await expect(phone.toast).toContainText('up to 10 places');
  await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveCount(10);
});

test('looking at a saved place moves neither home nor logs', async ({ phone, stack }) => {
  await phone.signInWith();
  await phone.tab('Cities');
  await phone.app.getByRole('checkbox', { name: 'Tokyo' }).click();
  await phone.tab('Today');
  await phone.press('change place', 'Tokyo', 'Sneezing');
  await expect(phone.text('Logs and alerts stay with Berlin.')).toBeVisible();
  await expect.poll(() => serverRecords(stack, 'log')).toMatchObject([{ place: { name: 'Berlin' } }]);
  await phone.press('Back home');
  await expect(phone.button('Berlin · Tue 11 May')).toBeVisible();
});

test('cities show today’s indexes, and home can go back to following GPS', async ({ newPhone, stack }) => {
  await stack.services.cities.refresh();
  const phone = await newPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.21, longitude: 16.37 },
  });
  await phone.signInWith();
  await phone.tab('Cities');
  await expect(phone.button('Tokyo')).toContainText('Pollen 2 · ModeratePollution 1 · Good');
  await phone.press('Use my phone’s location');
  await expect(phone.button('Following your phone')).toContainText('Near Vienna');
});
