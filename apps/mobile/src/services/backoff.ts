const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Up to half is random, so that devices do not return all at once. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
