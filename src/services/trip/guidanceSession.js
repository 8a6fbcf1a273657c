import { prepareRoute } from '../../utils/guidance/prepareRoute';
import { calculateProgress } from '../../utils/guidance/progress';
import {
  FASTER_ROUTE_INTERVAL_MS,
  isRetryDue,
  isWorthSwitching,
  recordAttempt,
  shouldReroute,
  shouldResetBackoff,
} from '../../utils/guidance/rerouting';
import { findDivergentPoints } from '../../utils/guidance/routeComparison';
import { getReliableHeading } from '../../utils/guidance/routeMatching';
import { buildSnapshot } from '../../utils/guidance/snapshot';
import { applyFix, applyTick, createTracking, isStationary } from '../../utils/guidance/tracking';
import { collectDuePrompts } from '../../utils/guidance/voicePrompts';

function toOrigin(fix) {
  return { lat: fix.lat, lng: fix.lng, heading: getReliableHeading(fix) ?? undefined };
}

/**
 * Guides one leg of a trip: it requests routes and applies fixes and clock ticks to them.
 * @param {object} options
 * @param {?object} options.cachedRoute A route response to follow until a better one arrives.
 * @param {(origin: object) => Promise<object>} options.fetchRoute
 * @param {() => number} options.getNowMs The clock of the fixes' `timestampMs`.
 * @param {(snapshot: object) => void} options.onChange
 * @param {(response: object) => void} options.onRoute Called with each route that is adopted.
 * @param {(prompt: { text: string, maneuverIndex: number }) => void} options.onPrompt
 * @param {(savedSeconds: number) => void} options.onFasterRoute
 */
export function createGuidanceSession(options) {
  const { cachedRoute, fetchRoute, getNowMs, onChange, onRoute, onPrompt, onFasterRoute } = options;
  let route = cachedRoute ? prepareRoute(cachedRoute) : null;
  let tracking = createTracking();
  let latestFix = null;
  let nextPromptIndex = 0;
  let attempt = null;
  let errorCode = null;
  let comparedAtMs = -Infinity;
  let isRequesting = false;
  let isComparing = false;
  let isStopped = false;

  function locateOn(preparedRoute) {
    return applyFix(preparedRoute, createTracking(), latestFix);
  }

  function adoptRoute(response, preparedRoute) {
    route = preparedRoute;
    tracking = locateOn(route);
    nextPromptIndex = 0;
    comparedAtMs = getNowMs();
    onRoute(response);
  }

  async function requestRoute() {
    isRequesting = true;
    attempt = recordAttempt(attempt, latestFix, getNowMs());
    try {
      const response = await fetchRoute(toOrigin(latestFix));
      if (isStopped) return;
      adoptRoute(response, prepareRoute(response));
      errorCode = null;
    } catch (error) {
      attempt = { ...attempt, hasFailed: true };
      errorCode = error.code ?? 'unknown';
    }
    isRequesting = false;
    update();
  }

  /** Fetches the best route and, when it takes other roads, the current one under live traffic. */
  async function fetchComparison() {
    const origin = toOrigin(latestFix);
    const best = await fetchRoute(origin);
    const via = findDivergentPoints(route, tracking.offsetMeters, prepareRoute(best));
    return { best, current: via.length > 0 ? await fetchRoute({ ...origin, via }) : best };
  }

  function applyComparison({ best, current }) {
    const isFaster = isWorthSwitching(current.durationSeconds, best.durationSeconds);
    const response = isFaster ? best : current;
    const candidate = prepareRoute(response);
    // The vehicle can pass the turn-off while the requests are pending.
    if (!locateOn(candidate).match) return;

    if (isFaster) {
      onFasterRoute(current.durationSeconds - best.durationSeconds);
      adoptRoute(response, candidate);
    } else if (findDivergentPoints(route, tracking.offsetMeters, candidate).length === 0) {
      // The same roads with current times and congestion: nothing is announced again.
      adoptRoute(response, candidate);
      nextPromptIndex = collectDuePrompts(route, 0, tracking.offsetMeters).nextPromptIndex;
    }
  }

  async function compareRoutes() {
    isComparing = true;
    comparedAtMs = getNowMs();
    // After a failure the current route stays, and the next interval compares again.
    const comparison = await fetchComparison().catch(() => null);
    isComparing = false;
    if (!comparison || isStopped || isRequesting) return;
    applyComparison(comparison);
    update();
  }

  function isComparisonDue(nowMs) {
    const isOnRoute = tracking.match && !tracking.deviationStartedAtMs && !tracking.isEstimated;
    return (
      isOnRoute &&
      !isComparing &&
      nowMs - comparedAtMs >= FASTER_ROUTE_INTERVAL_MS &&
      !calculateProgress(route, tracking.offsetMeters).hasArrived
    );
  }

  function startDueRequest() {
    if (!latestFix || isRequesting) return;
    const nowMs = getNowMs();
    if (route ? shouldReroute({ route, tracking, attempt, nowMs }) : isRetryDue(attempt, nowMs)) {
      requestRoute();
    } else if (isComparisonDue(nowMs)) {
      compareRoutes();
    }
  }

  function announceDuePrompts() {
    if (!tracking.match) return;
    // A vehicle that stops just short of the destination never reaches the last prompt's trigger.
    const hasStopped =
      isStationary(latestFix) && calculateProgress(route, tracking.offsetMeters).hasArrived;
    const offsetMeters = hasStopped ? route.distanceMeters : tracking.offsetMeters;
    const due = collectDuePrompts(route, nextPromptIndex, offsetMeters);
    nextPromptIndex = due.nextPromptIndex;
    due.prompts.forEach((prompt) => onPrompt(prompt));
  }

  function update() {
    if (isStopped) return;
    if (shouldResetBackoff(attempt, tracking)) attempt = null;
    announceDuePrompts();
    startDueRequest();
    onChange(buildSnapshot({ route, tracking, latestFix, isRequesting, errorCode }));
  }

  update();

  return {
    handleFix(fix) {
      if (route) tracking = applyFix(route, tracking, fix);
      // A fix that tracking rejected must not become the origin of a route.
      latestFix = tracking.lastFix ?? fix;
      update();
    },
    handleTick() {
      if (route) tracking = applyTick(route, tracking, getNowMs());
      update();
    },
    /** Repeats a failed request without waiting for its backoff. */
    retry() {
      if (attempt?.hasFailed) attempt = null;
      update();
    },
    stop() {
      isStopped = true;
    },
  };
}
