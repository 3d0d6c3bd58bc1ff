import { setTimeout as pause } from 'node:timers/promises';
import type { FeedPart } from '@catkin/core/air/readings';
import type { FeedHour } from '@catkin/core/feed/feed-hour';
import { FORECAST_DAY_COUNT, MAX_FEED_AGE_MS } from '@catkin/core/forecast/forecast';
import { cellId, type Coordinates } from '@catkin/core/place/grid';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';
import { datesEnding, daysApart, localDateAt, shiftDate } from '@catkin/core/time/local-time';
import { and, between, eq, sql } from 'drizzle-orm';
import type { DateSpan } from '../adapters/environment-provider';
import { feedDays } from '../db/schema';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import type { Throttle } from './rate-limits';

export const FEED_REFRESH_MS = HOUR_MS;
/** From a day's start until the feed has stopped revising it. */
const SETTLES_AFTER_MS = DAY_MS + 12 * HOUR_MS;
/** How long a person waits for a slow feed when there is something cached to show instead. A job waits it out. */
const PATIENCE_MS = 3000;

interface CachedDay {
  hours: FeedHour[];
  fetchedAt: number;
  /** Due for a refresh that the feed could not give. */
  stale: boolean;
}

/** By UTC date. A day with nothing usable is missing. */
export type CachedDays = ReadonlyMap<string, CachedDay>;
export type CachedParts = Record<FeedPart, CachedDays>;

export interface FeedRequest {
  cell: Coordinates;
  span: DateSpan;
  /** Hours that ought to have values: a day that lacks one is asked for again. */
  expected: readonly number[];
  /** Whose allowance pays for a call to the feed. Jobs have none. */
  userId?: string;
}

type StoredDay = Pick<typeof feedDays.$inferSelect, 'date' | 'hours' | 'fetchedAt'>;

export const utcDate = (ms: number): string => localDateAt(ms, 0);

/** The UTC days that hold the five local days of any place on Earth. Asking for all of them shares one call. */
export function liveSpan(now: number): DateSpan {
  return { first: shiftDate(utcDate(now), -1), last: shiftDate(utcDate(now), FORECAST_DAY_COUNT) };
}

export function hourIn(days: CachedDays, at: number): FeedHour | undefined {
  return days.get(utcDate(at))?.hours.find((hour) => hour.at === at);
}

/** The air's and the weather's hours as one series. */
export function joinParts(parts: readonly CachedDays[]): Map<number, FeedHour> {
  const joined = new Map<number, FeedHour>();
  for (const day of parts.flatMap((days) => [...days.values()])) {
    for (const hour of day.hours) joined.set(hour.at, Object.assign(joined.get(hour.at) ?? {}, hour));
  }
  return joined;
}

function usableDays(stored: readonly StoredDay[], expected: readonly number[], now: number): CachedDays {
  const days = new Map<string, CachedDay>();
  for (const { date, hours, fetchedAt } of stored) {
    const isSettled =
      hours.length === DAY_MS / HOUR_MS && fetchedAt.getTime() - Date.parse(date) >= SETTLES_AFTER_MS;
    const age = isSettled ? 0 : now - fetchedAt.getTime();
    if (age < MAX_FEED_AGE_MS)
      days.set(date, { hours, fetchedAt: fetchedAt.getTime(), stale: age >= FEED_REFRESH_MS });
  }
  for (const at of expected) {
    const day = days.get(utcDate(at));
    if (day && !hourIn(days, at)) day.stale = true;
  }
  return days;
}

const hasAnyHour = (days: readonly StoredDay[]): boolean => days.some(({ hours }) => hours.length > 0);

/** With the days that are due go the empty ones, in case the feed is mended, and those that show whether it is. */
function spanToFetch(span: DateSpan, held: CachedDays, expected: readonly number[]): DateSpan | null {
  const due = datesIn(span).filter((date) => held.get(date)?.stale ?? true);
  if (due.length === 0) return null;
  const empty = [...held].flatMap(([date, { hours }]) => (hours.length === 0 ? date : []));
  const dates = [...due, ...empty, ...expected.map(utcDate)].sort();
  return { first: dates[0] ?? span.first, last: dates.at(-1) ?? span.last };
}

/** The feed, behind a PostgreSQL cache by grid cell and UTC day. A feed that is down leaves what is cached. */
export class FeedCache {
  private readonly underWay = new Map<string, Promise<unknown>>();

  constructor(
    private readonly context: ServerContext,
    private readonly throttle: Throttle,
  ) {}

  async read(request: FeedRequest): Promise<CachedParts> {
    const [air, weather] = await Promise.all([
      this.readPart('air', request),
      this.readPart('weather', request),
    ]);
    return { air, weather };
  }

  readPart(part: FeedPart, request: FeedRequest): Promise<CachedDays> {
    let isOwn = false;
    return this.shared(['read', part, request.cell, request.span, Boolean(request.userId)], () => {
      isOwn = true;
      return this.load(part, request);
    }).catch((error: unknown) => {
      if (isOwn || !(error instanceof Failure)) throw error;
      // It was another asker's allowance that ran out.
      return this.readPart(part, request);
    });
  }

  /** Simultaneous askers of the same thing share one answer. */
  private shared<Result>(subject: unknown[], work: () => Promise<Result>): Promise<Result> {
    const key = JSON.stringify(subject);
    if (!this.underWay.has(key)) {
      const answer = work().finally(() => this.underWay.delete(key));
      this.underWay.set(key, answer);
    }
    return this.underWay.get(key) as Promise<Result>;
  }

  private async load(part: FeedPart, { cell, span, expected, userId }: FeedRequest): Promise<CachedDays> {
    const { db, now } = this.context;
    const stored = await db
      .select({ date: feedDays.date, hours: feedDays.hours, fetchedAt: feedDays.fetchedAt })
      .from(feedDays)
      .where(
        and(
          eq(feedDays.cell, cellId(cell)),
          eq(feedDays.part, part),
          between(feedDays.date, span.first, span.last),
        ),
      );
    const held = usableDays(stored, expected, now());
    const due = spanToFetch(span, held, expected);
    if (!due) return held;

    if (userId) await this.throttle.spend('feedLookupsPerUser', userId);
    const fetching = this.shared(['fetch', part, cell, due], () => this.fetch(part, cell, due));
    const canFallBack =
      userId &&
      expected.every((at) => hourIn(held, at)) &&
      datesIn(span).every((date) => held.has(date) || date > utcDate(now()));
    const fetched = await (canFallBack
      ? Promise.race([fetching, pause(PATIENCE_MS, [], { ref: false })])
      : fetching);
    const isDown = expected.length > 0 && !hasAnyHour(fetched);
    const news = isDown
      ? []
      : fetched.filter(({ date, hours }) => hours.length > 0 || !held.get(date)?.hours.length);
    return usableDays([...stored, ...news], [], now());
  }

  private async fetch(part: FeedPart, cell: Coordinates, span: DateSpan): Promise<StoredDay[]> {
    const { db, provider, now, log } = this.context;
    try {
      const hoursOn = new Map<string, FeedHour[]>(datesIn(span).map((date) => [date, []]));
      for (const hour of await provider.hours(part, cell, span)) hoursOn.get(utcDate(hour.at))?.push(hour);
      const days = [...hoursOn].map(([date, hours]) => ({ date, hours, fetchedAt: new Date(now()) }));
      // A feed that has lost its data answers with nulls, which must not outlast the fault or erase what it said before.
      if (!hasAnyHour(days)) return days;
      await db
        .insert(feedDays)
        .values(days.map((day) => ({ ...day, cell: cellId(cell), part })))
        .onConflictDoUpdate({
          target: [feedDays.cell, feedDays.part, feedDays.date],
          set: { hours: sql`excluded.hours`, fetchedAt: sql`excluded.fetched_at` },
          setWhere: sql`json_array_length(excluded.hours) > 0 or json_array_length(${feedDays.hours}) = 0`,
        });
      return days;
    } catch (err) {
      log.warn({ err, part }, 'feed unavailable');
      return [];
    }
  }
}

export function datesIn({ first, last }: DateSpan): string[] {
  return datesEnding(last, daysApart(first, last) + 1);
}
