import type { CitiesReply } from '@catkin/core/api/replies';
import { MAX_FEED_AGE_MS } from '@catkin/core/forecast/forecast';
import { toCell } from '@catkin/core/place/grid';
import type { City } from '@catkin/core/place/location';
import { and, asc, gt, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { cityIndexes } from '../db/schema';
import { Failure } from '../failure';
import { METRO_AREAS } from './city-list';
import type { ServerContext } from './context';
import type { Forecasts } from './forecasts';

const CITIES_AT_ONCE = 2;
/** So many failures in a row mean that the feed is down, and not one city's data. */
const GIVE_UP_AFTER = 10;

export class MetroIndexes {
  constructor(
    private readonly context: ServerContext,
    private readonly forecasts: Forecasts,
  ) {}

  /** Never asks the feed: a place that it has not served lately can take seconds. */
  async today(): Promise<CitiesReply> {
    const { db, provider } = this.context;
    const now = new Date(this.context.now());
    const isFresh = gt(cityIndexes.fetchedAt, new Date(now.getTime() - MAX_FEED_AGE_MS));
    const rows = await db
      .select()
      .from(cityIndexes)
      .where(and(lte(cityIndexes.startsAt, now), gt(cityIndexes.endsAt, now), isFresh))
      .orderBy(asc(cityIndexes.fetchedAt));
    const byCity = new Map(rows.map((row) => [row.cityId, row]));
    return {
      cities: METRO_AREAS.map((city) => {
        const { endsAt, pollenIndex = null, pollutionIndex = null } = byCity.get(city.id) ?? {};
        return {
          ...city,
          ...toCell(city),
          endsAt: endsAt?.toISOString() ?? null,
          pollenIndex,
          pollutionIndex,
        };
      }),
      fetchedAt: rows[0]?.fetchedAt.toISOString() ?? null,
      credit: provider.credit,
    };
  }

  async refresh(signal?: AbortSignal): Promise<void> {
    let failuresInARow = 0;
    const done = await pLimit(CITIES_AT_ONCE).map(METRO_AREAS, async (city) => {
      const refreshed = !signal?.aborted && failuresInARow < GIVE_UP_AFTER && (await this.refreshCity(city));
      failuresInARow = refreshed ? 0 : failuresInARow + 1;
      return refreshed;
    });
    const missed = done.filter((refreshed) => !refreshed).length;
    if (missed > 0) throw new Failure('feed_unavailable', `No forecast for ${missed} cities.`);
  }

  private async refreshCity(city: City): Promise<boolean> {
    const forecast = await this.forecasts.withCurrentAir(toCell(city));
    if (!forecast) return false;
    const rows = forecast.days.map(({ date, startsAt, endsAt, pollenIndex, pollutionIndex, fetchedAt }) => ({
      cityId: city.id,
      date,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
      pollenIndex,
      pollutionIndex,
      fetchedAt: new Date(forecast.partsFetchedAt.air ?? fetchedAt),
    }));
    await this.context.db
      .insert(cityIndexes)
      .values(rows)
      .onConflictDoUpdate({
        target: [cityIndexes.cityId, cityIndexes.date],
        set: {
          pollenIndex: sql`excluded.pollen_index`,
          pollutionIndex: sql`excluded.pollution_index`,
          fetchedAt: sql`excluded.fetched_at`,
        },
      });
    return true;
  }
}
