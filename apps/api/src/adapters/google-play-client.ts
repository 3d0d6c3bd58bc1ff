import type { KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@catkin/core/time/instants';
import { SignJWT } from 'jose';
import { number, object, string } from 'yup';
import { Failure } from '../failure';
import { callStore, storeDeadline, type StoreReply } from './store-call';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEW_EARLY_MS = 5 * MINUTE_MS;

export interface GooglePlayOptions {
  urls: { api: string; token: string };
  packageName: string;
  serviceAccount: { email: string; key: KeyObject };
}

const grantSchema = object({ access_token: string().required(), expires_in: number().required() });

/** Calls one app's `purchases` resources as its service account. */
export class GooglePlayClient {
  private bearer?: { token: string; renewAt: number };

  constructor(private readonly options: GooglePlayOptions) {}

  async call(method: 'GET' | 'POST', path: string): Promise<StoreReply> {
    const { urls, packageName } = this.options;
    const signal = storeDeadline();
    const reply = await callStore(
      `${urls.api}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        method,
        headers: { Authorization: `Bearer ${await this.accessToken(signal)}` },
        signal,
      },
    );
    if (reply.status === 401) this.bearer = undefined;
    return reply;
  }

  private async accessToken(signal: AbortSignal): Promise<string> {
    if (this.bearer && Date.now() < this.bearer.renewAt) return this.bearer.token;
    const { urls, serviceAccount } = this.options;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(urls.token)
      .setIssuedAt()
      .setExpirationTime('1 hour')
      .sign(serviceAccount.key);
    const { ok, status, body } = await callStore(urls.token, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
      signal,
    });
    if (!ok)
      throw new Failure('store_unavailable', `Google answered ${status} to the service account’s sign-in.`);
    const { access_token: token, expires_in: seconds } = await grantSchema.validate(body);
    this.bearer = { token, renewAt: Date.now() + seconds * 1000 - RENEW_EARLY_MS };
    return token;
  }
}
