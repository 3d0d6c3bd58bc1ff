import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { workerLogger } from '../logging';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;
const NAMING = { casing: 'snake_case' } as const;
const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../drizzle', import.meta.url));

export function connectDatabase(url: string, log: Logger): Database {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // The pool replaces a dropped connection, but an error event with no listener would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  // Drizzle's own never gives back a connection that fails at `begin`, so each outage would shrink the pool for good.
  const transaction: Database['transaction'] = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, NAMING)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return Object.assign(drizzle(pool, NAMING), { transaction });
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrateDatabase(db: Database, log: Logger): Promise<void> {
  const turn = await db.$client.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('catkin migrations'))");
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: db.$client, logger: workerLogger(log) });
  } finally {
    // Ending the connection releases the lock.
    turn.release(true);
  }
}
