import { adviceForAlert } from '@catkin/core/advice/choice';
import { aqiBand, pollenBand } from '@catkin/core/air/bands';
import { POLLENS, POLLUTANTS } from '@catkin/core/air/factors';
import { datesEnding } from '@catkin/core/time/local-time';
import { beforeAll, expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

/** The ids of the items that a panel has really reviewed. */
const REVIEWED = [];
const TOPICS = {
  ...{ grass: 'grassPollen', ragweed: 'weedPollen', mugwort: 'weedPollen' },
  ...{ birch: 'treePollen', alder: 'treePollen', olive: 'treePollen' },
};

let library;
beforeAll(async () => {
  const api = await startTestApi();
  const { http } = await api.signUp();
  library = (await http.get('/advice').expect(200)).body.advice;
  return api.stop;
});

/** The item changes from day to day, so a week shows each that an alert can carry. */
function expectAdvice(level, trigger) {
  return datesEnding('2027-05-11', 7).map((date) => {
    const item = adviceForAlert(library, { ...level, date });
    expect(item, JSON.stringify(level)).toMatchObject({ trigger });
    expect(item.band <= level.band && level.band <= item.maxBand && !item.forAsthma, item.id).toBe(true);
    return item;
  });
}

test.each(['id', 'title', 'body'])('there are at least 60 items, each with its own %s', (field) => {
  expect(library.length).toBeGreaterThanOrEqual(60);
  expect(new Set(library.map((item) => item[field])).size).toBe(library.length);
});

test('every item says whose guidance it follows, and none claims a review that it has not had', () => {
  expect(library.filter(({ basedOn }) => !basedOn)).toEqual([]);
  expect(library.filter(({ reviewedBy }) => reviewedBy !== null).map(({ id }) => id)).toEqual(REVIEWED);
});

test('topics that raise no alert have advice too', () => {
  const topics = ['mold', 'dander', 'coldDryAir', 'thunderstorm', 'goodDay'];
  expect(library.map(({ trigger }) => trigger)).toEqual(expect.arrayContaining(topics));
});

test.each(POLLENS)('a pollen alert for %s has advice in every band', (cause) => {
  for (const value of [1, 11, 51, 201, 501]) {
    expectAdvice({ type: 'pollen', cause, value, band: pollenBand(value) }, TOPICS[cause]);
  }
});

test.each([...POLLUTANTS.map((cause) => ['pollution', cause, cause]), ['aqi', 'airQuality', null]])(
  'an alert of type %s has advice on %s in every band, and sterner advice over an AQI of 300',
  (type, trigger, cause) => {
    for (const value of [0, 51, 101, 151, 201, 300, 301, 1600]) {
      const items = expectAdvice({ type, cause, value, band: aqiBand(value) }, trigger);
      expect(items.filter(({ hazardous }) => hazardous === value <= 300)).toEqual([]);
      expect(items.some(({ hazardous }) => hazardous)).toBe(value > 300);
    }
  },
);
