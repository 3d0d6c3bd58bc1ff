import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import { DAY_MS, HOUR_MS, isoAt, MINUTE_MS } from '@catkin/core/time/instants';
import { describe, expect, test, vi } from 'vitest';
import { MONTH_MS } from '../../doubles/mock-store';
import { entitlementOf, openShop, outcomeOf, present, STORE_NAMES } from './shop';

const { api, clock, stores, configure, goTo, subscriber, passHours } = await openShop();

const until = (status, ms) => ({ status, expiresAt: isoAt(ms) });

describe.each(STORE_NAMES)('%s', (name) => {
  const store = stores[name];

  test('a purchase opens the report until the store’s own expiry', async () => {
    const user = await api.signUp();
    expect(await entitlementOf(user)).toMatchObject({ status: 'none', expiresAt: null });
    const { body } = await present(user, (await store.buy(user.user.id)).receipt);
    expect(body).toEqual({
      userId: user.user.id,
      productId: REPORT_PRODUCT_ID,
      ...until('active', clock.now() + MONTH_MS),
      lastVerifiedAt: isoAt(clock.now()),
      renews: true,
    });
    expect(await entitlementOf(user)).toEqual(body);
  });

  test('a restore verifies again and adds no days', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    clock.advance(10 * DAY_MS);
    const { body } = await present(user, await purchase.restore());
    expect(body).toMatchObject({ ...until('active', paidEnd), lastVerifiedAt: isoAt(clock.now()) });
  });

  test('the job learns of a renewal ahead of the paid end', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    goTo(paidEnd - 10 * HOUR_MS);
    await passHours(1);
    purchase.renew();
    await passHours(1);
    expect(await entitlementOf(user)).toMatchObject(until('active', paidEnd + MONTH_MS));
  });

  test.each(['resume', 'cancel'])(
    'a renewal at the paid end does not wait for the job (last seen: %s)',
    async (step) => {
      const { user, purchase, paidEnd } = await subscriber(store);
      purchase[step]();
      goTo(paidEnd - 61 * MINUTE_MS);
      await passHours(1);
      goTo(paidEnd);
      purchase.resume();
      purchase.renew();
      expect(await entitlementOf(user)).toMatchObject(until('active', paidEnd + MONTH_MS));
    },
  );

  test('a renewal that the store posts late is bridged', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    goTo(paidEnd);
    expect((await entitlementOf(user)).status).toBe('grace');
    purchase.renew();
    await passHours(1);
    expect(await entitlementOf(user)).toMatchObject(until('active', paidEnd + MONTH_MS));
  });

  test.each(['comeBack', 'goDown'])('a cancellation runs out at the paid end (store: %s)', async (step) => {
    const { user, purchase, paidEnd } = await subscriber(store);
    purchase.cancel();
    await passHours(24);
    store[step]();
    goTo(paidEnd - HOUR_MS - 1);
    await passHours(1);
    expect(await entitlementOf(user)).toMatchObject({ ...until('active', paidEnd), renews: false });
    clock.advance(1);
    expect(await entitlementOf(user)).toMatchObject(until('expired', paidEnd));
  });

  test('a refund is found within a day, and neither the old receipt nor an outage undoes it', async () => {
    const { user, purchase } = await subscriber(store);
    await passHours(1);
    purchase.refund();
    const ended = { ...until('expired', clock.now()), renews: false };
    await passHours(24);
    expect(await entitlementOf(user)).toMatchObject(ended);
    expect((await present(user, purchase.receipt)).body).toMatchObject(ended);
    store.goDown();
    expect(await outcomeOf(user, purchase.receipt)).toBe('store_unavailable');
    expect(await entitlementOf(user)).toMatchObject(ended);
  });

  test('a slow answer from before a refund does not reopen the report', async () => {
    const { user, purchase } = await subscriber(store);
    let release;
    store.interfere = async (_, answer) => {
      const stale = await answer();
      return new Promise((resolve) => (release = () => resolve(stale)));
    };
    const slow = outcomeOf(user, purchase.receipt);
    await vi.waitUntil(() => release, { timeout: 10_000 });
    store.comeBack();
    clock.advance(1);
    purchase.refund();
    expect(await outcomeOf(user, purchase.receipt)).toBe('expired');
    release();
    expect(await slow).toBe('expired');
  });

  test('a retried payment gives three days from the paid end, once, and reopens when it succeeds', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    goTo(paidEnd);
    purchase.failPayment();
    await passHours(71);
    expect(await entitlementOf(user)).toMatchObject(until('grace', paidEnd + 3 * DAY_MS));
    await passHours(1);
    expect((await present(user, purchase.receipt)).body).toMatchObject(
      until('expired', paidEnd + 3 * DAY_MS),
    );
    purchase.renew();
    await passHours(24);
    expect(await entitlementOf(user)).toMatchObject(until('active', paidEnd + MONTH_MS));
  });

  test('an outage over the paid end gives three days, once, and then expiry', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    const lastVerifiedAt = isoAt(clock.now());
    store.goDown();
    goTo(paidEnd - 2 * HOUR_MS);
    await passHours(1);
    expect(await entitlementOf(user)).toMatchObject({
      ...until('grace', paidEnd + 3 * DAY_MS),
      lastVerifiedAt,
    });
    await passHours(73);
    expect(await outcomeOf(user, purchase.receipt)).toBe('store_unavailable');
    expect(await entitlementOf(user)).toMatchObject(until('expired', paidEnd + 3 * DAY_MS));
  });

  test.each([
    ['renew', 'active', MONTH_MS],
    ['cancel', 'expired', 0],
  ])('when the store is back and says "%s", grace becomes %s', async (step, status, more) => {
    const { user, purchase, paidEnd } = await subscriber(store);
    store.goDown();
    purchase[step]();
    goTo(paidEnd + DAY_MS);
    expect((await entitlementOf(user)).status).toBe('grace');
    store.comeBack();
    await passHours(1);
    expect(await entitlementOf(user)).toMatchObject(until(status, paidEnd + more));
  });

  test('a restore during an outage changes nothing mid-period, and gives grace near expiry', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    const before = await entitlementOf(user);
    store.goDown();
    clock.advance(10 * DAY_MS);
    expect((await present(user, await purchase.restore())).body).toEqual(before);
    goTo(paidEnd - HOUR_MS);
    expect((await present(user, await purchase.restore())).body).toMatchObject(
      until('grace', paidEnd + 3 * DAY_MS),
    );
  });

  test('a new purchase during an outage is not answered for good, even if the report is open', async () => {
    const { user } = await subscriber(store);
    clock.advance(DAY_MS);
    const { receipt } = await store.buy(user.user.id);
    store.goDown();
    expect(await outcomeOf(user, receipt)).toBe('store_unavailable');
    store.comeBack();
    expect((await present(user, receipt)).body).toMatchObject(until('active', clock.now() + MONTH_MS));
  });

  test('a store that never answers is given up on', async () => {
    const user = await api.signUp();
    store.interfere = () => new Promise(() => undefined);
    const { body } = await present(user, (await store.buy(user.user.id)).receipt).timeout(15_000);
    expect(body.error.code).toBe('store_unavailable');
  });

  test('losing a store’s settings is an outage for its subscribers, not a refusal', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    configure({});
    goTo(paidEnd);
    expect(await outcomeOf(user, purchase.receipt)).toBe('grace');
  });

  test('the store is asked daily while paid up, weekly once lapsed, and at last no more', async () => {
    const { user, purchase, paidEnd } = await subscriber(store);
    async function callsIn(hours) {
      await passHours(1);
      store.asked = [];
      await passHours(hours);
      await entitlementOf(user);
      return store.asked.length;
    }
    purchase.cancel();
    expect(await callsIn(3 * 24)).toBe(3);
    goTo(paidEnd);
    expect(await callsIn(8 * 24)).toBe(1);
    goTo(paidEnd + 100 * DAY_MS);
    expect(await callsIn(8 * 24)).toBe(0);
  });

  test('logs tell of an outage and hold no token', async () => {
    const { user, purchase } = await subscriber(store);
    store.goDown(500, purchase.receipt.token);
    api.logLines.length = 0;
    await passHours(24);
    const logged = api.logLines.join('');
    expect(logged).toContain('answered 500');
    for (const secret of [purchase.receipt.token, user.email]) expect(logged).not.toContain(secret);
  });
});
