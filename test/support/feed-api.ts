import { afterAll, beforeAll, beforeEach } from 'vitest';
import { FixedFeed } from '../doubles/fixed-feed';
import { startTestApi, testClock } from './test-api';

export const BERLIN_CELL = { lat: 52.5, lon: 13.4 };

/** One server and one signed-in user for a file. Each test starts with the clock, the feed and its cache as new. */
export function apiWithFreshFeed() {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await startTestApi());
    api.caller = await api.signUp();
    api.get = (path, query) => api.caller.http.get(path).query({ ...BERLIN_CELL, ...query });
  });
  beforeEach(async () => {
    api.clock.advance(testClock().now() - api.clock.now());
    Object.assign(api.feed, new FixedFeed());
    await api.forgetFeed();
    await api.sql('delete from rate_limits');
  });
  afterAll(() => api.stop());
  return api;
}
