import { DAY_MS } from '../time/instants';

const GRACE_MS = 3 * DAY_MS;
/** How long before the paid end a subscription counts as near expiry. */
export const NEAR_EXPIRY_MS = DAY_MS;

/** What a store says of a subscription. Times are in ms. */
export interface StoreAnswer {
  state: 'renewing' | 'cancelled' | 'retrying' | 'refunded';
  paidUntil: number;
}

/** What one subscription gives. */
export interface Access {
  status: 'active' | 'grace';
  renews: boolean;
  paidUntil: number;
  expiresAt: number;
}

/** Grace counts from the paid end, so granting it again adds nothing. */
export function accessWhenUnverified(held: Access, now: number): Access {
  const inDoubt = held.renews && now >= held.paidUntil - NEAR_EXPIRY_MS;
  return inDoubt ? { ...held, status: 'grace', expiresAt: held.paidUntil + GRACE_MS } : held;
}

export function accessFrom({ state, paidUntil }: StoreAnswer, now: number): Access {
  if (state === 'retrying')
    return { status: 'grace', renews: true, paidUntil, expiresAt: paidUntil + GRACE_MS };
  const expiresAt = state === 'refunded' ? Math.min(now, paidUntil) : paidUntil;
  return { status: 'active', renews: state === 'renewing', paidUntil, expiresAt };
}
