import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import { measureHeadingDifference, toCoordinates, translatePoint } from './geometry';

const OFF_ROUTE_METERS = 50;
const OFF_ROUTE_ACCURACY_FACTOR = 2;
// A vehicle that points away from the road, or has driven past a turn, is off the route sooner.
const DIVERGING_METERS = 25;
const DIVERGING_DEGREES = 35;
const OPPOSING_DEGREES = 135;
// Below this speed a GPS heading is noise.
const MIN_HEADING_SPEED_MPS = 2.5;

// Weights that convert a heading or offset error to the equivalent metres of lateral distance.
const COST_PER_DEGREE = 0.3;
const COST_PER_OFFSET_METER = 0.3;

/** Returns the fix's heading, or null when the vehicle is too slow for it to be reliable. */
export function getReliableHeading(fix) {
  return fix.speedMps >= MIN_HEADING_SPEED_MPS ? fix.heading : null;
}

function findSegmentsNear(route, point, radiusMeters) {
  const diagonalMeters = radiusMeters * Math.SQRT2;
  const southWest = translatePoint(point, diagonalMeters, 225);
  const northEast = translatePoint(point, diagonalMeters, 45);
  return route.segmentTree.search({
    minX: southWest.lng,
    minY: southWest.lat,
    maxX: northEast.lng,
    maxY: northEast.lat,
  });
}

function projectFix(segment, fix) {
  const line = lineString([toCoordinates(segment.start), toCoordinates(segment.end)]);
  const { properties } = nearestPointOnLine(line, toCoordinates(fix), { units: 'meters' });
  const heading = getReliableHeading(fix);
  return {
    offsetMeters: segment.startMeters + properties.segmentDistance,
    lateralMeters: properties.pointDistance,
    // Turf gives the index of the end vertex when that is the nearest point.
    isPastEnd: heading !== null && properties.segmentIndex > 0,
    headingError: heading === null ? 0 : measureHeadingDifference(heading, segment.heading),
  };
}

/**
 * Returns every projection of `fix` onto the route that is close enough and agrees with its
 * heading. A route that overlaps itself gives one for each pass. `isDeviating` applies the
 * nearer limit throughout, so that noise on a parallel street does not end a deviation.
 */
export function findProjections(route, fix, isDeviating = false) {
  const accuracyMarginMeters = fix.accuracyMeters * OFF_ROUTE_ACCURACY_FACTOR;
  const alignedLimitMeters = Math.max(OFF_ROUTE_METERS, accuracyMarginMeters);
  const divergingLimitMeters = Math.max(DIVERGING_METERS, accuracyMarginMeters);
  return findSegmentsNear(route, fix, alignedLimitMeters)
    .map((segment) => projectFix(segment, fix))
    .filter(({ lateralMeters, headingError, isPastEnd }) => {
      const isDiverging = isDeviating || isPastEnd || headingError > DIVERGING_DEGREES;
      const limitMeters = isDiverging ? divergingLimitMeters : alignedLimitMeters;
      return headingError < OPPOSING_DEGREES && lateralMeters <= limitMeters;
    });
}

/** Returns the offset of the most likely of `projections`, which must not be empty. */
export function selectLikeliestOffset(projections, predictedMeters) {
  const calculateCost = ({ offsetMeters, lateralMeters, headingError }) =>
    lateralMeters +
    headingError * COST_PER_DEGREE +
    Math.abs(offsetMeters - predictedMeters) * COST_PER_OFFSET_METER;
  return projections.reduce((best, projection) =>
    calculateCost(projection) < calculateCost(best) ? projection : best,
  ).offsetMeters;
}
