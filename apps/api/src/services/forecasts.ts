import { AIR_FACTORS } from '@catkin/core/air/factors';
import { FEED_PARTS } from '@catkin/core/air/readings';
import { summariseDay } from '@catkin/core/feed/forecast-day';
import { cutLocalDay } from '@catkin/core/feed/local-days';
import { FORECAST_DAY_COUNT, type Forecast } from '@catkin/core/forecast/forecast';
import { cellId, type Coordinates } from '@catkin/core/place/grid';
import { hourStart, isoAt } from '@catkin/core/time/instants';
import { shiftDate } from '@catkin/core/time/local-time';
import type { ServerContext } from './context';
import {
  hourIn,
  joinParts,
  liveSpan,
  utcDate,
  type CachedDays,
  type CachedParts,
  type FeedCache,
  type FeedRequest,
} from './feed-cache';
import { todayAt, zoneAt } from './zones';

function liveRequest(cell: Coordinates, now: number, userId?: string): FeedRequest {
  return { cell, span: liveSpan(now), expected: [hourStart(now)], userId };
}

/** A part is as old as the oldest of its coming days. Null when it lacks this very hour. */
function fetchedAtOf(days: CachedDays, now: number): string | null {
  if (!hourIn(days, hourStart(now))) return null;
  const today = utcDate(now);
  return isoAt(Math.min(...[...days].flatMap(([date, { fetchedAt }]) => (date >= today ? fetchedAt : []))));
}

export class Forecasts {
  constructor(
    private readonly context: ServerContext,
    private readonly feed: FeedCache,
  ) {}

  /** Null when both parts of the feed are down, with nothing cached. */
  async at(cell: Coordinates, userId?: string): Promise<Forecast | null> {
    const now = this.context.now();
    return this.assemble(cell, await this.feed.read(liveRequest(cell, now, userId)), now);
  }

  /** A forecast of the air alone, fit to decide on: null unless its feed is up, or was within the hour. */
  async withCurrentAir(cell: Coordinates, userId?: string): Promise<Forecast | null> {
    const now = this.context.now();
    const air = await this.feed.readPart('air', liveRequest(cell, now, userId));
    const isCurrent = !air.get(utcDate(now))?.stale;
    return isCurrent ? this.assemble(cell, { air, weather: new Map() }, now) : null;
  }

  private assemble(cell: Coordinates, parts: CachedParts, now: number): Forecast | null {
    const partsFetchedAt = { air: fetchedAtOf(parts.air, now), weather: fetchedAtOf(parts.weather, now) };
    const working = FEED_PARTS.filter((part) => partsFetchedAt[part] !== null);
    const [fetchedAt] = working.map((part) => partsFetchedAt[part]).sort();
    if (!fetchedAt) return null;

    const hours = joinParts(working.map((part) => parts[part]));
    const known = [...hours.values()];
    const { timezone, offsetAt } = zoneAt(cell);
    const today = todayAt(cell, now);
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
}
