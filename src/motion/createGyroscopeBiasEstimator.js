import { chainSmoothers, createVectorSmoother, getSmoothingWeight } from './filters.js';
import { addScaledVector, DEG_PER_RAD, getDotProduct, getLength, subtractVectors, ZERO_VECTOR } from './vector.js';

const RATE_STAGE_MS = 500;
// Some phones read 5°/s on each axis at rest. A rate further than this from the estimate is a real rotation.
const MAX_BIAS_ERROR_DPS = 10;
// Lower, so that a gentle bend mistaken for bias cannot add up to a turn the other way.
const MAX_YAW_BIAS_ERROR_DPS = 7;
// The memory grows with the evidence, so a large bias is learned quickly and then changes slowly.
const INITIAL_MEMORY_MS = 1000;
const SETTLED_MEMORY_MS = 6000;
const MAX_MEMORY_MS = 40000;
// Without vibration and steering, a sample says this many times more about the bias.
const REST_SAMPLE_WEIGHT = 6;

/**
 * Estimates the rate that the gyroscope reports when nothing rotates. At rest that is the reading itself.
 * During travel it is the yaw rate that remains on straight roads, plus the drift that the accelerometer keeps correcting.
 * Drift takes seconds to show, so until the estimate has settled the mean reading replaces it.
 */
export function createGyroscopeBiasEstimator() {
  const smoothRate = chainSmoothers(createVectorSmoother, RATE_STAGE_MS);
  let bias = ZERO_VECTOR;
  let memoryMs = INITIAL_MEMORY_MS;

  function addEvidence(error, durationMs) {
    bias = addScaledVector(bias, error, getSmoothingWeight(durationMs, memoryMs));
    memoryMs = Math.min(MAX_MEMORY_MS, memoryMs + durationMs);
  }

  function update({ rotationRate, deltaMs }, { up, driftRate }, isAtRest, mount) {
    const residualRate = subtractVectors(smoothRate(rotationRate, deltaMs), bias);
    const isPlausibleBias = getLength(residualRate) * DEG_PER_RAD < MAX_BIAS_ERROR_DPS;
    // What was learned in the hand may be a slow movement of the hand.
    if (mount.isHandled) memoryMs = INITIAL_MEMORY_MS;
    if (isAtRest && isPlausibleBias) {
      addEvidence(residualRate, deltaMs * REST_SAMPLE_WEIGHT);
    } else if (mount.isStable) {
      const yawRadps = getDotProduct(residualRate, up);
      const tiltError = memoryMs < SETTLED_MEMORY_MS && isPlausibleBias ? addScaledVector(residualRate, up, -yawRadps) : driftRate;
      addEvidence(addScaledVector(tiltError, up, Math.abs(yawRadps) * DEG_PER_RAD < MAX_YAW_BIAS_ERROR_DPS ? yawRadps : 0), deltaMs);
    }
  }

  return { update, removeBias: (rotationRate) => subtractVectors(rotationRate, bias) };
}
