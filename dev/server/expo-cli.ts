import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { serve } from './stack';

const DEV_PROJECT = fileURLToPath(new URL('..', import.meta.url));
export const WEB_EXPORT = fileURLToPath(new URL('../dist', import.meta.url));
/** Without these, Expo's CLI calls home, downloads its debugger and opens a browser. */
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export function runExpo(args: readonly string[], stdio: StdioOptions): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: DEV_PROJECT,
    env: { ...process.env, ...QUIET },
    stdio,
  });
}

/** Builds the dev entry for the browser, minified as a release would be. */
export async function exportForWeb(): Promise<void> {
  const [code] = await once(
    runExpo(['export', '--platform', 'web', '--source-maps'], ['ignore', 'ignore', 'inherit']),
    'exit',
  );
  if (code !== 0) throw new Error('The web export failed.');
}

export function serveWebExport(port: number): ReturnType<typeof serve> {
  const site = express()
    .use(express.static(WEB_EXPORT, { index: false, immutable: true, maxAge: '1y' }))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_EXPORT }));
  return serve(site, port, '127.0.0.1');
}
