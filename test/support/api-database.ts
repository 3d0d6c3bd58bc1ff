import { expect } from 'vitest';

/** Polls for something that a job or another process brings about, with time to spare on a busy machine. */
export const eventually = (read) => expect.poll(read, { timeout: 40_000 });

/** Every row of every table in every schema, as text, by table. */
export async function dumpTables({ sql }) {
  const tables = await sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump = {};
  for (const { name } of tables) {
    dump[name] = (await sql(`select held::text from ${name} held order by 1`)).map(({ held }) => held);
  }
  return dump;
}

/** Runs a statement in a transaction that stays open, with its locks, until the result is called. */
export async function holdLocks({ services }, statement, values) {
  const client = await services.db.$client.connect();
  await client.query('begin');
  await client.query(statement, values);
  return () => client.release(true);
}

export async function untilBlocked({ sql }, count = 1) {
  const blocked = `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await eventually(() => sql(blocked)).toHaveLength(count);
  return (await sql(blocked)).map(({ pid }) => pid);
}
