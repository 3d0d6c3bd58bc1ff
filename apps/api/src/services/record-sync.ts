import { checkRecord } from '@catkin/core/api/record-schemas';
import { winningStates } from '@catkin/core/sync/merge';
import { affectsAlerts, SYNC_BATCH_RECORDS } from '@catkin/core/sync/records';
import type { SyncPage, SyncReceipt, SyncRecord, SyncRefusal } from '@catkin/core/sync/records';
import { and, asc, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { accounts, records } from '../db/schema';
import { Failure } from '../failure';
import { faultIn } from '../input';
import { redrawAlertWatches } from './alert-watches';
import type { ServerContext } from './context';
import { eraStart } from './sync-era';

function sortUpload(uploaded: readonly unknown[]): { valid: SyncRecord[]; refused: SyncRefusal[] } {
  const valid: SyncRecord[] = [];
  const refused: SyncRefusal[] = [];
  uploaded.forEach((record, index) => {
    try {
      valid.push(checkRecord(record));
    } catch (error) {
      refused.push({ index, ...faultIn(error, 'record') });
    }
  });
  return { valid, refused };
}

const columnOf = (states: readonly SyncRecord[], key: 'id' | 'kind'): SQL =>
  sql`unnest(${sql.param(states.map((state) => state[key]))}::text[])`;

async function heldStates(db: Queries, userId: string, wanted: readonly SyncRecord[]): Promise<SyncRecord[]> {
  // The limit keeps this one index probe per record, whatever the planner believes of the user's size.
  const { rows } = await db.execute<{ state: SyncRecord }>(sql`
    select held.state
    from rows from (${columnOf(wanted, 'id')}, ${columnOf(wanted, 'kind')}) as wanted (id, kind),
    lateral (
      select state from ${records} where id = wanted.id and kind = wanted.kind and user_id = ${userId} limit 1
    ) held`);
  return rows.map(({ state }) => state);
}

async function storeStates(
  db: Queries,
  userId: string,
  after: number,
  states: readonly SyncRecord[],
): Promise<void> {
  await db.execute(sql`
    insert into ${records} (user_id, kind, id, position, state)
    select ${userId}, kind, id, ${after} + rank, state
    from rows from (
      ${columnOf(states, 'kind')}, ${columnOf(states, 'id')}, json_array_elements(${JSON.stringify(states)}::json)
    ) with ordinality as upload (kind, id, state, rank)
    on conflict (id, kind, user_id) do update set position = excluded.position, state = excluded.state`);
  await db
    .update(accounts)
    .set({ syncCursor: after + states.length })
    .where(eq(accounts.id, userId));
}

const selectHead = (db: Queries, userId: string) =>
  db.select({ latest: accounts.syncCursor, start: eraStart }).from(accounts).where(eq(accounts.id, userId));

function headIn<Head>([head]: Head[]): Head {
  if (!head) throw new Failure('unauthorized', 'This account has been deleted.');
  return head;
}

export class RecordSync {
  constructor(private readonly context: ServerContext) {}

  async pull(userId: string, cursor: number): Promise<SyncPage> {
    const { db } = this.context;
    const { latest, start } = headIn(await selectHead(db, userId));
    const after = cursor === 0 ? 0 : cursor - start;
    if (after < 0 || after > latest) {
      throw new Failure(
        'cursor_ahead',
        'The server holds less than this cursor has seen. Upload everything again.',
      );
    }
    if (after === latest) return { records: [], cursor: start + latest, hasMore: false };
    // A range of positions and not a limit, under which the planner may sort all that is left for every page.
    const reached = Math.min(after + SYNC_BATCH_RECORDS, latest);
    const rows = await db
      .select({ state: records.state })
      .from(records)
      .where(and(eq(records.userId, userId), gt(records.position, after), lte(records.position, reached)))
      .orderBy(asc(records.position));
    return { records: rows.map(({ state }) => state), cursor: start + reached, hasMore: reached < latest };
  }

  async push(userId: string, uploaded: readonly unknown[]): Promise<SyncReceipt> {
    const { valid, refused } = sortUpload(uploaded);
    return this.context.db.transaction(async (tx) => {
      // One user's uploads take turns, so positions commit in order and no cursor can pass a late one.
      const { latest, start } = headIn(await selectHead(tx, userId).for('no key update'));
      const winners = winningStates(valid, await heldStates(tx, userId, valid));
      if (winners.length > 0) await storeStates(tx, userId, latest, winners);
      if (winners.some(({ kind }) => affectsAlerts(kind)))
        await redrawAlertWatches(tx, userId, this.context.now());
      return { refused, cursorBefore: start + latest, cursor: start + latest + winners.length };
    });
  }
}
