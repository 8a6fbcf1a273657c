import { simulateDrive } from '../../../testSupport/driveSimulation';
import {
  buildFix,
  buildNorthboundFixes,
  buildRightTurnRoute,
  buildRoute,
  EAST,
  SOUTH,
  WEST,
} from '../../../testSupport/routeFixtures';
import { prepareRoute } from './prepareRoute';
import { applyFix, applyTick, createTracking } from './tracking';

const rightTurnRoute = prepareRoute(buildRightTurnRoute());

function applyFixes(route, fixes, initialTracking = createTracking()) {
  return fixes.reduce((tracking, fix) => applyFix(route, tracking, fix), initialTracking);
}

function buildFixes(count, buildOptions) {
  return Array.from({ length: count }, (_, index) => buildFix(buildOptions(index + 1)));
}

describe('applyFix', () => {
  const at500Meters = applyFixes(rightTurnRoute, buildNorthboundFixes(0, 500));

  test('follows a vehicle along the route', () => {
    expect(at500Meters.offsetMeters).toBeCloseTo(500, 0);
  });

  test('locates a first fix in the middle of the route', () => {
    const fix = buildFix({ north: 1000, east: 300, heading: EAST });

    expect(applyFixes(rightTurnRoute, [fix]).offsetMeters).toBeCloseTo(1300, 0);
  });

  test('follows fixes that have no speed or heading', () => {
    const fixes = buildNorthboundFixes(0, 500).map((fix) => ({
      ...fix,
      speedMps: null,
      heading: null,
    }));

    expect(applyFixes(rightTurnRoute, fixes).offsetMeters).toBeCloseTo(490, 0);
  });

  test('ignores an inaccurate fix', () => {
    const fix = buildFix({ north: 510, east: 40, seconds: 51, accuracyMeters: 120 });

    expect(applyFix(rightTurnRoute, at500Meters, fix)).toBe(at500Meters);
  });

  test('ignores a fix that is older than the previous one', () => {
    const fix = buildFix({ north: 490, seconds: 49 });

    expect(applyFix(rightTurnRoute, at500Meters, fix)).toBe(at500Meters);
  });

  test('skips no step during a 9 s jump to a later road', () => {
    const fixes = buildFixes(9, (count) => ({
      north: 1000,
      east: 200 + count * 10,
      heading: EAST,
      seconds: 50 + count,
    }));

    expect(applyFixes(rightTurnRoute, fixes, at500Meters)).toBe(at500Meters);
  });

  test('stays on the route during a 9 s jump away from it', () => {
    const fixes = buildFixes(9, (count) => ({ north: 500, east: -400, seconds: 50 + count }));

    expect(applyFixes(rightTurnRoute, fixes, at500Meters).isOffRoute).toBe(false);
  });

  test('stays on the route after one fix 55 m beside it', () => {
    const fix = buildFix({ north: 510, east: 55, seconds: 51 });

    expect(applyFix(rightTurnRoute, at500Meters, fix).isOffRoute).toBe(false);
  });

  test('leaves the route within 6 s of a wrong turn', () => {
    const fixes = buildFixes(6, (count) => ({
      north: 500,
      east: -count * 10.5,
      heading: WEST,
      seconds: 50 + count,
    }));

    expect(applyFixes(rightTurnRoute, fixes, at500Meters).isOffRoute).toBe(true);
  });

  test('leaves the route within 6 s of missing a turn', () => {
    expect(applyFixes(rightTurnRoute, buildNorthboundFixes(0, 1060)).isOffRoute).toBe(true);
  });

  test('leaves the route on a parallel street whose fixes straddle the 50 m limit', () => {
    const fixes = buildFixes(4, (count) => ({
      north: 500 + count * 10,
      east: count % 2 ? 55 : 40,
      seconds: 50 + count,
    }));

    expect(applyFixes(rightTurnRoute, fixes, at500Meters).isOffRoute).toBe(true);
  });

  test('leaves the route when the vehicle drives it in the opposite direction', () => {
    const fixes = buildFixes(4, (count) => ({
      north: 500 - count * 10,
      heading: SOUTH,
      seconds: 50 + count,
    }));

    expect(applyFixes(rightTurnRoute, fixes, at500Meters).isOffRoute).toBe(true);
  });

  test('rejoins the route further on after a detour', () => {
    const offRoute = { ...at500Meters, isOffRoute: true, deviationStartedAtMs: 51_000 };
    const fix = buildFix({ north: 1000, east: 800, heading: EAST, seconds: 80 });

    expect(applyFix(rightTurnRoute, offRoute, fix).offsetMeters).toBeCloseTo(1800, 0);
  });

  test('does not drift past the turn while the vehicle waits before it', () => {
    const atStopLine = applyFixes(rightTurnRoute, buildNorthboundFixes(0, 990));
    const fixes = buildFixes(60, (count) => ({
      north: 1000,
      east: (count % 3) * 12,
      speedMps: 0,
      seconds: 99 + count,
    }));

    expect(applyFixes(rightTurnRoute, fixes, atStopLine).offsetMeters).toBeCloseTo(990, 0);
  });

  test.each([1, 2, 3, 4, 5])(
    'keeps to the right pass of a self-overlapping loop (seed %i)',
    (seed) => {
      const loop = [{}, { north: 300 }, { north: 300, east: 30 }, { east: 30 }];
      const route = prepareRoute(buildRoute([...loop, ...loop]));
      let tracking = createTracking();

      const errorsMeters = simulateDrive(route, { seed }).map((fix) => {
        tracking = applyFix(route, tracking, fix);
        return Math.abs(tracking.offsetMeters - fix.trueOffsetMeters);
      });

      expect(Math.max(...errorsMeters)).toBeLessThan(40);
    },
  );
});

describe('applyTick', () => {
  const tunnelRoute = prepareRoute(
    buildRightTurnRoute({ tunnels: [{ startMeters: 320, endMeters: 800 }] }),
  );
  const atPortal = applyFixes(tunnelRoute, buildNorthboundFixes(0, 300));

  test('advances at the entry speed through a tunnel without fixes', () => {
    expect(applyTick(tunnelRoute, atPortal, 50_000).offsetMeters).toBeCloseTo(500, 0);
  });

  test('stops the estimate at the end of the tunnel', () => {
    expect(applyTick(tunnelRoute, atPortal, 300_000).offsetMeters).toBe(800);
  });

  test('corrects the estimate with the first fix after the tunnel', () => {
    const estimated = applyTick(tunnelRoute, atPortal, 70_000);

    const tracking = applyFix(tunnelRoute, estimated, buildFix({ north: 850, seconds: 71 }));

    expect(tracking.offsetMeters).toBeCloseTo(850, 0);
  });

  test('does not advance when the signal is lost on an open road', () => {
    const onOpenRoad = applyFixes(tunnelRoute, buildNorthboundFixes(0, 100));

    expect(applyTick(tunnelRoute, onOpenRoad, 60_000)).toBe(onOpenRoad);
  });

  test('does not advance a vehicle that stopped before the tunnel', () => {
    const stopped = applyFixes(tunnelRoute, [buildFix({ north: 300, speedMps: 0 })]);

    expect(applyTick(tunnelRoute, stopped, 60_000)).toBe(stopped);
  });
});
