import type { Profile } from '@catkin/core/account/account';
import { usualSymptoms, type SymptomType } from '@catkin/core/diary/symptoms';
import type { RecordKind } from '@catkin/core/sync/records';
import type { QueryKey } from '@tanstack/react-query';
import { latestLogs } from '../db/diary-queries';
import { HOUSEHOLD_KINDS, readHousehold, type Household } from '../db/household-queries';
import type { Sql } from '../db/local-database';
import { readOutbox, type Outbox } from '../db/outbox-queries';
import type { AccountContext } from './account-context';

const LOGS_THAT_SHAPE_CHIPS = 20;

/** The kinds of record that each topic's reads depend on. The outbox depends on all. */
const TOPICS = {
  household: HOUSEHOLD_KINDS,
  diary: ['log', 'clearDay'],
  diaryWithAir: ['log', 'clearDay', 'snapshot'],
  outbox: null,
} satisfies Record<string, readonly RecordKind[] | null>;

type Topic = keyof typeof TOPICS;

interface LocalQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  staleTime: number;
}

export function localKey(topic: Topic, ...key: QueryKey): QueryKey {
  return ['local', topic, ...key];
}

/** A read of SQLite, which stays fresh until a record of its topic changes. */
export function localQuery<Data>(
  { db }: AccountContext,
  key: readonly [Topic, ...QueryKey],
  read: (sql: Sql) => Promise<Data>,
): LocalQuery<Data> {
  return { queryKey: localKey(...key), queryFn: () => db.inTurn(read), staleTime: Infinity };
}

export function householdQuery(context: AccountContext): LocalQuery<Household> & { gcTime: number } {
  return { ...localQuery(context, ['household'], readHousehold), gcTime: Infinity };
}

export function usualSymptomsQuery(
  context: AccountContext,
  { id, hasAsthma }: Profile,
): LocalQuery<SymptomType[]> {
  return localQuery(context, ['diary', 'usual', id, hasAsthma], async (sql) => {
    const recent = await latestLogs(sql, id, LOGS_THAT_SHAPE_CHIPS);
    return usualSymptoms(
      recent.flatMap(({ entries }) => entries),
      hasAsthma,
    );
  });
}

export function outboxQuery(context: AccountContext): LocalQuery<Outbox> {
  return localQuery(context, ['outbox'], readOutbox);
}

export function keepLocalQueriesFresh({ records, queries }: AccountContext): () => void {
  return records.onChange(({ kinds }) => {
    for (const [topic, dependsOn] of Object.entries(TOPICS)) {
      const isAffected = dependsOn?.some((kind) => kinds.has(kind)) ?? true;
      if (isAffected) void queries.invalidateQueries({ queryKey: localKey(topic as Topic) });
    }
  });
}
