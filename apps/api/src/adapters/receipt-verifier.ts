import type { StoreAnswer } from '@catkin/core/entitlement/access';

export interface StoreSubscription extends StoreAnswer {
  /** Names the subscription across its renewals. */
  subscriptionId: string;
}

export interface ReceiptVerifier {
  /**
   * Asks the store how the subscription behind a token stands. Rejects with the failure `receipt_refused` when the
   * token is not a purchase of the report; any other rejection means that the store could not be asked.
   */
  verify(token: string): Promise<StoreSubscription>;
}

/** By the `store` that a receipt names. */
export type ReceiptVerifiers = ReadonlyMap<string, ReceiptVerifier>;
