import { describe, expect, test } from 'vitest';
import { allergenBand, aqiBand, pollenBand, rankAllergens, rankPollens, rankPollutants } from './bands';
import { ALLERGENS, levelsOf, POLLUTANTS } from './factors';

const allergens = (known) => levelsOf(ALLERGENS, (key) => known[key] ?? null);

describe('bands', () => {
  test('pollen is rounded to a whole number, then banded', () => {
    const grains = [0, 0.4, 0.5, 10.4, 10.5, 50, 51, 200, 200.5, 500, 501];
    expect(grains.map(pollenBand)).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5]);
  });

  test('the AQI has no band 0 and no ceiling', () => {
    const values = [0, 50, 51, 100, 101, 150, 151, 200, 201, 1600];
    expect(values.map(aqiBand)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  });

  test('mold and dander have scales of their own', () => {
    const spores = [0, 6499, 6500, 13_000, 50_000, 900_000];
    expect(spores.map((level) => allergenBand('mold', level))).toEqual([0, 1, 2, 3, 4, 4]);
    expect([0, 2, 5].map((level) => allergenBand('dander', level))).toEqual([0, 2, 5]);
  });

  test('a missing value has no band', () => {
    expect([pollenBand(null), aqiBand(null), allergenBand('mold', null)]).toEqual([null, null, null]);
  });
});

describe('ranking', () => {
  test('mold and dander never enter the pollen index', () => {
    expect(rankPollens(allergens({ mold: 60_000, dander: 5 }))).toEqual([]);
  });

  test('allergens go by band, since their units differ', () => {
    const ranked = rankAllergens(allergens({ mold: 3000, dander: 3, birch: 20, grass: 4 }));
    expect(ranked.map(({ factor }) => factor)).toEqual(['dander', 'birch', 'grass', 'mold']);
  });

  test('pollutants go by sub-index', () => {
    const subIndexes = levelsOf(POLLUTANTS, (key) => ({ ozone: 47, co: 3, pm25: 112 })[key] ?? null);
    expect(rankPollutants(subIndexes).map(({ factor }) => factor)).toEqual(['pm25', 'ozone', 'co']);
  });
});
