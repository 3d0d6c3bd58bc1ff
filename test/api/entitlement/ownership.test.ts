import { describe, expect, test } from 'vitest';
import { entitlementOf, openShop, outcomeOf, STORE_NAMES } from './shop';

const { api, stores, configure, subscriber, passHours } = await openShop();

describe.each(STORE_NAMES)('%s', (name) => {
  const store = stores[name];

  test('a purchase of another product is refused', async () => {
    const user = await api.signUp();
    const { receipt } = await store.buy(user.user.id, { productId: 'catkin.tip' });
    expect(await outcomeOf(user, receipt)).toBe('receipt_refused');
    expect((await entitlementOf(user)).status).toBe('none');
  });

  test('with no store configured, a good receipt is refused', async () => {
    configure({});
    const user = await api.signUp();
    expect(await outcomeOf(user, (await store.buy(user.user.id)).receipt)).toBe('receipt_refused');
  });

  test('someone else’s receipt cannot be claimed, before or after its buyer presents it', async () => {
    const [buyer, other] = [await api.signUp(), await api.signUp()];
    const { receipt } = await store.buy(buyer.user.id);
    expect(await outcomeOf(other, receipt)).toBe('receipt_in_use');
    expect(await outcomeOf(buyer, receipt)).toBe('active');
    expect(await outcomeOf(other, receipt)).toBe('receipt_in_use');
    store.goDown();
    expect(await outcomeOf(other, receipt)).toBe('store_unavailable');
    expect((await entitlementOf(other)).status).toBe('none');
    expect((await entitlementOf(buyer)).status).toBe('active');
  });

  test('a receipt that names no account goes to just one of those that claim it at once', async () => {
    const users = await Promise.all(Array.from({ length: 6 }, () => api.signUp()));
    const { receipt } = await store.buy(undefined);
    const outcomes = await Promise.all(users.map((user) => outcomeOf(user, receipt)));
    expect(outcomes.toSorted()).toEqual(['active', ...Array(5).fill('receipt_in_use')]);
    const winner = users[outcomes.indexOf('active')];
    expect(await api.sql('select user_id from entitlements')).toEqual([{ user_id: winner.user.id }]);
  });

  test('after "Delete all data", the subscription can be restored to one new account', async () => {
    const { user, purchase } = await subscriber(store);
    await user.http.delete('/me').expect(204);
    expect(await outcomeOf(await api.signUp(user.email), await purchase.restore())).toBe('active');
    expect(await outcomeOf(await api.signUp(), await purchase.restore())).toBe('receipt_in_use');
  });

  test('an account deleted while the job asks about it leaves no row', async () => {
    const { user } = await subscriber(store);
    store.interfere = (_, answer) => user.http.delete('/me').then(answer);
    await passHours(24);
    expect(await api.sql('table entitlements')).toEqual([]);
  });
});
