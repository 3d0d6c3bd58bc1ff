import { POLLUTANTS } from '@catkin/core/air/factors';
import { SampleWorld } from '@catkin/dev/server/sample-world';
import { subIndexOf } from '@catkin/dev/server/us-aqi';
import { expect, test } from 'vitest';
import { cityNamed } from '../support/seed-account';

const airIn = (city, first = '2027-01-05') =>
  new SampleWorld(() => Date.parse('2027-01-08')).hours('air', cityNamed(city), {
    first,
    last: '2027-01-05',
  });

test('an hour is the same however it is asked for, and its AQI is its worst sub-index', async () => {
  const day = await airIn('Berlin');
  expect((await airIn('Berlin', '2026-12-20')).slice(-24)).toEqual(day);
  expect(day.map(({ aqi }) => aqi)).toEqual(
    day.map((hour) => Math.max(...POLLUTANTS.map((name) => hour[`${name}Index`]))),
  );
});

test('pollen is for Europe, even in January, and mold and dander for a few cities', async () => {
  const sources = async (city) =>
    ['birch', 'mold', 'dander'].filter(Object.hasOwn.bind(null, (await airIn(city))[12]));
  expect(await Promise.all(['Berlin', 'London', 'New York'].map(sources))).toEqual([
    ['birch'],
    ['birch', 'mold', 'dander'],
    [],
  ]);
});

test('sub-indexes follow the EPA’s table', () => {
  const steady = (pollutant, level) => subIndexOf(pollutant, Array(24).fill(level));
  expect([steady('pm25', 40), steady('ozone', 100), steady('co', 300)]).toEqual([112, 47, 3]);
});
