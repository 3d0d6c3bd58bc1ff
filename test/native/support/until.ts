import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 20_000;
const LEAST_TRIES = 100;
const PAUSE_MS = 25;

/** Repeats a check until it passes. Testing Library's `waitFor` would race the app's clock ahead of the real server. */
export async function until(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (let tries = 1; ; tries += 1) {
    try {
      return await check();
    } catch (error) {
      // Compiling a screen can use up the whole time between two tries.
      if (tries >= LEAST_TRIES && performance.now() > deadline) throw error;
      await pause(PAUSE_MS);
    }
  }
}
