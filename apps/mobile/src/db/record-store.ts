import { nextState, winningStates, type Change } from '@catkin/core/sync/merge';
import { recordKey } from '@catkin/core/sync/records';
import type { RecordKind, SyncRecord, SyncRefusal } from '@catkin/core/sync/records';
import type { Device } from '../platform/device';
import type { LocalDatabase, Sql } from './local-database';

export interface RecordEvent {
  /** Empty when only the queue changed. */
  kinds: ReadonlySet<RecordKind>;
  origin: 'phone' | 'server';
}

const parseStates = (rows: { state: string }[]): SyncRecord[] => rows.map(({ state }) => JSON.parse(state));

/** The states held for these keys, deleted ones included. */
export async function heldStates<Kind extends RecordKind>(
  sql: Sql,
  keys: readonly { kind: Kind; id: string }[],
): Promise<SyncRecord<Kind>[]> {
  const rows = await sql.query<{ state: string }>(
    'select state from json_each(?) wanted cross join records on kind = value ->> 0 and records.id = value ->> 1',
    [JSON.stringify(keys.map(({ kind, id }) => [kind, id]))],
  );
  return parseStates(rows) as SyncRecord<Kind>[];
}

/** The one write path, for changes made here and elsewhere. A row's `unsent` mark is its entry in the upload queue. */
export class RecordStore {
  private readonly listeners = new Set<(event: RecordEvent) => void>();

  constructor(
    private readonly db: LocalDatabase,
    private readonly device: Pick<Device, 'clock' | 'newId'>,
  ) {}

  onChange(listener: (event: RecordEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stores and queues the changes that `decide` returns, all or none. Nothing changes between its reads and the write. */
  edit(decide: (sql: Sql) => Change[] | Promise<Change[]>): Promise<void> {
    return this.store('phone', async (sql) => {
      const changes = await decide(sql);
      const held = new Map((await heldStates(sql, changes)).map((state) => [recordKey(state), state]));
      const now = this.device.clock.now();
      const editId = this.device.newId();
      return changes.map((change) => nextState(change, held.get(recordKey(change)), now, editId));
    });
  }

  merge(incoming: readonly SyncRecord[]): Promise<void> {
    return this.store('server', async (sql) => winningStates(incoming, await heldStates(sql, incoming)));
  }

  async unsent(limit: number): Promise<SyncRecord[]> {
    return parseStates(
      await this.db.query('select state from records where unsent = 1 and refusal is null limit ?', [limit]),
    );
  }

  /** Takes uploaded states off the queue, unless they have been edited since. A refused one stays, with the reason. */
  async settle(sent: readonly SyncRecord[], refused: readonly SyncRefusal[]): Promise<void> {
    const reasons = new Map(refused.map(({ index, message }) => [index, message]));
    for (const reason of new Set([...reasons.values(), null])) {
      const states = sent.filter((_, index) => (reasons.get(index) ?? null) === reason);
      await this.db.query(
        `update records set refusal = ?, unsent = ?
         where (kind, id, state ->> '$.editId') in (select value ->> 0, value ->> 1, value ->> 2 from json_each(?))`,
        [
          reason,
          Number(reason !== null),
          JSON.stringify(states.map(({ kind, id, editId }) => [kind, id, editId])),
        ],
      );
    }
    this.tell({ kinds: new Set(), origin: 'server' });
  }

  /** Queues again what the server refused, or everything. */
  async requeue(which: 'refused' | 'all'): Promise<void> {
    await this.db.query(
      `update records set unsent = 1, refusal = null ${which === 'all' ? '' : 'where unsent = 1 and refusal is not null'}`,
    );
    this.tell({ kinds: new Set(), origin: 'phone' });
  }

  private async store(
    origin: RecordEvent['origin'],
    produce: (sql: Sql) => Promise<SyncRecord[]>,
  ): Promise<void> {
    const stored = await this.db.inTurn(async (sql) => {
      const states = await produce(sql);
      if (states.length === 0) return states;
      await sql.query(
        `insert into records (kind, id, state, unsent)
         select value ->> '$.kind', value ->> '$.id', value, ? from json_each(?) where true
         on conflict do update set state = excluded.state, unsent = excluded.unsent, refusal = null`,
        [Number(origin === 'phone'), JSON.stringify(states)],
      );
      return states;
    });
    if (stored.length > 0) this.tell({ kinds: new Set(stored.map(({ kind }) => kind)), origin });
  }

  private tell(event: RecordEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
