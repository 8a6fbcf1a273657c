const {
  findNearestPoint,
  intersectSegments,
  listCellKeys,
  listSegments,
  measureBearing,
  movePoint,
  parsePath,
  smoothPath,
} = require('./geometry');
const { FREEWAYS } = require('./roadDescriptions');
const { joinPathEnds } = require('./surfaceRoads');

const CARRIAGEWAY_OFFSET_METERS = 14;
const RAMP_LENGTH_METERS = 380;
const RAMP_OFFSET_METERS = 80;
const SEARCH_CELL_METERS = 200;
const EXIT_LANE_METERS = 300;
const EXIT_LANE_TAGS = { lanes: 3, 'turn:lanes': 'slight_left|through|through' };

/** Returns the left-hand carriageway of a centre line. Both carriageways share its end points. */
function offsetCarriageway(centerLine) {
  const innerPoints = centerLine.slice(1, -1).map((point, index) => {
    const bearing = measureBearing(centerLine[index], centerLine[index + 2]);
    return movePoint(point, bearing - 90, CARRIAGEWAY_OFFSET_METERS);
  });
  return [centerLine[0], ...innerPoints, centerLine.at(-1)];
}

function buildCarriageways({ ref, exits, sections }, primaryRoads) {
  const sectionPaths = sections.map((section) => parsePath(section.path));
  const controlPoints = [sectionPaths[0][0], ...sectionPaths.flatMap((path) => path.slice(1))];
  const centerLine = smoothPath(joinPathEnds(controlPoints, primaryRoads), 1600);
  return [centerLine, centerLine.toReversed()].map(offsetCarriageway).map((points) => ({
    ref,
    exits,
    points,
    exitLaneRanges: [],
    sectionRanges: sections.map((section, index) => ({
      ...section,
      range: findIndexRange(points, sectionPaths[index][0], sectionPaths[index].at(-1)),
    })),
  }));
}

function findIndexRange(points, ...ends) {
  const indexes = ends.map((end) => points.indexOf(findNearestPoint(points, end)));
  return [Math.min(...indexes), Math.max(...indexes)];
}

/** Returns where `carriageway` crosses `points` and the ramps' ends on it, or null. */
function findCrossing(carriageway, points) {
  const otherSegments = listSegments(points);
  const listCells = (segment) => listCellKeys(segment, SEARCH_CELL_METERS);
  const otherCells = new Set(otherSegments.flatMap(listCells));
  for (const segment of listSegments(carriageway.points)) {
    if (!listCells(segment).some((cell) => otherCells.has(cell))) continue;
    const crossed = otherSegments.find((other) => intersectSegments(segment, other));
    if (crossed) {
      const point = intersectSegments(segment, crossed);
      const bearing = measureBearing(...segment);
      const locate = (meters) =>
        findNearestPoint(carriageway.points, movePoint(point, bearing, meters));
      return {
        point,
        bearing,
        exitLaneStart: locate(-RAMP_LENGTH_METERS - EXIT_LANE_METERS),
        exit: locate(-RAMP_LENGTH_METERS),
        entry: locate(RAMP_LENGTH_METERS),
      };
    }
  }
  return null;
}

function buildRamp(controlPoints, destination) {
  return {
    tags: { highway: 'motorway_link', oneway: 'yes', maxspeed: 60, destination },
    points: smoothPath(controlPoints, 480),
  };
}

function buildExitRamps(carriageway, road) {
  const crossing = findCrossing(carriageway, road.points);
  if (!crossing) {
    throw new Error(`Exit "${road.tags.name}" does not cross freeway ${carriageway.ref}`);
  }
  const { point, bearing, exitLaneStart, exit, entry } = crossing;
  const junction = findNearestPoint(
    road.points,
    movePoint(point, bearing - 90, RAMP_OFFSET_METERS),
  );
  carriageway.exitLaneRanges.push(findIndexRange(carriageway.points, exitLaneStart, exit));
  return [
    buildRamp([exit, junction], road.tags.name),
    buildRamp([junction, entry], carriageway.ref),
  ];
}

function buildConnectingRamps(source, target) {
  const sourceCrossing = findCrossing(source, target.points);
  if (!sourceCrossing) return [];
  const { entry } = findCrossing(target, source.points);
  const corner = movePoint(sourceCrossing.point, sourceCrossing.bearing - 90, RAMP_OFFSET_METERS);
  return [buildRamp([sourceCrossing.exit, corner, entry], target.ref)];
}

/** Splits a carriageway into roads wherever its tags change. */
function splitCarriageway({ ref, points, sectionRanges, exitLaneRanges }) {
  const ranges = [...sectionRanges.map((section) => section.range), ...exitLaneRanges];
  const splitIndexes = [...new Set(ranges.flat())].sort((a, b) => a - b);
  return listSegments(splitIndexes).map(([startIndex, endIndex]) => {
    const containsRoad = ([first, last]) => first <= startIndex && endIndex <= last;
    const { name, isTolled, isTunnel } = sectionRanges.find(({ range }) => containsRoad(range));
    const tags = {
      name,
      ref,
      highway: 'motorway',
      oneway: 'yes',
      maxspeed: isTunnel ? 80 : 100,
      ...(isTolled && { toll: 'yes' }),
      ...(isTunnel && { tunnel: 'yes' }),
      ...(exitLaneRanges.some(containsRoad) && EXIT_LANE_TAGS),
    };
    return { tags, points: points.slice(startIndex, endIndex + 1) };
  });
}

function buildFreeways(primaryRoads) {
  const carriageways = FREEWAYS.flatMap((freeway) => buildCarriageways(freeway, primaryRoads));
  const ramps = carriageways.flatMap((carriageway) => [
    ...primaryRoads
      .filter((road) => carriageway.exits.includes(road.tags.name))
      .flatMap((road) => buildExitRamps(carriageway, road)),
    ...carriageways
      .filter((target) => target.ref !== carriageway.ref)
      .flatMap((target) => buildConnectingRamps(carriageway, target)),
  ]);
  return [...carriageways.flatMap(splitCarriageway), ...ramps];
}

module.exports = { buildFreeways };
