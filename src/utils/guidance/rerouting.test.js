import { buildFix, buildRightTurnRoute } from '../../../testSupport/routeFixtures';
import { prepareRoute } from './prepareRoute';
import { isRetryDue, isWorthSwitching, recordAttempt, shouldReroute } from './rerouting';
import { createTracking } from './tracking';

const route = prepareRoute(buildRightTurnRoute());
const carParkFix = buildFix({ north: 500, east: 100 });
const offRoute = { ...createTracking(), offsetMeters: 500, isOffRoute: true, lastFix: carParkFix };
const attempt = recordAttempt(null, carParkFix, 0);

describe('shouldReroute', () => {
  test('is true as soon as the vehicle is off the route', () => {
    expect(shouldReroute({ route, tracking: offRoute, attempt: null, nowMs: 0 })).toBe(true);
  });

  test('is false while the vehicle stays where the last route was requested', () => {
    expect(shouldReroute({ route, tracking: offRoute, attempt, nowMs: 600_000 })).toBe(false);
  });

  test('is true again after the delay and 50 m of travel', () => {
    const tracking = { ...offRoute, lastFix: buildFix({ north: 500, east: 160 }) };

    expect(shouldReroute({ route, tracking, attempt, nowMs: 5000 })).toBe(true);
  });

  test('is true without travel when the last request failed', () => {
    const failed = { ...attempt, hasFailed: true };

    expect(shouldReroute({ route, tracking: offRoute, attempt: failed, nowMs: 5000 })).toBe(true);
  });

  test.each([
    [100, 2, false],
    [100, 12, true],
    [200, 2, true],
  ])('%i m past the destination at %i m/s, is %s', (metersPast, speedMps, expected) => {
    const lastFix = buildFix({ north: 1000, east: 1000 + metersPast, speedMps });
    const tracking = { ...offRoute, offsetMeters: route.distanceMeters, lastFix };

    expect(shouldReroute({ route, tracking, attempt: null, nowMs: 0 })).toBe(expected);
  });
});

describe('isRetryDue', () => {
  test.each([
    [1, 5000],
    [2, 10_000],
    [4, 40_000],
    [20, 60_000],
  ])('after attempt %i, becomes true at %i ms', (count, delayMs) => {
    const results = [delayMs - 1, delayMs].map((nowMs) => isRetryDue({ ...attempt, count }, nowMs));

    expect(results).toEqual([false, true]);
  });
});

describe('isWorthSwitching', () => {
  test.each([
    [119, false],
    [120, true],
  ])('for a saving of %i s, is %s', (savedSeconds, expected) => {
    expect(isWorthSwitching(1000, 1000 - savedSeconds)).toBe(expected);
  });
});
