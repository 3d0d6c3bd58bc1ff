import { CallFailure } from './backend';

const FIRST_RETRY_MS = 1000;

/** Work that never overlaps itself, and is tried again with growing pauses until it succeeds. */
export class Chore {
  private current: Promise<boolean> = Promise.resolve(true);
  private next: Promise<boolean> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly pace: { longestRetryMs: number; repeatMs?: number | (() => number) },
  ) {}

  /** Resolves after a run that began after this call, with whether it succeeded. */
  run(): Promise<boolean> {
    this.next ??= this.current.then(() => {
      this.next = undefined;
      this.current = this.attempt();
      return this.current;
    });
    return this.next;
  }

  /** Its last run failed, so it will try again by itself. */
  get isRetrying(): boolean {
    return this.failures > 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async attempt(): Promise<boolean> {
    clearTimeout(this.timer);
    if (this.isStopped) return false;
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      if (!(error instanceof CallFailure) && !this.isStopped) console.warn(error);
      this.failures += 1;
    }
    const { longestRetryMs, repeatMs } = this.pace;
    const rest = typeof repeatMs === 'function' ? repeatMs() : repeatMs;
    const pause =
      this.failures > 0 ? Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), longestRetryMs) : rest;
    if (pause && !this.isStopped) this.timer = setTimeout(() => void this.run(), pause);
    return this.failures === 0;
  }
}
