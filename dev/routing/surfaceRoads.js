const {
  findNearestPoint,
  measureDistance,
  movePoint,
  parsePath,
  parsePoint,
  smoothPath,
  subdividePath,
} = require('./geometry');
const { CITY_GRID, ROUNDABOUT_CENTERS } = require('./roadDescriptions');

const MAX_JOIN_METERS = 200;
const ROUNDABOUT_RADIUS_METERS = 28;

function buildCityGrid() {
  const { bearingDegrees, columnSpacingMeters, rowSpacingMeters, rowNames } = CITY_GRID;
  const columnNames = CITY_GRID.columnNames.split(' ').map((name) => `${name} Street`);
  const corner = parsePoint(CITY_GRID.southWestCorner);
  const intersections = rowNames.map((_, row) => {
    const rowStart = movePoint(corner, bearingDegrees - 90, row * rowSpacingMeters);
    return columnNames.map((_, column) =>
      movePoint(rowStart, bearingDegrees, column * columnSpacingMeters),
    );
  });
  const streetTags = { highway: 'secondary', maxspeed: 40 };
  const laneTags = { highway: 'residential', maxspeed: 20, oneway: 'yes' };
  const rows = rowNames.map((name, row) => ({
    tags: { name, ...(row % 2 === 0 ? streetTags : laneTags) },
    points: subdividePath(intersections[row]),
  }));
  const columns = columnNames.map((name, column) => ({
    tags: { name, ...streetTags },
    points: subdividePath(intersections.map((rowPoints) => rowPoints[column])),
  }));
  return [...rows, ...columns];
}

function buildRoundabouts() {
  return ROUNDABOUT_CENTERS.map(parsePoint).map((center) => ({
    tags: { highway: 'primary', junction: 'roundabout', maxspeed: 40 },
    points: Array.from({ length: 17 }, (_, index) =>
      movePoint(center, (index % 16) * 22.5, ROUNDABOUT_RADIUS_METERS),
    ),
  }));
}

/** Moves each end of `path` onto the nearest of `roads`, if one is within MAX_JOIN_METERS. */
function joinPathEnds(path, roads) {
  const roadPoints = roads.flatMap((road) => road.points);
  const [start, end] = [path[0], path.at(-1)].map((point) => {
    const nearest = findNearestPoint(roadPoints, point);
    return measureDistance(nearest, point) <= MAX_JOIN_METERS ? nearest : point;
  });
  return [start, ...path.slice(1, -1), end];
}

function buildNamedRoads(pathsByName, tags, existingRoads) {
  const roads = [];
  for (const [name, path] of Object.entries(pathsByName)) {
    const controlPoints = joinPathEnds(parsePath(path), [...existingRoads, ...roads]);
    roads.push({ tags: { name, ...tags }, points: smoothPath(controlPoints, 400) });
  }
  return roads;
}

module.exports = { buildCityGrid, buildNamedRoads, buildRoundabouts, joinPathEnds };
