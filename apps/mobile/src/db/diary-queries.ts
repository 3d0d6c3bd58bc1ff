import type { EnvSnapshot } from '@catkin/core/air/readings';
import type { DiarySlice, LogWithAir, SymptomLog } from '@catkin/core/diary/log';
import type { SqlValue } from '../platform/device';
import type { Sql } from './local-database';

/** A page of History holds whole days, and about this many entries. */
const PAGE_ENTRIES = 30;

/** Local dates, the first included and the last not. */
export interface DateRange {
  from?: string;
  before?: string;
}

const ofProfileWithin = (table: string): string =>
  `${table}.profile_id = ? and ${table}.local_date >= ? and ${table}.local_date < ?`;
const bounds = (profileId: string, { from = '', before = 'z' }: DateRange): SqlValue[] => [
  profileId,
  from,
  before,
];

async function selectData<Data>(sql: Sql, rest: string, values: SqlValue[] = []): Promise<Data[]> {
  const rows = await sql.query<{ data: string }>(`select data from records ${rest}`, values);
  return rows.map(({ data }) => JSON.parse(data));
}

async function selectWithAir(sql: Sql, condition: string, values: SqlValue[]): Promise<LogWithAir[]> {
  const rows = await sql.query<{ log: string; snapshot: string | null }>(
    `select log.data as log, air.data as snapshot
     from records log left join records air on air.kind = 'snapshot' and air.id = log.snapshot_id
     where log.kind = 'log' and ${condition}
     order by log.local_date desc, log.logged_at desc`,
    values,
  );
  return rows.map(({ log, snapshot }) => ({
    log: JSON.parse(log),
    snapshot: JSON.parse(snapshot ?? 'null'),
  }));
}

export async function findLog(sql: Sql, id: string): Promise<LogWithAir | null> {
  const [found] = await selectWithAir(sql, 'log.id = ? and log.data is not null', [id]);
  return found ?? null;
}

function selectWithin<Data>(sql: Sql, kind: 'log' | 'clearDay', values: SqlValue[]): Promise<Data[]> {
  return selectData(sql, `where kind = '${kind}' and ${ofProfileWithin('records')}`, values);
}

export async function readDiary(sql: Sql, profileId: string, range: DateRange = {}): Promise<DiarySlice> {
  const values = bounds(profileId, range);
  return {
    logs: await selectWithAir(sql, ofProfileWithin('log'), values),
    clearDays: await selectWithin(sql, 'clearDay', values),
  };
}

/** Half the reading, for whoever needs neither the snapshots nor an order. */
export async function readDiaryWithoutAir(
  sql: Sql,
  profileId: string,
  range: DateRange,
): Promise<DiarySlice> {
  const values = bounds(profileId, range);
  const logs = await selectWithin<SymptomLog>(sql, 'log', values);
  return {
    logs: logs.map((log) => ({ log, snapshot: null })),
    clearDays: await selectWithin(sql, 'clearDay', values),
  };
}

export interface DiaryPage extends DiarySlice {
  /** Where the next page starts; undefined on the last. */
  before: string | undefined;
}

export async function readDiaryPage(
  sql: Sql,
  profileId: string,
  before: string | undefined,
): Promise<DiaryPage> {
  const datesOf = (kind: string): string =>
    `select local_date from records where kind = '${kind}' and ${ofProfileWithin('records')}`;
  const values = bounds(profileId, { before });
  const [oldest] = await sql.query<{ local_date: string }>(
    `${datesOf('log')} union all ${datesOf('clearDay')} order by local_date desc limit 1 offset ${PAGE_ENTRIES - 1}`,
    [...values, ...values],
  );
  return {
    ...(await readDiary(sql, profileId, { from: oldest?.local_date, before })),
    before: oldest?.local_date,
  };
}

/** Newest first. */
export function latestLogs(
  sql: Sql,
  profileId: string,
  count: number,
  range: DateRange = {},
): Promise<SymptomLog[]> {
  return selectData(
    sql,
    `where kind = 'log' and ${ofProfileWithin('records')} order by local_date desc, logged_at desc limit ?`,
    [...bounds(profileId, range), count],
  );
}

export async function logDates(sql: Sql, profileId: string, range: DateRange): Promise<string[]> {
  const rows = await sql.query<{ local_date: string }>(
    `select local_date from records where kind = 'log' and ${ofProfileWithin('records')}`,
    bounds(profileId, range),
  );
  return rows.map((row) => row.local_date);
}

/** The log that was saved last, for anyone in the family. */
export async function lastSavedLog(sql: Sql): Promise<SymptomLog | undefined> {
  const [log] = await selectData<SymptomLog>(
    sql,
    `indexed by records_by_creation
     where kind = 'log' and created_at is not null
       and exists (
         select 1 from records person
         where person.kind = 'profile' and person.id = records.profile_id and person.data is not null
       )
     order by created_at desc limit 1`,
  );
  return log;
}

export function snapshotsAwaitingFeed(sql: Sql): Promise<EnvSnapshot[]> {
  return selectData(sql, 'where awaits_feed = 1 order by rowid desc');
}
