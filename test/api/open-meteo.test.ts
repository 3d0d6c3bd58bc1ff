import { openMeteoProvider } from '@catkin/api/adapters/open-meteo';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startFeedServer } from '../doubles/feed-server';

const MIDNIGHT = Date.parse('2027-05-11T00:00Z');

let feed;
beforeEach(async () => (feed = await startFeedServer()));
afterEach(() => feed.stop());

const hoursOf = (part, url = feed.url) =>
  openMeteoProvider(url).hours(part, { lat: 28.6, lon: -0.1 }, { first: '2027-05-11', last: '2027-05-12' });
const answering = (status, body) => (response) => response.writeHead(status).end(body);

test('every variable of the air and the weather arrives under our name for it', async () => {
  const [air, weather] = [await hoursOf('air'), await hoursOf('weather')];
  expect([air.length, weather.length]).toEqual([48, 48]);
  expect(air[0]).toEqual({
    ...{ at: MIDNIGHT, pm25: 7, pm10: 15, ozone: 60, no2: 20, so2: 2, co: 200, aqi: 39 },
    ...{ pm25Index: 39, pm10Index: 14, ozoneIndex: 28, no2Index: 10, so2Index: 1, coIndex: 3 },
    ...{ grass: 18, birch: 4, alder: 0.3, ragweed: 0.2, mugwort: 0.1, olive: 0 },
  });
  expect(weather[0]).toEqual({ at: MIDNIGHT, tempC: 19, humidity: 48, weatherCode: 1 });
});

test.each(['/meteo', '/meteo/'])('it asks under %s for GMT hours in Unix time', async (prefix) => {
  feed.answer = answering(200, '{"hourly":{"time":[]}}');
  await hoursOf('air', feed.url + prefix);
  const [{ pathname, searchParams }] = feed.requests;
  expect(pathname).toBe('/meteo/v1/air-quality');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    ...{ latitude: '28.6', longitude: '-0.1', timezone: 'GMT', timeformat: 'unixtime' },
    ...{ start_date: '2027-05-11', end_date: '2027-05-12' },
  });
});

test('nulls, short series and bad values are left out, and so is an hour that has nothing else', async () => {
  const time = [0, 3600, 7200].map((seconds) => MIDNIGHT / 1000 + seconds);
  const hourly = { time, pm2_5: [1937.2, -1, null], us_aqi: [1600, 'n/a'], grass_pollen: [null, 0, null] };
  feed.answer = answering(200, JSON.stringify({ hourly }));
  expect(await hoursOf('air')).toEqual([
    { at: MIDNIGHT, pm25: 1937.2, aqi: 1600 },
    { at: time[1] * 1000, grass: 0 },
  ]);
});

test.each([
  ['a 400', answering(400, '{"error":true,"reason":"No such variable"}')],
  ['a 503', answering(503, '{"error":true,"reason":"Overloaded"}')],
  ['a 200 that ends in plain text', answering(200, '{"hourly":{"time":[1809993600,Could not read')],
  ['a 200 that is cut off', (response) => response.write('{"hourly":{', () => response.destroy())],
  ['a 200 with a bare nan', answering(200, '{"latitude":nan}')],
  ['a 200 with no hours', answering(200, '{"latitude":28.6}')],
  ['a 200 whose times have no zone', answering(200, '{"hourly":{"time":["2027-05-11T00:00"],"pm10":[1]}}')],
])('%s counts as the feed being down', async (_, answer) => {
  feed.answer = answer;
  await expect(hoursOf('air')).rejects.toThrow();
  expect(feed.requests).toHaveLength(1);
});
