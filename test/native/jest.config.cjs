const { join } = require('node:path');

process.env.TZ = 'Europe/Berlin';
// Otherwise Testing Library replaces the handset's clock as it loads.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

const ROOT = join(__dirname, '../..');
/** These ship ES modules or JSX, which Metro compiles and the presets do not. */
const ALSO_COMPILED = 'victory|uuid';

function project(platform, { watchPlugins, ...preset }) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./support/require-context.cjs')],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: ROOT,
    roots: [__dirname],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ALSO_COMPILED}|`),
    ),
    // There is no XMLHttpRequest here, so axios's build for Node carries the calls.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: [require.resolve('./support/setup.ts')],
  };
}

module.exports = {
  rootDir: ROOT,
  projects: [
    project('ios', require('jest-expo/ios/jest-preset')),
    project('android', require('jest-expo/android/jest-preset')),
  ],
  maxWorkers: 2,
  // With an empty cache, a file's first test also compiles React Native and the app.
  testTimeout: 300_000,
};
