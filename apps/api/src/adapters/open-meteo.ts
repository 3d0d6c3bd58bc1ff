import { POLLENS, POLLUTANTS, type Pollutant } from '@catkin/core/air/factors';
import type { FeedPart } from '@catkin/core/air/readings';
import { cleanFeedHour, type FeedHour, type FeedVariable } from '@catkin/core/feed/feed-hour';
import { Failure } from '../failure';
import type { EnvironmentProvider } from './environment-provider';

/** Under the app's own 15 s, so that it gets an answer. */
const FEED_TIMEOUT_MS = 10_000;

const POLLUTANT_NAMES: Record<Pollutant, string> = {
  pm25: 'pm2_5',
  pm10: 'pm10',
  ozone: 'ozone',
  no2: 'nitrogen_dioxide',
  so2: 'sulphur_dioxide',
  co: 'carbon_monoxide',
};

type Naming = [ours: FeedVariable, theirs: string];

// It has no mold or dander, and one unknown name fails the whole request.
const ENDPOINTS: Record<FeedPart, { path: string; variables: Naming[] }> = {
  air: {
    path: 'v1/air-quality',
    variables: [
      ['aqi', 'us_aqi'],
      ...POLLUTANTS.map((pollutant): Naming => [pollutant, POLLUTANT_NAMES[pollutant]]),
      ...POLLUTANTS.map((pollutant): Naming => [`${pollutant}Index`, `us_aqi_${POLLUTANT_NAMES[pollutant]}`]),
      ...POLLENS.map((species): Naming => [species, `${species}_pollen`]),
    ],
  },
  weather: {
    path: 'v1/forecast',
    variables: [
      ['tempC', 'temperature_2m'],
      ['humidity', 'relative_humidity_2m'],
      ['weatherCode', 'weather_code'],
    ],
  },
};

interface HourlyReply {
  hourly?: { time?: unknown[] } & Record<string, unknown[] | undefined>;
}

function hoursIn({ hourly }: HourlyReply, variables: readonly Naming[]): FeedHour[] {
  const stamps = hourly?.time;
  if (!hourly || !stamps?.every((stamp) => typeof stamp === 'number')) {
    throw new Failure('feed_unavailable', 'The feed sent no hourly series in Unix time.');
  }
  return stamps.flatMap((seconds, row) => {
    const values = Object.fromEntries(variables.map(([ours, theirs]) => [ours, hourly[theirs]?.[row]]));
    return cleanFeedHour(seconds * 1000, values) ?? [];
  });
}

/** Reads an Open-Meteo server that the operator runs. */
export function openMeteoProvider(baseUrl: string): EnvironmentProvider {
  return {
    credit: 'Open-Meteo, Copernicus Atmosphere Monitoring Service',
    async hours(part, { lat, lon }, { first, last }) {
      const { path, variables } = ENDPOINTS[part];
      const url = new URL(path, baseUrl.replace(/\/?$/, '/'));
      // In any other zone its stamps are wrong across clock changes and in half-hour zones.
      url.search = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        hourly: variables.map(([, theirs]) => theirs).join(),
        timezone: 'GMT',
        timeformat: 'unixtime',
        start_date: first,
        end_date: last,
      }).toString();
      const response = await fetch(url, { signal: AbortSignal.timeout(FEED_TIMEOUT_MS) });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Failure('feed_unavailable', `The feed answered ${response.status}.`);
      }
      return hoursIn((await response.json()) as HourlyReply, variables);
    },
  };
}
