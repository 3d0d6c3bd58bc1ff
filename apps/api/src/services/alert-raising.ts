import { adviceForAlert } from '@catkin/core/advice/choice';
import { ALERT_TIME, alertId, alertLevelOf, type Alert } from '@catkin/core/alerts/alert';
import { ALERT_TYPES } from '@catkin/core/alerts/settings';
import type { Coordinates } from '@catkin/core/place/grid';
import { momentOfWallClock } from '@catkin/core/time/local-time';
import { asc, eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { ADVICE_LIBRARY } from '../advice/library';
import { accounts, alerts, alertWatches } from '../db/schema';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import type { Forecasts } from './forecasts';
import { zoneAt } from './zones';

const CELLS_AT_ONCE = 4;

export class AlertRaising {
  constructor(
    private readonly context: ServerContext,
    private readonly forecasts: Forecasts,
  ) {}

  /** Decides the coming days' alerts for everyone, from one forecast per cell. Rejects if any cell had none. */
  async raiseAll(signal?: AbortSignal): Promise<void> {
    await this.raise(undefined, signal);
  }

  async raiseFor(userId: string): Promise<void> {
    await this.raise(userId);
  }

  /** A user's recent and coming alerts, decided afresh: their phone may not ask again for days. */
  async listFor(userId: string): Promise<Alert[]> {
    await this.raiseFor(userId).catch((error: unknown) => {
      if (!(error instanceof Failure)) throw error;
    });
    const rows = await this.context.db
      .select()
      .from(alerts)
      .where(eq(alerts.userId, userId))
      .orderBy(asc(alerts.date), asc(alerts.type));
    return rows.map(({ type, date, band, cause, value, placeName, notifyAt, endsAt, forecastAt }) => {
      const level = { type, date, band, cause, value };
      const advice = adviceForAlert(ADVICE_LIBRARY, level);
      if (!advice) throw new Failure('internal', `No advice matches a ${type} alert in band ${band}.`);
      return {
        ...level,
        id: alertId(level),
        placeName,
        notifyAt: notifyAt.toISOString(),
        endsAt: endsAt.toISOString(),
        forecastAt: forecastAt.toISOString(),
        advice,
      };
    });
  }

  private async raise(userId: string | undefined, signal?: AbortSignal): Promise<void> {
    const cells = await this.context.db
      .selectDistinct({ lat: alertWatches.lat, lon: alertWatches.lon })
      .from(alertWatches)
      .where(userId ? eq(alertWatches.userId, userId) : undefined);
    const decided = await pLimit(CELLS_AT_ONCE).map(
      cells,
      (cell) => !signal?.aborted && this.decide(cell, userId),
    );
    const missed = decided.filter((done) => !done).length;
    if (missed > 0)
      throw new Failure('feed_unavailable', `No forecast for ${missed} of ${cells.length} cells.`);
  }

  /** Raises, revises and withdraws one cell's alerts in one statement. False when its feed is down. */
  private async decide(cell: Coordinates, userId: string | undefined): Promise<boolean> {
    const forecast = await this.forecasts.withCurrentAir(cell, userId);
    if (!forecast) return false;
    const { offsetAt } = zoneAt(cell);
    const levels = forecast.days.flatMap((day) => {
      const timing = {
        notify_at: momentOfWallClock(day.date, ALERT_TIME, offsetAt).loggedAt,
        ends_at: day.endsAt,
      };
      return ALERT_TYPES.flatMap((type) => alertLevelOf(day, type) ?? []).map((level) => ({
        ...level,
        ...timing,
      }));
    });

    const { db, now } = this.context;
    await db.transaction(async (tx) => {
      const inCell = sql`watch.lat = ${cell.lat} and watch.lon = ${cell.lon}`;
      // Takes turns with each user's uploads and erasure, so that nothing is raised from settings just replaced.
      const { rows: users } = await tx.execute<{ id: string }>(sql`
        select id from ${accounts}
        where id in (${userId ?? sql`select user_id from ${alertWatches} watch where ${inCell}`})
        order by id for no key update`);
      await tx.execute(sql`
        with watched as (
          select watch.user_id, watch.threshold, watch.lat, watch.lon, watch.place_name, level.*
          from ${alertWatches} watch
          join json_to_recordset(${JSON.stringify(levels)}::json) as level (
            type text, date date, band smallint, cause text, value float8, notify_at timestamptz, ends_at timestamptz
          ) on level.type = watch.type
          where ${inCell} and watch.user_id = any(${sql.param(users.map(({ id }) => id))}::uuid[])
        ), withdrawn as (
          delete from ${alerts} alert using watched
          where (alert.user_id, alert.type, alert.date) = (watched.user_id, watched.type, watched.date)
            and watched.band < watched.threshold and alert.notify_at > ${new Date(now())}
        )
        insert into ${alerts}
          (user_id, type, date, band, cause, value, lat, lon, place_name, notify_at, ends_at, forecast_at)
        select user_id, type, date, band, cause, value, lat, lon, place_name, notify_at, ends_at,
          ${forecast.partsFetchedAt.air}
        from watched where band >= threshold
        on conflict (user_id, type, date) do update
          set (band, cause, value, lat, lon, place_name, notify_at, ends_at, forecast_at) = (
            excluded.band, excluded.cause, excluded.value, excluded.lat, excluded.lon, excluded.place_name,
            excluded.notify_at, excluded.ends_at, excluded.forecast_at
          )`);
    });
    return true;
  }
}
