import polyline from '@mapbox/polyline';

import { measureDistance } from './guidance/geometry';

const POLYLINE_PRECISION = 6;

/** Adds `points` and `pointOffsetsMeters`, the distance along the route to each point. */
export function decodeRoute(route) {
  const points = polyline
    .decode(route.geometry, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({ lat, lng }));
  const pointOffsetsMeters = [0];
  for (let index = 1; index < points.length; index += 1) {
    const segmentMeters = measureDistance(points[index - 1], points[index]);
    pointOffsetsMeters.push(pointOffsetsMeters[index - 1] + segmentMeters);
  }
  return { ...route, points, pointOffsetsMeters };
}

/** Returns the point at `offsetMeters`, and the index of the first route point after it. */
function locateOffset({ points, pointOffsetsMeters: offsets }, offsetMeters) {
  const nextIndex = offsets.findIndex((offset) => offset > offsetMeters);
  if (nextIndex === -1) return { point: points.at(-1), nextIndex: points.length - 1 };
  const [start, end] = [points[nextIndex - 1], points[nextIndex]];
  const fraction =
    (offsetMeters - offsets[nextIndex - 1]) / (offsets[nextIndex] - offsets[nextIndex - 1]);
  const point = {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
  return { point, nextIndex };
}

function sliceRoute(decodedRoute, startMeters, endMeters) {
  const start = locateOffset(decodedRoute, startMeters);
  const end = locateOffset(decodedRoute, endMeters);
  return [start.point, ...decodedRoute.points.slice(start.nextIndex, end.nextIndex), end.point];
}

/** Returns the map's `lines` for the part of a decoded route from `startMeters` on. */
export function buildRouteLines(decodedRoute, startMeters = 0) {
  const congestionLines = decodedRoute.congestion
    .filter((range) => range.endMeters > startMeters)
    .map((range) => ({
      id: `${range.level}-${range.startMeters}`,
      kind: range.level,
      points: sliceRoute(decodedRoute, Math.max(range.startMeters, startMeters), range.endMeters),
    }));
  const routePoints = sliceRoute(decodedRoute, startMeters, Infinity);
  return [{ id: 'route', kind: 'route', points: routePoints }, ...congestionLines];
}
