import { afterAll, beforeAll, beforeEach } from 'vitest';
import { FixedFeed } from '../doubles/fixed-feed';
import { seedAccount } from './seed-account';
import { startTestApi } from './test-api';
import { newTestPhone } from './test-phone';

/** One API for a file of tests, each of which starts on 11 May 2027 at 11:00 in Berlin with the fixed feed. */
export function apiForPhones(options) {
  const api = {};
  beforeAll(async () => void Object.assign(api, await startTestApi(options)));
  beforeEach(async () => {
    api.clock.set('2027-05-11T09:00:00Z');
    Object.assign(api.feed, new FixedFeed());
    await api.forgetFeed();
  });
  afterAll(() => api.stop());
  return api;
}

/** An account with Mia and Sam at home in Berlin, signed in on a new phone. */
export async function familyOnPhone(api, contents, device) {
  const seeded = await seedAccount(api.services, { people: ['Mia', 'Sam'], ...contents });
  const phone = await (await newTestPhone(api, device)).signIn(seeded.email);
  const secondPhone = async () => (await newTestPhone(api, device)).signIn(seeded.email);
  return { ...seeded, phone, secondPhone, mia: seeded.profileIds.Mia, sam: seeded.profileIds.Sam };
}
