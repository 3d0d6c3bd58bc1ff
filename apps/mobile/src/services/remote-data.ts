import type { AdviceItem } from '@catkin/core/advice/advice-item';
import type { CitiesReply } from '@catkin/core/api/replies';
import { MAX_FEED_AGE_MS, type Forecast } from '@catkin/core/forecast/forecast';
import { withCachedParts } from '@catkin/core/forecast/outlook';
import { cellId, toCell, type Coordinates } from '@catkin/core/place/grid';
import type { EligibilityRule } from '@catkin/core/report/eligibility';
import { HISTORY_DAY_COUNT, withCachedWeather, type PlaceHistory } from '@catkin/core/report/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@catkin/core/time/instants';
import type { QueryKey } from '@tanstack/react-query';
import type { AccountContext } from './account-context';

const RETRY_MS = 15_000;
const FOR_GOOD_MS = Number.MAX_SAFE_INTEGER;

interface RemoteQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  staleTime: number;
  gcTime: number;
  refetchInterval: (query: { state: { error: unknown; data: Data | undefined } }) => number;
  meta: { keepMs: number };
}

function remote<Data>(
  key: QueryKey,
  queryFn: () => Promise<Data>,
  {
    freshMs,
    keepMs = FOR_GOOD_MS,
    isPartial,
  }: { freshMs: number; keepMs?: number; isPartial?: (data: Data) => boolean },
): RemoteQuery<Data> {
  return {
    queryKey: ['remote', ...key],
    queryFn,
    staleTime: freshMs,
    gcTime: Infinity,
    refetchInterval: ({ state: { error, data } }) =>
      error || (data && isPartial?.(data)) ? RETRY_MS : freshMs,
    meta: { keepMs },
  };
}

export function forecastQuery({ call, queries }: AccountContext, place: Coordinates): RemoteQuery<Forecast> {
  const query: RemoteQuery<Forecast> = remote(
    ['forecast', cellId(place)],
    async () => {
      const fresh = await call<Forecast>('GET /forecast', { params: toCell(place) });
      return withCachedParts(fresh, queries.getQueryData(query.queryKey));
    },
    { freshMs: 15 * MINUTE_MS, keepMs: MAX_FEED_AGE_MS, isPartial: ({ failed }) => failed.length > 0 },
  );
  return query;
}

export function historyQuery(
  { call, queries }: AccountContext,
  place: Coordinates,
): RemoteQuery<PlaceHistory> {
  const query: RemoteQuery<PlaceHistory> = remote(
    ['history', cellId(place)],
    async () => {
      const fresh = await call<PlaceHistory>('GET /history', { params: toCell(place) });
      return withCachedWeather(fresh, queries.getQueryData(query.queryKey));
    },
    { freshMs: HOUR_MS, keepMs: HISTORY_DAY_COUNT * DAY_MS, isPartial: ({ weatherFailed }) => weatherFailed },
  );
  return query;
}

export function cachedHistories({ queries }: AccountContext): PlaceHistory[] {
  return queries
    .getQueriesData<PlaceHistory>({ queryKey: ['remote', 'history'] })
    .flatMap(([, data]) => data ?? []);
}

export function citiesQuery({ call }: AccountContext): RemoteQuery<CitiesReply> {
  return remote(['cities'], () => call<CitiesReply>('GET /cities'), {
    freshMs: 15 * MINUTE_MS,
    isPartial: ({ cities }) => cities.some(({ endsAt }) => endsAt === null),
  });
}

export function adviceQuery({ call }: AccountContext): RemoteQuery<AdviceItem[]> {
  return remote(['advice'], async () => (await call<{ advice: AdviceItem[] }>('GET /advice')).advice, {
    freshMs: DAY_MS,
  });
}

export function eligibilityRuleQuery({ call }: AccountContext): RemoteQuery<EligibilityRule> {
  return remote(['config'], () => call<EligibilityRule>('GET /config'), { freshMs: 15 * MINUTE_MS });
}

/** Fetches again whatever a mounted screen has from the server. */
export function refetchShown({ queries }: AccountContext): Promise<void> {
  return queries.refetchQueries({ queryKey: ['remote'], type: 'active' });
}
