import { createGravityEstimator } from './createGravityEstimator.js';
import { createGyroscopeBiasEstimator } from './createGyroscopeBiasEstimator.js';
import { createMountDetector } from './createMountDetector.js';
import { createRotationMeter } from './createRotationMeter.js';
import { createVibrationMeter } from './createVibrationMeter.js';
import { getCrossProduct, getDotProduct, normalizeVector, subtractVectors, ZERO_VECTOR } from './vector.js';

/** Converts samples in device axes to quantities that do not depend on how the phone is mounted. */
export function createKinematicsEstimator(parameters) {
  const vibrationMeter = createVibrationMeter();
  const biasEstimator = createGyroscopeBiasEstimator();
  const gravityEstimator = createGravityEstimator(parameters.gravityMemoryMs);
  const rotationMeter = createRotationMeter(parameters);
  const mountDetector = createMountDetector();
  let lateralAxis = ZERO_VECTOR;

  function update(sample) {
    const { acceleration, nowMs, deltaMs } = sample;
    const { apparentGravity, vibrationMps2, isVibrating, isAtRest } = vibrationMeter.update(sample);
    const hasGyroscope = sample.rotationRate !== null;
    const rotationRate = hasGyroscope ? biasEstimator.removeBias(sample.rotationRate) : ZERO_VECTOR;
    const attitude = gravityEstimator.update({ acceleration, rotationRate, deltaMs }, lateralAxis, isAtRest);

    const { gravity, up, yawRateDps } = attitude;
    const { isSpinning, isPitching } = rotationMeter.update(rotationRate, attitude, lateralAxis, deltaMs);
    const mount = mountDetector.update({ gravity, apparentGravity, isSpinning, hasGyroscope }, deltaMs);
    if (mount.isHandled) gravityEstimator.restart(apparentGravity);
    if (hasGyroscope) biasEstimator.update(sample, attitude, isAtRest, mount);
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
      isPitching,
      linearAcceleration,
      decelerationMps2: -getDotProduct(linearAcceleration, forwardAxis),
      verticalMps2: getDotProduct(linearAcceleration, up),
      vibrationMps2,
      isVibrating,
      isAtRest,
      yawRateDps,
    };
  }

  return { update };
}
