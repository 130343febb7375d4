import { createConditionTimer, createSmoother, getSmoothingWeight } from './filters.js';
import { DEG_PER_RAD, getAngleDeg, getCrossProduct, getDotProduct, interpolateVectors, normalizeVector, SCREEN_NORMAL } from './vector.js';

const STABLE_DURATION_MS = 2000;
const REFERENCE_SMOOTHING_MS = 2000;
const RATE_SMOOTHING_MS = 400;
// A mounted phone counts as handled beyond the first angle, and must then stay within the second.
const HANDLING_ANGLE_DEG = 24;
const STABLE_ANGLE_DEG = 14;
// Neither a brake nor a lean separates apparent gravity this far from gravity.
const MAX_GRAVITY_MISMATCH_DEG = 50;

/**
 * Decides whether the phone sits in its mount, and finds the axis across the direction of travel.
 * A lean moves only `gravity` and a brake moves only `apparentGravity`; a hand that tilts the phone moves both.
 * `isRotating` is the early sign of handling: it postpones a new brake or turn, but discards nothing.
 */
export function createMountDetector({ maxYawRateDps, maxPitchRateDps }) {
  const smoothYawRate = createSmoother(RATE_SMOOTHING_MS);
  const smoothPitchRate = createSmoother(RATE_SMOOTHING_MS);
  const measureStableDuration = createConditionTimer();
  let referenceGravity = null;
  let isStable = false;

  function update({ deltaMs, gravity, apparentGravity, rotationRate, yawRateDps, hasGyroscope }) {
    const referenceWeight = isStable ? getSmoothingWeight(deltaMs, REFERENCE_SMOOTHING_MS) : 0;
    referenceGravity = interpolateVectors(referenceGravity ?? apparentGravity, apparentGravity, referenceWeight);
    const apparentChangeDeg = getAngleDeg(apparentGravity, referenceGravity);
    // Without a gyroscope, `gravity` lags too far behind a hand to be a second opinion.
    const tiltChangeDeg = hasGyroscope ? Math.min(getAngleDeg(gravity, referenceGravity), apparentChangeDeg) : apparentChangeDeg;
    const isSpinning = Math.abs(smoothYawRate(yawRateDps, deltaMs)) > maxYawRateDps;
    const isHandled =
      isSpinning ||
      tiltChangeDeg > (isStable ? HANDLING_ANGLE_DEG : STABLE_ANGLE_DEG) ||
      getAngleDeg(gravity, apparentGravity) > MAX_GRAVITY_MISMATCH_DEG;
    if (isHandled) referenceGravity = apparentGravity;
    isStable = measureStableDuration(!isHandled, deltaMs) >= STABLE_DURATION_MS;

    const lateralAxis = normalizeVector(getCrossProduct(referenceGravity, SCREEN_NORMAL));
    // Rotation about the horizontal part of the lateral axis; about the axis itself, a leaning turn would count as pitch.
    const up = normalizeVector(gravity);
    const pitchRateDps = getDotProduct(rotationRate, lateralAxis) * DEG_PER_RAD - yawRateDps * getDotProduct(up, lateralAxis);
    const isPitching = Math.abs(smoothPitchRate(pitchRateDps, deltaMs)) > maxPitchRateDps;
    return { isHandled, isStable, isRotating: isPitching || tiltChangeDeg > STABLE_ANGLE_DEG, lateralAxis };
  }

  return { update };
}
