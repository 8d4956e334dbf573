import { getBackoffDelay } from './backoff';

/** Runs `attempt` on request, one run at a time, and again with backoff while it returns false. */
export class RetryLoop {
  private currentRun: Promise<void> | undefined;
  private isRunRequested = false;
  private isRetryEnabled = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly attempt: () => Promise<boolean>) {}

  isRunning(): boolean {
    return this.currentRun !== undefined;
  }

  setRetryEnabled(isEnabled: boolean): void {
    this.isRetryEnabled = isEnabled;
    clearTimeout(this.retryTimer);
  }

  /** Resolves after an attempt that began after this call. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runAttempts();
    return this.currentRun;
  }

  private async runAttempts(): Promise<void> {
    clearTimeout(this.retryTimer);
    let hasSucceeded = false;
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        hasSucceeded = await this.attempt();
      }
    } finally {
      this.currentRun = undefined;
    }

    if (hasSucceeded) this.failureCount = 0;
    else if (this.isRetryEnabled)
      this.retryTimer = setTimeout(() => void this.requestRun(), getBackoffDelay(this.failureCount++));
  }
}
