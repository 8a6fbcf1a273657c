import { useEffect, useState } from 'react';

/** Counts down the `retryAfterSec` of a `rate_limited` error. It reads the clock on every tick. */
export function useRateLimitCountdown() {
  const [{ retryAtMs, nowMs }, setTimes] = useState({ retryAtMs: 0, nowMs: 0 });
  const remainingMs = Math.max(0, retryAtMs - nowMs);

  useEffect(() => {
    if (remainingMs === 0) return undefined;
    const delayMs = remainingMs % 1000 || 1000;
    const timer = setTimeout(() => setTimes({ retryAtMs, nowMs: Date.now() }), delayMs);
    return () => clearTimeout(timer);
  }, [retryAtMs, remainingMs]);

  function startCountdown(durationSeconds) {
    const startMs = Date.now();
    setTimes({ retryAtMs: startMs + durationSeconds * 1000, nowMs: startMs });
  }

  return { remainingSeconds: Math.ceil(remainingMs / 1000), startCountdown };
}
