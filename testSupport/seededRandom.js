import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 30;

/** Returns a function that yields a repeatable sequence of uniform values in (0, 1). */
export function createUniformSampler(seed) {
  const generator = xoroshiro128plus(seed).jump();
  return () => unsafeUniformIntDistribution(1, RESOLUTION - 1, generator) / RESOLUTION;
}

/** Returns a function that yields standard normal values, by the Box–Muller transform. */
export function createNormalSampler(seed) {
  const sampleUniform = createUniformSampler(seed);
  return () => Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
}
