import { expect, test } from 'vitest';
import { datesEnding, daysApart, momentAt, momentOfWallClock, timeOfMoment } from './local-time';

const berlin = (ms) => (ms < Date.parse('2027-03-28T01:00:00Z') ? 60 : 120);

test('a moment keeps the day and time where it happened', () => {
  const moment = momentAt(Date.parse('2027-06-02T05:30:00Z'), -420);
  expect([moment.localDate, timeOfMoment(moment)]).toEqual(['2027-06-01', '22:30']);
});

test('a wall clock is read with the offset of its own side of a clock change', () => {
  expect(momentOfWallClock('2027-03-28', '01:30', berlin).loggedAt).toBe('2027-03-28T00:30:00.000Z');
  expect(momentOfWallClock('2027-03-28', '03:30', berlin).loggedAt).toBe('2027-03-28T01:30:00.000Z');
});

test('a time that the clock change skips moves forward', () => {
  expect(timeOfMoment(momentOfWallClock('2027-03-28', '02:30', berlin))).toBe('03:30');
  const santiago = (ms) => (ms < Date.parse('2027-09-05T04:00:00Z') ? -240 : -180);
  expect(momentOfWallClock('2027-09-05', '00:00', santiago).loggedAt).toBe('2027-09-05T04:00:00.000Z');
});

test('dates count across months and leap days', () => {
  expect(datesEnding('2028-03-01', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(daysApart('2027-03-27', '2027-03-29')).toBe(2);
});
