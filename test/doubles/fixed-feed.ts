import { cleanFeedHour } from '@catkin/core/feed/feed-hour';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';

export const NO_POLLEN = { grass: null, birch: null, alder: null, ragweed: null, mugwort: null, olive: null };

const FIXED = {
  air: {
    ...{ grass: 18, birch: 4, alder: 0, ragweed: 0, mugwort: 0, olive: 0 },
    ...{ pm25: 7, pm10: 15, ozone: 60, no2: 20, so2: 2, co: 200, aqi: 39 },
    ...{ pm25Index: 39, pm10Index: 14, ozoneIndex: 28, no2Index: 10, so2Index: 1, coIndex: 2 },
  },
  weather: { tempC: 19, humidity: 48, weatherCode: 1 },
};

/** An environment provider with the same record for every hour, except where a test says otherwise. */
export class FixedFeed {
  credit = 'Test feed';
  calls = [];
  down = { air: false, weather: false };
  /** Awaited before each answer. */
  delay = async () => undefined;
  /** Values laid over the fixed record, by `(at, cell)`. */
  air = (_at, _cell) => ({});
  weather = (_at, _cell) => ({});

  setDown(down) {
    this.down = { air: down, weather: down };
  }

  async hours(part, cell, span) {
    this.calls.push({ part, cell, span });
    await this.delay();
    if (this.down[part]) throw new Error(`The ${part} feed is down at ${cell.lat}, ${cell.lon}`);
    const hours = [];
    for (let at = Date.parse(span.first); at < Date.parse(span.last) + DAY_MS; at += HOUR_MS) {
      const given = this[part](at, cell);
      hours.push(given && cleanFeedHour(at, { ...FIXED[part], ...given }));
    }
    return hours.filter(Boolean);
  }
}
