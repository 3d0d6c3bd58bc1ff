import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { buildApi, type HttpOptions } from './app';
import { connectDatabase, migrateDatabase } from './db/connection';
import { runJobs } from './jobs/runner';
import { assembleServices, type ServerServices } from './services/assemble';
import type { ServerContext } from './services/context';

/** How long requests and jobs under way may take to finish once the server is told to stop. */
const DRAIN_MS = 15_000;
const IDLE_SWEEP_MS = 50;

export interface ServerOptions extends Omit<ServerContext, 'db'>, HttpOptions {
  databaseUrl: string;
  host: string;
  port: number;
  /** Whether this server also takes its share of the scheduled jobs. */
  runsJobs: boolean;
}

export interface RunningServer {
  port: number;
  services: ServerServices;
  stop(): Promise<void>;
}

/** Migrates, listens and starts the jobs. */
export async function launchServer(options: ServerOptions): Promise<RunningServer> {
  const { mailer, provider, verifiers, now, log } = options;
  const db = connectDatabase(options.databaseUrl, log);
  const services = assembleServices({ db, mailer, provider, verifiers, now, log });
  const http = createServer(buildApi(services, options));

  async function drain(): Promise<void> {
    const sweep = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
    await once(http.close(), 'close');
    clearInterval(sweep);
  }

  try {
    await migrateDatabase(db, log);
    await once(http.listen(options.port, options.host), 'listening');
    const stopping = new AbortController();
    const jobs = options.runsJobs && runJobs(services, stopping.signal);
    return {
      port: (http.address() as AddressInfo).port,
      services,
      async stop() {
        stopping.abort();
        const finished = Promise.all([drain(), jobs]).then(() => db.$client.end());
        // A query that is stuck would hold the pool open for ever.
        await Promise.race([finished, pause(DRAIN_MS, undefined, { ref: false })]);
        http.closeAllConnections();
      },
    };
  } catch (error) {
    http.close();
    await db.$client.end();
    throw error;
  }
}
