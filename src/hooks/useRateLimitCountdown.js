import { useEffect, useState } from 'react';

// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 250;

/** Counts down a `retryAfterSec`. It reads the clock, because timers pause in the background. */
export function useRateLimitCountdown() {
  const [retryAtMs, setRetryAtMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((retryAtMs - Date.now()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, retryAtMs]);

  function startCountdown(durationSeconds) {
    setRetryAtMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
