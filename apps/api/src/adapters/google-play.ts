import { hash } from 'node:crypto';
import type { StoreAnswer } from '@catkin/core/entitlement/access';
import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import { array, boolean, date, object, string, type InferType } from 'yup';
import { Failure } from '../failure';
import { GooglePlayClient, type GooglePlayOptions } from './google-play-client';
import type { ReceiptVerifier, StoreSubscription } from './receipt-verifier';
import { pathSegment, type StoreReply } from './store-call';

const STATES = new Map<string, StoreAnswer['state']>([
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_ACTIVE', 'renewing'],
  ['SUBSCRIPTION_STATE_CANCELED', 'cancelled'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'retrying'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'suspended'],
  ['SUBSCRIPTION_STATE_PAUSED', 'suspended'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
]);
const NEVER_PAID = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
/** A 400 or 404 for any other reason, such as an unknown package, may be our own fault. */
const BAD_TOKEN_REASONS = ['invalid', 'purchaseTokenNotFound', 'purchaseTokenDoesNotMatchPackageName'];

const identifiersSchema = object({ obfuscatedExternalAccountId: string() });
const purchaseSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  linkedPurchaseToken: string(),
  externalAccountIdentifiers: identifiersSchema,
  outOfAppPurchaseContext: object({
    expiredExternalAccountIdentifiers: identifiersSchema,
    expiredPurchaseToken: string(),
  }),
  lineItems: array(
    object({
      productId: string().required(),
      expiryTime: date(),
      autoRenewingPlan: object({ autoRenewEnabled: boolean() }),
    }),
  ).required(),
});

function subscriptionIdOf(token: string): string {
  return hash('sha256', token);
}

function blamesToken({ status, body }: StoreReply): boolean {
  const reason = (body as { error?: { errors?: { reason?: string }[] } } | undefined)?.error?.errors?.[0]
    ?.reason;
  return status === 410 || ([400, 404].includes(status) && BAD_TOKEN_REASONS.includes(reason ?? ''));
}

/** Its token is the purchase token, which stays the same across renewals. */
export class GooglePlayVerifier implements ReceiptVerifier {
  private readonly client: GooglePlayClient;

  constructor(options: GooglePlayOptions) {
    this.client = new GooglePlayClient(options);
  }

  async verify(token: string): Promise<StoreSubscription> {
    const subscriptionId = subscriptionIdOf(token);
    const purchase = await this.purchaseOf(token);
    const item = purchase.lineItems.find(({ productId }) => productId === REPORT_PRODUCT_ID);
    if (!item || purchase.subscriptionState === NEVER_PAID) {
      throw new Failure('receipt_refused', 'This is not a purchase of the report.');
    }
    const state = STATES.get(purchase.subscriptionState);
    const outOfApp = purchase.outOfAppPurchaseContext;
    const buyerHash =
      purchase.externalAccountIdentifiers.obfuscatedExternalAccountId ??
      outOfApp.expiredExternalAccountIdentifiers.obfuscatedExternalAccountId;
    // Until it is paid for, a purchase has no expiry, replaces nothing and cannot be acknowledged.
    if (state === 'pending') return { subscriptionId, buyerHash, state, paidUntil: 0 };
    if (!state || !item.expiryTime)
      throw new Failure('store_unavailable', 'Google Play gave no known state and expiry.');

    const earlierToken = purchase.linkedPurchaseToken ?? outOfApp.expiredPurchaseToken;
    const awaitsUs = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && state !== 'expired';
    return {
      subscriptionId,
      buyerHash,
      state: state === 'renewing' && !item.autoRenewingPlan.autoRenewEnabled ? 'cancelled' : state,
      paidUntil: item.expiryTime.getTime(),
      replaces: earlierToken && subscriptionIdOf(earlierToken),
      acknowledge: awaitsUs ? () => this.acknowledge(token) : undefined,
    };
  }

  private async purchaseOf(token: string): Promise<InferType<typeof purchaseSchema>> {
    const reply = await this.client.call('GET', `subscriptionsv2/tokens/${pathSegment(token)}`);
    if (blamesToken(reply)) throw new Failure('receipt_refused', 'Google Play does not know this purchase.');
    if (!reply.ok) throw new Failure('store_unavailable', `Google Play answered ${reply.status}.`);
    return purchaseSchema.validate(reply.body);
  }

  private async acknowledge(token: string): Promise<void> {
    const path = `subscriptions/${REPORT_PRODUCT_ID}/tokens/${pathSegment(token)}:acknowledge`;
    const { ok, status } = await this.client.call('POST', path);
    if (!ok) throw new Failure('store_unavailable', `Google Play answered ${status} to an acknowledgement.`);
  }
}
