import { createGravityEstimator } from './createGravityEstimator.js';
import { createGyroscopeBiasEstimator } from './createGyroscopeBiasEstimator.js';
import { createMountDetector } from './createMountDetector.js';
import { createVibrationMeter } from './createVibrationMeter.js';
import { getCrossProduct, getDotProduct, normalizeVector, subtractVectors, ZERO_VECTOR } from './vector.js';

/** Converts samples in device axes to quantities that do not depend on how the phone is mounted. */
export function createKinematicsEstimator() {
  const vibrationMeter = createVibrationMeter();
  const biasEstimator = createGyroscopeBiasEstimator();
  const gravityEstimator = createGravityEstimator();
  const mountDetector = createMountDetector();
  let lateralAxis = ZERO_VECTOR;

  function update(sample, isBraking) {
    const { acceleration, nowMs, deltaMs } = sample;
    const { apparentGravity, vibrationMps2, isAtRest } = vibrationMeter.update(sample);
    const rotationRate = sample.rotationRate ? biasEstimator.removeBias(sample, isAtRest) : ZERO_VECTOR;
    const { gravity, up, yawRateDps } = gravityEstimator.update(
      { acceleration, rotationRate, deltaMs },
      { lateralAxis, isAtRest, isBraking }
    );
    const mount = mountDetector.update(deltaMs, gravity, apparentGravity);
    if (mount.isHandled) gravityEstimator.restart(apparentGravity);
    lateralAxis = mount.lateralAxis;

    // Horizontal and perpendicular to the lateral axis, so the cornering force of a leaning turn has no part in it.
    const forwardAxis = normalizeVector(getCrossProduct(up, lateralAxis));
    const linearAcceleration = subtractVectors(acceleration, gravity);
    return {
      nowMs,
      deltaMs,
      gravity,
      apparentGravity,
      mount,
      linearAcceleration,
      decelerationMps2: -getDotProduct(linearAcceleration, forwardAxis),
      verticalMps2: getDotProduct(linearAcceleration, up),
      vibrationMps2,
      yawRateDps,
    };
  }

  return { update };
}
