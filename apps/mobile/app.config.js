const { existsSync } = require('node:fs');
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const PAPER = { light: '#FBF9F5', dark: '#101714' };
const asset = (name) => `./assets/${name}.png`;

/** What Expo's template and the libraries declare, and the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // Positions are rounded to 0.1°, so a precise one is never needed.
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The rest come with expo-notifications: push, install tracking, and each vendor's badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...Object.entries({
    android: ['READ_APP_BADGE'],
    'com.anddoes.launcher': ['UPDATE_COUNT'],
    'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
    'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.majeur.launcher': ['UPDATE_BADGE'],
    'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.sec.android.provider.badge': ['READ', 'WRITE'],
    'com.sonyericsson.home': ['BROADCAST_BADGE'],
    'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
    'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
  }).flatMap(([vendor, names]) => names.map((name) => `${vendor}.permission.${name}`)),
];

/**
 * The JavaScript bundles hold no address. Xcode and Gradle run this file from the project's folder on every build and
 * embed the result, so the address is required wherever `expo prebuild` has made a native project.
 */
function apiUrl() {
  const given = process.env.CATKIN_API_URL ?? '';
  if (!given && !['ios', 'android'].some((folder) => existsSync(folder))) return undefined;
  const url = URL.parse(given);
  if (url?.protocol !== 'https:')
    throw new Error('Set CATKIN_API_URL in apps/mobile/.env to the https address of the API.');
  return `${url.origin}${url.pathname}`.replace(/\/$/, '');
}

/** @type {import('expo/config').ExpoConfig} */
const config = {
  name: 'Catkin',
  slug: 'catkin',
  scheme: 'catkin',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon'),
  ios: {
    bundleIdentifier: 'app.catkin.mobile',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: 'app.catkin.mobile',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: asset('mark'),
      monochromeImage: asset('mark-white'),
      backgroundColor: PAPER.light,
    },
    // A backup would hold the scheduled alerts, which name the home city, and restore them with no account.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: asset('mark'),
        imageWidth: 240,
        backgroundColor: PAPER.light,
        dark: { image: asset('mark-dark'), backgroundColor: PAPER.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Catkin uses your rough location to show the pollen and air where you are, and to keep them with each log.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links Core Motion, and the App Store refuses such a build without this text.
        motionUsagePermission: 'Catkin does not use your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: asset('notification'), color: '#3B7360' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-sqlite',
  ],
  extra: { apiUrl: apiUrl() },
};

/** expo-notifications always claims push, and every notification here is local. */
const withoutPush = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager always claims the "fetch" mode, and the one task runs as "processing". */
const withoutBackgroundFetch = (app) =>
  withInfoPlist(app, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = withoutPush(withoutBackgroundFetch(config));
