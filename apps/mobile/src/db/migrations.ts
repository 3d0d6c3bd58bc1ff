import type { SqlConnection } from '../platform/device';

/** A record is nearly 1 kB, so with the default 4 kB a month of logs takes dozens of reads. */
const PAGE_BYTES = 16_384;

/** The database's `user_version` counts how many have run. Add to the end; never change a released one. */
const MIGRATIONS: readonly string[] = [
  `create table records (
    kind text not null,
    id text not null,
    state text not null,
    unsent integer not null,
    refusal text,
    data text generated always as (state ->> '$.data'),
    profile_id text generated always as (state ->> '$.data.profileId') stored,
    local_date text generated always as (state ->> '$.data.localDate') stored,
    logged_at text generated always as (state ->> '$.data.loggedAt') stored,
    created_at text generated always as (state ->> '$.data.createdAt') stored,
    snapshot_id text generated always as (state ->> '$.data.envSnapshotId') stored,
    awaits_feed integer generated always as (json_array_length(state, '$.data.pending') > 0) stored,
    primary key (kind, id)
  );
  create index records_by_day on records (profile_id, kind, local_date, logged_at) where profile_id is not null;
  create index records_by_creation on records (kind, created_at) where created_at is not null;
  create index records_unsent on records (unsent) where unsent = 1;
  create index records_awaiting_feed on records (awaits_feed) where awaits_feed = 1;
  create table memory (key text primary key, value text not null);`,
];

export async function migrateLocal(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('pragma user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The database was written by a newer version of the app.');
  if (version === 0) await connection.runScript(`pragma page_size = ${PAGE_BYTES}`);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= version)
      await connection.runScript(`begin; ${statements} pragma user_version = ${index + 1}; commit;`);
  }
}
