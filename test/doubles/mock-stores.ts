import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { configuredVerifiers } from '@catkin/api/store-settings';
import { MockAppStore } from './mock-app-store';
import { MockGooglePlay } from './mock-google-play';

export const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Both mock stores, with the settings and key files that an operator would have from them. */
export async function startMockStores(clock) {
  const appStore = await new MockAppStore(clock).start();
  const googlePlay = await new MockGooglePlay(clock).start();
  const folder = mkdtempSync(join(tmpdir(), 'catkin-stores-'));

  function fileWith(content) {
    const path = join(folder, randomUUID());
    writeFileSync(path, content);
    return path;
  }

  const settings = {
    APP_STORE_BUNDLE_ID: appStore.bundleId,
    APP_STORE_ISSUER_ID: appStore.issuerId,
    APP_STORE_KEY_ID: appStore.keyId,
    APP_STORE_KEY_FILE: fileWith(pemOf(appStore.keys)),
    APP_STORE_ROOT_FILE: fileWith(appStore.root.certificate.raw),
    GOOGLE_PLAY_PACKAGE_NAME: googlePlay.packageName,
    GOOGLE_PLAY_KEY_FILE: fileWith(
      JSON.stringify({ client_email: googlePlay.email, private_key: pemOf(googlePlay.keys) }),
    ),
  };
  const onLoopback = {
    appStore: {
      urls: { Production: `${appStore.url}/Production`, Sandbox: `${appStore.url}/Sandbox` },
      rootSha256: appStore.root.certificate.fingerprint256.replaceAll(':', ''),
    },
    googlePlay: { urls: { api: googlePlay.url, token: `${googlePlay.url}/token` } },
  };

  return {
    appStore,
    googlePlay,
    settings,
    fileWith,
    verifiersFrom: (env) => configuredVerifiers(env, onLoopback),
    async stop() {
      await Promise.all([appStore.stop(), googlePlay.stop()]);
      rmSync(folder, { recursive: true });
    },
  };
}
