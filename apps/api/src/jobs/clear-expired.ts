import { ALERTS_KEPT_DAYS } from '@catkin/core/alerts/alert';
import { HISTORY_DAY_COUNT } from '@catkin/core/report/history';
import { DAY_MS } from '@catkin/core/time/instants';
import { lt } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { dropSpentJobs } from '../db/job-queue';
import { alerts, cityIndexes, feedDays, rateLimits, sessions, signInCodes } from '../db/schema';
import { utcDate } from '../services/feed-cache';

export async function clearExpired(db: Queries, now: number): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date(now)));
  await db.delete(sessions).where(lt(sessions.expiresAt, new Date(now)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now));
  await db.delete(cityIndexes).where(lt(cityIndexes.endsAt, new Date(now)));
  await db.delete(alerts).where(lt(alerts.endsAt, new Date(now - ALERTS_KEPT_DAYS * DAY_MS)));
  await db.delete(feedDays).where(lt(feedDays.date, utcDate(now - (HISTORY_DAY_COUNT + 1) * DAY_MS)));
  await dropSpentJobs(db);
}
