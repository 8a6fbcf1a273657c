// Plane geometry in metres, with x to the east and y to the south, as on a screen.

const ORIGIN = { lat: -37.8, lng: 144.9 };
const METERS_PER_DEGREE_LAT = 111195;
const METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);
const MAX_SEGMENT_METERS = 60;

function projectCoordinate({ lat, lng }) {
  return {
    x: (lng - ORIGIN.lng) * METERS_PER_DEGREE_LNG,
    y: (ORIGIN.lat - lat) * METERS_PER_DEGREE_LAT,
  };
}

function unprojectPoint({ x, y }) {
  return {
    lat: ORIGIN.lat - y / METERS_PER_DEGREE_LAT,
    lng: ORIGIN.lng + x / METERS_PER_DEGREE_LNG,
  };
}

function parsePoint(text) {
  const [lat, lng] = text.split(',').map(Number);
  return projectCoordinate({ lat, lng });
}

function parsePath(text) {
  return text.split(' ').map(parsePoint);
}

function measureSquaredDistance(start, end) {
  const width = end.x - start.x;
  const height = end.y - start.y;
  return width * width + height * height;
}

function measureDistance(start, end) {
  return Math.sqrt(measureSquaredDistance(start, end));
}

function measureBearing(start, end) {
  return (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
}

function movePoint({ x, y }, bearingDegrees, distanceMeters) {
  const radians = (bearingDegrees * Math.PI) / 180;
  return { x: x + Math.sin(radians) * distanceMeters, y: y - Math.cos(radians) * distanceMeters };
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function listSegments(points) {
  return points.slice(1).map((end, index) => [points[index], end]);
}

function findNearestPoint(points, target) {
  return points.reduce((nearest, point) =>
    measureSquaredDistance(point, target) < measureSquaredDistance(nearest, target)
      ? point
      : nearest,
  );
}

function subdividePath(points, maxSegmentMeters = MAX_SEGMENT_METERS) {
  const leadingPoints = listSegments(points).flatMap(([start, end]) => {
    const count = Math.ceil(measureDistance(start, end) / maxSegmentMeters);
    return Array.from({ length: count }, (_, index) => interpolatePoint(start, end, index / count));
  });
  return [...leadingPoints, points.at(-1)];
}

/** Rounds each corner over about `cornerMeters` (Chaikin's algorithm) and keeps both ends. */
function smoothPath(points, cornerMeters) {
  let path = subdividePath(points, cornerMeters);
  for (let length = cornerMeters; length > MAX_SEGMENT_METERS; length /= 2) {
    const innerPoints = listSegments(path).flatMap(([start, end]) => [
      interpolatePoint(start, end, 0.25),
      interpolatePoint(start, end, 0.75),
    ]);
    path = [path[0], ...innerPoints.slice(1, -1), path.at(-1)];
  }
  return path;
}

/** Returns the point where two segments cross, or null. */
function intersectSegments([a, b], [c, d]) {
  const determinant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const firstFraction = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / determinant;
  const secondFraction = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / determinant;
  const isOnBoth =
    Math.min(firstFraction, secondFraction) >= 0 && Math.max(firstFraction, secondFraction) <= 1;
  return isOnBoth && Math.abs(determinant) > 1e-6 ? interpolatePoint(a, b, firstFraction) : null;
}

/** Returns the keys of the square cells that the bounding box of `points` overlaps. */
function listCellKeys(points, cellMeters) {
  const columns = points.map(({ x }) => Math.floor(x / cellMeters));
  const rows = points.map(({ y }) => Math.floor(y / cellMeters));
  const keys = [];
  for (let column = Math.min(...columns); column <= Math.max(...columns); column += 1) {
    for (let row = Math.min(...rows); row <= Math.max(...rows); row += 1) {
      keys.push(`${column},${row}`);
    }
  }
  return keys;
}

module.exports = {
  findNearestPoint,
  interpolatePoint,
  intersectSegments,
  listCellKeys,
  listSegments,
  measureBearing,
  measureDistance,
  movePoint,
  parsePath,
  parsePoint,
  projectCoordinate,
  smoothPath,
  subdividePath,
  unprojectPoint,
};
