import { DAY_MS } from '../time/instants';
import type { Entitlement } from './entitlement';

export const GRACE_MS = 3 * DAY_MS;
/** How long before the paid end a subscription counts as near expiry. */
export const NEAR_EXPIRY_MS = DAY_MS;

/** What a store says of a subscription. Times are in ms. */
export interface StoreAnswer {
  /** `pending` awaits its first payment. `suspended` is paused or on hold, and may resume. */
  state: 'pending' | 'renewing' | 'cancelled' | 'retrying' | 'suspended' | 'expired' | 'refunded';
  paidUntil: number;
}

/** What one subscription gives, until `expiresAt`. */
export interface Access {
  status: Entitlement['status'];
  renews: boolean;
  paidUntil: number;
  expiresAt: number;
}

function paidAccess(paidUntil: number, renews: boolean): Access {
  return { status: 'active', renews, paidUntil, expiresAt: paidUntil };
}

/** Grace counts from the paid end, so granting it again adds nothing. */
function graceAfter(paidUntil: number): Access {
  return { status: 'grace', renews: true, paidUntil, expiresAt: paidUntil + GRACE_MS };
}

/** `held` is what the same subscription gave before this answer. */
export function accessFrom({ state, paidUntil }: StoreAnswer, now: number, held?: Access): Access {
  switch (state) {
    case 'pending':
      return { ...paidAccess(held?.paidUntil ?? now, true), status: 'none' };
    case 'renewing':
      // Past the paid end, the store is still taking the payment.
      return paidUntil > now ? paidAccess(paidUntil, true) : graceAfter(paidUntil);
    case 'cancelled':
      return paidAccess(paidUntil, false);
    case 'retrying':
      // Google Play moves its expiry on while it retries, though nothing more has been paid.
      return graceAfter(Math.min(paidUntil, held?.paidUntil ?? now));
    case 'suspended':
    case 'expired':
    case 'refunded': {
      const endedAt = paidUntil <= now ? paidUntil : Math.min(now, held?.expiresAt ?? now);
      return { ...paidAccess(endedAt, state === 'suspended'), status: 'expired' };
    }
  }
}

/** The store could not be asked. */
export function accessWhenUnverified(held: Access, now: number): Access {
  const isRenewalInDoubt = held.status === 'active' && held.renews && now >= held.paidUntil - NEAR_EXPIRY_MS;
  return isRenewalInDoubt ? graceAfter(held.paidUntil) : held;
}

/** The store no longer knows the subscription: what it confirmed as paid runs out, with no grace. */
export function accessWhenRefused(held: Access): Access {
  return held.status === 'grace' ? paidAccess(held.paidUntil, false) : { ...held, renews: false };
}
