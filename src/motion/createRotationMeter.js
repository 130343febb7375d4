import { createSmoother } from './filters.js';
import { DEG_PER_RAD, getDotProduct } from './vector.js';

const RATE_SMOOTHING_MS = 400;

/** Detects a phone that spins or pitches faster than it can in its mount. */
export function createRotationMeter({ maxYawRateDps, maxPitchRateDps }) {
  const smoothYawRate = createSmoother(RATE_SMOOTHING_MS);
  const smoothPitchRate = createSmoother(RATE_SMOOTHING_MS);

  function update(rotationRate, { up, yawRateDps }, lateralAxis, deltaMs) {
    // Leaning tips the lateral axis, which then sees part of the yaw rate.
    const pitchRateDps = getDotProduct(rotationRate, lateralAxis) * DEG_PER_RAD - yawRateDps * getDotProduct(up, lateralAxis);
    return {
      isSpinning: Math.abs(smoothYawRate(yawRateDps, deltaMs)) > maxYawRateDps,
      isPitching: Math.abs(smoothPitchRate(pitchRateDps, deltaMs)) > maxPitchRateDps,
    };
  }

  return { update };
}
