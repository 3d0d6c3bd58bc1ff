import { generateKeyPairSync } from 'node:crypto';
import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import { jwtVerify } from 'jose';
import { chainUnder, newRoot, signWith } from './certificates';
import { MockStore, MONTH_MS } from './mock-store';

const STATUS = { active: 1, expired: 2, billingRetry: 3, revoked: 5 };

/** The App Store Server API's subscription statuses. `/Production` and `/Sandbox` stand for its two hosts. */
export class MockAppStore extends MockStore {
  bundleId = 'app.catkin.mobile';
  issuerId = 'mock-issuer';
  keyId = 'MOCKKEY001';
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  root = newRoot();
  chain = chainUnder(this.root);
  purchases = [];

  async buy(appAccountToken, fields = {}) {
    const transaction = {
      originalTransactionId: String(2_000_000_000 + this.purchases.length),
      environment: 'Production',
      bundleId: this.bundleId,
      productId: REPORT_PRODUCT_ID,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      expiresDate: this.clock.now() + MONTH_MS,
      appAccountToken,
      ...fields,
    };
    const { originalTransactionId, environment } = transaction;
    const purchase = {
      transaction,
      renewal: { originalTransactionId, environment, autoRenewStatus: 1 },
      status: STATUS.active,
      /** Signed afresh, so never the same token twice. */
      restore: async () => ({ store: 'appStore', token: await this.sign(transaction) }),
      renew: () => {
        purchase.status = STATUS.active;
        transaction.expiresDate += MONTH_MS;
      },
      cancel: () => (purchase.renewal.autoRenewStatus = 0),
      resume: () => (purchase.renewal.autoRenewStatus = 1),
      failPayment: () => (purchase.status = STATUS.billingRetry),
      refund: () => {
        purchase.status = STATUS.revoked;
        Object.assign(transaction, { revocationDate: this.clock.now(), revocationReason: 0 });
      },
    };
    this.purchases.push(purchase);
    return Object.assign(purchase, { receipt: await purchase.restore() });
  }

  sign(payload, chain = this.chain, options = {}) {
    return signWith(chain, { signedDate: this.clock.now(), ...payload }, options);
  }

  async answer({ url, headers }) {
    if (!(await this.accepts(headers.authorization).catch(() => false))) return [401, 'Unauthenticated'];
    const purchase = this.purchases.find(
      ({ transaction: { environment, originalTransactionId, bundleId } }) =>
        bundleId === this.bundleId &&
        url === `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`,
    );
    if (!purchase) return [404, { errorCode: 4040010 }];
    const { transaction, renewal, status } = purchase;
    const hasRunOut = !renewal.autoRenewStatus && transaction.expiresDate <= this.clock.now();
    const last = {
      originalTransactionId: transaction.originalTransactionId,
      status: hasRunOut ? STATUS.expired : status,
      signedTransactionInfo: await this.sign(transaction),
      signedRenewalInfo: await this.sign(renewal),
    };
    return [200, { data: [{ lastTransactions: [last] }] }];
  }

  async accepts(authorization) {
    const { payload, protectedHeader } = await jwtVerify(
      authorization.split('Bearer ')[1],
      this.keys.publicKey,
      {
        algorithms: ['ES256'],
        issuer: this.issuerId,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      },
    );
    return protectedHeader.kid === this.keyId && payload.bid === this.bundleId;
  }
}
