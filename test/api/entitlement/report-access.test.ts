import { DAY_MS, isoAt } from '@catkin/core/time/instants';
import { LOCAL_STORE, LocalStore } from '@catkin/dev/server/local-store';
import { expect, test } from 'vitest';
import { entitlementOf, openShop, outcomeOf, present } from './shop';

const { api, clock, stores, verifiers, goTo, subscriber, passHours } = await openShop();

const grant = ({ user }, days) => api.services.entitlements.grant(user.id, days);
const historyFor = (user) => user.http.get('/history?lat=52.5&lon=13.4');

test('a grant runs from now, and out with no grace', async () => {
  const user = await api.signUp();
  const expiresAt = isoAt(clock.now() + DAY_MS);
  expect(await grant(user, 1)).toMatchObject({ status: 'active', expiresAt, renews: false });
  await passHours(24);
  expect(await entitlementOf(user)).toMatchObject({ status: 'expired', expiresAt });
  clock.advance(5 * DAY_MS);
  expect((await grant(user, 2)).expiresAt).toBe(isoAt(clock.now() + 2 * DAY_MS));
});

test('grants add up, also when made at once', async () => {
  const user = await api.signUp();
  await Promise.all([1, 2, 4, 8].map((days) => grant(user, days)));
  expect((await entitlementOf(user)).expiresAt).toBe(isoAt(clock.now() + 15 * DAY_MS));
});

test('a grant follows a paid period, does not hide its renewal, and outlives its refund', async () => {
  const { user, purchase, paidEnd } = await subscriber(stores.appStore);
  const granted = { status: 'active', expiresAt: isoAt(paidEnd + 10 * DAY_MS) };
  expect(await grant(user, 10)).toMatchObject({ ...granted, renews: true });
  purchase.refund();
  await passHours(24);
  expect(await entitlementOf(user)).toMatchObject({ ...granted, renews: false });
});

test('no receipt makes a grant', async () => {
  const user = await api.signUp();
  await grant(user, 1);
  expect(await outcomeOf(user, { store: 'grant', token: user.user.id })).toBe('receipt_refused');
});

test('a place’s history is served only while the report is open', async () => {
  const { user, paidEnd } = await subscriber(stores.googlePlay);
  expect((await historyFor(user).expect(200)).body.days.length).toBeGreaterThan(0);
  expect((await historyFor(await api.signUp()).expect(403)).body.error.code).toBe('not_entitled');
  stores.googlePlay.goDown();
  goTo(paidEnd);
  await historyFor(user).expect(200);
  goTo(paidEnd + 3 * DAY_MS);
  await historyFor(user).expect(403);
});

test('the local store gives 30 days, and only where it is handed in', async () => {
  const [user, store] = [await api.signUp(), new LocalStore(clock.now)];
  const { receipt } = store.purchase();
  const expiresAt = isoAt(clock.now() + 30 * DAY_MS);
  expect(await outcomeOf(user, receipt)).toBe('receipt_refused');
  verifiers.set(LOCAL_STORE, store);
  expect((await present(user, receipt)).body).toMatchObject({ status: 'active', expiresAt });
  clock.advance(10 * DAY_MS);
  expect((await present(user, receipt)).body).toMatchObject({ status: 'active', expiresAt });
  store.standing = 'cancelled';
  clock.set(expiresAt);
  expect(await entitlementOf(user)).toMatchObject({ status: 'expired', expiresAt });
});

test('the local store shows every state in turn', async () => {
  const [user, store] = [await api.signUp(), new LocalStore(clock.now)];
  verifiers.set(LOCAL_STORE, store);
  const { receipt } = store.purchase();
  const statuses = {
    renewing: 'active',
    grace: 'grace',
    expired: 'expired',
    renewed: 'active',
    refunded: 'expired',
  };
  for (const [standing, status] of Object.entries(statuses)) {
    store.standing = standing;
    expect(await outcomeOf(user, receipt)).toBe(status);
  }
});

test('one store’s outage does not keep the job from the other, and a stopped job asks nothing', async () => {
  await subscriber(stores.googlePlay);
  const { user, purchase } = await subscriber(stores.appStore);
  stores.googlePlay.goDown();
  purchase.refund();
  clock.advance(DAY_MS);
  await api.services.entitlements.reverify(AbortSignal.abort());
  expect((await entitlementOf(user)).status).toBe('active');
  await passHours(1);
  expect((await entitlementOf(user)).status).toBe('expired');
});
