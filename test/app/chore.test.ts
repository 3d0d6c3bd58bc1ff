import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CallFailure } from '@catkin/mobile/src/services/backend';
import { Chore } from '@catkin/mobile/src/services/chore';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test('a failing chore backs off to its longest pause, and rests once it succeeds', async () => {
  const seconds = [];
  const work = async () => {
    if (seconds.push(Date.now() / 1000) < 7) throw new CallFailure('offline');
  };
  void new Chore(work, { longestRetryMs: 8000 }).run();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 23, 31]);
});

test('calls during a run share one more run after it', async () => {
  const starts = [];
  const chore = new Chore(() => new Promise((done) => setTimeout(done, 100, starts.push(Date.now()))), {
    longestRetryMs: 0,
  });
  void chore.run();
  await vi.advanceTimersByTimeAsync(10);
  void Promise.all([chore.run(), chore.run()]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(starts).toEqual([0, 100]);
});
