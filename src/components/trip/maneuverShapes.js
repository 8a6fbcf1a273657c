// Shapes on a 48 × 48 grid, drawn for a vehicle that enters from the bottom edge and keeps left.
// `tip` is the arrowhead: its point, and its direction in degrees clockwise from north.

const STRAIGHT = { path: 'M24 43V7', tip: { x: 24, y: 6, heading: 0 } };
const U_TURN = { path: 'M12 43V18a10.5 10.5 0 0 1 21 0v18', tip: { x: 33, y: 37, heading: 180 } };
const HOOK_TURN = {
  path: 'M20 43V33c0-6-10-7-10-13c0-3 2-5 6-5h25',
  tip: { x: 42, y: 15, heading: 90 },
};

const RIGHT_TURNS = {
  slight: { path: 'M17 43V30q0-4 3-7L34 9', tip: { x: 35, y: 8, heading: 45 } },
  normal: { path: 'M12 43V26a9 9 0 0 1 9-9h19', tip: { x: 41, y: 17, heading: 90 } },
  sharp: { path: 'M12 43V13c0-5 4-6 7-3l19 19', tip: { x: 39, y: 30, heading: 135 } },
};
const RIGHT_EXIT = {
  path: 'M14 43V35q0-5 4-9L35 9',
  tip: { x: 36, y: 8, heading: 45 },
  backgroundPath: 'M14 35V6',
};
const RIGHT_FORK = {
  path: 'M24 43V32q0-4 3-8L39 9',
  tip: { x: 40, y: 8, heading: 38 },
  backgroundPath: 'M24 32q0-4-3-8L9 9',
};
const RIGHT_MERGE = {
  path: 'M11 43c0-11 18-10 18-23V7',
  tip: { x: 29, y: 6, heading: 0 },
  backgroundPath: 'M29 43V20',
};
const SHAPES_BY_TYPE = { off_ramp: RIGHT_EXIT, fork: RIGHT_FORK, merge: RIGHT_MERGE };

const CENTER = 24;
const RING_RADIUS = 9.5;
const EXIT_RADIUS = 22;
// Degrees driven clockwise around the island, from the entry to the exit.
const ROUNDABOUT_SWEEPS = {
  sharp_left: 55,
  left: 90,
  slight_left: 135,
  straight: 180,
  slight_right: 225,
  right: 270,
  sharp_right: 300,
  uturn: 315,
};

function getPolarPoint(radius, heading) {
  const radians = (heading * Math.PI) / 180;
  return { x: CENTER + radius * Math.sin(radians), y: CENTER - radius * Math.cos(radians) };
}

function buildRoundaboutShape(modifier) {
  const sweep = ROUNDABOUT_SWEEPS[modifier ?? 'straight'];
  const heading = (180 + sweep) % 360;
  const exit = getPolarPoint(RING_RADIUS, heading);
  const tip = getPolarPoint(EXIT_RADIUS, heading);
  const entryY = CENTER + RING_RADIUS;
  // The arc's sweep flag is 1: Australian roundabouts run clockwise.
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 ${sweep > 180 ? 1 : 0} 1`;
  return {
    path: `M${CENTER} 45V${entryY}${arc} ${exit.x} ${exit.y}L${tip.x} ${tip.y}`,
    tip: { ...tip, heading },
    backgroundPath: `M${CENTER} ${entryY}A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${CENTER + 0.1} ${entryY}`,
    isCompact: true,
  };
}

/** Returns the arrow for a maneuver. A shape with `isMirrored` is drawn flipped left to right. */
export function getManeuverShape({ type, modifier, isHookTurn }) {
  if (isHookTurn) return HOOK_TURN;
  if (type === 'roundabout') return buildRoundaboutShape(modifier);
  if (modifier === 'uturn') return U_TURN;
  if (!modifier || modifier === 'straight') return STRAIGHT;

  const [side, angle = 'normal'] = modifier.split('_').reverse();
  return { ...(SHAPES_BY_TYPE[type] ?? RIGHT_TURNS[angle]), isMirrored: side === 'left' };
}
