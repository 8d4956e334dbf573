const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that devices do not all return at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
