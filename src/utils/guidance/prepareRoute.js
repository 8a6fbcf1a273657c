import RBush from 'rbush';

import { decodeRoute } from '../routeGeometry';
import { measureHeading } from './geometry';

function buildSegments({ points, pointOffsetsMeters }) {
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return {
      start,
      end,
      startMeters: pointOffsetsMeters[index],
      heading: measureHeading(start, end),
      minX: Math.min(start.lng, end.lng),
      minY: Math.min(start.lat, end.lat),
      maxX: Math.max(start.lng, end.lng),
      maxY: Math.max(start.lat, end.lat),
    };
  });
}

function listPrompts(maneuvers) {
  return maneuvers.flatMap(({ offsetMeters, voicePrompts }, maneuverIndex) =>
    voicePrompts.map(({ distanceBeforeMeters, text }, index) => ({
      text,
      maneuverIndex,
      triggerMeters: offsetMeters - distanceBeforeMeters,
      isFinal: index === voicePrompts.length - 1,
    })),
  );
}

function listSecondsToDestination(maneuvers) {
  let secondsLeft = maneuvers.reduce((total, maneuver) => total + maneuver.durationSeconds, 0);
  return maneuvers.map((maneuver) => {
    secondsLeft -= maneuver.durationSeconds;
    return secondsLeft + maneuver.durationSeconds;
  });
}

/**
 * Builds the indexes that guidance reads, once per route, so that no later step scans the route.
 * @param {import('../../services/schema').components['schemas']['Route']} response
 */
export function prepareRoute(response) {
  const route = decodeRoute(response);
  const segments = buildSegments(route);
  return {
    ...route,
    segments,
    segmentTree: new RBush().load(segments),
    maneuverOffsetsMeters: route.maneuvers.map((maneuver) => maneuver.offsetMeters),
    secondsToDestination: listSecondsToDestination(route.maneuvers),
    prompts: listPrompts(route.maneuvers),
  };
}
