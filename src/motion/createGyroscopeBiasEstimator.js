import { chainSmoothers, createVectorSmoother, getSmoothingWeight } from './filters.js';
import { DEG_PER_RAD, getLength, interpolateVectors, subtractVectors, ZERO_VECTOR } from './vector.js';

const RATE_STAGE_MS = 500;
// Some phones read 5°/s on each axis at rest. A rate further than this from the estimate is a real rotation.
const MAX_BIAS_ERROR_DPS = 10;
const INITIAL_MEMORY_MS = 1000;
const MAX_MEMORY_MS = 60000;
// Without vibration and steering, a sample says this many times more about the bias.
const REST_SAMPLE_WEIGHT = 20;

/**
 * Estimates the rate that the gyroscope reports when nothing rotates. Apart from turns and posture changes, which are
 * fast and left out, a mounted phone keeps its attitude, so the bias is the long-term mean of the rate.
 */
export function createGyroscopeBiasEstimator() {
  const smoothRate = chainSmoothers(createVectorSmoother, RATE_STAGE_MS);
  let bias = ZERO_VECTOR;
  let memoryMs = INITIAL_MEMORY_MS;

  /** Returns `rotationRate` without the bias. */
  function removeBias({ rotationRate, deltaMs }, isAtRest) {
    const meanRate = smoothRate(rotationRate, deltaMs);
    if (getLength(subtractVectors(meanRate, bias)) * DEG_PER_RAD < MAX_BIAS_ERROR_DPS) {
      const weightedMs = deltaMs * (isAtRest ? REST_SAMPLE_WEIGHT : 1);
      bias = interpolateVectors(bias, meanRate, getSmoothingWeight(weightedMs, memoryMs));
      memoryMs = Math.min(MAX_MEMORY_MS, memoryMs + weightedMs);
    }
    return subtractVectors(rotationRate, bias);
  }

  return { removeBias };
}
