import polyline from '@mapbox/polyline';

import { measureDistance, measureHeading, translatePoint } from '../src/utils/guidance/geometry';

const ORIGIN = { lat: -37.6701, lng: 144.8503 };
const VERTEX_SPACING_METERS = 50;
const ROUTE_SPEED_MPS = 10;

export const NORTH = 0;
export const EAST = 90;
export const SOUTH = 180;
export const WEST = 270;

/** Returns the point at a position in metres from the start of every fixture route. */
export function buildPoint({ north = 0, east = 0 }) {
  return translatePoint(translatePoint(ORIGIN, north, NORTH), east, EAST);
}

/** Returns a fix taken `seconds` into a drive. */
export function buildFix({ north, east, seconds = 0, ...overrides }) {
  return {
    ...buildPoint({ north, east }),
    timestampMs: seconds * 1000,
    heading: NORTH,
    speedMps: ROUTE_SPEED_MPS,
    accuracyMeters: 5,
    ...overrides,
  };
}

function interpolateVertices(start, end) {
  const lengthMeters = measureDistance(start, end);
  const vertexCount = Math.ceil(lengthMeters / VERTEX_SPACING_METERS);
  return Array.from({ length: vertexCount }, (_, index) =>
    translatePoint(start, (lengthMeters * index) / vertexCount, measureHeading(start, end)),
  );
}

function buildVoicePrompts(name, stepMeters) {
  const finalPrompt = { distanceBeforeMeters: Math.min(60, stepMeters), text: `${name} now` };
  return stepMeters > 400
    ? [{ distanceBeforeMeters: 400, text: `${name} in 400 metres` }, finalPrompt]
    : [finalPrompt];
}

/**
 * Returns a route response, driven at 10 m/s, with a maneuver at each of `corners`.
 * The roads are named "Road 0", "Road 1" and so on.
 * @param {{ north?: number, east?: number }[]} corners
 */
export function buildRoute(corners, overrides) {
  const points = corners.map(buildPoint);
  const stepsMeters = points.slice(1).map((end, index) => measureDistance(points[index], end));
  const vertices = points.slice(1).flatMap((end, index) => interpolateVertices(points[index], end));

  let distanceMeters = 0;
  const maneuvers = corners.map(({ maneuver }, index) => {
    const isLast = index === corners.length - 1;
    const approachMeters = stepsMeters[index - 1] ?? 0;
    distanceMeters += approachMeters;
    return {
      type: isLast ? 'arrive' : index === 0 ? 'depart' : 'turn',
      modifier: isLast || index === 0 ? null : 'right',
      roadName: `Road ${index}`,
      instruction: `Drive onto Road ${index}.`,
      roundaboutExit: null,
      isHookTurn: false,
      lanes: [],
      offsetMeters: distanceMeters,
      durationSeconds: (stepsMeters[index] ?? 0) / ROUTE_SPEED_MPS,
      voicePrompts: buildVoicePrompts(`Road ${index}`, approachMeters),
      ...maneuver,
    };
  });

  return {
    leg: 'pickup',
    geometry: polyline.encode(
      [...vertices, points.at(-1)].map(({ lat, lng }) => [lat, lng]),
      6,
    ),
    distanceMeters,
    durationSeconds: distanceMeters / ROUTE_SPEED_MPS,
    arrivalAt: '2027-03-02T14:05:00+11:00',
    hasToll: false,
    hasLiveTraffic: false,
    maneuvers,
    tunnels: [],
    congestion: [],
    ...overrides,
  };
}

/** Returns a route that runs 1 km north and then 1 km east. */
export function buildRightTurnRoute(overrides) {
  return buildRoute([{}, { north: 1000 }, { north: 1000, east: 1000 }], overrides);
}

/** Returns one fix per second, at 10 m/s, northwards from `fromMeters` to `toMeters`. */
export function buildNorthboundFixes(fromMeters, toMeters) {
  return Array.from({ length: (toMeters - fromMeters) / ROUTE_SPEED_MPS + 1 }, (_, index) => {
    const north = fromMeters + index * ROUTE_SPEED_MPS;
    return buildFix({ north, seconds: north / ROUTE_SPEED_MPS });
  });
}
