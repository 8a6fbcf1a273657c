import { useEffect, useState } from 'react';

import { getServerTimeMs } from '../services/serverClock';

/** Epoch milliseconds on the server's clock, updated every `intervalMs`. */
export function useServerTime(intervalMs = 1000) {
  const [serverTimeMs, setServerTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setServerTimeMs(getServerTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return serverTimeMs;
}
