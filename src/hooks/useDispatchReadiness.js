import { evaluateDispatchReadiness } from '../utils/dispatchReadiness';
import { useConnectionState } from './useConnectionState';
import { usePermissions } from './usePermissions';
import { usePosition } from './usePosition';
import { useServerTime } from './useServerTime';

const CLOCK_INTERVAL_MS = 5000;

/** Renders on every position, so call it in a small component. */
export function useDispatchReadiness(driver) {
  return evaluateDispatchReadiness({
    driver,
    permissions: usePermissions(),
    position: usePosition(),
    connectionState: useConnectionState(),
    nowMs: useServerTime(CLOCK_INTERVAL_MS),
  });
}
