import { translatePoint } from '../src/utils/guidance/geometry';
import { calculateProgress, getPoseAtOffset } from '../src/utils/guidance/progress';
import { createNormalSampler } from './seededRandom';

const POSITION_NOISE_METERS = 10;
const HEADING_NOISE_DEGREES = 5;
const SPEED_NOISE_MPS = 0.5;
const MIN_SPEED_MPS = 3;

/** Returns the routing engine's average speed for the step that contains `offsetMeters`. */
function getStepSpeedMps(route, offsetMeters) {
  const { nextManeuver } = calculateProgress(route, offsetMeters);
  const previousManeuver = route.maneuvers[route.maneuvers.indexOf(nextManeuver) - 1];
  const stepMeters = nextManeuver.offsetMeters - previousManeuver.offsetMeters;
  return Math.max(stepMeters / Math.max(previousManeuver.durationSeconds, 1), MIN_SPEED_MPS);
}

/**
 * Returns one fix per second along a prepared route, with Gaussian noise of 10 m on each axis.
 * `trueOffsetMeters` is where the vehicle really was. The drive ends with five seconds at rest.
 */
export function simulateDrive(route, { seed, startMs = 0 }) {
  const sampleNormal = createNormalSampler(seed);
  const samples = [];
  for (let offsetMeters = 0; offsetMeters < route.distanceMeters;) {
    const speedMps = getStepSpeedMps(route, offsetMeters);
    samples.push({ offsetMeters, speedMps });
    offsetMeters += speedMps;
  }
  samples.push(...Array(5).fill({ offsetMeters: route.distanceMeters, speedMps: 0 }));

  return samples.map(({ offsetMeters, speedMps }, index) => {
    const pose = getPoseAtOffset(route, offsetMeters);
    const shiftedNorth = translatePoint(pose, sampleNormal() * POSITION_NOISE_METERS, 0);
    return {
      ...translatePoint(shiftedNorth, sampleNormal() * POSITION_NOISE_METERS, 90),
      heading: (pose.heading + sampleNormal() * HEADING_NOISE_DEGREES + 360) % 360,
      speedMps: Math.max(0, speedMps + sampleNormal() * SPEED_NOISE_MPS),
      accuracyMeters: POSITION_NOISE_METERS,
      timestampMs: startMs + index * 1000,
      trueOffsetMeters: offsetMeters,
    };
  });
}
