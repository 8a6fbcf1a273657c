import { useServerTime } from './useServerTime';

const CLOCK_INTERVAL_MS = 10_000;

/** Follows the server's `startableFrom`, because a cached `canStart` goes out of date. */
export function useIsStartable({ status, holdReason, startableFrom }) {
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  return status === 'assigned' && !holdReason && nowMs >= Date.parse(startableFrom);
}
