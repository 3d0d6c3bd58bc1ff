import { zoneAt } from '@catkin/api/services/zones';
import { POLLENS, POLLUTANTS } from '@catkin/core/air/factors';
import { expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { apiWithFreshFeed } from '../support/feed-api';

const api = apiWithFreshFeed();
const forecast = async (cell) => (await api.get('/forecast', cell).expect(200)).body;
const eachDay = ({ days }, field) => days.map((day) => day[field]);

test('allergens with no source are null and not covered, and pollution still has its band', async () => {
  api.feed.air = () => ({ ...NO_POLLEN, aqi: 72 });
  const { days, covered, failed } = await forecast();
  expect(days[0]).toMatchObject({ pollenIndex: null, pollutionIndex: 2 });
  expect(days[0].allergenLevels).toEqual({ ...NO_POLLEN, mold: null, dander: null });
  expect([covered, failed]).toEqual([POLLUTANTS, []]);
});

test('no pollen in the air is band 0, while mold with no source stays null', async () => {
  api.feed.air = () => ({ grass: 0, birch: 0 });
  const { days, covered } = await forecast();
  expect(days[0]).toMatchObject({ pollenIndex: 0, allergenLevels: { grass: 0, mold: null } });
  expect(covered).toEqual([...POLLENS, ...POLLUTANTS]);
});

test('a fifth day whose pollen ends at 02:00 has weather and no pollen index', async () => {
  api.feed.air = (at) => (at > Date.parse('2027-05-15T02:00+02:00') ? NO_POLLEN : {});
  const reply = await forecast();
  expect(eachDay(reply, 'pollenIndex')).toEqual([2, 2, 2, 2, null]);
  expect(reply.days[4]).toMatchObject({ tempMax: 19, pollutionIndex: 1, allergenLevels: NO_POLLEN });
  expect(reply.covered).toContain('grass');
});

test.each([
  [18, 2],
  [17, null],
])('a day with %i hours of pollen has the index %s', async (hours, index) => {
  api.feed.air = (at) => (at < Date.parse(`2027-05-12T${hours}:00+02:00`) ? {} : NO_POLLEN);
  expect((await forecast()).days[1].pollenIndex).toBe(index);
});

test('a day takes the band of its peak hour, by the place’s own midnight', async () => {
  api.feed.air = (at) => (at === Date.parse('2027-05-13T00:00+02:00') ? { grass: 900 } : {});
  expect(eachDay(await forecast(), 'pollenIndex')).toEqual([2, 2, 5, 2, 2]);
});

test.each([
  [100, 2],
  [101, 3],
  [1600, 5],
])('an AQI of %i is band %i', async (aqi, pollutionIndex) => {
  api.feed.air = () => ({ aqi, pm25Index: aqi });
  expect((await forecast()).days[0]).toMatchObject({ aqi, pollutionIndex, subIndexes: { pm25: aqi } });
});

test('the day on which the clocks go forward has 23 hours, and each date comes once', async () => {
  api.clock.set('2027-03-28T09:00:00Z');
  const reply = await forecast();
  expect(reply.days.map(({ date, hours }) => [date, hours.length])).toEqual([
    ['2027-03-28', 23],
    ['2027-03-29', 24],
    ['2027-03-30', 24],
    ['2027-03-31', 24],
    ['2027-04-01', 24],
  ]);
  expect(reply.days[0].hours.slice(0, 3).map(({ time }) => time)).toEqual(['00:00', '01:00', '03:00']);
});

test.each([
  ['Sydney', { lat: -33.9, lon: 151.2 }, '2027-06-14T22:30Z', '2027-06-15'],
  ['Kiritimati', { lat: 1.9, lon: -157.4 }, '2027-06-14T23:59Z', '2027-06-15'],
  ['Honolulu', { lat: 21.3, lon: -157.9 }, '2027-06-14T00:00Z', '2027-06-13'],
  ['Kathmandu', { lat: 27.7, lon: 85.3 }, '2027-06-14T18:15Z', '2027-06-15'],
  ['Santiago, which skips a midnight,', { lat: -33.4, lon: -70.7 }, '2027-09-05T12:00Z', '2027-09-05'],
])('%s gets five whole days from its own today', async (_, cell, now, today) => {
  api.clock.set(now);
  const { days } = await forecast(cell);
  expect([days.length, days[0].date]).toEqual([5, today]);
  expect(days.flatMap(({ hours }) => hours).filter(({ aqi }) => aqi === null)).toEqual([]);
});

test('a forecast kept from before the place’s midnight is not served after it', async () => {
  api.clock.set('2027-05-11T23:59+02:00');
  expect((await forecast()).days[0].date).toBe('2027-05-11');
  api.clock.set('2027-05-12T00:00+02:00');
  expect((await forecast()).days[0].date).toBe('2027-05-12');
});

test.each([
  ['air', { pollenIndex: null, pollutionIndex: null, tempMax: 19 }],
  ['weather', { pollenIndex: 2, pollutionIndex: 1, tempMax: null }],
])('with %s down the reply says so, and has the other part', async (part, today) => {
  api.feed.down[part] = true;
  const { failed, partsFetchedAt, days } = await forecast();
  expect([failed, partsFetchedAt[part]]).toEqual([[part], null]);
  expect(days[0]).toMatchObject(today);
});

test('every whole degree on Earth has a zone that this Node knows', () => {
  const unknown = new Set();
  for (let lat = -90; lat <= 90; lat += 1) {
    for (let lon = -180; lon <= 180; lon += 1) {
      const { timezone, offsetAt } = zoneAt({ lat, lon });
      if (!Number.isFinite(offsetAt(api.clock.now()))) unknown.add(timezone);
    }
  }
  expect([...unknown]).toEqual([]);
});
