import { portsFrom } from '@catkin/dev/ports';
import { serveWebExport } from '@catkin/dev/server/expo-cli';
import { startDevStack } from '@catkin/dev/server/stack';
import { test as base, expect } from '@playwright/test';
import { FixedFeed } from '../../doubles/fixed-feed';
import { scratchDatabase } from '../../support/test-api';
import { Phone } from './phone';

/** Below the range that the system hands out by itself. */
const FIRST_PORT = 23_100;

/** Runs like a real clock, from wherever a test last set it. */
function runningClock(start) {
  let offset = Date.parse(start) - Date.now();
  return { now: () => Date.now() + offset, set: (instant) => (offset = Date.parse(instant) - Date.now()) };
}

export const test = base.extend({
  /** Tuesday 11 May 2027, 11:00 in Berlin. */
  startsAt: ['2027-05-11T09:00:00Z', { option: true }],
  /** The dev world in place of fixed records. */
  sampleWorld: [false, { option: true }],

  appPort: ({ browserName: _ }, provide, { parallelIndex }) => provide(FIRST_PORT + 10 * parallelIndex),
  urls: ({ appPort }, provide) =>
    provide(
      Object.fromEntries(
        Object.entries(portsFrom(appPort)).map(([name, port]) => [name, `http://127.0.0.1:${port}`]),
      ),
    ),

  /** The real API on a database of its own, and the exported app. */
  stack: async ({ startsAt, sampleWorld, appPort, urls }, provide) => {
    const clock = runningClock(startsAt);
    const feed = new FixedFeed();
    const database = await scratchDatabase();
    const options = { databaseUrl: database.url, appPort, now: clock.now, runsJobs: false };
    const stack = await startDevStack(sampleWorld ? options : { ...options, provider: feed });
    const stopSite = await serveWebExport(appPort);
    const sql = async (text, values) => (await stack.services.db.$client.query(text, values)).rows;
    await provide({ ...stack, clock, feed, urls, sql });
    await Promise.all([stopSite(), stack.stop()]);
    await database.drop();
  },

  /** Makes a phone with nothing installed. Any console error, or request that leaves loopback, fails the test. */
  newPhone: async ({ browser, stack }, provide) => {
    const phones = [];
    await provide(async (options) => {
      phones.push(await Phone.start(browser, stack, options));
      return phones.at(-1);
    });
    for (const { page } of phones) await page.context().close();
    expect(phones.flatMap(({ problems }) => problems)).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
