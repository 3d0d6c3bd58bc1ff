import { isoAt } from '../time/instants';
import { recordKey, type RecordData, type RecordKind, type SyncRecord } from './records';

/** What a phone wants a record to become; null data deletes it. */
export type Change = {
  [K in RecordKind]: { kind: K; id: string; data: RecordData[K] | null };
}[RecordKind];

export function putRecord<Kind extends RecordKind>(kind: Kind, data: RecordData[Kind]): Change {
  return { kind, id: data.id, data } as Change;
}

export function dropRecord(kind: RecordKind, id: string): Change {
  return { kind, id, data: null };
}

/** The state that follows `held`. It supersedes `held` whatever this phone's clock says. */
export function nextState(
  change: Change,
  held: SyncRecord | undefined,
  now: number,
  editId: string,
): SyncRecord {
  const deletes = change.data === null;
  const wasDeleted = held?.data === null;
  return {
    ...change,
    generation: (held?.generation ?? 0) + (deletes === wasDeleted ? 0 : 1),
    editedAt: Math.max(Math.round(now), (held?.editedAt ?? 0) + 1),
    editId,
    deletedAt: deletes ? isoAt(now) : null,
  };
}

function partsMissing(record: SyncRecord): number {
  return record.kind === 'snapshot' ? (record.data?.pending.length ?? 0) : 0;
}

/**
 * The one order of a record's states, on phones and server alike. A delete raises the generation, so it beats
 * any edit that had not seen it. Then the fuller snapshot wins, and then the later edit.
 */
export function supersedes(state: SyncRecord, held: SyncRecord | undefined): boolean {
  if (!held) return true;
  const order =
    state.generation - held.generation ||
    partsMissing(held) - partsMissing(state) ||
    state.editedAt - held.editedAt;
  return order === 0 ? state.editId > held.editId : order > 0;
}

/** The incoming states that should be stored: at most one for each record. */
export function winningStates(incoming: readonly SyncRecord[], held: readonly SyncRecord[]): SyncRecord[] {
  const best = new Map(held.map((record) => [recordKey(record), record]));
  const winners = new Map<string, SyncRecord>();
  for (const state of incoming) {
    const key = recordKey(state);
    if (!supersedes(state, best.get(key))) continue;
    best.set(key, state);
    winners.set(key, state);
  }
  return [...winners.values()];
}
