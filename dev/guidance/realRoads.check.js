import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { prepareRoute } from '../../src/utils/guidance/prepareRoute';
import { startDirectionsProcess } from './directionsProcess';
import {
  fetchSeededRoute,
  runGuidance,
  simulateDriveWithTunnels,
  simulateWrongTurn,
} from './scenarios';

const ROUTE_COUNT = 50;
const MAX_REROUTE_SECONDS = 10;

assert.ok(process.env.OSM_EXTRACT, 'OSM_EXTRACT must name an .osm.pbf file of Melbourne');

describe('guidance on real roads with 10 m of GPS noise', () => {
  let directionsProcess;

  before(async () => {
    directionsProcess = await startDirectionsProcess();
  });

  after(() => directionsProcess?.stop());

  for (let seed = 1; seed <= ROUTE_COUNT; seed += 1) {
    describe(`route ${seed}`, () => {
      let response;
      let route;
      let drive;

      before(async () => {
        response = await fetchSeededRoute(directionsProcess.fetchDirections, seed);
        route = prepareRoute(response);
        drive = runGuidance(response, simulateDriveWithTunnels(route, seed));
      });

      it('announces every maneuver once and in order', () => {
        const finalPrompts = drive.prompts.filter((prompt) => prompt.isFinal);

        assert.deepEqual(
          finalPrompts.map((prompt) => prompt.maneuverIndex),
          [...route.maneuvers.keys()],
        );
      });

      it('never reroutes', () => assert.deepEqual(drive.rerouteTimesMs, []));

      it('detects the arrival', () => assert.equal(drive.finalStatus, 'arrived'));

      it(`reroutes within ${MAX_REROUTE_SECONDS} s of a wrong turn`, async (context) => {
        const { fetchDirections } = directionsProcess;
        const { fixes, leftAtMs } = await simulateWrongTurn(fetchDirections, route, seed);

        const { rerouteTimesMs } = runGuidance(response, fixes);

        const delaySeconds = (rerouteTimesMs[0] - leftAtMs) / 1000;
        context.diagnostic(`rerouted after ${delaySeconds} s`);
        assert.ok(
          delaySeconds > 0 && delaySeconds <= MAX_REROUTE_SECONDS,
          `took ${delaySeconds} s`,
        );
      });
    });
  }
});
