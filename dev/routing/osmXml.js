const {
  intersectSegments,
  listCellKeys,
  listSegments,
  measureDistance,
  parsePath,
  unprojectPoint,
} = require('./geometry');

const INDEX_CELL_METERS = 200;
const AUSTRALIA_BOUNDARY = '-9,112 -9,154 -44,154 -44,112 -9,112';
const AUSTRALIA_TAGS = {
  type: 'boundary',
  boundary: 'administrative',
  admin_level: 2,
  name: 'Australia',
  'ISO3166-1:alpha2': 'AU',
};

/** Inserts a shared point wherever two roads cross. Freeways and ramps pass over other roads. */
function insertIntersections(roads) {
  const segmentsByCell = new Map();
  const segmentedRoads = roads.map((road) => ({
    road,
    segments: listSegments(road.points).map((ends) => ({ road, ends, crossings: [] })),
  }));
  for (const segment of segmentedRoads.flatMap(({ segments }) => segments)) {
    if (segment.road.tags.highway.startsWith('motorway')) continue;
    for (const key of listCellKeys(segment.ends, INDEX_CELL_METERS)) {
      const neighbors = segmentsByCell.get(key) ?? [];
      for (const neighbor of neighbors.filter(({ road }) => road !== segment.road)) {
        const crossing = intersectSegments(segment.ends, neighbor.ends);
        if (crossing) [segment, neighbor].forEach(({ crossings }) => crossings.push(crossing));
      }
      segmentsByCell.set(key, [...neighbors, segment]);
    }
  }
  return segmentedRoads.map(({ road, segments }) => {
    const leadingPoints = segments.flatMap(({ ends: [start], crossings }) => [
      start,
      ...crossings.sort((a, b) => measureDistance(start, a) - measureDistance(start, b)),
    ]);
    return { tags: road.tags, points: [...leadingPoints, road.points.at(-1)] };
  });
}

function formatTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

/** Points with equal coordinates become one node, which is what connects two ways. */
function formatDocument(ways, relations = []) {
  const nodeIds = new Map();
  const getNodeId = (point) => {
    const { lat, lng } = unprojectPoint(point);
    const attributes = `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
    if (!nodeIds.has(attributes)) nodeIds.set(attributes, nodeIds.size + 1);
    return nodeIds.get(attributes);
  };
  const wayElements = ways.map(({ tags, points }, index) => {
    const ids = points.map(getNodeId).filter((id, position, all) => id !== all[position - 1]);
    const references = ids.map((id) => `<nd ref="${id}"/>`).join('');
    return `<way id="${index + 1}">${references}${formatTags(tags)}</way>`;
  });
  const nodeElements = [...nodeIds].map(([attributes, id]) => `<node id="${id}" ${attributes}/>`);
  return ['<osm version="0.6">', ...nodeElements, ...wayElements, ...relations, '</osm>'].join(
    '\n',
  );
}

function formatRoadsXml(roads) {
  return formatDocument(insertIntersections(roads));
}

/** Valhalla takes the driving side from this boundary, which a city extract does not contain. */
function formatBoundaryXml() {
  const member = '<member type="way" ref="1" role="outer"/>';
  return formatDocument(
    [{ tags: {}, points: parsePath(AUSTRALIA_BOUNDARY) }],
    [`<relation id="1">${member}${formatTags(AUSTRALIA_TAGS)}</relation>`],
  );
}

module.exports = { formatBoundaryXml, formatRoadsXml };
