import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DUPLICATE_DATABASE = '42P04';

/** The user is spelled out because `USER` may be unset, and the address because some servers refuse `::1`. */
const SERVER_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432/postgres`;

async function administer(statement: string): Promise<void> {
  const client = new Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 5000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Makes a database of this name on the server at `DATABASE_URL`, unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`).catch(
    (error: { code?: string }) => {
      if (error.code !== DUPLICATE_DATABASE) throw error;
    },
  );
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
