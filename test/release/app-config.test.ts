import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

// A copy, so that the developer's own .env and native projects play no part.
let project;
beforeEach(async () => {
  project = await mkdtemp(join(tmpdir(), 'catkin-config-'));
  for (const name of ['package.json', 'app.config.js', 'assets'])
    await cp(join(ROOT, 'apps/mobile', name), join(project, name), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'));
});
afterEach(() => rm(project, { recursive: true }));

function run(script, args, env) {
  return promisify(execFile)(process.execPath, [join('node_modules', script), ...args], {
    cwd: project,
    env: { PATH: process.env.PATH, HOME: project, ...QUIET, ...env },
  });
}

/** Runs the step with which Xcode and Gradle embed the config in the app. */
async function embeddedApiUrl(platform, setting) {
  await mkdir(join(project, platform));
  await run('expo-constants/scripts/getAppConfig.js', [], { CATKIN_API_URL: setting });
  return JSON.parse(await readFile(join(project, 'app.config'), 'utf8')).extra.apiUrl;
}

test.each([
  ['ios', undefined],
  ['android', ''],
  ['ios', 'http://api.example.com'],
  ['android', 'api.example.com'],
])('an %s build fails when CATKIN_API_URL is %j', async (platform, setting) => {
  await expect(embeddedApiUrl(platform, setting)).rejects.toThrow('Set CATKIN_API_URL');
});

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com:8443/catkin/', 'https://example.com:8443/catkin'],
])('a build embeds %s as %s', async (setting, embedded) => {
  expect(await embeddedApiUrl('android', setting)).toBe(embedded);
});

test('the native projects declare only what the app uses', async () => {
  const { stdout } = await run('expo/bin/cli', ['config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(stdout)._internal.modResults;

  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist).toMatchObject({
    UIBackgroundModes: ['processing'],
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    NSLocationDefaultAccuracyReduced: true,
  });
  expect(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSLocationWhenInUseUsageDescription', expect.stringMatching(/^Catkin uses your rough location/)],
    ['NSMotionUsageDescription', expect.stringMatching(/^Catkin does not use/)],
  ]);

  const { manifest } = android.manifest;
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name']).sort()).toEqual(
    ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
