import { run, type Runner, type TaskList } from 'graphile-worker';
import { USER_ALERTS_TASK } from '../db/job-queue';
import { workerLogger } from '../logging';
import type { ServerServices } from '../services/assemble';
import { clearExpired } from './clear-expired';

/** Each runs hourly at its minute, and when a server starts. */
const HOURLY_AT_MINUTE = {
  raise_alerts: 5,
  reverify_entitlements: 20,
  refresh_cities: 35,
  clear_expired: 50,
};
/** With the runner's growing pauses, the last try comes before the next hourly run replaces the job. */
const MAX_TRIES = 8;
const JOBS_AT_ONCE = 3;

function tasksOf({ alerts, cities, entitlements, db, now }: ServerServices): TaskList {
  return {
    [USER_ALERTS_TASK]: (payload) => alerts.raiseFor((payload as { userId: string }).userId),
    raise_alerts: (_, { abortSignal }) => alerts.raiseAll(abortSignal),
    reverify_entitlements: () => entitlements.reverify(),
    refresh_cities: (_, { abortSignal }) => cities.refresh(abortSignal),
    clear_expired: () => clearExpired(db, now()),
  };
}

/** Jobs live in PostgreSQL, so each runs on one server, and survives a restart. */
export async function startJobs(services: ServerServices): Promise<Runner> {
  const hourly = Object.entries(HOURLY_AT_MINUTE);
  const runner = await run({
    pgPool: services.db.$client,
    logger: workerLogger(services.log),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    taskList: tasksOf(services),
    crontab: hourly
      .map(([task, minute]) => `${minute} * * * * ${task} ?jobKey=${task}&max=${MAX_TRIES}`)
      .join('\n'),
  });
  for (const [task] of hourly) await runner.addJob(task, {}, { jobKey: task, maxAttempts: MAX_TRIES });
  return runner;
}
