const { buildFreeways } = require('./freeways');
const { AIRSIDE_ROADS, PRIMARY_ROADS, TERMINAL_LOOPS } = require('./roadDescriptions');
const { buildSuburbStreets } = require('./suburbStreets');
const { buildCityGrid, buildNamedRoads, buildRoundabouts } = require('./surfaceRoads');

const PRIMARY_TAGS = { highway: 'primary', maxspeed: 60 };
const AIRSIDE_TAGS = { highway: 'service', access: 'no' };
const TERMINAL_LOOP_TAGS = { highway: 'secondary', maxspeed: 30, oneway: 'yes' };

/** Returns every road as `{ tags, points }`: OpenStreetMap tags and projected points. */
function buildRoadNetwork() {
  const fixedRoads = [...buildCityGrid(), ...buildRoundabouts()];
  const primaryRoads = buildNamedRoads(PRIMARY_ROADS, PRIMARY_TAGS, fixedRoads);
  const terminalLoops = buildNamedRoads(TERMINAL_LOOPS, TERMINAL_LOOP_TAGS, primaryRoads);
  const airsideRoads = buildNamedRoads(AIRSIDE_ROADS, AIRSIDE_TAGS, terminalLoops);
  const obstacleRoads = [
    ...fixedRoads,
    ...terminalLoops,
    ...airsideRoads,
    ...buildFreeways(primaryRoads),
  ];
  return [...primaryRoads, ...obstacleRoads, ...buildSuburbStreets(obstacleRoads)];
}

module.exports = { buildRoadNetwork };
