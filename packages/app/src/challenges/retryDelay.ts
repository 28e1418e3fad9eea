const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. The jitter keeps phones from returning to a restarted server all at once. */
export function getRetryDelayMs(previousRetryCount: number): number {
  const limitMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** previousRetryCount);
  return limitMs * (0.5 + Math.random() / 2);
}
