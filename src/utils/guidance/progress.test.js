import { buildPoint, buildRightTurnRoute, EAST } from '../../../testSupport/routeFixtures';
import { measureDistance } from './geometry';
import { prepareRoute } from './prepareRoute';
import { calculateProgress, getPoseAtOffset } from './progress';

const route = prepareRoute(buildRightTurnRoute());

describe('calculateProgress', () => {
  test('returns the next and the following maneuver', () => {
    expect(calculateProgress(route, 550)).toMatchObject({
      nextManeuver: { type: 'turn' },
      followingManeuver: { type: 'arrive' },
      metersToManeuver: expect.closeTo(450),
    });
  });

  test('returns the distance and the time to the destination', () => {
    expect(calculateProgress(route, 550)).toMatchObject({
      remainingMeters: expect.closeTo(1450),
      remainingSeconds: expect.closeTo(145),
    });
  });

  test('has no following maneuver on the last step', () => {
    expect(calculateProgress(route, 1500).followingManeuver).toBeNull();
  });

  test.each([
    [1960, false],
    [1975, true],
    [route.distanceMeters, true],
  ])('at offset %i m, hasArrived is %s', (offsetMeters, expected) => {
    expect(calculateProgress(route, offsetMeters).hasArrived).toBe(expected);
  });
});

describe('getPoseAtOffset', () => {
  test('interpolates between vertices', () => {
    const expectedPoint = buildPoint({ north: 1000, east: 225 });

    expect(measureDistance(getPoseAtOffset(route, 1225), expectedPoint)).toBeLessThan(1);
  });

  test('keeps the last heading at the end of the route', () => {
    expect(getPoseAtOffset(route, route.distanceMeters + 1).heading).toBeCloseTo(EAST, 0);
  });
});
