import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, test } from './support/fixtures';

const A_LOG = { at: '2027-05-10T10:00:00Z' };

test('a person is added, renamed and removed', async ({ phone }) => {
  await phone.signInWith();
  await phone.press('Settings', 'Add a person');
  await phone.field('Name').fill('  Sam ');
  await phone.app.getByRole('switch', { name: 'Has asthma' }).click();
  await phone.press(/^Add$/, 'Sam Has asthma');
  await phone.field('Name').fill('Samuel');
  await phone.press('Save', 'Samuel', 'Remove this person', /^Remove$/);
  await expect(phone.toast).toHaveText('Samuel was removed');
  await expect(phone.heading('Settings')).toBeVisible();
  await expect(phone.button('Samuel')).toHaveCount(0);
  await phone.press('Mia');
  await expect(phone.text('The only person cannot be removed')).toBeVisible();
});

test('imperial units apply on every screen that has a temperature', async ({ phone }) => {
  await phone.signInWith({ logs: [A_LOG] });
  await phone.press('Settings');
  await phone.app.getByRole('radio', { name: 'Imperial' }).click();
  await phone.press('Back');
  await expect(phone.text('66 °F')).toBeVisible();
  await phone.tab('Forecast');
  await expect(phone.app.getByRole('img', { name: '66 °F to 66 °F' })).toHaveCount(5);
  await phone.tab('History');
  await phone.press('Sneezing');
  await expect(phone.text('66 °F')).toBeVisible();
});

test('a CSV export in a Spanish locale holds one person’s logs, with numbers and notes intact', async ({
  newPhone,
  stack,
}) => {
  stack.feed.air = () => ({ pm25: 12.5 });
  stack.feed.weather = () => ({ tempC: -2 });
  const note = '=SUM(A1), "quoted"\nsecond line; ñ';
  const phone = await newPhone({ locale: 'es-ES' });
  await phone.signInWith({ people: ['Ana', '../Inés'], logs: [A_LOG, { ...A_LOG, who: '../Inés', note }] });
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone
      .press('Settings', 'Export logs as CSV')
      .then(() => phone.dialog.getByRole('button', { name: 'Inés' }).click()),
  ]);

  expect(download.suggestedFilename()).toBe('catkin-logs-inés-2027-05-11.csv');
  expect(Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data).toMatchObject([
    {
      Person: '../Inés',
      Time: '12:00',
      Sneezing: '2',
      Cough: '',
      Note: `'${note}`,
      'Fine particles (PM2.5) (µg/m³)': '12.5',
      'Mold (spores/m³)': '',
      'Temperature (°C)': '-2',
    },
  ]);
});

test('feedback is checked, queued offline and sent on reconnecting', async ({ phone, stack }) => {
  await phone.signInWith();
  await phone.press('Settings', 'Send feedback');
  await phone.page.context().setOffline(true);
  await phone.field('Your message').fill('x'.repeat(1001));
  await phone.press(/^Send$/);
  await expect(phone.app.getByRole('alert')).toHaveText('Use at most 1000 characters.');
  await phone.field('Your message').fill('🌳'.repeat(1000));
  await phone.app.getByRole('radio', { name: 'An idea' }).click();
  await phone.press(/^Send$/);
  await expect(phone.text('Feedback is waiting to be sent.')).toBeVisible();
  await phone.page.context().setOffline(false);
  await expect(phone.text('Everything is saved to your account.')).toBeVisible();
  expect(await stack.sql('select category, length(text) from feedback')).toEqual([
    { category: 'idea', length: 1000 },
  ]);
});

test('"Delete all data" asks, needs a connection, and then leaves nothing anywhere', async ({
  phone,
  stack,
}) => {
  stack.feed.air = () => ({ birch: 300 });
  const { email, userId } = await phone.signInWith({
    logs: [{ ...A_LOG, note: 'private' }],
    notifications: true,
  });
  const storedInBrowser = () =>
    phone.page.evaluate(async () => {
      async function textIn(entry) {
        if (entry.kind === 'file') return (await entry.getFile()).text();
        return (await Promise.all((await Array.fromAsync(entry.values())).map(textIn))).join();
      }
      return JSON.stringify(localStorage) + (await textIn(await navigator.storage.getDirectory()));
    });
  await expect(phone.notifications).toHaveCount(1);
  await phone.cutOffServer();
  await phone.press('Settings', 'Delete all data', 'Delete everything');
  await expect(phone.dialog.getByRole('alert')).toHaveText(
    'Deleting needs a connection. Nothing has been deleted.',
  );
  expect(await storedInBrowser()).toContain('private');

  await phone.cutOffServer(false);
  await phone.press('Delete everything');
  await expect(phone.text('All your data has been deleted.')).toBeVisible();
  expect(await storedInBrowser()).not.toMatch(new RegExp(['private', 'Berlin', email, userId].join('|')));
  expect(await stack.sql('select from users')).toEqual([]);
});
