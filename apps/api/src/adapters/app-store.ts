import type { KeyObject, X509Certificate } from 'node:crypto';
import type { StoreAnswer } from '@catkin/core/entitlement/access';
import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import { SignJWT } from 'jose';
import { array, boolean, number, object, string, type InferType } from 'yup';
import { Failure } from '../failure';
import { signedPayload } from './app-store-signature';
import { accountHash, type ReceiptVerifier, type StoreSubscription } from './receipt-verifier';
import { callStore, pathSegment, storeDeadline, type StoreReply } from './store-call';

/** App Review buys in the sandbox, against the production server. */
const ENVIRONMENTS = ['Production', 'Sandbox'] as const;
const STATE_BY_STATUS = { 1: 'renewing', 2: 'expired', 3: 'retrying', 4: 'retrying', 5: 'refunded' } as const;
const TRANSACTION_NOT_FOUND = 4040010;

export interface AppStoreOptions {
  urls: Record<(typeof ENVIRONMENTS)[number], string>;
  root: X509Certificate;
  bundleId: string;
  issuerId: string;
  keyId: string;
  key: KeyObject;
}

const subscriptionFields = {
  originalTransactionId: string().required(),
  environment: string().required().oneOf(ENVIRONMENTS),
};
const renewalSchema = object({ ...subscriptionFields, autoRenewStatus: number() });
const transactionSchema = object({
  ...subscriptionFields,
  bundleId: string().required(),
  productId: string().required(),
  type: string().required(),
  inAppOwnershipType: string().required(),
  expiresDate: number().required(),
  revocationDate: number(),
  isUpgraded: boolean(),
  appAccountToken: string(),
});
const statusSchema = object({
  originalTransactionId: string().required(),
  status: number<keyof typeof STATE_BY_STATUS>().required().oneOf([1, 2, 3, 4, 5]),
  signedTransactionInfo: string().required(),
  signedRenewalInfo: string().required(),
});
const statusesSchema = object({
  data: array(object({ lastTransactions: array(statusSchema).required() })).required(),
});

type Renewal = InferType<typeof renewalSchema>;
type Transaction = InferType<typeof transactionSchema>;
type Status = InferType<typeof statusSchema>;

/** The two environments number their transactions apart. */
function subscriptionIdOf({ environment, originalTransactionId }: Transaction | Renewal): string {
  return `${environment}:${originalTransactionId}`;
}

function buysReport({ productId, type, inAppOwnershipType }: Transaction): boolean {
  return (
    productId === REPORT_PRODUCT_ID &&
    type === 'Auto-Renewable Subscription' &&
    inAppOwnershipType === 'PURCHASED'
  );
}

function stateOf({ status }: Status, latest: Transaction, renewal: Renewal): StoreAnswer['state'] {
  if (latest.revocationDate !== undefined) return 'refunded';
  if (latest.isUpgraded || !buysReport(latest)) return 'expired';
  const state = STATE_BY_STATUS[status];
  const awaitsPayment = state === 'renewing' || state === 'retrying';
  return awaitsPayment && renewal.autoRenewStatus !== 1 ? 'cancelled' : state;
}

/** Its token is a signed transaction. That never shows a later renewal or refund, so it only names what to ask for. */
export class AppStoreVerifier implements ReceiptVerifier {
  constructor(private readonly options: AppStoreOptions) {}

  async identify(token: string): Promise<string> {
    return subscriptionIdOf(await this.purchaseIn(token));
  }

  async verify(token: string): Promise<StoreSubscription> {
    const { bundleId, root } = this.options;
    const purchase = await this.purchaseIn(token);
    const subscriptionId = subscriptionIdOf(purchase);
    const status = await this.statusOf(purchase);
    const latest = await this.transactionIn(status.signedTransactionInfo);
    const renewal = await renewalSchema.validate(await signedPayload(status.signedRenewalInfo, root));
    if (
      latest.bundleId !== bundleId ||
      [latest, renewal].some((part) => subscriptionIdOf(part) !== subscriptionId)
    ) {
      throw new Failure('store_unavailable', 'The App Store answered about another subscription.');
    }
    return {
      subscriptionId,
      state: stateOf(status, latest, renewal),
      paidUntil: Math.min(latest.expiresDate, latest.revocationDate ?? Infinity),
      buyerHash: latest.appAccountToken && accountHash(latest.appAccountToken),
    };
  }

  private async transactionIn(jws: string): Promise<Transaction> {
    return transactionSchema.validate(await signedPayload(jws, this.options.root));
  }

  private async purchaseIn(token: string): Promise<Transaction> {
    const purchase = await this.transactionIn(token).catch((cause: unknown) => {
      throw new Failure('receipt_refused', 'This is not a subscription that the App Store signed.', {
        cause,
      });
    });
    if (!buysReport(purchase)) throw new Failure('receipt_refused', 'This is not a purchase of the report.');
    return purchase;
  }

  private async statusOf(purchase: Transaction): Promise<Status> {
    const { ok, status, body } = await this.fetchStatuses(purchase);
    const errorCode = Number((body as { errorCode?: number } | undefined)?.errorCode ?? 0);
    // Until the store has accepted our own bundle id, a mismatch could be a mistake in our settings.
    const acceptsUs = ok || errorCode === TRANSACTION_NOT_FOUND;
    if (acceptsUs && purchase.bundleId !== this.options.bundleId) {
      throw new Failure('receipt_refused', 'This purchase was made in another app.');
    }
    if (!ok)
      throw new Failure('store_unavailable', `The App Store answered ${status}, error code ${errorCode}.`);
    const found = (await statusesSchema.validate(body)).data
      .flatMap(({ lastTransactions }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchase.originalTransactionId);
    if (!found)
      throw new Failure('store_unavailable', 'The App Store left the subscription out of its answer.');
    return found;
  }

  private async fetchStatuses({ environment, originalTransactionId }: Transaction): Promise<StoreReply> {
    const { urls, bundleId, issuerId, keyId, key } = this.options;
    const bearer = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    return callStore(`${urls[environment]}/inApps/v1/subscriptions/${pathSegment(originalTransactionId)}`, {
      headers: { Authorization: `Bearer ${bearer}` },
      signal: storeDeadline(),
    });
  }
}
