import type { Receipt } from '@catkin/core/entitlement/entitlement';

export interface ReportProduct {
  productId: string;
  /** As the store words it, such as "€3.99". */
  price: string;
  /** What one payment buys, such as "month" or "30 days". */
  period: string;
}

export type StorePurchase = { outcome: 'purchased'; receipt: Receipt } | { outcome: 'cancelled' | 'failed' };

/** The app store's own billing. */
export interface BillingService {
  getProduct(): Promise<ReportProduct>;
  /** The store keeps `accountId` with the purchase, so that its receipt cannot be claimed by another account. */
  purchase(accountId: string): Promise<StorePurchase>;
  /** Asks the store for this customer's latest purchase; it may ask them to sign in. */
  restore(): Promise<Receipt | null>;
  /** The latest purchase that is known on this phone, without asking the user anything. */
  currentReceipt(): Promise<Receipt | null>;
}
