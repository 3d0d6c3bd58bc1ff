import { sql } from 'drizzle-orm';
import type { Queries } from './connection';

export const USER_ALERTS_TASK = 'raise_user_alerts';

const jobKey = (userId: string): string => `${USER_ALERTS_TASK}:${userId}`;

/** Queued in the caller's transaction, so that a change and its job commit together. */
export async function queueUserAlerts(db: Queries, userId: string): Promise<void> {
  const payload = JSON.stringify({ userId });
  await db.execute(
    sql`select graphile_worker.add_job(${USER_ALERTS_TASK}, ${payload}::json, job_key := ${jobKey(userId)})`,
  );
}

export async function dropUserJobs(db: Queries, userId: string): Promise<void> {
  await db.execute(sql`select graphile_worker.remove_job(${jobKey(userId)})`);
}
