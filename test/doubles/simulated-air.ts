import { datesEnding } from '@catkin/core/time/local-time';
import { drift } from '@catkin/dev/server/noise';

export const LAST_DATE = '2027-05-31';
export const DATES = datesEnding(LAST_DATE, 90);

export const isWeekend = (date) => [0, 6].includes(new Date(date).getUTCDay());

/** From about −1 to 1: spells of a few days, with a daily jitter. */
function spells(...key) {
  const [slow, quick] = [drift(...key, 'slow'), drift(...key, 'quick')];
  return (day) => 1.5 * slow(day / 3) + quick(day) - 1.25;
}

const season = (day, peak, width) => Math.exp(-(((day - peak) / width) ** 2));

/**
 * The daily means of a spring that warms as the birch and then the grass come into flower, with less traffic at
 * weekends. `change` lays other values over a day.
 */
export function simulatedAir(seed, change = (_day, _index) => ({})) {
  const [birch, grass, haze, dust, sun, traffic, warmth, damp] = [...'12345678'].map((key) =>
    spells(seed, key),
  );
  return DATES.map((date, index) => {
    const pm25 = 17 * Math.exp(1.2 * haze(index));
    const day = {
      date,
      ...{ alder: 0, ragweed: 0, mugwort: 0, olive: 0, mold: null, dander: null },
      birch: 160 * season(index, 45, 13) * Math.exp(2 * birch(index)),
      grass: 35 * season(index, 88, 20) * Math.exp(1.6 * grass(index)),
      pm25,
      pm10: 1.3 * pm25 + 8 + 5 * dust(index),
      ozone: 55 + 0.25 * index + 30 * sun(index),
      no2: (isWeekend(date) ? 20 : 32) * Math.exp(0.6 * traffic(index)),
      so2: 3 + 2 * dust(index),
      co: 180 + 4 * pm25,
      tempC: 2 + 0.13 * index + 8 * warmth(index),
      humidity: 62 + 28 * damp(index),
    };
    return { ...day, ...change(day, index) };
  });
}
