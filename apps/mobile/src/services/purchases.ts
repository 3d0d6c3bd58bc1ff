import { opensReport, type Entitlement, type Receipt } from '@catkin/core/entitlement/entitlement';
import { HOUR_MS } from '@catkin/core/time/instants';
import { Mutex } from 'async-mutex';
import type { AccountContext } from './account-context';
import { CallFailure, failureCodeOf } from './backend';

export type PurchaseOutcome =
  | 'active'
  | 'cancelled'
  | 'failed'
  /** Paid, but the server has not confirmed it yet. */
  | 'unverified'
  | 'refused'
  | 'inUse'
  | 'nothingActive'
  | 'unreachable';

/** The backend alone decides the entitlement; the phone carries receipts to it and keeps its last answer. */
export class Purchases {
  /** One at a time, so that a slow read cannot overwrite the answer to a purchase. */
  private readonly turn = new Mutex();

  constructor(private readonly context: AccountContext) {}

  buy(): Promise<PurchaseOutcome> {
    const { device, memory, user } = this.context;
    return this.turn.runExclusive(async () => {
      // Noted first: the app can be killed while the store's sheet is up.
      await memory.set('openPurchase', 'begun');
      const purchase = await device.billing?.purchase(user.id).catch(() => undefined);
      if (purchase?.outcome === 'purchased') return this.verify(purchase.receipt);
      if (purchase) await memory.set('openPurchase', null);
      return purchase?.outcome ?? 'unreachable';
    });
  }

  restore(): Promise<PurchaseOutcome> {
    const { call, device, memory } = this.context;
    return this.turn
      .runExclusive(async () => {
        await memory.update('openPurchase', (open) => open ?? 'begun');
        const receipt = await device.billing?.restore();
        return receipt ? this.verify(receipt) : this.adopt(await call('GET /entitlement'));
      })
      .catch(() => 'unreachable' as const);
  }

  /** Finishes a purchase that was cut off, and learns of renewals, refunds and a new subscription made in the store. */
  refresh(): Promise<void> {
    const { call, device, memory } = this.context;
    return this.turn.runExclusive(async () => {
      await this.adopt(await call('GET /entitlement'));
      const open = memory.get('openPurchase');
      const asksStore =
        open === 'begun' || (open === null && memory.get('entitlement')?.status === 'expired');
      const receipt = asksStore ? await device.billing?.currentReceipt() : open;
      if (!receipt) return memory.set('openPurchase', null);
      if ((await this.verify(receipt)) === 'unverified') throw new CallFailure('store_unavailable');
    });
  }

  /** Hourly, and as the paid period ends, so that a renewal leaves no gap. */
  msUntilRefresh(): number {
    const { device, memory } = this.context;
    const left = Date.parse(memory.get('entitlement')?.expiresAt ?? '') - device.clock.now();
    return left > 0 ? Math.min(left, HOUR_MS) : HOUR_MS;
  }

  /** The receipt is kept until the server has given a final answer. */
  private async verify(receipt: Receipt): Promise<PurchaseOutcome> {
    const { call, memory } = this.context;
    await memory.set('openPurchase', receipt);
    let outcome: PurchaseOutcome;
    try {
      outcome = await this.adopt(await call('POST /entitlement/verify', { data: receipt }));
    } catch (error) {
      const code = failureCodeOf(error);
      if (code !== 'receipt_refused' && code !== 'receipt_in_use') return 'unverified';
      outcome = code === 'receipt_refused' ? 'refused' : 'inUse';
    }
    await memory.set('openPurchase', null);
    return outcome;
  }

  private async adopt(entitlement: Entitlement): Promise<PurchaseOutcome> {
    await this.context.memory.set('entitlement', entitlement);
    return opensReport(entitlement, this.context.device.clock.now()) ? 'active' : 'nothingActive';
  }
}
