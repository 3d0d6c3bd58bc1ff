import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import type { BillingService } from '@catkin/mobile/src/platform/billing';

/** Buys from the local store, whose outcomes the control page sets. */
export function localBilling(controlUrl: string): BillingService {
  async function ask<Reply>(method: string, path: string): Promise<Reply> {
    return (await fetch(`${controlUrl}/store/${path}`, { method })).json();
  }
  return {
    getProduct: async () => ({ productId: REPORT_PRODUCT_ID, price: '€3.99', period: '30 days' }),
    purchase: () => ask('POST', 'purchase'),
    restore: () => ask('GET', 'receipt'),
    currentReceipt: () => ask('GET', 'receipt'),
  };
}
