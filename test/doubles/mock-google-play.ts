import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { REPORT_PRODUCT_ID } from '@catkin/core/entitlement/entitlement';
import { DAY_MS, isoAt } from '@catkin/core/time/instants';
import { jwtVerify } from 'jose';
import { MockStore, MONTH_MS } from './mock-store';

const PURCHASES = /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)$/;

export const googleError = (code, reason) => [code, { error: { code, errors: [{ reason }] } }];
export const identifiersOf = (accountId) => ({ obfuscatedExternalAccountId: hash('sha256', accountId) });

/** The Google Play Developer API's subscriptions, and at `/token` the sign-in of a service account. */
export class MockGooglePlay extends MockStore {
  packageName = 'app.catkin.mobile';
  email = 'receipts@mock.example';
  keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  accessToken = randomUUID();
  purchases = new Map();

  buy(accountId, { productId = REPORT_PRODUCT_ID, token = `mock.${randomUUID()}`, ...fields } = {}) {
    const change = (changes) => Object.assign(purchase, changes);
    const purchase = {
      productId,
      fields: { externalAccountIdentifiers: accountId && identifiersOf(accountId), ...fields },
      state: 'ACTIVE',
      expiry: this.clock.now() + MONTH_MS,
      autoRenews: true,
      isAcknowledged: false,
      receipt: { store: 'googlePlay', token },
      restore: () => purchase.receipt,
      renew: () => change({ state: 'ACTIVE', expiry: purchase.expiry + MONTH_MS }),
      cancel: () => change({ state: 'CANCELED', autoRenews: false }),
      resume: () => change({ state: 'ACTIVE', autoRenews: true }),
      failPayment: () => change({ state: 'IN_GRACE_PERIOD' }),
      refund: () => change({ state: 'EXPIRED', autoRenews: false, expiry: this.clock.now() }),
    };
    this.purchases.set(token, purchase);
    return purchase;
  }

  async answer(request) {
    if (request.url === '/token') return this.signIn(new URLSearchParams(await text(request)));
    if (request.headers.authorization !== `Bearer ${this.accessToken}`) return googleError(401, 'authError');
    const [, packageName, path] = PURCHASES.exec(request.url) ?? [];
    if (packageName !== this.packageName) return googleError(404, 'applicationNotFound');
    const [, segment = ''] = /tokens\/([^/:?]+)/.exec(path) ?? [];
    const purchase = this.purchases.get(decodeURIComponent(segment));
    if (!purchase) return googleError(400, 'invalid');
    switch (`${request.method} ${path}`) {
      case `GET subscriptionsv2/tokens/${segment}`:
        return [200, this.resourceOf(purchase)];
      case `POST subscriptions/${purchase.productId}/tokens/${segment}:acknowledge`:
        purchase.isAcknowledged = true;
        purchase.fields.outOfAppPurchaseContext = undefined;
        return [204];
      default:
        return [404, 'Not Found'];
    }
  }

  resourceOf({ productId, fields, state, expiry, autoRenews, isAcknowledged }) {
    const now = this.clock.now();
    const expiryTime = isoAt(state === 'IN_GRACE_PERIOD' ? now + DAY_MS : expiry);
    return {
      ...fields,
      subscriptionState: `SUBSCRIPTION_STATE_${state === 'CANCELED' && expiry <= now ? 'EXPIRED' : state}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      lineItems: [
        {
          productId,
          expiryTime: state.startsWith('PENDING') ? undefined : expiryTime,
          autoRenewingPlan: autoRenews ? { autoRenewEnabled: true } : {},
        },
      ],
    };
  }

  async signIn(form) {
    const expected = {
      algorithms: ['RS256'],
      issuer: this.email,
      audience: `${this.url}/token`,
      requiredClaims: ['iat', 'exp'],
    };
    const { payload } = await jwtVerify(form.get('assertion'), this.keys.publicKey, expected).catch(
      () => ({}),
    );
    const isGranted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload?.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isGranted
      ? [200, { access_token: this.accessToken, expires_in: 3599 }]
      : [400, { error: 'invalid_grant' }];
  }
}
