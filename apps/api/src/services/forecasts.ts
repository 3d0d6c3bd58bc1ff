import { AIR_FACTORS } from '@catkin/core/air/factors';
import { FEED_PARTS, type FeedPart } from '@catkin/core/air/readings';
import { summariseDay } from '@catkin/core/feed/forecast-day';
import { cutLocalDay } from '@catkin/core/feed/local-days';
import { FORECAST_DAY_COUNT, type Forecast } from '@catkin/core/forecast/forecast';
import { cellId, type Coordinates } from '@catkin/core/place/grid';
import { hourStart, isoAt } from '@catkin/core/time/instants';
import { localDateAt, shiftDate } from '@catkin/core/time/local-time';
import type { ServerContext } from './context';
import { FEED_REFRESH_MS, hourIn, joinParts, liveSpan, utcDate, type FeedCache } from './feed-cache';
import { zoneAt } from './zones';

export class Forecasts {
  constructor(
    private readonly context: ServerContext,
    private readonly feed: FeedCache,
  ) {}

  /** Null when both parts of the feed are down, with nothing cached. */
  async at(cell: Coordinates, userId?: string): Promise<Forecast | null> {
    const now = this.context.now();
    const thisHour = hourStart(now);
    const parts = await this.feed.read({ cell, span: liveSpan(now), expected: [thisHour], userId });
    const fetchedAtOf = (part: FeedPart): string | null => {
      const today = parts[part].get(utcDate(now));
      return today && hourIn(parts[part], thisHour) ? isoAt(today.fetchedAt) : null;
    };
    const partsFetchedAt = { air: fetchedAtOf('air'), weather: fetchedAtOf('weather') };
    const working = FEED_PARTS.filter((part) => partsFetchedAt[part] !== null);
    const [fetchedAt] = working.map((part) => partsFetchedAt[part]).sort();
    if (!fetchedAt) return null;

    const hours = joinParts(working.map((part) => parts[part]));
    const known = [...hours.values()];
    const { timezone, offsetAt } = zoneAt(cell);
    const today = localDateAt(now, offsetAt(now));
    const source = { locationId: cellId(cell), fetchedAt };
    return {
      ...source,
      timezone,
      days: Array.from({ length: FORECAST_DAY_COUNT }, (_, ahead) =>
        summariseDay(cutLocalDay(shiftDate(today, ahead), hours, offsetAt), offsetAt, source),
      ),
      covered: AIR_FACTORS.filter((factor) => known.some((hour) => hour[factor] !== undefined)),
      failed: FEED_PARTS.filter((part) => !working.includes(part)),
      partsFetchedAt,
      credit: this.context.provider.credit,
    };
  }

  /** A forecast fit to decide on: null unless the air feed is up, or was within the hour. */
  async withCurrentAir(cell: Coordinates, userId?: string): Promise<Forecast | null> {
    const forecast = await this.at(cell, userId);
    const fetchedAt = forecast?.partsFetchedAt.air;
    return fetchedAt && this.context.now() - Date.parse(fetchedAt) <= FEED_REFRESH_MS ? forecast : null;
  }
}
