import { configuredVerifiers } from '@catkin/api/store-settings';
import { afterAll, expect, test } from 'vitest';
import { newRoot } from '../../doubles/certificates';
import { pemOf, startMockStores } from '../../doubles/mock-stores';
import { testClock } from '../../support/test-api';

const { appStore, googlePlay, settings, fileWith, verifiersFrom, stop } = await startMockStores(testClock());
afterAll(stop);

const only = (prefix) =>
  Object.fromEntries(Object.entries(settings).filter(([name]) => name.startsWith(prefix)));
const accountFile = (fields) => fileWith(JSON.stringify(fields));

test.each([
  ['no settings', {}, []],
  ['blank settings', { APP_STORE_KEY_ID: '', GOOGLE_PLAY_KEY_FILE: ' ' }, []],
  ['Apple’s settings', only('APP_STORE'), ['appStore']],
  ['Google’s settings', only('GOOGLE_PLAY'), ['googlePlay']],
  [
    'both, and the root as PEM',
    { ...settings, APP_STORE_ROOT_FILE: fileWith(appStore.root.certificate.toString()) },
    ['appStore', 'googlePlay'],
  ],
])('%s turn on just their stores', (_, env, names) => {
  expect([...verifiersFrom(env).keys()]).toEqual(names);
});

test.each(Object.keys(settings))('a missing %s is named', (name) => {
  expect(() => verifiersFrom({ ...settings, [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['APP_STORE_BUNDLE_ID', 'is no id', 'catkin'],
  ['APP_STORE_KEY_FILE', 'does not exist', `${fileWith('')}.missing`],
  ['APP_STORE_KEY_FILE', 'holds no key', fileWith('hush')],
  ['APP_STORE_KEY_FILE', 'holds an RSA key', fileWith(pemOf(googlePlay.keys))],
  ['APP_STORE_KEY_FILE', 'holds a P-384 key', fileWith(pemOf(appStore.root))],
  ['APP_STORE_ROOT_FILE', 'holds another root', fileWith(newRoot().certificate.raw)],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'is a path', 'app.catkin/mobile'],
  ['GOOGLE_PLAY_KEY_FILE', 'is not JSON', fileWith('hush')],
  ['GOOGLE_PLAY_KEY_FILE', 'has no address', accountFile({ private_key: pemOf(googlePlay.keys) })],
  [
    'GOOGLE_PLAY_KEY_FILE',
    'holds an EC key',
    accountFile({ client_email: googlePlay.email, private_key: pemOf(appStore.keys) }),
  ],
])('%s is named, and not quoted, when it %s', (name, _, value) => {
  const start = () => verifiersFrom({ ...settings, [name]: value });
  expect(start).toThrow(`${name} must`);
  expect(start).not.toThrow(/hush|PRIVATE/);
});

test('the production server takes no root but Apple’s', () => {
  expect(() => configuredVerifiers(only('APP_STORE'))).toThrow('APP_STORE_ROOT_FILE must');
});
