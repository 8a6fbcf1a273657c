import { measureDistance } from './geometry';
import { findProjections, selectLikeliestOffset } from './routeMatching';

const MAX_ACCURACY_METERS = 50;
const POSITION_ERROR_METERS = 60;
const SPEED_ERROR_FACTOR = 1.5;
const MAX_SPEED_MPS = 40;
const STATIONARY_SPEED_MPS = 1;
const STATIONARY_DRIFT_METERS = 40;
const SMOOTHING_GAIN = 0.5;
const MAX_JUMP_SECONDS = 10;
const DEVIATION_CONFIRMATION_MS = 3000;

const SIGNAL_TIMEOUT_MS = 2500;
// The last fix can precede the portal by a few seconds of driving.
const TUNNEL_APPROACH_METERS = 100;
const MIN_TUNNEL_SPEED_MPS = 5;

/**
 * Returns the state of a vehicle that is not yet located on a route.
 * `offsetMeters` is the displayed position; it differs from `match` only in a tunnel.
 */
export function createTracking() {
  return {
    offsetMeters: 0,
    match: null,
    lastFix: null,
    deviationStartedAtMs: null,
    isOffRoute: false,
    isEstimated: false,
  };
}

export function isStationary({ speedMps }) {
  return speedMps !== null && speedMps < STATIONARY_SPEED_MPS;
}

function getElapsedSeconds(previous, fix) {
  return (fix.timestampMs - previous.timestampMs) / 1000;
}

function calculateMaxTravelMeters(previous, fix) {
  const speedMps = Math.max(previous.speedMps ?? MAX_SPEED_MPS, fix.speedMps ?? MAX_SPEED_MPS);
  return speedMps * SPEED_ERROR_FACTOR * getElapsedSeconds(previous, fix) + POSITION_ERROR_METERS;
}

function isUsableFix(lastFix, fix) {
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) return false;
  if (!lastFix) return true;
  const elapsedSeconds = getElapsedSeconds(lastFix, fix);
  if (elapsedSeconds <= 0) return false;
  const isJump = measureDistance(lastFix, fix) > calculateMaxTravelMeters(lastFix, fix);
  return !isJump || elapsedSeconds > MAX_JUMP_SECONDS;
}

function recordMatch(offsetMeters, fix) {
  return {
    ...createTracking(),
    offsetMeters,
    match: { offsetMeters, timestampMs: fix.timestampMs, speedMps: fix.speedMps },
    lastFix: fix,
  };
}

/** Returns the offset that continues from `match`, or null when no projection is reachable. */
function findContinuedOffset(match, projections, fix) {
  const minMeters = match.offsetMeters - POSITION_ERROR_METERS;
  const maxMeters = match.offsetMeters + calculateMaxTravelMeters(match, fix);
  const reachable = projections.filter(
    ({ offsetMeters }) => offsetMeters >= minMeters && offsetMeters <= maxMeters,
  );
  if (reachable.length === 0) return null;

  const elapsedSeconds = getElapsedSeconds(match, fix);
  const predictedMeters = match.offsetMeters + (fix.speedMps ?? 0) * elapsedSeconds;
  const measuredMeters = selectLikeliestOffset(reachable, predictedMeters);
  const errorMeters = measuredMeters - predictedMeters;

  // Progress never decreases, so noise at a red light would otherwise add up past the turn.
  if (isStationary(fix) && errorMeters < STATIONARY_DRIFT_METERS) return match.offsetMeters;

  const gain = elapsedSeconds * 1000 > SIGNAL_TIMEOUT_MS ? 1 : SMOOTHING_GAIN;
  return Math.max(match.offsetMeters, predictedMeters + errorMeters * gain);
}

function recordDeviation(tracking, projections, fix) {
  const deviationStartedAtMs = tracking.deviationStartedAtMs ?? fix.timestampMs;
  const isConfirmed = fix.timestampMs - deviationStartedAtMs >= DEVIATION_CONFIRMATION_MS;
  if (isConfirmed && projections.length > 0) {
    return recordMatch(selectLikeliestOffset(projections, tracking.offsetMeters), fix);
  }
  return {
    ...tracking,
    lastFix: fix,
    deviationStartedAtMs,
    isOffRoute: isConfirmed,
    isEstimated: false,
  };
}

/**
 * Returns `tracking` advanced by one GPS fix, or the same object when the fix is unusable.
 * @param {{ lat: number, lng: number, timestampMs: number, accuracyMeters: number,
 *   heading: ?number, speedMps: ?number }} fix
 */
export function applyFix(route, tracking, fix) {
  if (!isUsableFix(tracking.lastFix, fix)) return tracking;

  const projections = findProjections(route, fix, tracking.deviationStartedAtMs !== null);
  if (!tracking.match && projections.length > 0) {
    return recordMatch(selectLikeliestOffset(projections, 0), fix);
  }
  const offsetMeters = tracking.match && findContinuedOffset(tracking.match, projections, fix);
  return offsetMeters === null
    ? recordDeviation(tracking, projections, fix)
    : recordMatch(Math.min(offsetMeters, route.distanceMeters), fix);
}

/** Returns `tracking` advanced by dead reckoning when the signal was lost at a tunnel. */
export function applyTick(route, tracking, nowMs) {
  const { match } = tracking;
  if (!match || tracking.isOffRoute || nowMs - tracking.lastFix.timestampMs < SIGNAL_TIMEOUT_MS) {
    return tracking;
  }
  const tunnel = route.tunnels.findLast(
    ({ startMeters, endMeters }) =>
      match.offsetMeters >= startMeters - TUNNEL_APPROACH_METERS && match.offsetMeters < endMeters,
  );
  const isStoppedOutside = tunnel && match.offsetMeters < tunnel.startMeters && isStationary(match);
  if (!tunnel || isStoppedOutside) return tracking;

  const speedMps = Math.max(match.speedMps ?? 0, MIN_TUNNEL_SPEED_MPS);
  const estimatedMeters = match.offsetMeters + (speedMps * (nowMs - match.timestampMs)) / 1000;
  return {
    ...tracking,
    offsetMeters: Math.min(estimatedMeters, tunnel.endMeters),
    isEstimated: true,
  };
}
