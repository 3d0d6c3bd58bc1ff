import { DAY_MS, HOUR_MS, isoAt } from '@catkin/core/time/instants';
import { expect, test } from 'vitest';
import { googleError, identifiersOf } from '../../doubles/mock-google-play';
import { pemOf } from '../../doubles/mock-stores';
import { startTestApi } from '../../support/test-api';
import { entitlementOf, openShop, outcomeOf, present } from './shop';

const { api, clock, stores, configure, goTo, subscriber, passHours } = await openShop();
const store = stores.googlePlay;

const isAcknowledgement = (path) => path.endsWith(':acknowledge');

async function outcomeOfPurchase(fields) {
  const user = await api.signUp();
  return outcomeOf(user, store.buy(user.user.id, fields).receipt);
}

test('a purchase is acknowledged once, and only when it has been granted', async () => {
  const buyer = await api.signUp();
  const purchase = store.buy(buyer.user.id);
  await present(await api.signUp(), purchase.receipt).expect(409);
  expect(purchase.isAcknowledged).toBe(false);
  await present(buyer, purchase.receipt).expect(200);
  expect(purchase.isAcknowledged).toBe(true);
  purchase.renew();
  await passHours(25);
  expect(store.asked.filter(isAcknowledgement)).toHaveLength(1);
});

test('a failed acknowledgement is tried hourly, through an outage, and by another server’s job', async () => {
  store.interfere = ({ url }, answer) => (isAcknowledgement(url) ? [500] : answer());
  const { purchase } = await subscriber(store);
  await passHours(2);
  expect(store.asked.filter(isAcknowledgement)).toHaveLength(3);
  store.goDown();
  await passHours(1);
  store.comeBack();
  expect(purchase.isAcknowledged).toBe(false);

  clock.advance(HOUR_MS);
  const verifiers = stores.verifiersFrom(stores.settings);
  const other = await startTestApi({ clock, verifiers, databaseUrl: api.databaseUrl });
  await other.services.entitlements.reverify().finally(other.stop);
  expect(purchase.isAcknowledged).toBe(true);
});

test.each(['ON_HOLD', 'PAUSED', 'EXPIRED'])(
  '%s gives no access, and an outage then no grace',
  async (state) => {
    const { user, purchase } = await subscriber(store);
    purchase.state = state;
    expect(await outcomeOf(user, purchase.receipt)).toBe('expired');
    store.goDown();
    await passHours(24);
    expect((await entitlementOf(user)).status).toBe('expired');
  },
);

test('a subscription reopens by itself after a pause of three months', async () => {
  const { user, purchase, paidEnd } = await subscriber(store);
  purchase.state = 'PAUSED';
  goTo(paidEnd + 91 * DAY_MS);
  expect((await entitlementOf(user)).status).toBe('expired');
  purchase.expiry = clock.advance(DAY_MS);
  purchase.renew();
  expect((await entitlementOf(user)).status).toBe('active');
});

test('a pending payment opens nothing, and is granted and acknowledged once paid, without the phone', async () => {
  const user = await api.signUp();
  const purchase = Object.assign(store.buy(user.user.id), { state: 'PENDING' });
  expect(await outcomeOf(user, purchase.receipt)).toBe('store_unavailable');
  store.goDown();
  await passHours(24);
  store.comeBack();
  expect([(await entitlementOf(user)).status, purchase.isAcknowledged]).toEqual(['none', false]);
  purchase.state = 'ACTIVE';
  await passHours(24);
  expect([purchase.isAcknowledged, (await entitlementOf(user)).status]).toEqual([true, 'active']);
});

test.each([
  ['PENDING', 'store_unavailable'],
  ['PENDING_PURCHASE_CANCELED', 'receipt_refused'],
  ['UNSPECIFIED', 'store_unavailable'],
])('a linked purchase that is %s gets %s, and leaves the old one standing', async (state, outcome) => {
  const { user, purchase: old } = await subscriber(store);
  const next = Object.assign(store.buy(user.user.id, { linkedPurchaseToken: old.receipt.token }), { state });
  expect(await outcomeOf(user, next.receipt)).toBe(outcome);
  expect((await entitlementOf(user)).status).toBe('active');
});

test('a linked token retires the old one for good', async () => {
  const { user, purchase: old } = await subscriber(store);
  const next = store.buy(undefined, { linkedPurchaseToken: old.receipt.token });
  expect(await outcomeOf(await api.signUp(), next.receipt)).toBe('receipt_in_use');
  expect(await outcomeOf(user, next.receipt)).toBe('active');
  next.refund();
  expect(await outcomeOf(user, next.receipt)).toBe('expired');
  expect(await outcomeOf(user, old.receipt)).toBe('expired');
});

test('a replaced token that was never presented cannot open a second account', async () => {
  const old = store.buy(undefined);
  await subscriber(store, { linkedPurchaseToken: old.receipt.token });
  expect(await outcomeOf(await api.signUp(), old.receipt)).toBe('receipt_in_use');
});

test('a resubscription in the Play Store stays with the earlier account', async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  const outOfAppPurchaseContext = { expiredExternalAccountIdentifiers: identifiersOf(user.user.id) };
  const { receipt } = store.buy(undefined, { outOfAppPurchaseContext });
  expect(await outcomeOf(other, receipt)).toBe('receipt_in_use');
  expect(await outcomeOf(user, receipt)).toBe('active');
  expect(await outcomeOf(other, receipt)).toBe('receipt_in_use');
});

test('a token that the store disowns gets no grace, and loses any that it had', async () => {
  const [inGrace, paidUp] = [await subscriber(store), await subscriber(store)];
  goTo(paidUp.paidEnd);
  store.goDown();
  expect((await entitlementOf(inGrace.user)).status).toBe('grace');
  store.goDown(...googleError(410, 'purchaseTokenNoLongerValid'));
  await passHours(1);
  for (const { user, paidEnd } of [inGrace, paidUp]) {
    expect(await entitlementOf(user)).toMatchObject({ status: 'expired', expiresAt: isoAt(paidEnd) });
  }
});

test.each(['a/../b?c#d', '%2e%2e', '...', 'a:acknowledge', 'a\\b é'])(
  'the token %j stays one path segment',
  async (token) => {
    expect(await outcomeOfPurchase({ token })).toBe('active');
    expect(store.purchases.get(token).isAcknowledged).toBe(true);
  },
);

test('a token that cannot be a path segment is refused without asking the store', async () => {
  for (const token of ['.', '..', 'x'.repeat(20_000)])
    expect(await outcomeOfPurchase({ token })).toBe('receipt_refused');
  expect(store.asked).toEqual([]);
});

test.each([
  [400, 'invalid', 'receipt_refused'],
  [400, 'purchaseTokenDoesNotMatchPackageName', 'receipt_refused'],
  [404, 'purchaseTokenNotFound', 'receipt_refused'],
  [410, 'purchaseTokenNoLongerValid', 'receipt_refused'],
  [400, 'unheardOf', 'store_unavailable'],
  [401, 'permissionDenied', 'store_unavailable'],
  [403, 'accessNotConfigured', 'store_unavailable'],
  [429, 'rateLimitExceeded', 'store_unavailable'],
  [200, 'unheardOf', 'store_unavailable'],
])('the answer %i %s means %s', async (status, reason, outcome) => {
  store.interfere = ({ url }, answer) => (url === '/token' ? answer() : googleError(status, reason));
  expect(await outcomeOfPurchase()).toBe(outcome);
});

test.each([
  ['GOOGLE_PLAY_PACKAGE_NAME', 'app.catkin.mistyped'],
  [
    'GOOGLE_PLAY_KEY_FILE',
    stores.fileWith(JSON.stringify({ client_email: 'other@mock.example', private_key: pemOf(store.keys) })),
  ],
])('a wrong %s refuses nobody', async (name, value) => {
  configure({ ...stores.settings, [name]: value });
  expect(await outcomeOfPurchase()).toBe('store_unavailable');
});

test('one sign-in serves many calls, and is made again once Google drops it', async () => {
  await subscriber(store);
  await subscriber(store, { testPurchase: {} });
  expect(store.asked.filter((path) => path === '/token')).toHaveLength(1);
  store.accessToken = 'renewed';
  expect([await outcomeOfPurchase(), await outcomeOfPurchase()]).toEqual(['store_unavailable', 'active']);
});
