const {
  findNearestPoint,
  interpolatePoint,
  listCellKeys,
  listSegments,
  measureDistance,
  movePoint,
  parsePoint,
  subdividePath,
} = require('./geometry');
const { OPEN_SPACE_CENTERS, STREET_NAMES, SUBURBS } = require('./suburbDescriptions');

const MAX_RADIUS_METERS = 2300;
const BLOCK_ASPECT_RATIO = 0.62;
const CLEARANCE_METERS = 70;
const OMITTED_BLOCK_FRACTION = 0.2;
const COLLECTOR_INTERVAL = 5;

/** Returns a repeatable pseudo-random number in [0, 1) for a point. */
function hashPoint({ x, y }) {
  return Math.abs(Math.sin(Math.round(x) * 12.9898 + Math.round(y) * 78.233) * 43758.5453) % 1;
}

function listOffsets(spacingMeters) {
  const count = Math.floor(MAX_RADIUS_METERS / spacingMeters);
  return Array.from({ length: 2 * count + 1 }, (_, index) => (index - count) * spacingMeters);
}

/** Returns the lines of a square grid, each as the list of its intersections. */
function buildGridLines({ center, bearingDegrees, blockMeters }) {
  const rows = listOffsets(blockMeters * BLOCK_ASPECT_RATIO).map((rowOffset) => {
    const rowCenter = movePoint(center, bearingDegrees + 90, rowOffset);
    return listOffsets(blockMeters).map((offset) => movePoint(rowCenter, bearingDegrees, offset));
  });
  const columns = rows[0].map((_, column) => rows.map((row) => row[column]));
  return [
    ...rows.map((points, index) => ({ points, index, suffix: 'Street' })),
    ...columns.map((points, index) => ({ points, index, suffix: 'Avenue' })),
  ];
}

/** Joins consecutive segments into paths. */
function joinSegments(segments) {
  const paths = [];
  for (const [start, end] of segments) {
    if (paths.at(-1)?.at(-1) === start) paths.at(-1).push(end);
    else paths.push([start, end]);
  }
  return paths;
}

/** Fills each suburb with a street grid that stays clear of `obstacleRoads`. */
function buildSuburbStreets(obstacleRoads) {
  const suburbs = Object.values(SUBURBS).map(([center, bearingDegrees, blockMeters]) => ({
    center: parsePoint(center),
    bearingDegrees,
    blockMeters,
  }));
  const centers = [...suburbs.map(({ center }) => center), ...OPEN_SPACE_CENTERS.map(parsePoint)];
  const listCells = (points) =>
    listSegments(subdividePath(points)).flatMap((part) => listCellKeys(part, CLEARANCE_METERS));
  const obstacleCells = new Set(obstacleRoads.flatMap((road) => listCells(road.points)));

  return suburbs.flatMap((suburb, suburbIndex) =>
    buildGridLines(suburb).flatMap(({ points, index, suffix }) => {
      const isCollector = index % COLLECTOR_INTERVAL === 0;
      const segments = listSegments(points).filter((segment) => {
        const midpoint = interpolatePoint(...segment, 0.5);
        return (
          measureDistance(midpoint, suburb.center) < MAX_RADIUS_METERS &&
          (isCollector || hashPoint(midpoint) > OMITTED_BLOCK_FRACTION) &&
          findNearestPoint(centers, midpoint) === suburb.center &&
          !listCells(segment).some((cell) => obstacleCells.has(cell))
        );
      });
      const tags = {
        name: `${STREET_NAMES[(index + suburbIndex * 7) % STREET_NAMES.length]} ${suffix}`,
        highway: isCollector ? 'tertiary' : 'residential',
        maxspeed: isCollector ? 50 : 40,
      };
      return joinSegments(segments).map((path) => ({ tags, points: path }));
    }),
  );
}

module.exports = { buildSuburbStreets };
