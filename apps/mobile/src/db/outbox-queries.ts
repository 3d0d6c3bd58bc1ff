import type { Sql } from './local-database';

export interface Outbox {
  /** Records of any kind that the server does not have yet, the refused ones included. */
  unsent: number;
  unsentLogs: number;
  refused: number;
  refusalReason: string | null;
  awaitingFeed: number;
}

export async function readOutbox(sql: Sql): Promise<Outbox> {
  const [outbox] = await sql.query<Outbox>(
    `select count(*) as unsent, count(logged_at) as unsentLogs, count(refusal) as refused,
       max(refusal) as refusalReason, (select count(*) from records where awaits_feed = 1) as awaitingFeed
     from records where unsent = 1`,
  );
  return outbox as Outbox;
}
