import { hash } from 'node:crypto';
import type { StoreAnswer } from '@catkin/core/entitlement/access';

export interface StoreSubscription extends StoreAnswer {
  /** Names the subscription across its renewals. */
  subscriptionId: string;
  /** The `accountHash` of the account that it was bought for, where the store knows it. */
  buyerHash?: string;
  /** The `subscriptionId` of an earlier subscription that this one takes the place of. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase has been granted. */
  acknowledge?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /**
   * Asks the store how the subscription behind a token stands. Rejects with the failure `receipt_refused` when the
   * token is not a purchase of the report; any other rejection means that the store could not be asked.
   */
  verify(token: string): Promise<StoreSubscription>;
  /** For a store that issues many tokens for one subscription: its `subscriptionId`, without asking the store. */
  identify?(token: string): Promise<string>;
}

/** By the `store` that a receipt names. */
export type ReceiptVerifiers = ReadonlyMap<string, ReceiptVerifier>;

export function accountHash(userId: string): string {
  return hash('sha256', userId.toLowerCase());
}
