import { backoffMs } from './backoff';

const LONGEST_DELAY_MS = 60_000;

/** Runs `work` one at a time, once more if asked meanwhile, and again with backoff after it throws. */
export class RetryingJob {
  private running: Promise<void> | null = null;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly work: () => Promise<void>) {}

  /** Leaves a waiting retry alone, so that steady writes do not defeat the backoff. */
  request() {
    if (!this.retry) void this.runNow();
  }

  runNow(): Promise<void> {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.wanted = true;
    if (this.stopped) return Promise.resolve();
    return (this.running ??= this.run());
  }

  async stop() {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.running;
  }

  private async run() {
    try {
      do {
        this.wanted = false;
        await this.work();
        this.failures = 0;
      } while (this.wanted && !this.stopped);
    } catch {
      if (!this.stopped)
        this.retry = setTimeout(() => this.runNow(), backoffMs(this.failures++, LONGEST_DELAY_MS));
    } finally {
      this.running = null;
    }
  }
}
