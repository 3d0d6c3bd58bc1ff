import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instants';
import { nextCheckAt } from './next-check';

const END = 30 * DAY_MS;
const RENEWING = { status: 'active', renews: true, paidUntil: END, expiresAt: END };
const CANCELLED = { ...RENEWING, renews: false };
const GRACE = { ...RENEWING, status: 'grace', expiresAt: END + 3 * DAY_MS };
const NEXT_RUN = 30 * MINUTE_MS;

test.each([
  ['mid-period', RENEWING, 0, false, DAY_MS],
  ['mid-period and unsettled', RENEWING, 0, true, NEXT_RUN],
  ['just before its last day', RENEWING, END - 26 * HOUR_MS, false, 2 * HOUR_MS],
  ['on its last day', RENEWING, END - DAY_MS, false, NEXT_RUN],
  ['in its last minute', CANCELLED, END - MINUTE_MS, false, MINUTE_MS],
  ['in grace', GRACE, END + DAY_MS, false, NEXT_RUN],
  ['past grace', GRACE, END + 3 * DAY_MS, false, DAY_MS],
  ['past grace and unsettled', GRACE, END + 3 * DAY_MS, true, DAY_MS],
  ['run out', CANCELLED, END, false, 7 * DAY_MS],
  ['just run out and unsettled', CANCELLED, END, true, NEXT_RUN],
])('the wait for a subscription that is %s', (_, access, now, isUnsettled, wait) => {
  expect(nextCheckAt(access, now, isUnsettled)).toBe(now + wait);
});

test('the checks end 100 days after the paid end', () => {
  expect(nextCheckAt(GRACE, END + 100 * DAY_MS - 1, true)).not.toBeNull();
  expect(nextCheckAt(GRACE, END + 100 * DAY_MS, true)).toBeNull();
});
