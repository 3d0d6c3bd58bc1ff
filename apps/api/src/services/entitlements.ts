import {
  accessFrom,
  accessWhenUnverified,
  NEAR_EXPIRY_MS,
  type Access,
} from '@catkin/core/entitlement/access';
import { REPORT_PRODUCT_ID, type Entitlement, type Receipt } from '@catkin/core/entitlement/entitlement';
import { DAY_MS } from '@catkin/core/time/instants';
import { and, between, desc, eq, isNotNull } from 'drizzle-orm';
import type { StoreSubscription } from '../adapters/receipt-verifier';
import { entitlements } from '../db/schema';
import { Failure } from '../failure';
import type { ServerContext } from './context';

/** The stores stop retrying a payment, and answering for its token, after this long. */
const LAPSED_FOR_GOOD_MS = 60 * DAY_MS;

type Row = typeof entitlements.$inferSelect;

function columnsOf({ status, renews, paidUntil, expiresAt }: Access): Pick<Row, keyof Access> {
  return { status, renews, paidUntil: new Date(paidUntil), expiresAt: new Date(expiresAt) };
}

export class Entitlements {
  constructor(private readonly context: Pick<ServerContext, 'db' | 'now' | 'verifiers' | 'log'>) {}

  async of(userId: string): Promise<Entitlement> {
    const { db, now } = this.context;
    const [longest] = await db
      .select()
      .from(entitlements)
      .where(eq(entitlements.userId, userId))
      .orderBy(desc(entitlements.expiresAt))
      .limit(1);
    const product = { userId, productId: REPORT_PRODUCT_ID };
    if (!longest) return { ...product, status: 'none', expiresAt: null, lastVerifiedAt: null, renews: false };
    return {
      ...product,
      status: longest.expiresAt.getTime() > now() ? longest.status : 'expired',
      expiresAt: longest.expiresAt.toISOString(),
      lastVerifiedAt: longest.lastVerifiedAt.toISOString(),
      renews: longest.renews,
    };
  }

  async verify(userId: string, receipt: Receipt): Promise<Entitlement> {
    await this.record(userId, receipt, await this.askStore(receipt));
    return this.of(userId);
  }

  /** Asks the stores again about every subscription near its paid end. */
  async reverify(): Promise<void> {
    const { db, now, log } = this.context;
    const isDue = between(
      entitlements.paidUntil,
      new Date(now() - LAPSED_FOR_GOOD_MS),
      new Date(now() + NEAR_EXPIRY_MS),
    );
    for (const row of await db
      .select()
      .from(entitlements)
      .where(and(isNotNull(entitlements.token), isDue))) {
      try {
        await this.verify(row.userId, { store: row.store, token: row.token ?? '' });
      } catch (err) {
        log.warn({ err }, 'subscription not verified');
        const held = { ...row, paidUntil: row.paidUntil.getTime(), expiresAt: row.expiresAt.getTime() };
        await db
          .update(entitlements)
          .set(columnsOf(accessWhenUnverified(held, now())))
          .where(and(eq(entitlements.store, row.store), eq(entitlements.subscriptionId, row.subscriptionId)));
      }
    }
  }

  /** Gives an account so many days of the report, from now or from the end of what it has. */
  async grant(userId: string, days: number): Promise<Entitlement> {
    const { expiresAt } = await this.of(userId);
    const paidUntil = Math.max(this.context.now(), expiresAt ? Date.parse(expiresAt) : 0) + days * DAY_MS;
    await this.record(
      userId,
      { store: 'grant', token: null },
      { subscriptionId: userId, state: 'cancelled', paidUntil },
    );
    return this.of(userId);
  }

  private async askStore({ store, token }: Receipt): Promise<StoreSubscription> {
    const verifier = this.context.verifiers.get(store);
    if (!verifier) throw new Failure('receipt_refused', 'This server takes no receipts from that store.');
    return verifier.verify(token).catch((cause: unknown) => {
      throw cause instanceof Failure
        ? cause
        : new Failure('store_unavailable', 'The store did not answer.', { cause });
    });
  }

  private async record(
    userId: string,
    proof: Pick<Row, 'store' | 'token'>,
    answer: StoreSubscription,
  ): Promise<void> {
    const { db, now } = this.context;
    const state = { ...proof, ...columnsOf(accessFrom(answer, now())), lastVerifiedAt: new Date(now()) };
    const stored = await db
      .insert(entitlements)
      .values({ ...state, userId, subscriptionId: answer.subscriptionId })
      .onConflictDoUpdate({
        target: [entitlements.store, entitlements.subscriptionId],
        set: state,
        setWhere: eq(entitlements.userId, userId),
      });
    if (stored.rowCount === 0)
      throw new Failure('receipt_in_use', 'This purchase belongs to another account.');
  }
}
