import { cutLocalDay } from '@catkin/core/feed/local-days';
import { summarisePast } from '@catkin/core/feed/past-days';
import type { Coordinates } from '@catkin/core/place/grid';
import { HISTORY_DAY_COUNT, type PlaceHistory } from '@catkin/core/report/history';
import { hourStart, isoAt } from '@catkin/core/time/instants';
import { datesEnding, shiftDate } from '@catkin/core/time/local-time';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import { datesIn, joinParts, utcDate, type CachedDays, type FeedCache } from './feed-cache';
import { todayAt, zoneAt } from './zones';

export class PlaceHistories {
  constructor(
    private readonly context: ServerContext,
    private readonly feed: FeedCache,
  ) {}

  /** Refuses rather than serve a part of the air's history, which would skew every score. */
  async of(cell: Coordinates, userId: string): Promise<PlaceHistory> {
    const now = this.context.now();
    const { offsetAt } = zoneAt(cell);
    const today = todayAt(cell, now);
    // A local day can reach into the UTC day on either side.
    const span = { first: shiftDate(today, -HISTORY_DAY_COUNT), last: shiftDate(today, 1) };
    const { air, weather } = await this.feed.read({ cell, span, expected: [hourStart(now)], userId });
    const isWhole = (days: CachedDays): boolean =>
      datesIn(span).every((date) => days.has(date)) &&
      [...days.values()].some(({ hours }) => hours.length > 0);
    const latest = air.get(utcDate(now));
    if (!latest || !isWhole(air)) throw new Failure('feed_unavailable', 'Data unavailable, retry');

    const weatherFailed = !isWhole(weather);
    const hours = joinParts(weatherFailed ? [air] : [air, weather]);
    return {
      ...cell,
      ...summarisePast(
        datesEnding(today, HISTORY_DAY_COUNT).map((date) => cutLocalDay(date, hours, offsetAt)),
      ),
      weatherFailed,
      fetchedAt: isoAt(latest.fetchedAt),
      credit: this.context.provider.credit,
    };
  }
}
