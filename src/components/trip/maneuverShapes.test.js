import { getManeuverShape } from './maneuverShapes';

const CENTER_X = 24;

describe('getManeuverShape', () => {
  test('draws a U-turn to the right', () => {
    const { tip, isMirrored } = getManeuverShape({ type: 'turn', modifier: 'uturn' });

    expect(tip.x > CENTER_X && !isMirrored).toBe(true);
  });

  test.each([
    ['left', 'a short', '0 1'],
    ['right', 'a long', '1 1'],
  ])('reaches the %s exit of a roundabout by %s clockwise arc', (modifier, _length, arcFlags) => {
    const { path } = getManeuverShape({ type: 'roundabout', modifier });

    expect(path).toContain(`A9.5 9.5 0 ${arcFlags} `);
  });

  test('never mirrors a roundabout', () => {
    expect(getManeuverShape({ type: 'roundabout', modifier: 'left' }).isMirrored).toBeUndefined();
  });

  test.each(['slight', 'sharp'])('draws a %s left turn as the mirrored right turn', (angle) => {
    const rightShape = getManeuverShape({ type: 'turn', modifier: `${angle}_right` });

    const leftShape = getManeuverShape({ type: 'turn', modifier: `${angle}_left` });

    expect(leftShape).toEqual({ ...rightShape, isMirrored: true });
  });

  test('tells a hook turn from a right turn', () => {
    const rightTurn = { type: 'turn', modifier: 'right' };

    const { path } = getManeuverShape({ ...rightTurn, isHookTurn: true });

    expect(path).not.toBe(getManeuverShape(rightTurn).path);
  });
});
