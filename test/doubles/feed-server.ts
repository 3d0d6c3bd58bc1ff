import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';

const RECORDS = {
  '/v1/air-quality': {
    ...{ pm2_5: 7, pm10: 15, ozone: 60, nitrogen_dioxide: 20, sulphur_dioxide: 2, carbon_monoxide: 200 },
    ...{ us_aqi: 39, us_aqi_pm2_5: 39, us_aqi_pm10: 14, us_aqi_ozone: 28, us_aqi_nitrogen_dioxide: 10 },
    ...{ us_aqi_sulphur_dioxide: 1, us_aqi_carbon_monoxide: 3 },
    ...{ grass_pollen: 18, birch_pollen: 4, alder_pollen: 0.3, ragweed_pollen: 0.2, mugwort_pollen: 0.1 },
    olive_pollen: 0,
  },
  '/v1/forecast': { temperature_2m: 19, relative_humidity_2m: 48, weather_code: 1 },
};

/** Answers as an Open-Meteo server does, on loopback, with the same made-up record for every hour and place. */
export async function startFeedServer() {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, feed.url);
    feed.requests.push(url);
    await feed.delay();
    (feed.answer ?? answerWithRecords)(response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const feed = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    /** Laid over the record, by the feed's own names. */
    values: {},
    /** Awaited before each answer. */
    delay: async () => undefined,
    /** Takes the response over, when set. */
    answer: null,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  function answerWithRecords(response, { pathname, searchParams }) {
    const { hourly, start_date, end_date, timeformat } = Object.fromEntries(searchParams);
    const names = hourly.split(',');
    const unknown = names.find((name) => !(name in (RECORDS[pathname] ?? {})));
    if (unknown) return response.writeHead(400).end(JSON.stringify({ error: true, reason: unknown }));

    const time = [];
    for (let at = Date.parse(start_date); at < Date.parse(end_date) + DAY_MS; at += HOUR_MS) {
      time.push(timeformat === 'unixtime' ? at / 1000 : new Date(at).toISOString().slice(0, 16));
    }
    const record = { ...RECORDS[pathname], ...feed.values };
    const series = Object.fromEntries(names.map((name) => [name, time.map(() => record[name])]));
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ hourly: { time, ...series } }));
  }

  return feed;
}
