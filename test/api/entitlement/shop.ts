import { HOUR_MS } from '@catkin/core/time/instants';
import { afterAll, beforeEach } from 'vitest';
import { MONTH_MS } from '../../doubles/mock-store';
import { startMockStores } from '../../doubles/mock-stores';
import { startTestApi, testClock } from '../../support/test-api';

export const STORE_NAMES = ['appStore', 'googlePlay'];

export const present = (user, receipt) => user.http.post('/entitlement/verify').send(receipt);
export const entitlementOf = async (user) => (await user.http.get('/entitlement').expect(200)).body;

/** The failure's code, or else the entitlement's status. */
export async function outcomeOf(user, receipt) {
  const { body } = await present(user, receipt);
  return body.error?.code ?? body.status;
}

/** The real API in front of both mock stores. Each test starts with right settings and no subscription. */
export async function openShop() {
  const clock = testClock();
  const stores = await startMockStores(clock);
  const verifiers = new Map();
  const api = await startTestApi({ clock, verifiers });

  function configure(env) {
    verifiers.clear();
    for (const entry of stores.verifiersFrom(env)) verifiers.set(...entry);
  }

  beforeEach(async () => {
    configure(stores.settings);
    for (const name of STORE_NAMES) Object.assign(stores[name], { asked: [], interfere: null });
    await api.sql('delete from entitlements');
  });
  afterAll(() => Promise.all([api.stop(), stores.stop()]));

  return {
    api,
    clock,
    stores,
    verifiers,
    configure,
    goTo: (ms) => clock.advance(ms - clock.now()),
    /** A new account that has just bought a month. */
    async subscriber(store, fields = {}) {
      const user = await api.signUp();
      const purchase = await store.buy(user.user.id, fields);
      await present(user, purchase.receipt).expect(200);
      return { user, purchase, paidEnd: clock.now() + MONTH_MS };
    },
    /** Lets hours pass, with the job's run at the end of each. */
    async passHours(hours) {
      for (let hour = 0; hour < hours; hour++) {
        clock.advance(HOUR_MS);
        await api.services.entitlements.reverify();
      }
    },
  };
}
