import { DAY_MS, MINUTE_MS } from '../time/instants';
import { GRACE_MS, NEAR_EXPIRY_MS, type Access } from './access';

/** Under an hour, so that an hourly job never skips a turn. */
const SOON_MS = 30 * MINUTE_MS;
const WEEK_MS = 7 * DAY_MS;
/** Longer than a store retries a payment (60 days) or pauses a subscription (3 months). */
const LAPSED_FOR_GOOD_MS = 100 * DAY_MS;

/**
 * When to ask the store about a subscription again, or null for never. It is unsettled while the store has not
 * answered, or still awaits our acknowledgement.
 */
export function nextCheckAt(access: Access, now: number, isUnsettled: boolean): number | null {
  const { renews, paidUntil, expiresAt } = access;
  if (now < expiresAt) {
    const nearExpiryAt = paidUntil - NEAR_EXPIRY_MS;
    return isUnsettled || now >= nearExpiryAt
      ? Math.min(now + SOON_MS, expiresAt)
      : Math.min(now + DAY_MS, nearExpiryAt);
  }
  if (isUnsettled && now < paidUntil + GRACE_MS) return now + SOON_MS;
  if (now >= paidUntil + LAPSED_FOR_GOOD_MS) return null;
  return now + (renews ? DAY_MS : WEEK_MS);
}
