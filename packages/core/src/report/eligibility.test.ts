import { expect, test } from 'vitest';
import { DEFAULT_ELIGIBILITY_RULE, eligibilityOf } from './eligibility';

const inMay = (...days) =>
  eligibilityOf(
    days.map((day) => `2027-05-${String(day).padStart(2, '0')}`),
    DEFAULT_ELIGIBILITY_RULE,
    '2027-05-31',
  );

test('seven logs on three days unlock the report', () => {
  expect(inMay(2, 2, 2, 9, 9, 9, 31)).toEqual({ logs: 7, days: 3, eligible: true });
});

test('six logs, or two days, do not', () => {
  expect(inMay(2, 3, 4, 5, 6, 7)).toEqual({ logs: 6, days: 6, eligible: false });
  expect(inMay(2, 2, 2, 2, 9, 9, 9)).toEqual({ logs: 7, days: 2, eligible: false });
});

test('a log from the thirty-first day back does not count', () => {
  expect(inMay(1, 2, 2, 9, 9, 9, 31)).toEqual({ logs: 6, days: 3, eligible: false });
});
