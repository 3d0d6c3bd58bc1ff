import type { Units } from '@catkin/core/account/account';
import type { Band } from '@catkin/core/air/bands';
import { isPollen, isPollutant, type Factor } from '@catkin/core/air/factors';
import type { Absence, IndexKind } from '@catkin/core/forecast/outlook';

/** As a row's label. */
export const factorName: Record<Factor, string> = {
  grass: 'Grass',
  birch: 'Birch',
  alder: 'Alder',
  ragweed: 'Ragweed',
  mugwort: 'Mugwort',
  olive: 'Olive',
  mold: 'Mold',
  dander: 'Pet dander',
  pm25: 'Fine particles (PM2.5)',
  pm10: 'Coarse particles (PM10)',
  ozone: 'Ozone',
  no2: 'Nitrogen dioxide',
  so2: 'Sulphur dioxide',
  co: 'Carbon monoxide',
  tempC: 'Temperature',
  humidity: 'Humidity',
};

/** Without the "(PM2.5)". */
export function shortName(factor: Factor): string {
  return factorName[factor].replace(/ \(.*/, '');
}

/** In the middle of a sentence: "birch pollen", "fine particles". */
export function factorPhrase(factor: Factor): string {
  const name = shortName(factor).toLowerCase();
  return isPollen(factor) ? `${name} pollen` : name;
}

/** Picks the verb that agrees with `factorPhrase`. */
export function agreeing(factor: Factor | null, singular: string, plural: string): string {
  return factor === 'pm25' || factor === 'pm10' ? plural : singular;
}

export const indexName: Record<IndexKind, string> = { pollen: 'Pollen', pollution: 'Pollution' };

export const bandWord: Record<IndexKind, Record<Band, string>> = {
  pollen: { 0: 'None', 1: 'Low', 2: 'Moderate', 3: 'High', 4: 'Very high', 5: 'Extreme' },
  pollution: { 0: 'None', 1: 'Good', 2: 'Moderate', 3: 'Poor', 4: 'Unhealthy', 5: 'Very unhealthy' },
};

export const absenceText: Record<Absence, string> = {
  noSource: 'Not available here',
  noForecast: 'No forecast yet',
  down: 'Data unavailable, retry',
};

export function inUnits(factor: Factor, value: number, units: Units): number {
  return factor === 'tempC' && units === 'imperial' ? value * 1.8 + 32 : value;
}

export function unitOf(factor: Factor, units: Units): string {
  if (isPollen(factor)) return 'grains/m³';
  if (isPollutant(factor)) return 'µg/m³';
  return { mold: 'spores/m³', dander: 'of 5', humidity: '%', tempC: units === 'imperial' ? '°F' : '°C' }[
    factor
  ];
}

/** Rounded, with a comma for thousands and a true minus. */
export function figure(value: number, decimals: number = 0): string {
  const rounded = Math.round(value * 10 ** decimals) / 10 ** decimals;
  return String(rounded)
    .replace(/\B(?=(\d{3})+(\.|$))/g, ',')
    .replace('-', '−');
}

/** "19 °C", "48%", "286 grains/m³" */
export function measure(factor: Factor, value: number, units: Units, decimals: number = 0): string {
  const gap = factor === 'humidity' ? '' : ' ';
  return `${figure(inUnits(factor, value, units), decimals)}${gap}${unitOf(factor, units)}`;
}

export const airText = {
  level: (kind: IndexKind, band: Band): string => `${band} · ${bandWord[kind][band]}`,
  outOfFive: (kind: IndexKind, band: Band): string => `of 5 · ${bandWord[kind][band]}`,
  degrees: (tempC: number, units: Units): string => `${figure(inUnits('tempC', tempC, units))}°`,
  allergens: 'Allergens',
  pollutants: 'Pollutants',
  weather: 'Weather',
  aqi: 'Overall, US AQI',
  unavailable: {
    title: absenceText.down,
    online:
      'The air and weather data cannot be reached just now. Logging still works, and the air is filled in later.',
    offline: 'You’re offline, and there is nothing recent on this phone. Logging still works.',
  },
};
