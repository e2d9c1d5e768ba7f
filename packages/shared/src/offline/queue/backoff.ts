const MIN_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Doubles from 2 to 60 seconds. Jitter keeps devices from retrying together after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, MIN_DELAY_MS * 2 ** Math.max(1, failureCount));
  return (upperBoundMs / 2) * (1 + Math.random());
}
