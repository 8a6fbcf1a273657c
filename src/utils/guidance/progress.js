import { countValuesUpTo } from './binarySearch';
import { translatePoint } from './geometry';

const ARRIVAL_METERS = 30;

/** Returns the point and the direction of travel at `offsetMeters` along the route. */
export function getPoseAtOffset(route, offsetMeters) {
  const pointCount = countValuesUpTo(route.pointOffsetsMeters, offsetMeters);
  const segment = route.segments[Math.min(pointCount, route.segments.length) - 1];
  const point = translatePoint(segment.start, offsetMeters - segment.startMeters, segment.heading);
  return { ...point, heading: segment.heading };
}

/** Returns the maneuvers, distance and time that lie ahead of `offsetMeters`. */
export function calculateProgress(route, offsetMeters) {
  const { maneuvers, maneuverOffsetsMeters, secondsToDestination } = route;
  const passedCount = countValuesUpTo(maneuverOffsetsMeters, offsetMeters);
  const nextIndex = Math.min(passedCount, maneuvers.length - 1);
  const previousManeuver = maneuvers[nextIndex - 1];
  const nextManeuver = maneuvers[nextIndex];

  const metersToManeuver = Math.max(0, nextManeuver.offsetMeters - offsetMeters);
  const stepMeters = nextManeuver.offsetMeters - previousManeuver.offsetMeters;
  const stepFractionLeft = metersToManeuver > 0 ? metersToManeuver / stepMeters : 0;
  const remainingMeters = Math.max(0, route.distanceMeters - offsetMeters);

  return {
    nextManeuver,
    followingManeuver: maneuvers[nextIndex + 1] ?? null,
    metersToManeuver,
    remainingMeters,
    remainingSeconds:
      secondsToDestination[nextIndex] + previousManeuver.durationSeconds * stepFractionLeft,
    hasArrived: remainingMeters <= ARRIVAL_METERS,
  };
}
