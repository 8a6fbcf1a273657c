const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const JITTER_RATIO = 0.25;

/** 1 s, doubled for each failure up to 30 s, less a random part so that phones retry apart. */
export function calculateBackoffMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (1 - JITTER_RATIO * Math.random());
}
