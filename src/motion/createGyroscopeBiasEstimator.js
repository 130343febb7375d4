import { chainSmoothers, createVectorSmoother, getSmoothingWeight } from './filters.js';
import { addScaledVector, DEG_PER_RAD, getDotProduct, getLength, subtractVectors, ZERO_VECTOR } from './vector.js';

const RATE_STAGE_MS = 500;
// Some phones read 5°/s on each axis at rest. A rate further than this from the estimate is a real rotation.
const MAX_BIAS_ERROR_DPS = 10;
// The memory grows with the evidence, so a large bias is learned quickly and then changes slowly.
const INITIAL_MEMORY_MS = 3000;
const MAX_MEMORY_MS = 40000;
// Without vibration and steering, a sample says this many times more about the bias.
const REST_SAMPLE_WEIGHT = 20;

/**
 * Estimates the rate that the gyroscope reports when nothing rotates.
 * At rest that is the reading itself. During travel it is the sum of two parts: the drift that the accelerometer
 * keeps correcting, and the yaw rate that remains on straight roads.
 */
export function createGyroscopeBiasEstimator() {
  const smoothRate = chainSmoothers(createVectorSmoother, RATE_STAGE_MS);
  let bias = ZERO_VECTOR;
  let memoryMs = INITIAL_MEMORY_MS;

  function measureTravelError(residualRate, up, driftRate) {
    const yawRadps = getDotProduct(residualRate, up);
    return addScaledVector(driftRate, up, Math.abs(yawRadps) * DEG_PER_RAD < MAX_BIAS_ERROR_DPS ? yawRadps : 0);
  }

  function update({ rotationRate, deltaMs }, { up, driftRate }, isAtRest) {
    const residualRate = subtractVectors(smoothRate(rotationRate, deltaMs), bias);
    const isStill = isAtRest && getLength(residualRate) * DEG_PER_RAD < MAX_BIAS_ERROR_DPS;
    const weightedMs = isStill ? deltaMs * REST_SAMPLE_WEIGHT : deltaMs;
    const error = isStill ? residualRate : measureTravelError(residualRate, up, driftRate);
    bias = addScaledVector(bias, error, getSmoothingWeight(weightedMs, memoryMs));
    memoryMs = Math.min(MAX_MEMORY_MS, memoryMs + weightedMs);
  }

  return { update, removeBias: (rotationRate) => subtractVectors(rotationRate, bias) };
}
