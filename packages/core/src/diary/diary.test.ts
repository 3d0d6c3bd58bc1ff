import { describe, expect, test } from 'vitest';
import { timeOfMoment } from '../time/local-time';
import { acceptsMoreTaps, reminderLogMoment } from './log';
import { blankSnapshot, fillSnapshot } from './snapshot';
import { needsUrgentCareCheck, usualSymptoms } from './symptoms';

describe('symptoms', () => {
  const moderate = (...types) => types.map((type) => ({ type, severity: 2 }));

  test('a newcomer gets common chips, which suit their asthma', () => {
    expect(usualSymptoms([], false)).toEqual(['sneezing', 'runnyNose', 'itchyEyes']);
    expect(usualSymptoms([], true)).toEqual(['sneezing', 'cough', 'wheeze']);
  });

  test('what a person logs displaces the common chips, in a fixed order', () => {
    const recent = moderate('fatigue', 'fatigue', 'headache');
    expect(usualSymptoms(recent, false)).toEqual(['sneezing', 'headache', 'fatigue']);
  });

  test('only severe wheeze or breathlessness calls for the urgent-care signs', () => {
    expect(needsUrgentCareCheck([{ type: 'wheeze', severity: 3 }])).toBe(true);
    expect(needsUrgentCareCheck([{ type: 'shortnessOfBreath', severity: 3 }])).toBe(true);
    expect(needsUrgentCareCheck([...moderate('wheeze'), { type: 'cough', severity: 3 }])).toBe(false);
  });
});

describe('the time of a log', () => {
  const clock = { now: () => 0, offsetAt: () => 120 };
  const delivered = Date.parse('2027-05-10T21:00:00+02:00');

  test.each([
    ['2027-05-10T21:40', '2027-05-10 21:40'],
    ['2027-05-11T00:20', '2027-05-10 21:00'],
    ['2027-05-11T03:00', '2027-05-10 21:00'],
    ['2027-05-11T03:01', '2027-05-11 03:01'],
  ])('the 21:00 reminder tapped at %s counts for %s', (tapped, expected) => {
    const moment = reminderLogMoment(delivered, Date.parse(`${tapped}:00+02:00`), clock);
    expect(`${moment.localDate} ${timeOfMoment(moment)}`).toBe(expected);
  });

  test('taps join a log for two minutes', () => {
    const log = { loggedAt: new Date(delivered).toISOString() };
    const joins = [-1, 0, 120_000, 120_001].map((ms) => acceptsMoreTaps(log, delivered + ms));
    expect(joins).toEqual([false, true, true, false]);
  });
});

describe('snapshots', () => {
  const blank = blankSnapshot('id', { lat: 28.61, lon: 77.23 }, '2027-05-11T10:10:00+05:30');

  test('a log in Delhi at 10:10 takes the 04:00 UTC hour', () => {
    expect(blank).toMatchObject({ takenAt: '2027-05-11T04:00:00.000Z', lat: 28.6, lon: 77.2 });
  });

  test('each part is filled once, and a failed part stays pending', () => {
    const half = fillSnapshot(blank, { ...blank, tempC: 31, pending: ['air'] });
    expect(half).toMatchObject({ tempC: 31, pm25: null, pending: ['air'] });
    const whole = fillSnapshot(half, { ...blank, id: 'other', tempC: 99, pm25: 80, pending: [] });
    expect(whole).toMatchObject({ id: 'id', tempC: 31, pm25: 80, pending: [] });
    expect(fillSnapshot(half, half)).toBeNull();
  });
});
