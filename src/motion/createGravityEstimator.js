import { createSmoother, getSmoothingWeight } from './filters.js';
import {
  addScaledVector,
  DEG_PER_RAD,
  getCrossProduct,
  getDotProduct,
  getLength,
  GRAVITY_MPS2,
  normalizeVector,
  rotateVector,
  scaleVector,
  subtractVectors,
} from './vector.js';

// At rest the accelerometer reads nothing but gravity.
const REST_MEMORY_MS = 500;
const RESTART_MEMORY_MS = 300;
const YAW_SMOOTHING_MS = 300;
// At this yaw rate the accelerometer's sideways reading has half its weight.
const TURN_YAW_RATE_DPS = 6;

/**
 * Tracks gravity in device axes. The gyroscope rotates the estimate, so that a slope or a change of posture is not
 * mistaken for braking, and the accelerometer slowly pulls it back, so that it does not drift.
 *
 * @param {number} maxMemoryMs How long the accelerometer is averaged. Longer keeps more of a brake; shorter corrects drift sooner.
 */
export function createGravityEstimator(maxMemoryMs) {
  const smoothYawRate = createSmoother(YAW_SMOOTHING_MS);
  let gravity = null;
  let memoryMs = 0;

  // A bicycle leans until it feels no sideways force, so in a turn the accelerometer cannot see the lean. Trusting
  // it would leave an error that the rest of the turn rotates onto the forward axis, where it reads as braking.
  function discountCornering(error, lateralAxis, yawRateDps) {
    const lateralWeight = 1 / (1 + (yawRateDps / TURN_YAW_RATE_DPS) ** 2);
    return addScaledVector(error, lateralAxis, (lateralWeight - 1) * getDotProduct(error, lateralAxis));
  }

  /**
   * `rotationRate` is free of known bias; `lateralAxis` is the unit vector across the direction of travel.
   * The returned `driftRate` is the rotation in rad/s that the accelerometer took back.
   */
  function update({ acceleration, rotationRate, deltaMs }, lateralAxis, isAtRest) {
    gravity = rotateVector(gravity ?? acceleration, normalizeVector(rotationRate), (-getLength(rotationRate) * deltaMs) / 1000);
    const up = normalizeVector(gravity);
    const yawRateDps = getDotProduct(rotationRate, up) * DEG_PER_RAD;
    const error = discountCornering(subtractVectors(acceleration, gravity), lateralAxis, smoothYawRate(yawRateDps, deltaMs));
    // The weight must not depend on the error: clipping lopsided vibration would shift its mean.
    const weight = getSmoothingWeight(deltaMs, isAtRest ? Math.min(memoryMs, REST_MEMORY_MS) : memoryMs);
    gravity = addScaledVector(gravity, error, weight);
    memoryMs = Math.min(maxMemoryMs, memoryMs + deltaMs);
    return { gravity, up, yawRateDps, driftRate: scaleVector(getCrossProduct(up, error), (weight * 1000) / deltaMs / GRAVITY_MPS2) };
  }

  /** Replaces the estimate after the phone has been handled. */
  function restart(apparentGravity) {
    gravity = apparentGravity;
    memoryMs = RESTART_MEMORY_MS;
  }

  return { update, restart };
}
