import { portsFrom } from '@catkin/dev/ports';
import { serveWebExport } from '@catkin/dev/server/expo-cli';
import { startProductionServer } from '../support/production-server';
import { serverRecords } from '../support/seed-account';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  /** `npm start`, with a real SMTP server and a feed server, on the real clock. */
  stack: async ({ appPort, urls }, provide) => {
    const server = await startProductionServer({
      env: { PORT: String(portsFrom(appPort).api), WEB_ORIGINS: urls.app },
    });
    const stopSite = await serveWebExport(appPort);
    await provide({ urls, clock: Date, inbox: server, sql: server.sql });
    await Promise.all([stopSite(), server.stop()]);
  },
});

test('a new user signs up and logs against the production server', async ({ phone, stack }) => {
  await phone.enterCode('new@example.com', 'Create account');
  await phone.press('Choose a city instead', 'Tokyo');
  await phone.field('Name').fill('Mia');
  await phone.press('Continue', 'Not now', 'Runny nose');
  await expect(phone.text('Open-Meteo')).toBeVisible();
  await phone.tab('History');
  await expect(phone.button('Runny nose')).toContainText(/2 moderate.*Pollution \d/);
  await expect
    .poll(() => serverRecords(stack, 'snapshot'))
    .toMatchObject([{ pending: [], pm25: expect.any(Number) }]);
});
