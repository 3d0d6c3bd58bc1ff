const { version } = require('./package.json');

const PAPER = { light: '#FBF9F5', dark: '#101714' };
const asset = (name) => `./assets/${name}.png`;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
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
  },
  android: {
    package: 'app.catkin.mobile',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: asset('mark'),
      monochromeImage: asset('mark-white'),
      backgroundColor: PAPER.light,
    },
    // Positions are rounded to 0.1°, so a precise one is never needed.
    blockedPermissions: ['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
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
      },
    ],
    ['expo-notifications', { icon: asset('notification'), color: '#3B7360', defaultChannel: 'alerts' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-sqlite',
  ],
  extra: { apiUrl: process.env.CATKIN_API_URL },
};
