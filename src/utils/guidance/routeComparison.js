import { getPoseAtOffset } from './progress';
import { findProjections } from './routeMatching';

const SAMPLE_SPACING_METERS = 200;
const MAX_VIA_COUNT = 5;
// Any speed at which `findProjections` compares headings.
const SAMPLE_SPEED_MPS = 10;

/**
 * Returns up to five evenly spread points of `route` beyond `startMeters` that `candidate` does
 * not pass. The result is empty when both follow the same roads.
 */
export function findDivergentPoints(route, startMeters, candidate) {
  const sampleCount = Math.floor((route.distanceMeters - startMeters) / SAMPLE_SPACING_METERS);
  const divergentPoints = Array.from({ length: sampleCount }, (_, index) =>
    getPoseAtOffset(route, startMeters + (index + 1) * SAMPLE_SPACING_METERS),
  ).filter((pose) => {
    const fix = { ...pose, speedMps: SAMPLE_SPEED_MPS, accuracyMeters: 0 };
    return findProjections(candidate, fix).length === 0;
  });

  const viaCount = Math.min(divergentPoints.length, MAX_VIA_COUNT);
  return Array.from(
    { length: viaCount },
    (_, index) => divergentPoints[Math.floor(((index + 0.5) * divergentPoints.length) / viaCount)],
  );
}
