import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { object, string, type AnyObjectSchema } from 'yup';
import { AppStoreVerifier, type AppStoreOptions } from './adapters/app-store';
import { GooglePlayVerifier } from './adapters/google-play';
import type { GooglePlayOptions } from './adapters/google-play-client';
import type { ReceiptVerifier, ReceiptVerifiers } from './adapters/receipt-verifier';
import { readSettings } from './settings';

/** Where the stores are and how they are recognised. No setting changes these. */
interface Stores {
  appStore: { urls: AppStoreOptions['urls']; rootSha256: string };
  googlePlay: { urls: GooglePlayOptions['urls'] };
}

const STORES: Stores = {
  appStore: {
    urls: { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' },
    rootSha256: '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  },
  googlePlay: {
    urls: { api: 'https://androidpublisher.googleapis.com', token: 'https://oauth2.googleapis.com/token' },
  },
};
const MIN_RSA_BITS = 2048;

const needed = string().trim().required('${path} is not set, though other settings of that store are');
const appId = needed.matches(/^[\w-]+(\.[\w-]+)+$/, '${path} must be an id such as app.catkin.mobile');

const appStoreSettings = object({
  APP_STORE_BUNDLE_ID: appId,
  APP_STORE_ISSUER_ID: needed,
  APP_STORE_KEY_ID: needed,
  APP_STORE_KEY_FILE: needed,
  APP_STORE_ROOT_FILE: needed,
});
const googlePlaySettings = object({ GOOGLE_PLAY_PACKAGE_NAME: appId, GOOGLE_PLAY_KEY_FILE: needed });

/** What `parse` finds in the file that a setting names. A parser's own error may quote a key, so ours replaces it. */
function fromFile<Name extends string, Content>(
  settings: Record<Name, string>,
  name: Name,
  expected: string,
  parse: (file: Buffer) => Content,
): Content {
  try {
    return parse(readFileSync(settings[name]));
  } catch {
    throw new Error(`${name} must name a readable file that holds ${expected}`);
  }
}

function inAppPurchaseKey(file: Buffer): KeyObject {
  const key = createPrivateKey(file);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('ES256 needs a P-256 key.');
  return key;
}

function pinnedCertificate(file: Buffer, sha256: string): X509Certificate {
  const certificate = new X509Certificate(file);
  if (certificate.fingerprint256.replaceAll(':', '') !== sha256) throw new Error('The fingerprint differs.');
  return certificate;
}

function serviceAccount(file: Buffer): GooglePlayOptions['serviceAccount'] {
  const account = object({ client_email: needed, private_key: needed }).json().validateSync(file.toString());
  const key = createPrivateKey(account.private_key);
  if ((key.asymmetricKeyDetails?.modulusLength ?? 0) < MIN_RSA_BITS)
    throw new Error('RS256 needs an RSA key.');
  return { email: account.client_email, key };
}

function appStoreFrom(env: NodeJS.ProcessEnv, { urls, rootSha256 }: Stores['appStore']): ReceiptVerifier {
  const settings = readSettings(appStoreSettings, env);
  return new AppStoreVerifier({
    urls,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    key: fromFile(settings, 'APP_STORE_KEY_FILE', 'an In-App Purchase key (.p8)', inAppPurchaseKey),
    root: fromFile(settings, 'APP_STORE_ROOT_FILE', 'the certificate Apple Root CA - G3', (file) =>
      pinnedCertificate(file, rootSha256),
    ),
  });
}

function googlePlayFrom(env: NodeJS.ProcessEnv, { urls }: Stores['googlePlay']): ReceiptVerifier {
  const settings = readSettings(googlePlaySettings, env);
  return new GooglePlayVerifier({
    urls,
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: fromFile(
      settings,
      'GOOGLE_PLAY_KEY_FILE',
      'a service account’s JSON key',
      serviceAccount,
    ),
  });
}

/** A verifier for each store that has any setting. Throws, naming the setting, if one is missing or unusable. */
export function configuredVerifiers(env: NodeJS.ProcessEnv, stores: Stores = STORES): ReceiptVerifiers {
  const isOn = ({ fields }: AnyObjectSchema): boolean =>
    Object.keys(fields).some((name) => env[name]?.trim());
  const verifiers = new Map<string, ReceiptVerifier>();
  if (isOn(appStoreSettings)) verifiers.set('appStore', appStoreFrom(env, stores.appStore));
  if (isOn(googlePlaySettings)) verifiers.set('googlePlay', googlePlayFrom(env, stores.googlePlay));
  return verifiers;
}
