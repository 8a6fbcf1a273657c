import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 700;

/** A brief lock for a button that has just replaced another under the driver's finger. */
export function useTapLock({ isInitiallyLocked }) {
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  return { isLocked, lockTaps: () => setIsLocked(true) };
}
