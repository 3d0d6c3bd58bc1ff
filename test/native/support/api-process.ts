// The real API, in a process of its own because Jest's module system here is React Native's.
import { seedAccount, serverRecords } from '../../support/seed-account';
import { startTestApi } from '../../support/test-api';

const api = await startTestApi();

const commands = {
  setTime: (instant) => api.clock.set(instant),
  codeFor: (email) => api.inbox.codeFor(email),
  seedAccount: (contents) => seedAccount(api.services, contents),
  records: (kind, userId) => serverRecords(api, kind, userId),
  /** Birch is very high on these UTC dates. */
  setBirchDays(dates) {
    api.feed.air = (at) => (dates.includes(new Date(at).toISOString().slice(0, 10)) ? { birch: 300 } : {});
    return api.forgetFeed();
  },
};

process.on('message', async ([name, ...values]) => process.send({ result: await commands[name](...values) }));
process.on('disconnect', () => api.stop().finally(() => process.exit()));
process.send({ result: api.url });
