import { ALERT_TYPES, withDefaultAlertSettings } from '@catkin/core/alerts/settings';
import type { RecordData, RecordKind } from '@catkin/core/sync/records';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { queueUserAlerts } from '../db/job-queue';
import { alerts, alertWatches, records } from '../db/schema';

async function readData<Kind extends RecordKind>(
  db: Queries,
  userId: string,
  kind: Kind,
  ids: readonly string[],
): Promise<RecordData[Kind][]> {
  const rows = await db
    .select({ state: records.state })
    .from(records)
    .where(and(inArray(records.id, ids), eq(records.kind, kind), eq(records.userId, userId)));
  return rows.flatMap(({ state }) => (state.data ? [state.data as RecordData[Kind]] : []));
}

/** Follows a change of home or of alert settings: withdraws what no longer applies and has the rest decided anew. */
export async function redrawAlertWatches(db: Queries, userId: string, now: number): Promise<void> {
  const homeIds = (await readData(db, userId, 'home', ['home'])).map(({ homeLocationId }) => homeLocationId);
  const homes = await readData(db, userId, 'location', homeIds);
  const settings = withDefaultAlertSettings(await readData(db, userId, 'alertSetting', ALERT_TYPES));
  const watches = homes.flatMap(({ lat, lon, name }) =>
    settings
      .filter(({ enabled }) => enabled)
      .map(({ type, threshold }) => ({ userId, type, threshold, lat, lon, placeName: name })),
  );

  await db.delete(alertWatches).where(eq(alertWatches.userId, userId));
  if (watches.length > 0) {
    await db.insert(alertWatches).values(watches);
    await queueUserAlerts(db, userId);
  }
  await withdrawUnwatched(db, userId, now);
}

/** Withdraws a user's coming alerts that none of their watches would raise. */
async function withdrawUnwatched(db: Queries, userId: string, now: number): Promise<void> {
  await db.execute(sql`
    delete from ${alerts} alert
    where alert.user_id = ${userId} and alert.notify_at > ${new Date(now)} and not exists (
      select from ${alertWatches} watch
      where (watch.user_id, watch.type, watch.lat, watch.lon) = (alert.user_id, alert.type, alert.lat, alert.lon)
        and watch.threshold <= alert.band
    )`);
}
