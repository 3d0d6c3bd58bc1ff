import { blankSnapshot } from '@catkin/core/diary/snapshot';
import { cleanFeedHour, readingsOfHour } from '@catkin/core/feed/feed-hour';
import { cutLocalDay } from '@catkin/core/feed/local-days';
import { summarisePast } from '@catkin/core/feed/past-days';
import { graphOf } from '@catkin/core/report/graph';
import { composeReport } from '@catkin/core/report/report';
import { HOUR_MS } from '@catkin/core/time/instants';
import { momentAt } from '@catkin/core/time/local-time';
import { chance } from '@catkin/dev/server/noise';
import { subIndexOf } from '@catkin/dev/server/us-aqi';
import { describe, expect, test } from 'vitest';
import { DATES, LAST_DATE, simulatedAir } from '../doubles/simulated-air';

const UTC_OFFSET_HOURS = 2;
const instantOf = (date, hour) => Date.parse(date) + (hour - UTC_OFFSET_HOURS) * HOUR_MS;

/** A place with hourly air, summed up as the server does, and entries made in it. */
function town(place, days, atHour = (_day, _hour) => ({})) {
  const hours = new Map(
    days
      .flatMap((day) =>
        Array.from({ length: 24 }, (_, hour) =>
          cleanFeedHour(instantOf(day.date, hour), { ...day, ...atHour(day, hour) }),
        ),
      )
      .map((hour) => [hour.at, hour]),
  );
  const past = summarisePast(days.map(({ date }) => cutLocalDay(date, hours, () => 60 * UTC_OFFSET_HOURS)));
  return {
    history: { ...place, ...past, weatherFailed: false, credit: 'Test feed' },
    clearDay: (localDate) => ({ localDate, place }),
    log(date, hour, severities = [2]) {
      const moment = momentAt(instantOf(date, hour), 60 * UTC_OFFSET_HOURS);
      const entries = severities.map((severity, index) => ({ type: ['cough', 'sneezing'][index], severity }));
      const readings = readingsOfHour(hours.get(instantOf(date, hour)));
      return {
        log: { ...moment, place, entries },
        snapshot: { ...blankSnapshot(date, place, moment.loggedAt), ...readings, pending: [] },
      };
    },
  };
}

const KRAKOW = { name: 'Kraków', lat: 50.1, lon: 19.9 };
const BERGEN = { name: 'Bergen', lat: 60.4, lon: 5.3 };

function reportOf(towns, logs, { clearDays = [], window = 30, today = LAST_DATE } = {}) {
  return composeReport(
    { today, window, logs, clearDays },
    towns.map(({ history }) => history),
  );
}

const randomDates = (seed, share) => DATES.filter((date) => chance(seed, date) < share);

describe.each([30, 90])('over %i days, people with no trigger who log only at 15:00', (window) => {
  const sunny = town(KRAKOW, simulatedAir(1), ({ ozone }, hour) => ({
    ozone: ozone * (1 + 0.6 * Math.cos(((hour - 15) * Math.PI) / 12)),
    ozoneIndex: 60,
  }));
  const reports = Array.from({ length: 20 }, (_, seed) =>
    reportOf(
      [sunny],
      randomDates(seed, 0.6).map((date) => sunny.log(date, 15)),
      { window },
    ),
  );

  test('are not told ozone, though it peaks then', () => {
    const named = reports.flatMap(({ findings }) => [findings.verdict, ...findings.culprits]);
    expect(named.map((each) => each?.factor)).not.toContain('ozone');
  });

  test('met about as much ozone as the area has at that hour', () => {
    const dailyMean = sunny.history.days.slice(-window).reduce((total, day) => total + day.ozone, 0) / window;
    for (const { exposure } of reports) {
      const { personal, area } = exposure.find(({ factor }) => factor === 'ozone');
      expect(area).toBeCloseTo(1.6 * dailyMean, 1);
      expect(Math.abs(personal / area - 1)).toBeLessThan(0.08);
    }
  });
});

test('pollutants are ranked by sub-index, not by concentration', () => {
  const levels = Object.entries({ ozone: 100, co: 300, pm25: 40 }).flatMap(([name, level]) => [
    [name, level],
    [`${name}Index`, subIndexOf(name, Array(24).fill(level))],
  ]);
  const steady = town(
    KRAKOW,
    DATES.map((date) => ({ date, ...Object.fromEntries(levels) })),
  );
  expect(reportOf([steady], [steady.log(LAST_DATE, 9)]).exposure).toMatchObject([
    { factor: 'pm25', personal: 40, area: 40 },
    { factor: 'ozone', personal: 100, area: 100 },
    { factor: 'co', personal: 300, area: 300 },
  ]);
});

test('the graph has a gap for a day with no entry, and a zero for a clear day', () => {
  const home = town(KRAKOW, simulatedAir(1));
  const report = reportOf([home], [home.log('2027-05-01', 9, [3, 1])], {
    clearDays: [home.clearDay('2027-05-03')],
    today: '2027-05-03',
  });
  expect(
    graphOf(report, null)
      .points.slice(-3)
      .map(({ severity }) => severity),
  ).toEqual([4, null, 0]);
});

test('the score is the severity-weighted mean on logged days, in deviations above the mean of all days', () => {
  // Alternating 10 and 30 have a mean of 20 and a deviation of 10. The logs' mean is (7 × 30 + 1 × 10) / 8.
  const home = town(
    KRAKOW,
    DATES.map((date, index) => ({ date, pm25: index % 2 ? 30 : 10, no2: 20 })),
  );
  const logs = [home.log(DATES[89], 9, [3, 2]), home.log(DATES[89], 18, [2]), home.log(DATES[88], 9, [1])];
  expect(reportOf([home], logs).findings.culprits).toEqual([
    { factor: 'pm25', score: 0.75, grade: 'chance' },
  ]);
});

test('moving home from a polluted city to a clean one leaves the scores as they were', () => {
  const polluted = town(
    KRAKOW,
    simulatedAir(1, ({ pm25, no2 }) => ({ pm25: pm25 + 80, no2: no2 + 50 })),
  );
  const clean = town(BERGEN, simulatedAir(2));
  const scoresIn = ({ findings }) => findings.culprits.map(({ factor, score }) => ({ factor, score }));
  const diaries = Array.from({ length: 20 }, (_, seed) =>
    randomDates(seed, 0.25).map((date) => polluted.log(date, 9)),
  );

  const before = diaries.map((logs) => scoresIn(reportOf([polluted], logs)));
  const after = diaries.map((logs) =>
    scoresIn(reportOf([clean, polluted], logs, { clearDays: [clean.clearDay(LAST_DATE)] })),
  );
  expect(before.flat()).not.toEqual([]);
  expect(after).toEqual(before);
});
