import {
  buildFix,
  buildNorthboundFixes,
  buildRightTurnRoute,
  buildRoute,
  WEST,
} from '../../../testSupport/routeFixtures';
import { createGuidanceSession } from './guidanceSession';

const NETWORK_ERROR = { code: 'network_error' };

function startSession({ cachedRoute = null, fetchRoute }) {
  let nowMs = 0;
  const listeners = {
    onChange: jest.fn(),
    onRoute: jest.fn(),
    onPrompt: jest.fn(),
    onFasterRoute: jest.fn(),
  };
  const session = createGuidanceSession({
    cachedRoute,
    fetchRoute,
    getNowMs: () => nowMs,
    ...listeners,
  });
  return {
    ...session,
    ...listeners,
    getSnapshot: () => listeners.onChange.mock.lastCall[0],
    async drive(fixes) {
      for (const fix of fixes) {
        nowMs = fix.timestampMs;
        session.handleFix(fix);
        await new Promise(process.nextTick);
      }
    },
  };
}

function buildWrongTurnFixes(count) {
  return Array.from({ length: count }, (_, index) =>
    buildFix({ north: 500, east: -10 * (index + 1), heading: WEST, seconds: 51 + index }),
  );
}

describe('the first route', () => {
  test('is requested from the first fix, in its heading', async () => {
    const fetchRoute = jest.fn().mockResolvedValue(buildRightTurnRoute());
    const fix = buildFix({ heading: 12 });

    await startSession({ fetchRoute }).drive([fix]);

    expect(fetchRoute.mock.calls).toEqual([[{ lat: fix.lat, lng: fix.lng, heading: 12 }]]);
  });

  test('is requested without a heading when the vehicle is stationary', async () => {
    const fetchRoute = jest.fn().mockResolvedValue(buildRightTurnRoute());

    await startSession({ fetchRoute }).drive([buildFix({ speedMps: 0 })]);

    expect(fetchRoute.mock.lastCall[0].heading).toBeUndefined();
  });

  test('is reported as unavailable when the request fails', async () => {
    const session = startSession({
      fetchRoute: jest.fn().mockRejectedValue({ code: 'unroutable' }),
    });

    await session.drive([buildFix({})]);

    expect(session.getSnapshot()).toMatchObject({ status: 'unavailable', errorCode: 'unroutable' });
  });

  test('is requested again with exponential backoff', async () => {
    const fetchRoute = jest.fn().mockRejectedValue(NETWORK_ERROR);

    await startSession({ fetchRoute }).drive(buildNorthboundFixes(0, 600));

    expect(fetchRoute).toHaveBeenCalledTimes([0, 5, 15, 35].length);
  });

  test('is discarded when it arrives after stop', async () => {
    const session = startSession({
      fetchRoute: jest.fn().mockResolvedValue(buildRightTurnRoute()),
    });

    const pendingDrive = session.drive([buildFix({})]);
    session.stop();
    await pendingDrive;

    expect(session.onRoute).not.toHaveBeenCalled();
  });
});

describe('without a network', () => {
  function startOfflineSession() {
    const fetchRoute = jest.fn().mockRejectedValue(NETWORK_ERROR);
    return startSession({ cachedRoute: buildRightTurnRoute(), fetchRoute });
  }

  test('guides along the cached route', async () => {
    const session = startOfflineSession();

    await session.drive(buildNorthboundFixes(0, 700));

    expect(session.onPrompt.mock.lastCall[0].text).toBe('Road 1 in 400 metres');
  });

  test('keeps the cached route after a wrong turn', async () => {
    const session = startOfflineSession();

    await session.drive([...buildNorthboundFixes(0, 500), ...buildWrongTurnFixes(10)]);

    expect(session.getSnapshot()).toMatchObject({ status: 'off_route', route: expect.any(Object) });
  });
});

describe('the arrival', () => {
  test('is announced when the vehicle stops just short of the destination', async () => {
    const route = buildRoute([{}, { north: 500 }, { north: 500, east: 5 }]);
    const session = startSession({ fetchRoute: jest.fn().mockResolvedValue(route) });
    const restingFix = buildFix({ north: 490, speedMps: 0, seconds: 50 });

    await session.drive([...buildNorthboundFixes(0, 490), restingFix]);

    expect(session.onPrompt.mock.lastCall[0].text).toBe('Road 2 now');
  });
});

describe('a wrong turn', () => {
  test('is rerouted once', async () => {
    const detour = buildRoute([{ north: 500 }, { north: 500, east: -900 }]);
    const fetchRoute = jest
      .fn()
      .mockResolvedValueOnce(buildRightTurnRoute())
      .mockResolvedValue(detour);
    const session = startSession({ fetchRoute });

    await session.drive([...buildNorthboundFixes(0, 500), ...buildWrongTurnFixes(30)]);

    expect(session.onRoute.mock.calls.slice(1)).toEqual([[detour]]);
  });
});

describe('the faster-route check', () => {
  const freeway = buildRoute([{}, { north: 6000 }]);
  const freewayRemainder = buildRoute([{ north: 1200 }, { north: 6000 }]);
  const bypass = buildRoute([
    { north: 1200 },
    { north: 2000 },
    { north: 4000, east: 900 },
    { north: 6000 },
  ]);

  async function driveTwoMinutes({ best, currentSeconds }) {
    const fetchRoute = jest
      .fn(async ({ via }) =>
        via ? { ...freewayRemainder, durationSeconds: currentSeconds } : best,
      )
      .mockResolvedValueOnce(freeway);
    const session = startSession({ fetchRoute });
    await session.drive(buildNorthboundFixes(0, 1200));
    return session;
  }

  test('switches when traffic makes the current route two minutes slower', async () => {
    const currentSeconds = bypass.durationSeconds + 121;

    const session = await driveTwoMinutes({ best: bypass, currentSeconds });

    expect(session.onRoute).toHaveBeenLastCalledWith(bypass);
    expect(session.onFasterRoute).toHaveBeenCalledWith(expect.closeTo(121));
  });

  test('stays on the current roads for a smaller saving', async () => {
    const currentSeconds = bypass.durationSeconds + 119;

    const session = await driveTwoMinutes({ best: bypass, currentSeconds });

    expect(session.getSnapshot().route.geometry).toBe(freewayRemainder.geometry);
  });

  test('updates the congestion of the same roads', async () => {
    const congestion = [{ startMeters: 1000, endMeters: 2000, level: 'slow' }];

    const session = await driveTwoMinutes({ best: { ...freewayRemainder, congestion } });

    expect(session.getSnapshot().route.congestion).toEqual(congestion);
  });

  test('announces nothing when the roads are the same', async () => {
    const session = await driveTwoMinutes({ best: freewayRemainder });

    expect(session.onPrompt).toHaveBeenCalledTimes(1);
  });
});
