import { accessWhenRefused, accessWhenUnverified } from '@catkin/core/entitlement/access';
import { REPORT_PRODUCT_ID, type Entitlement, type Receipt } from '@catkin/core/entitlement/entitlement';
import pLimit from 'p-limit';
import type { StoreSubscription } from '../adapters/receipt-verifier';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import { EntitlementLedger, type Enquiry, type LedgerRow } from './entitlement-ledger';

const CHECKS_AT_ONCE = 4;

/** Keeps each account's access to the report in step with the stores. */
export class Entitlements {
  private readonly ledger: EntitlementLedger;

  constructor(private readonly context: Pick<ServerContext, 'db' | 'now' | 'verifiers' | 'log'>) {
    this.ledger = new EntitlementLedger(context);
  }

  /** Before it finds the report shut it makes any check that is due, so a renewal never waits for the job. */
  async of(userId: string): Promise<Entitlement> {
    const rows = await this.ledger.heldBy(userId);
    const due = rows.filter(({ checkAt }) => checkAt && checkAt.getTime() <= this.context.now());
    if (due.length === 0 || rows.some((row) => this.isOpen(row))) return this.summary(userId, rows);
    await Promise.all(due.map((row) => this.check(row)));
    return this.recorded(userId);
  }

  async verify(userId: string, receipt: Receipt): Promise<Entitlement> {
    const enquiry = { ...receipt, userId, askedAt: this.context.now(), isClaim: true };
    if (!this.context.verifiers.has(receipt.store) && !(await this.heldFor(enquiry))) {
      throw new Failure('receipt_refused', 'This server takes no receipts from that store.');
    }
    const answer = await this.enquire(enquiry);
    // After a success the phone forgets the receipt, so without an answer only an open subscription counts as one.
    if (answer instanceof Failure) {
      const held = answer.code === 'store_unavailable' && (await this.heldFor(enquiry));
      if (!held || !this.isOpen(held)) throw answer;
    } else if (answer.state === 'pending') {
      throw new Failure('store_unavailable', 'The store is still waiting for the payment.');
    }
    return this.recorded(userId);
  }

  /** Asks the stores again about every subscription whose check is due. */
  async reverify(signal?: AbortSignal): Promise<void> {
    await pLimit(CHECKS_AT_ONCE).map(await this.ledger.due(), async (row) => {
      if (!signal?.aborted) await this.check(row);
    });
  }

  /** Gives an account so many days of the report, from now or from the end of what it has. */
  async grant(userId: string, days: number): Promise<Entitlement> {
    await this.ledger.recordGrant(userId, days);
    return this.recorded(userId);
  }

  private async check({ userId, store, token }: LedgerRow): Promise<void> {
    if (token === null) return;
    const answer = await this.enquire({ userId, store, token, askedAt: this.context.now(), isClaim: false });
    if (answer instanceof Failure) this.context.log.warn({ store, err: answer }, 'subscription not verified');
  }

  /** Asks the store, and records its answer or the lack of one. */
  private async enquire(enquiry: Enquiry): Promise<StoreSubscription | Failure> {
    const answer = await this.askStore(enquiry);
    if (answer instanceof Failure) {
      const held = await this.heldFor(enquiry);
      const rule = answer.code === 'receipt_refused' ? accessWhenRefused : accessWhenUnverified;
      if (held) await this.ledger.recordUnconfirmed(held, enquiry.askedAt, rule);
    } else {
      await this.ledger.record(enquiry, answer);
      // The row stays due until the store says that it has been acknowledged, so the job tries again.
      await answer
        .acknowledge?.()
        .catch((err: unknown) => this.context.log.warn({ err }, 'purchase not acknowledged'));
    }
    return answer;
  }

  private async askStore({ store, token }: Receipt): Promise<StoreSubscription | Failure> {
    const verifier = this.context.verifiers.get(store);
    if (!verifier) return new Failure('store_unavailable', 'This server has no settings for that store.');
    return verifier.verify(token).catch((cause: unknown) => {
      return cause instanceof Failure
        ? cause
        : new Failure('store_unavailable', 'The store gave no usable answer.', { cause });
    });
  }

  /** The account's own row for the subscription behind a receipt. */
  private async heldFor({ userId, store, token }: Enquiry): Promise<LedgerRow | undefined> {
    const verifier = this.context.verifiers.get(store);
    const subscriptionId = await verifier?.identify?.(token).catch(() => undefined);
    return (await this.ledger.heldBy(userId)).find(
      (row) => row.store === store && (row.token === token || row.subscriptionId === subscriptionId),
    );
  }

  private isOpen({ expiresAt }: LedgerRow): boolean {
    return expiresAt.getTime() > this.context.now();
  }

  private async recorded(userId: string): Promise<Entitlement> {
    return this.summary(userId, await this.ledger.heldBy(userId));
  }

  private summary(userId: string, rows: LedgerRow[]): Entitlement {
    const product = { userId, productId: REPORT_PRODUCT_ID };
    const longest = rows.find(({ status }) => status !== 'none');
    if (!longest) return { ...product, status: 'none', expiresAt: null, lastVerifiedAt: null, renews: false };
    return {
      ...product,
      status: this.isOpen(longest) ? longest.status : 'expired',
      expiresAt: longest.expiresAt.toISOString(),
      lastVerifiedAt: longest.lastVerifiedAt.toISOString(),
      // A longer grant does not stop the store from charging.
      renews: rows.some((row) => row.renews && this.isOpen(row)),
    };
  }
}
