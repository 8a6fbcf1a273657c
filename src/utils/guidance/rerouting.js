import { measureDistance } from './geometry';

const MIN_REROUTE_DELAY_MS = 5000;
const MAX_REROUTE_DELAY_MS = 60_000;
const MIN_REROUTE_TRAVEL_METERS = 50;
// Following a route this far shows that the last reroute was usable.
const BACKOFF_RESET_METERS = 200;
// At the destination the driver looks for a bay or walks, and needs no route back to the kerb.
const DESTINATION_RADIUS_METERS = 150;
const MAX_UNDRIVEN_METERS = 40;
const MAX_PARKING_SPEED_MPS = 5;

export const FASTER_ROUTE_INTERVAL_MS = 120_000;
const MIN_SAVING_SECONDS = 120;

/**
 * Returns the record of a route request made at `fix`.
 * `count` is the number of consecutive requests that did not put the vehicle on a route.
 */
export function recordAttempt(previousAttempt, fix, nowMs) {
  return { count: (previousAttempt?.count ?? 0) + 1, fix, startedAtMs: nowMs, hasFailed: false };
}

/** Returns whether the exponential backoff after `attempt` has elapsed. */
export function isRetryDue(attempt, nowMs) {
  if (!attempt) return true;
  const delayMs = Math.min(MIN_REROUTE_DELAY_MS * 2 ** (attempt.count - 1), MAX_REROUTE_DELAY_MS);
  return nowMs - attempt.startedAtMs >= delayMs;
}

export function shouldResetBackoff(attempt, tracking) {
  if (!attempt || attempt.hasFailed || !tracking.match || tracking.isOffRoute) return false;
  return measureDistance(attempt.fix, tracking.lastFix) >= BACKOFF_RESET_METERS;
}

export function isParkedAtDestination(route, tracking) {
  return (
    route.distanceMeters - tracking.offsetMeters <= MAX_UNDRIVEN_METERS &&
    tracking.lastFix.speedMps < MAX_PARKING_SPEED_MPS &&
    measureDistance(tracking.lastFix, route.points.at(-1)) <= DESTINATION_RADIUS_METERS
  );
}

export function shouldReroute({ route, tracking, attempt, nowMs }) {
  if (!tracking.isOffRoute || isParkedAtDestination(route, tracking)) return false;
  if (!isRetryDue(attempt, nowMs)) return false;
  // From the same spot, such as a car park, the server would return the same route.
  return (
    !attempt ||
    attempt.hasFailed ||
    measureDistance(attempt.fix, tracking.lastFix) >= MIN_REROUTE_TRAVEL_METERS
  );
}

export function isWorthSwitching(currentSeconds, candidateSeconds) {
  return currentSeconds - candidateSeconds >= MIN_SAVING_SECONDS;
}
