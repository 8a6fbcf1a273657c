import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';

const METERS = { units: 'meters' };

export function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

export function measureDistance(from, to) {
  return distance(toCoordinates(from), toCoordinates(to), METERS);
}

/** Returns degrees clockwise from north, in [0, 360). */
export function measureHeading(from, to) {
  return bearingToAzimuth(bearing(toCoordinates(from), toCoordinates(to)));
}

/** Returns the smaller angle between two headings, in [0, 180]. */
export function measureHeadingDifference(first, second) {
  return Math.abs(((first - second + 540) % 360) - 180);
}

export function translatePoint(origin, distanceMeters, heading) {
  const translated = destination(toCoordinates(origin), distanceMeters, heading, METERS);
  const [lng, lat] = translated.geometry.coordinates;
  return { lat, lng };
}
