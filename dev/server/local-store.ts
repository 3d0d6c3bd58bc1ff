import { randomUUID } from 'node:crypto';
import type { ReceiptVerifier, StoreSubscription } from '@catkin/api/adapters/receipt-verifier';
import { Failure } from '@catkin/api/failure';
import type { Receipt } from '@catkin/core/entitlement/entitlement';
import { DAY_MS } from '@catkin/core/time/instants';

export const LOCAL_STORE = 'local';
const PERIOD_MS = 30 * DAY_MS;

/** An app store with one customer, who pays nothing. A receipt carries its own purchase time, so it outlives a restart. */
export class LocalStore implements ReceiptVerifier {
  nextPurchase: 'purchased' | 'failed' | 'cancelled' = 'purchased';
  /** What has become of every subscription. */
  standing: 'renewing' | 'renewed' | 'cancelled' | 'grace' | 'expired' | 'refunded' | 'unreachable' =
    'renewing';
  latestReceipt: Receipt | null = null;

  constructor(private readonly now: () => number) {}

  purchase(): { outcome: LocalStore['nextPurchase']; receipt?: Receipt } {
    const outcome = this.nextPurchase;
    this.nextPurchase = 'purchased';
    if (outcome !== 'purchased') return { outcome };
    if (this.standing !== 'unreachable') this.standing = 'renewing';
    this.latestReceipt = { store: LOCAL_STORE, token: `${this.now()}.${randomUUID()}` };
    return { outcome, receipt: this.latestReceipt };
  }

  async verify(token: string): Promise<StoreSubscription> {
    const [, purchasedAt, subscriptionId] = /^(\d{13})\.([\w-]+)$/.exec(token) ?? [];
    if (!subscriptionId) throw new Failure('receipt_refused', 'The local store did not issue this receipt.');
    const paidUntil = Number(purchasedAt) + PERIOD_MS;
    const today = this.now() - (this.now() % DAY_MS);
    switch (this.standing) {
      case 'unreachable':
        throw new Error('The local store is switched off.');
      case 'renewed':
        return { subscriptionId, state: 'renewing', paidUntil: paidUntil + PERIOD_MS };
      case 'grace':
        return { subscriptionId, state: 'retrying', paidUntil: today };
      case 'expired':
        return { subscriptionId, state: 'cancelled', paidUntil: today };
      default:
        return { subscriptionId, state: this.standing, paidUntil };
    }
  }
}
