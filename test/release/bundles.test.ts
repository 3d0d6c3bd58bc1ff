// Reads what `npm run build` exported.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';

const mobile = (path) => new URL(`../../apps/mobile/${path}`, import.meta.url);
const readJson = (path) => JSON.parse(readFileSync(mobile(path), 'utf8'));

const MAX_BUNDLE_BYTES = 6_000_000;
const PRODUCT = /^\/(apps\/mobile\/(index\.tsx$|package\.json$|app[/?]|src\/)|packages\/core\/src\/)/;
/** Metro's own virtual modules start with a NUL. */
const LIBRARY = /^\0|\/node_modules\/(?!@catkin\/)/;

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle, ownSources;
  beforeAll(() => {
    bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
    ownSources = readJson(`${bundle}.map`).sources.filter((source) => !LIBRARY.test(source));
  });

  test('holds the production entry, every route, every Expo adapter and the core rules', () => {
    const filesIn = (folder) =>
      readdirSync(mobile(folder), { recursive: true })
        .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
        .map((file) => `/apps/mobile/${folder}/${file}`);
    const expected = [
      '/apps/mobile/index.tsx',
      '/packages/core/src/sync/merge.ts',
      ...filesIn('app'),
      ...filesIn('src/platform/expo'),
    ];
    expect(expected.filter((source) => !ownSources.includes(source))).toEqual([]);
  });

  test('holds nothing from dev/, test/, bench/ or apps/api, and no unit test', () => {
    expect(ownSources.filter((source) => !PRODUCT.test(source) || source.includes('.test.'))).toEqual([]);
  });

  test('is Hermes bytecode of at most 6.0 MB', () => {
    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(mobile(bundle)).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
