import { createGuidanceSession } from '../../src/services/trip/guidanceSession';
import { translatePoint } from '../../src/utils/guidance/geometry';
import { prepareRoute } from '../../src/utils/guidance/prepareRoute';
import { getPoseAtOffset } from '../../src/utils/guidance/progress';
import { findProjections } from '../../src/utils/guidance/routeMatching';
import { simulateDrive } from '../../testSupport/driveSimulation';
import { createUniformSampler } from '../../testSupport/seededRandom';

const AIRPORT = { lat: -37.6701, lng: 144.8503 };
const SUBURBS = { south: -37.86, north: -37.72, west: 144.86, east: 145.02 };
const APPROACH_METERS = 80;
const SAME_ROAD_METERS = 2;

/** Returns the route between the airport and a seeded address; odd seeds drive to the airport. */
export async function fetchSeededRoute(fetchDirections, seed) {
  const sampleUniform = createUniformSampler(seed);
  let response = null;
  while (!response) {
    const address = {
      lat: SUBURBS.south + sampleUniform() * (SUBURBS.north - SUBURBS.south),
      lng: SUBURBS.west + sampleUniform() * (SUBURBS.east - SUBURBS.west),
    };
    response = await fetchDirections(seed % 2 ? [address, AIRPORT] : [AIRPORT, address]);
  }
  return response;
}

/** Returns a noisy drive along `route`, with no fix inside its tunnels. */
export function simulateDriveWithTunnels(route, seed) {
  return simulateDrive(route, { seed }).map((fix) => {
    const isInTunnel = route.tunnels.some(
      ({ startMeters, endMeters }) =>
        fix.trueOffsetMeters > startMeters && fix.trueOffsetMeters < endMeters,
    );
    return { ...fix, isInTunnel };
  });
}

function measureLateralMeters(route, pose) {
  const projections = findProjections(route, { ...pose, speedMps: 0, accuracyMeters: 0 });
  return Math.min(...projections.map((projection) => projection.lateralMeters));
}

function findDivergenceMeters(route, detour) {
  for (let offsetMeters = 0; offsetMeters < detour.distanceMeters; offsetMeters += 2) {
    const pose = getPoseAtOffset(detour, offsetMeters);
    if (measureLateralMeters(route, pose) > SAME_ROAD_METERS) return offsetMeters;
  }
  return null;
}

/** A wrong turn is 50 m from the route within 70 m of driving: it leaves at 45° or more. */
function isWrongTurn(route, detour, divergenceMeters) {
  return [70, 150].every(
    (drivenMeters) =>
      divergenceMeters + drivenMeters < detour.distanceMeters &&
      measureLateralMeters(route, getPoseAtOffset(detour, divergenceMeters + drivenMeters)) > 50,
  );
}

/**
 * Returns a drive that follows `route` and then leaves it, by real roads, at one of its turns,
 * and the time at which it leaves.
 */
export async function simulateWrongTurn(fetchDirections, route, seed) {
  const turns = route.maneuvers.filter(
    ({ type, offsetMeters }) => type === 'turn' && offsetMeters > APPROACH_METERS,
  );
  const startIndex = seed % turns.length;
  for (const turn of [...turns.slice(startIndex), ...turns.slice(0, startIndex)]) {
    const approachMeters = turn.offsetMeters - APPROACH_METERS;
    const origin = getPoseAtOffset(route, approachMeters);
    for (const angle of [0, 90, -90]) {
      const turnPose = getPoseAtOffset(route, turn.offsetMeters);
      const target = translatePoint(turnPose, 400, origin.heading + angle);
      const response = await fetchDirections([origin, target]);
      const detour = response && prepareRoute(response);
      const divergenceMeters = detour && findDivergenceMeters(route, detour);
      if (!divergenceMeters || !isWrongTurn(route, detour, divergenceMeters)) continue;

      const approachFixes = simulateDrive(route, { seed }).filter(
        (fix) => fix.trueOffsetMeters < approachMeters,
      );
      const detourFixes = simulateDrive(detour, { seed, startMs: approachFixes.length * 1000 });
      const lastOnRouteFix = detourFixes.findLast(
        (fix) => fix.trueOffsetMeters <= divergenceMeters,
      );
      return { fixes: [...approachFixes, ...detourFixes], leftAtMs: lastOnRouteFix.timestampMs };
    }
  }
  throw new Error(`The route of seed=${seed} has no turn at which to go wrong`);
}

/** The app's guidance session on `response`. `result` collects its prompts and reroutes. */
export function createObservedSession(response) {
  const result = { prompts: [], rerouteTimesMs: [], finalStatus: null };
  let nowMs = 0;
  const session = createGuidanceSession({
    cachedRoute: response,
    // Requests stay pending, so the session keeps `response`.
    fetchRoute: () => new Promise(() => {}),
    getNowMs: () => nowMs,
    onPrompt: (prompt) => result.prompts.push(prompt),
    onChange({ status }) {
      if (status === 'rerouting' && result.finalStatus !== status)
        result.rerouteTimesMs.push(nowMs);
      result.finalStatus = status;
    },
  });
  function applySample(fix) {
    nowMs = fix.timestampMs;
    if (!fix.isInTunnel) session.handleFix(fix);
    session.handleTick();
  }
  return { applySample, result };
}

export function runGuidance(response, fixes) {
  const { applySample, result } = createObservedSession(response);
  fixes.forEach(applySample);
  return result;
}
