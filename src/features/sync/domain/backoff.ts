const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a clinic's devices from retrying together. */
export function getBackoffDelayMs(failureCount: number, randomFraction = Math.random()): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + randomFraction / 2);
}
