import type { Entitlement } from '@catkin/core/entitlement/entitlement';
import { momentOn, type Clock } from '@catkin/core/time/local-time';
import { dateText } from './dates';

function standing(entitlement: Entitlement | null, clock: Clock): string {
  if (!entitlement?.expiresAt) return 'No subscription';
  const end = Date.parse(entitlement.expiresAt);
  const date = dateText.full(momentOn(clock, end).localDate);
  if (end <= clock.now()) return `Your subscription ended on ${date}. Your logs are all still here.`;
  if (entitlement.status === 'grace') {
    return `Your renewal is not confirmed yet. The report stays open until ${date}; please check your payment details in the store.`;
  }
  return entitlement.renews
    ? `Subscription active. It renews on ${date}.`
    : `Subscription active until ${date}. It will not renew.`;
}

export const purchaseText = {
  standing,
  buy: (price: string, period: string): string => `Subscribe for ${price} / ${period}`,
  terms: 'One subscription covers the whole family. It renews until you cancel it in your app store.',
  noBilling: 'Purchases are not available in this build.',
  noProduct: 'The store cannot be reached just now.',
  outcomes: {
    active: 'The report is open.',
    cancelled: 'Purchase cancelled. You have not been charged.',
    failed: 'The store could not complete the purchase. You have not been charged.',
    unverified: 'Your purchase is safe. The report opens as soon as it has been confirmed.',
    refused: 'The store did not confirm that purchase.',
    inUse: 'That purchase belongs to another Catkin account.',
    nothingActive: 'No active subscription was found.',
    unreachable: 'The store cannot be reached. Try again when you’re online.',
  },
};
