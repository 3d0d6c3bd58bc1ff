import { DAY_MS, isoAt, MINUTE_MS } from '@catkin/core/time/instants';
import { expect, test } from 'vitest';
import { chainUnder, newRoot } from '../../doubles/certificates';
import { pemOf } from '../../doubles/mock-stores';
import { entitlementOf, openShop, outcomeOf, present } from './shop';

const { api, clock, stores, configure, goTo, subscriber, passHours } = await openShop();
const store = stores.appStore;
const [leaf, intermediate, root] = store.chain;
const [strangeLeaf, strangeIntermediate, strangeRoot] = chainUnder(newRoot());

const signedBy = (chain, options) => (payload) => store.sign(payload, chain, options);
const flawed = (flaws, options) => signedBy(chainUnder(root, flaws), options);
const saying = (fields) => (payload) => store.sign({ ...payload, ...fields });

/** A true JWS with its header (0) or payload (1) changed afterwards. */
const edited = (index, fields) => async (payload) => {
  const parts = (await store.sign(payload)).split('.');
  const json = JSON.stringify({ ...JSON.parse(Buffer.from(parts[index], 'base64url')), ...fields });
  return parts.with(index, Buffer.from(json).toString('base64url')).join('.');
};

async function outcomeWith(tokenFor) {
  const user = await api.signUp();
  const { transaction } = await store.buy(user.user.id);
  return outcomeOf(user, { store: 'appStore', token: await tokenFor(transaction) });
}

test.each([
  ['a chain under another root of the same name', signedBy([strangeLeaf, strangeIntermediate, strangeRoot])],
  ['a strange chain that ends in the true root', signedBy([strangeLeaf, strangeIntermediate, root])],
  ['a strange leaf before the true intermediate', signedBy([strangeLeaf, intermediate, root])],
  ['the true chain and another key', signedBy(store.chain, { key: strangeLeaf.privateKey })],
  ['two certificates', signedBy([leaf, intermediate])],
  ['four certificates', signedBy([...store.chain, root])],
  ['an intermediate that is no CA', flawed({ intermediate: { isCa: false } })],
  ['an intermediate without Apple’s extension', flawed({ intermediate: { marker: null } })],
  ['a leaf without Apple’s extension', flawed({ leaf: { marker: null } })],
  ['an intermediate that names another issuer', flawed({ intermediate: { issuerName: 'Other' } })],
  ['a leaf that names another issuer', flawed({ leaf: { issuerName: 'Other' } })],
  ['an expired intermediate', flawed({ intermediate: { to: '2021-01-01' } })],
  ['an expired leaf', flawed({ leaf: { to: '2021-01-01' } })],
  ['a leaf that is not valid yet', flawed({ leaf: { from: '2039-01-01' } })],
  ['ES384', flawed({ leaf: { curve: 'P-384' } }, { alg: 'ES384' })],
  ['HS256 keyed with the certificate', signedBy(store.chain, { alg: 'HS256', key: leaf.certificate.raw })],
  ['the algorithm "none"', edited(0, { alg: 'none' })],
  ['an edited payload', edited(1, { appAccountToken: undefined })],
  ['no signing date', saying({ signedDate: undefined })],
  ['the environment Xcode', saying({ environment: 'Xcode' })],
  ['the environment LocalTesting', saying({ environment: 'LocalTesting' })],
  ['another type of product', saying({ type: 'Non-Renewing Subscription' })],
  ['a family member’s copy', saying({ inAppOwnershipType: 'FAMILY_SHARED' })],
  ['the transaction id ".."', saying({ originalTransactionId: '..' })],
  ['no JWS in it', () => 'not.a.receipt'],
])('a token with %s is refused without asking the store', async (_, tokenFor) => {
  expect(await outcomeWith(tokenFor)).toBe('receipt_refused');
  expect(store.asked).toEqual([]);
});

test('any sound chain under the root is trusted, whatever its third certificate', async () => {
  expect(await outcomeWith(signedBy(chainUnder(root).with(2, strangeRoot)))).toBe('active');
});

test.each([
  [MINUTE_MS, 'active'],
  [MINUTE_MS + 1, 'receipt_refused'],
])('a token signed %i ms after its leaf expired, years ago, is %s', async (late, outcome) => {
  const sign = flawed({ leaf: { to: '2021-01-01' } });
  expect(
    await outcomeWith((payload) => sign({ ...payload, signedDate: Date.parse('2021-01-01') + late })),
  ).toBe(outcome);
});

test('a purchase in another app is refused', async () => {
  const user = await api.signUp();
  const { receipt } = await store.buy(user.user.id, { bundleId: 'com.example.other' });
  expect(await outcomeOf(user, receipt)).toBe('receipt_refused');
  expect(await outcomeWith(saying({ bundleId: 'com.example.other' }))).toBe('receipt_refused');
});

test('a sandbox purchase is asked of the sandbox, and is apart from a real one with its id', async () => {
  const real = await subscriber(store);
  const { originalTransactionId } = real.purchase.transaction;
  const trial = await subscriber(store, { environment: 'Sandbox', originalTransactionId });
  expect(store.asked.at(-1)).toBe(`/Sandbox/inApps/v1/subscriptions/${originalTransactionId}`);
  for (const { user } of [real, trial]) expect((await entitlementOf(user)).status).toBe('active');
});

test.each([
  ['APP_STORE_BUNDLE_ID', 'app.catkin.mistyped'],
  ['APP_STORE_ISSUER_ID', 'mistyped'],
  ['APP_STORE_KEY_ID', 'mistyped'],
  ['APP_STORE_KEY_FILE', stores.fileWith(pemOf(strangeLeaf))],
])('a wrong %s refuses nobody', async (name, value) => {
  configure({ ...stores.settings, [name]: value });
  expect(await outcomeWith(saying({}))).toBe('store_unavailable');
});

test.each([
  ...[4040002, 4040004, 4040006, 4040010].map((errorCode) => [404, { errorCode }]),
  [429, { errorCode: 4290000 }],
  [200, '<html>'],
  [200, { data: [] }],
])('the answer %i %j refuses nobody', async (status, body) => {
  store.goDown(status, body);
  expect(await outcomeWith(saying({}))).toBe('store_unavailable');
});

test.each([
  ['signedTransactionInfo', 'is forged', signedBy([strangeLeaf, strangeIntermediate, root])],
  ['signedRenewalInfo', 'is forged', signedBy([strangeLeaf, strangeIntermediate, root])],
  ['signedTransactionInfo', 'is of another app', saying({ bundleId: 'com.example.other' })],
  ['signedTransactionInfo', 'is of another subscription', saying({ originalTransactionId: '1' })],
  ['signedRenewalInfo', 'is of the other environment', saying({ environment: 'Sandbox' })],
])('an answer whose %s %s is not believed', async (field, _, sign) => {
  store.interfere = async (_request, answer) => {
    const [status, body] = await answer();
    body.data[0].lastTransactions[0][field] = await sign(store.purchases.at(-1).transaction);
    return [status, body];
  };
  expect(await outcomeWith(saying({}))).toBe('store_unavailable');
});

test('Apple’s own longer grace still gives three days', async () => {
  const { user, purchase, paidEnd } = await subscriber(store);
  goTo(paidEnd + DAY_MS);
  purchase.status = 4;
  purchase.renewal.gracePeriodExpiresDate = paidEnd + 16 * DAY_MS;
  expect(await entitlementOf(user)).toMatchObject({
    status: 'grace',
    expiresAt: isoAt(paidEnd + 3 * DAY_MS),
  });
});

test.each([
  ['upgraded', () => ({ isUpgraded: true })],
  ['of another product', () => ({ productId: 'catkin.other' })],
  ['revoked for reason 0', () => ({ revocationDate: clock.now(), revocationReason: 0 })],
])('access ends at once when the latest transaction is %s', async (_, fields) => {
  const { user, purchase } = await subscriber(store);
  clock.advance(DAY_MS);
  Object.assign(purchase.transaction, fields());
  expect((await present(user, purchase.receipt)).body).toMatchObject({
    status: 'expired',
    expiresAt: isoAt(clock.now()),
  });
});

test.each([
  ['presents it', async (user, purchase) => present(user, await purchase.restore()).expect(200)],
  ['waits for the job', () => passHours(1)],
])('a subscription bought again for another account moves to it, when that account %s', async (_, learn) => {
  const { user, purchase, paidEnd } = await subscriber(store);
  const next = await api.signUp();
  goTo(paidEnd + 5 * DAY_MS);
  purchase.renew();
  purchase.transaction.appAccountToken = next.user.id.toUpperCase();
  await learn(next, purchase);
  expect((await entitlementOf(next)).status).toBe('active');
  expect((await entitlementOf(user)).status).toBe('none');
  expect(await outcomeOf(user, purchase.receipt)).toBe('receipt_in_use');
});
