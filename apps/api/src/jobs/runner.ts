import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { run, type Runner, type TaskList } from 'graphile-worker';
import { MAX_JOB_TRIES, queueJob, USER_ALERTS_TASK } from '../db/job-queue';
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
const RESTART_PAUSE_MS = 1000;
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

async function startRunner(services: ServerServices): Promise<Runner> {
  const hourly = Object.entries(HOURLY_AT_MINUTE);
  for (const [task] of hourly) await queueJob(services.db, task);
  return run({
    pgPool: services.db.$client,
    logger: workerLogger(services.log),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Unbatched, a connection lost while a job's outcome is written ends the process. Batched, only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: tasksOf(services),
    crontab: hourly
      .map(([task, minute]) => `${minute} * * * * ${task} ?jobKey=${task}&max=${MAX_JOB_TRIES}`)
      .join('\n'),
  });
}

/**
 * Runs jobs until the signal, starting anew whenever the runner gives up on a lost database. Jobs live in
 * PostgreSQL, so each runs on one server, and survives a restart.
 */
export async function runJobs(services: ServerServices, signal: AbortSignal): Promise<void> {
  const told = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(services);
      // When it gives up, its promise does not always settle.
      await Promise.race([runner.promise, once(runner.events, 'pool:gracefulShutdown:complete'), told]);
      await runner.stop();
    } catch (err) {
      services.log.error({ err }, 'job runner error');
    }
    await Promise.race([pause(RESTART_PAUSE_MS, undefined, { ref: false }), told]);
  }
}
