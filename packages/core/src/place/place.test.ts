import { expect, test } from 'vitest';
import { isSamePlace } from './distance';
import { cellId, toCell } from './grid';
import { cityNear } from './location';

const leeds = { id: 'leeds', name: 'Leeds', country: 'United Kingdom', lat: 53.8, lon: -1.5 };
const bradford = { ...leeds, id: 'bradford', name: 'Bradford', lon: -1.8 };

test('positions round to a tenth of a degree, with one spelling of zero', () => {
  expect(toCell({ lat: 52.5244, lon: 13.4105 })).toEqual({ lat: 52.5, lon: 13.4 });
  expect(cellId({ lat: 51.48, lon: -0.004 })).toBe('51.5,0.0');
});

test('places within 25 km are one, also across the date line', () => {
  expect(isSamePlace(leeds, { lat: 54, lon: -1.5 })).toBe(true);
  expect(isSamePlace(leeds, { lat: 54.1, lon: -1.5 })).toBe(false);
  expect(isSamePlace({ lat: -16.8, lon: 179.9 }, { lat: -16.8, lon: -179.9 })).toBe(true);
});

test('a position is named after the closest city, when one is close', () => {
  expect(cityNear({ lat: 53.9, lon: -1.4 }, [bradford, leeds])).toBe(leeds);
  expect(cityNear({ lat: 57, lon: -4 }, [bradford, leeds])).toBeUndefined();
});
