import { FACTORS, isWeather, levelsOf } from '@catkin/core/air/factors';
import { analyseDiary } from '@catkin/core/report/analysis/analyse';
import { isHardDay } from '@catkin/core/report/analysis/findings';
import { timelineOf } from '@catkin/core/report/analysis/timeline';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DATES, simulatedAir } from '../doubles/simulated-air';
import { reactsTo, simulatedDiary } from '../doubles/simulated-people';

const AIRS = [0, 1, 2, 3].map((seed) => simulatedAir(seed));
const TRIGGERS = [
  reactsTo('birch', 15, 120),
  reactsTo('pm25', 15, 40),
  reactsTo('ozone', 70, 95),
  reactsTo('tempC', 4, -2),
  reactsTo('humidity', 60, 40),
];

const livedDiary = fc
  .record({
    airs: fc.shuffledSubarray(AIRS, { minLength: 1, maxLength: 2 }),
    window: fc.constantFrom(30, 90),
    seed: fc.nat(),
    traits: fc.record({
      triggers: fc.subarray(TRIGGERS, { maxLength: 2 }),
      usual: fc.integer({ min: -3, max: 3 }),
      marksClearDays: fc.boolean(),
      chanceOfEntry: fc.constantFrom(0.3, 0.7, 1).map((chance) => () => chance),
      logsOf: fc.constantFrom(
        (severity) => [severity],
        (severity) => [1, severity, 2],
        () => [2],
      ),
    }),
  })
  .map(({ airs, window, seed, traits }) =>
    simulatedDiary(
      airs.map((air) => air.slice(-window)),
      traits,
      seed,
      (index) => Math.floor(index / 20) % airs.length,
    ),
  );

/** Few days or none, air that is missing, flat or extreme, and entries outside the window or at a place with no air. */
const oddDiary = fc.nat(20).chain((length) => {
  const dates = DATES.slice(0, length);
  const cycle = fc.array(fc.constantFrom(null, 0, 0.01, 7, 60, 1e6), { minLength: 1, maxLength: 4 });
  const place = fc.tuple(fc.record(levelsOf(FACTORS, () => cycle)), fc.nat(3)).map(([cycles, missing]) =>
    dates.slice(missing).map((date, day) => ({
      date,
      ...levelsOf(FACTORS, (factor) => cycles[factor][day % cycles[factor].length]),
    })),
  );
  const entry = {
    date: fc.constantFrom(...DATES.slice(0, length + 1)),
    place: fc.constantFrom(0, 0, 0, 1, 2),
  };
  return fc.record({
    dates: fc.constant(dates),
    places: fc.array(place, { maxLength: 3 }),
    logs: fc.array(fc.record({ ...entry, totalSeverity: fc.constantFrom(2, 24) }), {
      maxLength: 30,
      size: 'max',
    }),
    clearDays: fc.array(fc.record(entry)),
  });
});

const anyDiary = fc.oneof(livedDiary, livedDiary, oddDiary);
const RUNS = { seed: 1, numRuns: 150 };

function forAnyDiary(check) {
  fc.assert(
    fc.property(anyDiary, (diary) => check(analyseDiary(diary), diary)),
    RUNS,
  );
}

function forAnyVerdict(check) {
  forAnyDiary(({ verdict }, diary) => {
    fc.pre(verdict !== null);
    check(verdict, diary);
  });
}

function daysWithAir(diary) {
  return timelineOf(diary).map((day) => ({
    ...day,
    air: diary.places[day.place]?.find(({ date }) => date === day.date),
  }));
}

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

test('an empty diary has no findings', () => {
  expect(analyseDiary({ dates: [], places: [], logs: [], clearDays: [] })).toEqual({
    culprits: [],
    verdict: null,
  });
});

test('every figure is finite, so that the findings survive JSON', () => {
  forAnyDiary((findings) => {
    expect(JSON.parse(JSON.stringify(findings))).toEqual(findings);
  });
});

test('the order of the entries changes nothing', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const reordered = anyDiary.chain((diary) =>
    fc.tuple(fc.constant(diary), shuffled(diary.logs), shuffled(diary.clearDays)),
  );
  fc.assert(
    fc.property(reordered, ([diary, logs, clearDays]) => {
      expect(analyseDiary({ ...diary, logs, clearDays })).toEqual(analyseDiary(diary));
    }),
    RUNS,
  );
});

test('no grade contradicts the verdict', () => {
  forAnyDiary(({ culprits, verdict }) => {
    for (const { factor, grade } of culprits) {
      if (!verdict) expect(grade).toBe('chance');
      else if (factor === verdict.factor)
        expect([grade, verdict.direction]).toEqual([verdict.evidence, 'high']);
      else if (factor === verdict.rival) expect(['chance', 'risesWith']).toContain(grade);
      else if (verdict.evidence === 'some') expect(grade).not.toBe('strong');
    }
  });
});

test('a culprit rises only with a backed factor that it did rise with', () => {
  forAnyDiary(({ culprits }, diary) => {
    for (const { factor, other } of culprits.filter(({ grade }) => grade === 'risesWith')) {
      const days = daysWithAir(diary).filter(({ air }) => air && air[factor] !== null && air[other] !== null);
      const covariance = days.map(({ air, place }) => {
        const there = days.filter((day) => day.place === place).map((day) => day.air[other]);
        return air[factor] * (air[other] - total(there) / there.length);
      });
      expect(total(covariance)).toBeGreaterThan(0);
      expect([undefined, 'some', 'strong']).toContain(culprits.find((each) => each.factor === other)?.grade);
    }
  });
});

test('a verdict has a round level, is low only for weather, and is not its own rival', () => {
  forAnyVerdict(({ factor, direction, level, rival }) => {
    expect(level).toBe(Math.round(Number(level.toPrecision(2))));
    expect(direction === 'high' || isWeather(factor)).toBe(true);
    expect(rival).not.toBe(factor);
  });
});

test('its groups are the measured days since the first entry, parted as Forecast parts them', () => {
  forAnyVerdict((verdict, diary) => {
    const days = daysWithAir(diary);
    const measured = days
      .slice(days.findIndex(({ severity }) => severity !== null))
      .filter(({ air }) => typeof air?.[verdict.factor] === 'number');
    const [hardDays, otherDays] = [true, false].map((isHard) => {
      const group = measured.filter(({ air }) => isHardDay(verdict, air[verdict.factor]) === isHard);
      const known = group.flatMap(({ severity }) => severity ?? []);
      return {
        days: group.length,
        loggedDays: known.filter(Boolean).length,
        knownDays: known.length,
        severity: total(known),
      };
    });
    expect(verdict).toMatchObject({ hardDays, otherDays });
  });
});

test('its comparison has three days on each side, and the hard ones are visibly worse', () => {
  forAnyVerdict(({ comparedBy, hardDays, otherDays }) => {
    const [amount, count, visible] =
      comparedBy === 'severity' ? ['severity', 'knownDays', 0.5] : ['loggedDays', 'days', 0.15];
    expect(Math.min(hardDays.loggedDays, hardDays[count], otherDays[count])).toBeGreaterThanOrEqual(3);
    expect(hardDays[amount] / hardDays[count] - otherDays[amount] / otherDays[count]).toBeGreaterThanOrEqual(
      visible,
    );
  });
});
