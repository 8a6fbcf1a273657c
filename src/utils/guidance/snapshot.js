import { calculateProgress, getPoseAtOffset } from './progress';
import { isParkedAtDestination } from './rerouting';

export const EMPTY_SNAPSHOT = {
  status: 'locating',
  errorCode: null,
  route: null,
  offsetMeters: 0,
  progress: null,
  pose: null,
  isEstimated: false,
};

function getStatusWithoutRoute({ latestFix, errorCode }) {
  if (errorCode) return 'unavailable';
  return latestFix ? 'loading' : 'locating';
}

function getStatusOnRoute({ route, tracking, isRequesting }, progress) {
  if (!tracking.isOffRoute) return progress.hasArrived ? 'arrived' : 'guiding';
  if (isParkedAtDestination(route, tracking)) return 'arrived';
  return isRequesting ? 'rerouting' : 'off_route';
}

/**
 * Returns what the trip screen displays. `status` is one of locating, loading, unavailable,
 * guiding, rerouting, off_route and arrived. `pose` is snapped to the route while on it.
 */
export function buildSnapshot(state) {
  const { route, tracking, latestFix, errorCode } = state;
  if (!route) {
    return { ...EMPTY_SNAPSHOT, status: getStatusWithoutRoute(state), errorCode, pose: latestFix };
  }
  const { offsetMeters, isEstimated } = tracking;
  const progress = calculateProgress(route, offsetMeters);
  const isSnapped = tracking.match && !tracking.deviationStartedAtMs;
  return {
    status: getStatusOnRoute(state, progress),
    errorCode,
    route,
    offsetMeters,
    progress,
    pose: isSnapped || isEstimated ? getPoseAtOffset(route, offsetMeters) : latestFix,
    isEstimated,
  };
}
