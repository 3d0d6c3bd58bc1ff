export const REPORT_PRODUCT_ID = 'catkin.report.monthly';

export interface Entitlement {
  userId: string;
  productId: string;
  status: 'none' | 'active' | 'grace' | 'expired';
  expiresAt: string | null;
  lastVerifiedAt: string | null;
  /** Whether the store means to take another payment. */
  renews: boolean;
}

/** Proof of a purchase: which store made it, and that store's own token for it. */
export interface Receipt {
  store: string;
  token: string;
}

export function opensReport({ expiresAt }: Pick<Entitlement, 'expiresAt'>, now: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) > now;
}
