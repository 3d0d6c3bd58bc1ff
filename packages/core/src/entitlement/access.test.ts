import { expect, test } from 'vitest';
import { DAY_MS, isoAt } from '../time/instants';
import { accessFrom, accessWhenRefused, accessWhenUnverified } from './access';
import { opensReport } from './entitlement';

const day = (count) => count * DAY_MS;
const access = (status, renews, paidUntil, expiresAt = paidUntil) => ({
  status,
  renews,
  paidUntil: day(paidUntil),
  expiresAt: day(expiresAt),
});
const RENEWING = access('active', true, 30);
const CANCELLED = access('active', false, 30);
const GRACE = access('grace', true, 30, 33);

test.each([
  ['renewing', 30, 10, RENEWING],
  ['renewing', 60, 30, access('active', true, 60)],
  ['renewing', 30, 30, GRACE],
  ['cancelled', 30, 10, CANCELLED],
  ['cancelled', 30, 31, CANCELLED],
  ['retrying', 30, 31, GRACE],
  ['retrying', 37, 31, GRACE],
  ['retrying', 45, 44, GRACE],
  ['refunded', 30, 10, access('expired', false, 10)],
  ['refunded', 9, 10, access('expired', false, 9)],
  ['expired', 30, 31, access('expired', false, 30)],
  ['suspended', 30, 31, access('expired', true, 30)],
])('paid to day 30, the answer "%s until day %i" on day %i', (state, until, today, expected) => {
  const answer = { state, paidUntil: day(until) };
  expect(accessFrom(answer, day(today), RENEWING)).toEqual(expected);
  expect(accessFrom(answer, day(today + 1), expected), 'heard again a day later').toEqual(expected);
});

test('a subscription first seen while its payment is retried gets at most three days', () => {
  expect(accessFrom({ state: 'retrying', paidUntil: day(44) }, day(30))).toEqual(GRACE);
  expect(accessFrom({ state: 'retrying', paidUntil: day(30) }, day(40))).toEqual(GRACE);
});

test('a pending payment gives nothing, and keeps the time when it was first seen', () => {
  const pending = accessFrom({ state: 'pending', paidUntil: 0 }, day(5));
  expect(accessFrom({ state: 'pending', paidUntil: 0 }, day(6), pending)).toEqual(access('none', true, 5));
});

test('an unverified renewal gets grace from a day before the paid end, once', () => {
  expect(accessWhenUnverified(RENEWING, day(29) - 1)).toEqual(RENEWING);
  expect(accessWhenUnverified(RENEWING, day(29))).toEqual(GRACE);
  expect(accessWhenUnverified(RENEWING, day(50))).toEqual(GRACE);
  expect(accessWhenUnverified(GRACE, day(33))).toEqual(GRACE);
});

test.each([CANCELLED, access('expired', true, 30), access('none', true, 30)])(
  'no grace follows $status with renews $renews',
  (held) => expect(accessWhenUnverified(held, day(30))).toEqual(held),
);

test('a refusal leaves the paid days and takes grace away', () => {
  expect([RENEWING, GRACE].map(accessWhenRefused)).toEqual([CANCELLED, CANCELLED]);
});

test('the report is open while expiresAt is later than now', () => {
  const expiresAt = isoAt(day(30));
  expect([day(30) - 1, day(30)].map((now) => opensReport({ expiresAt }, now))).toEqual([true, false]);
  expect(opensReport({ expiresAt: null }, 0)).toBe(false);
});
