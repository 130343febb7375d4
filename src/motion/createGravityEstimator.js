import { createSmoother, getSmoothingWeight } from './filters.js';
import { addScaledVector, DEG_PER_RAD, getDotProduct, getLength, normalizeVector, rotateVector, subtractVectors } from './vector.js';

// How long the accelerometer is averaged. Longer keeps more of a brake; shorter corrects gyroscope drift sooner.
const TRAVEL_MEMORY_MS = 5000;
const REST_MEMORY_MS = 500;
const RESTART_MEMORY_MS = 300;
const BRAKING_WEIGHT = 0.3;
const YAW_SMOOTHING_MS = 300;
// At this yaw rate the accelerometer's sideways reading has half its weight.
const TURN_YAW_RATE_DPS = 5;

/**
 * Tracks gravity in device axes. The gyroscope rotates the estimate, so that a slope or a change of posture is not
 * mistaken for braking, and the accelerometer slowly pulls it back, so that it does not drift.
 */
export function createGravityEstimator() {
  const smoothYawRate = createSmoother(YAW_SMOOTHING_MS);
  let gravity = null;
  let memoryMs = 0;

  /** `rotationRate` is free of bias; `lateralAxis` is the unit vector across the direction of travel. */
  function update({ acceleration, rotationRate, deltaMs }, { lateralAxis, isAtRest, isBraking }) {
    gravity = rotateVector(gravity ?? acceleration, normalizeVector(rotationRate), (-getLength(rotationRate) * deltaMs) / 1000);
    const yawRateDps = getDotProduct(rotationRate, normalizeVector(gravity)) * DEG_PER_RAD;

    // A bicycle leans until it feels no sideways force, so in a turn the accelerometer cannot see the lean. Trusting
    // it would leave an error that the rest of the turn rotates onto the forward axis, where it reads as braking.
    const lateralWeight = 1 / (1 + (smoothYawRate(yawRateDps, deltaMs) / TURN_YAW_RATE_DPS) ** 2);
    const error = subtractVectors(acceleration, gravity);
    const correction = addScaledVector(error, lateralAxis, (lateralWeight - 1) * getDotProduct(error, lateralAxis));

    const weight = getSmoothingWeight(deltaMs, isAtRest ? Math.min(memoryMs, REST_MEMORY_MS) : memoryMs);
    gravity = addScaledVector(gravity, correction, isBraking ? weight * BRAKING_WEIGHT : weight);
    memoryMs = Math.min(TRAVEL_MEMORY_MS, memoryMs + deltaMs);
    return { gravity, up: normalizeVector(gravity), yawRateDps };
  }

  /** Replaces the estimate after the phone has been handled. */
  function restart(apparentGravity) {
    gravity = apparentGravity;
    memoryMs = RESTART_MEMORY_MS;
  }

  return { update, restart };
}
