import { createConditionTimer, getSmoothingWeight, throttleUpdates } from './filters.js';
import { getAngleDeg, getCrossProduct, getDotProduct, interpolateVectors, normalizeVector, SCREEN_NORMAL } from './vector.js';

// The inputs are already smooth, so more frequent updates would only cost time.
const UPDATE_INTERVAL_MS = 40;
const STABLE_DURATION_MS = 2000;
const REFERENCE_SMOOTHING_MS = 3000;
// A mounted phone counts as handled beyond the first angle, and must then stay within the second.
const HANDLING_ANGLE_DEG = 24;
const STABLE_ANGLE_DEG = 14;
// Neither a brake nor a lean separates apparent gravity this far from gravity.
const MAX_GRAVITY_MISMATCH_DEG = 50;

/** The angle by which `first` and `second` have both tilted away from `reference` in the same direction. */
function getCommonTiltDeg(reference, first, second) {
  const alignment = getDotProduct(normalizeVector(getCrossProduct(reference, first)), normalizeVector(getCrossProduct(reference, second)));
  return Math.max(0, alignment) * Math.min(getAngleDeg(reference, first), getAngleDeg(reference, second));
}

/**
 * Decides whether the phone sits in its mount, and finds the axis across the direction of travel.
 * A lean moves only `gravity` and a brake moves only `apparentGravity`; a hand that tilts the phone moves both.
 * `isTilted` is the early sign of handling. It blocks a new brake or turn, without the 2 s wait afterwards.
 */
export function createMountDetector() {
  const measureStableDuration = createConditionTimer();
  let referenceGravity = null;
  let isStable = false;

  function update({ gravity, apparentGravity, isSpinning, hasGyroscope }, deltaMs) {
    const referenceWeight = isStable ? getSmoothingWeight(deltaMs, REFERENCE_SMOOTHING_MS) : 0;
    referenceGravity = interpolateVectors(referenceGravity ?? apparentGravity, apparentGravity, referenceWeight);
    // Without a gyroscope, `gravity` lags too far behind a hand to be a second opinion.
    const tiltChangeDeg = getCommonTiltDeg(referenceGravity, hasGyroscope ? gravity : apparentGravity, apparentGravity);
    const isHandled =
      isSpinning ||
      tiltChangeDeg > (isStable ? HANDLING_ANGLE_DEG : STABLE_ANGLE_DEG) ||
      getAngleDeg(gravity, apparentGravity) > MAX_GRAVITY_MISMATCH_DEG;
    if (isHandled) referenceGravity = apparentGravity;
    isStable = measureStableDuration(!isHandled, deltaMs) >= STABLE_DURATION_MS;

    const lateralAxis = normalizeVector(getCrossProduct(referenceGravity, SCREEN_NORMAL));
    return { isHandled, isStable, isTilted: tiltChangeDeg > STABLE_ANGLE_DEG, lateralAxis };
  }

  return { update: throttleUpdates(update, UPDATE_INTERVAL_MS) };
}
