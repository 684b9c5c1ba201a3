const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** The delay before the next retry: 1, 2, 4 ... 30 seconds for a `retryCount` of 0, 1, 2 ... */
export function getBackoffDelay(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
