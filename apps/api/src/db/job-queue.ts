import { sql } from 'drizzle-orm';
import type { Queries } from './connection';

export const USER_ALERTS_TASK = 'raise_user_alerts';
/** With the runner's growing pauses, the last try comes before the next hourly run takes over. */
export const MAX_JOB_TRIES = 8;

const userJobKey = (userId: string): string => `${USER_ALERTS_TASK}:${userId}`;

/** Replaces a waiting job that has the same key. */
export async function queueJob(
  db: Queries,
  task: string,
  key: string = task,
  payload: object = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json, job_key := ${key}, max_attempts := ${MAX_JOB_TRIES}
    )`);
}

/** Queued in the caller's transaction, so that a change and its job commit together. */
export async function queueUserAlerts(db: Queries, userId: string): Promise<void> {
  await queueJob(db, USER_ALERTS_TASK, userJobKey(userId), { userId });
}

/** The queue itself keeps a job that is out of tries for ever. */
export async function dropSpentJobs(db: Queries): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )`);
}

export async function dropUserJobs(db: Queries, userId: string): Promise<void> {
  await db.execute(sql`select graphile_worker.remove_job(${userJobKey(userId)})`);
  // One that was replaced while it ran has lost its key, and its remaining tries.
  await dropSpentJobs(db);
}
