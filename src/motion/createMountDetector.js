import { createConditionTimer, getSmoothingWeight } from './filters.js';
import { getAngleDeg, getCrossProduct, interpolateVectors, normalizeVector, SCREEN_NORMAL } from './vector.js';

const STABLE_DURATION_MS = 2000;
const REFERENCE_SMOOTHING_MS = 2000;
// A mounted phone counts as handled beyond the first angle, and must then stay within the second.
const HANDLING_ANGLE_DEG = 28;
const STABLE_ANGLE_DEG = 14;
// Neither a brake nor a lean separates apparent gravity this far from gravity.
const MAX_GRAVITY_MISMATCH_DEG = 42;

/**
 * Decides whether the phone sits in its mount, and finds the axis across the direction of travel.
 * A lean moves only `gravity` and a brake moves only `apparentGravity`; a hand that tilts the phone moves both.
 */
export function createMountDetector() {
  const measureStableDuration = createConditionTimer();
  let anchor = null;
  let isStable = false;

  function update(deltaMs, gravity, apparentGravity) {
    anchor ??= apparentGravity;
    if (isStable) anchor = interpolateVectors(anchor, apparentGravity, getSmoothingWeight(deltaMs, REFERENCE_SMOOTHING_MS));
    const tiltChangeDeg = Math.min(getAngleDeg(gravity, anchor), getAngleDeg(apparentGravity, anchor));
    const isHandled =
      tiltChangeDeg > (isStable ? HANDLING_ANGLE_DEG : STABLE_ANGLE_DEG) ||
      getAngleDeg(gravity, apparentGravity) > MAX_GRAVITY_MISMATCH_DEG;
    if (isHandled) anchor = apparentGravity;
    isStable = measureStableDuration(!isHandled, deltaMs) >= STABLE_DURATION_MS;
    return {
      isHandled,
      isStable,
      isTilting: tiltChangeDeg > STABLE_ANGLE_DEG,
      lateralAxis: normalizeVector(getCrossProduct(anchor, SCREEN_NORMAL)),
    };
  }

  return { update };
}
