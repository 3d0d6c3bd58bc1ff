import type { Profile } from '@catkin/core/account/account';
import { usualSymptoms, type SymptomType } from '@catkin/core/diary/symptoms';
import type { QueryKey } from '@tanstack/react-query';
import { latestLogs } from '../db/diary-queries';
import { HOUSEHOLD_KINDS, readHousehold, type Household } from '../db/household-queries';
import type { Sql } from '../db/local-database';
import { readOutbox, type Outbox } from '../db/outbox-queries';
import type { AccountContext } from './account-context';

const LOGS_THAT_SHAPE_CHIPS = 20;

type Topic = 'household' | 'diary' | 'outbox';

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
    const topics = [...kinds].map((kind): Topic => (HOUSEHOLD_KINDS.includes(kind) ? 'household' : 'diary'));
    for (const topic of new Set<Topic>([...topics, 'outbox'])) {
      void queries.invalidateQueries({ queryKey: localKey(topic) });
    }
  });
}
