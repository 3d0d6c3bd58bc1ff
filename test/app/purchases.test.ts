import { DAY_MS } from '@catkin/core/time/instants';
import { LOCAL_STORE, LocalStore } from '@catkin/dev/server/local-store';
import { expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';

const store = new LocalStore(() => api.clock.now());
const api = apiForPhones({ verifiers: new Map([[LOCAL_STORE, store]]) });

async function customer() {
  Object.assign(store, { standing: 'renewing', latestReceipt: null });
  const receipt = async () => store.latestReceipt;
  const billing = { purchase: async () => store.purchase(), restore: receipt, currentReceipt: receipt };
  return (await familyOnPhone(api, {}, { billing })).phone;
}

const entitlementOn = (phone) => phone.account.memory.get('entitlement');
const THIRTY_DAYS = { status: 'active', expiresAt: '2027-06-10T09:00:00.000Z' };

test.each(['loseRequest', 'loseReply', 'storeDown'])(
  'a purchase cut off by %s is verified after a restart',
  async (fault) => {
    const phone = await customer();
    if (fault === 'storeDown') store.standing = 'unreachable';
    else phone.wire.fault = () => fault;
    expect(await phone.account.purchases.buy()).toBe('unverified');
    await phone.quit();
    Object.assign(store, { standing: 'renewing', latestReceipt: null });
    phone.wire.mend();
    api.clock.advance(DAY_MS);
    await phone.restart().then(phone.settle);
    expect(entitlementOn(phone)).toMatchObject(THIRTY_DAYS);
    expect(phone.account.memory.get('openPurchase')).toBeNull();
  },
);

test('a purchase made as the app was killed is found at the next start', async () => {
  const phone = await customer();
  await new Promise((charged) => {
    phone.device.billing.purchase = () => new Promise(() => charged(store.purchase()));
    void phone.account.purchases.buy();
  });
  await phone.restart().then(phone.settle);
  expect(entitlementOn(phone)).toMatchObject(THIRTY_DAYS);
});

test('restoring claims a purchase that the server never saw, but not another account’s', async () => {
  const first = await customer();
  const second = await customer();
  expect(await first.account.purchases.restore()).toBe('nothingActive');
  store.purchase();
  expect(await first.account.purchases.restore()).toBe('active');
  expect(await second.account.purchases.restore()).toBe('inUse');
  expect(entitlementOn(second).status).toBe('none');
});

test('with no billing in the build, an entitlement that the backend holds still opens the report', async () => {
  const { phone } = await familyOnPhone(api, { paidDays: 30 });
  expect(entitlementOn(phone)).toMatchObject(THIRTY_DAYS);
  expect(await phone.account.purchases.restore()).toBe('active');
});
