import { accessFrom, type Access } from '@catkin/core/entitlement/access';
import type { Receipt } from '@catkin/core/entitlement/entitlement';
import { nextCheckAt } from '@catkin/core/entitlement/next-check';
import { DAY_MS } from '@catkin/core/time/instants';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { accountHash, type StoreSubscription } from '../adapters/receipt-verifier';
import type { Queries } from '../db/connection';
import { accounts, entitlements } from '../db/schema';
import { Failure } from '../failure';
import type { ServerContext } from './context';

export type LedgerRow = typeof entitlements.$inferSelect;
type RowKey = Pick<LedgerRow, 'store' | 'subscriptionId'>;

/** One question to a store, on behalf of an account. */
export interface Enquiry extends Receipt {
  userId: string;
  askedAt: number;
  /** Whether the account presented the receipt itself. A routine check claims nothing. */
  isClaim: boolean;
}

function accessIn({ status, renews, paidUntil, expiresAt }: LedgerRow): Access {
  return { status, renews, paidUntil: paidUntil.getTime(), expiresAt: expiresAt.getTime() };
}

function columnsOf(access: Access, checkAt: number | null): Pick<LedgerRow, keyof Access | 'checkAt'> {
  return {
    ...access,
    paidUntil: new Date(access.paidUntil),
    expiresAt: new Date(access.expiresAt),
    checkAt: checkAt === null ? null : new Date(checkAt),
  };
}

/** A slow call must not undo what a later one has learned. */
function isNewerThan(row: LedgerRow | undefined, askedAt: number): boolean {
  return row !== undefined && row.lastVerifiedAt.getTime() > askedAt;
}

function rowsOf(db: Queries, userId: string): Promise<LedgerRow[]> {
  return db
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId))
    .orderBy(desc(entitlements.expiresAt));
}

async function rowAt(db: Queries, { store, subscriptionId }: RowKey): Promise<LedgerRow | undefined> {
  const [row] = await db
    .select()
    .from(entitlements)
    .where(and(eq(entitlements.store, store), eq(entitlements.subscriptionId, subscriptionId)));
  return row;
}

async function putRow(db: Queries, row: LedgerRow): Promise<void> {
  const target = [entitlements.store, entitlements.subscriptionId];
  await db.insert(entitlements).values(row).onConflictDoUpdate({ target, set: row });
}

/** Leaves a row with no token, even for a subscription that we never saw, so that nobody can claim it later. */
async function retire(db: Queries, subscriptionId: string, successor: LedgerRow, now: number): Promise<void> {
  const held = await rowAt(db, { ...successor, subscriptionId });
  const ended = { state: 'expired', paidUntil: successor.paidUntil.getTime() } as const;
  const access = accessFrom(ended, now, held && accessIn(held));
  await putRow(db, { ...successor, subscriptionId, token: null, ...columnsOf(access, null) });
}

/** Which account holds each subscription and grant, and what it gives. It never calls a store. */
export class EntitlementLedger {
  constructor(private readonly context: Pick<ServerContext, 'db' | 'now'>) {}

  /** The one that runs longest comes first. */
  heldBy(userId: string): Promise<LedgerRow[]> {
    return rowsOf(this.context.db, userId);
  }

  due(): Promise<LedgerRow[]> {
    const { db, now } = this.context;
    return db
      .select()
      .from(entitlements)
      .where(lte(entitlements.checkAt, new Date(now())))
      .orderBy(entitlements.checkAt);
  }

  /**
   * Keeps a store's answer. The subscription belongs to the account that it was bought for; failing that, to the
   * one that holds it or its forerunner; failing that, to the first that claims it.
   */
  async record(
    { store, token, userId, askedAt, isClaim }: Enquiry,
    answer: StoreSubscription,
  ): Promise<void> {
    const { subscriptionId, buyerHash, replaces, acknowledge } = answer;
    const buyerId = buyerHash === accountHash(userId) ? userId : await this.accountWith(buyerHash);
    await this.inTurn(async (tx, now) => {
      const held = await rowAt(tx, { store, subscriptionId });
      const forerunner = replaces ? await rowAt(tx, { store, subscriptionId: replaces }) : undefined;
      const ownerId = buyerId ?? held?.userId ?? forerunner?.userId ?? userId;
      if (isClaim && ownerId !== userId)
        throw new Failure('receipt_in_use', 'This purchase belongs to another account.');
      const [isErased, isRetired] = [!held && !isClaim, held?.token === null];
      if (isErased || isRetired || isNewerThan(held, askedAt)) return;

      const access = accessFrom(answer, now, held && accessIn(held));
      const columns = columnsOf(access, nextCheckAt(access, now, acknowledge !== undefined));
      const row = {
        store,
        subscriptionId,
        token,
        userId: ownerId,
        lastVerifiedAt: new Date(askedAt),
        ...columns,
      };
      await putRow(tx, row);
      if (replaces) await retire(tx, replaces, row, now);
    });
  }

  /** Applies a rule to a subscription that the store was asked about and did not confirm. */
  recordUnconfirmed(
    key: RowKey,
    askedAt: number,
    rule: (held: Access, now: number) => Access,
  ): Promise<void> {
    return this.inTurn(async (tx, now) => {
      const held = await rowAt(tx, key);
      if (!held?.token || isNewerThan(held, askedAt)) return;
      const access = rule(accessIn(held), now);
      await putRow(tx, { ...held, ...columnsOf(access, nextCheckAt(access, now, true)) });
    });
  }

  recordGrant(userId: string, days: number): Promise<void> {
    return this.inTurn(async (tx, now) => {
      const [longest] = await rowsOf(tx, userId);
      const paidUntil = Math.max(now, longest?.expiresAt.getTime() ?? now) + days * DAY_MS;
      const columns = columnsOf(accessFrom({ state: 'cancelled', paidUntil }, now), null);
      const key = { store: 'grant', subscriptionId: userId };
      await putRow(tx, { ...key, userId, token: null, lastVerifiedAt: new Date(now), ...columns });
    });
  }

  /** Nobody, once that account is deleted: its purchase can then be restored to a new one. */
  private async accountWith(buyerHash: string | undefined): Promise<string | undefined> {
    if (!buyerHash) return undefined;
    const [account] = await this.context.db
      .select({ id: accounts.id })
      .from(accounts)
      .where(sql`encode(sha256(${accounts.id}::text::bytea), 'hex') = ${buyerHash}`);
    return account?.id;
  }

  /** A write depends on rows that may not exist yet. Writes are few and brief, so all servers share one lock. */
  private inTurn(write: (tx: Queries, now: number) => Promise<void>): Promise<void> {
    return this.context.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('catkin entitlements'))`);
      await write(tx, this.context.now());
    });
  }
}
