import { createMovingAverage, createSmoother } from './filters.js';

const ERROR_SMOOTHING_MS = 2000;
// Beyond this error per sample, the errors of a few seconds can add up to a turn.
const MAX_SAMPLE_ERROR_DEG = 10;

/** Integrates the yaw rate to a heading that is averaged over `windowMs`. Positive is left, and it does not wrap at 360°. */
export function createHeadingEstimator(windowMs) {
  const smoothYawRate = createMovingAverage(windowMs);
  const smoothErrorPower = createSmoother(ERROR_SMOOTHING_MS);
  let previousYawRateDps = 0;
  let headingDeg = 0;

  /** `isReliable` is false when the rate changes too much between samples to be integrated, as in a run at 12 Hz. */
  function update({ yawRateDps, deltaMs }) {
    const sampleErrorDeg = ((yawRateDps - previousYawRateDps) * deltaMs) / 1000;
    previousYawRateDps = yawRateDps;
    headingDeg += (smoothYawRate(yawRateDps, deltaMs) * deltaMs) / 1000;
    return { headingDeg, isReliable: smoothErrorPower(sampleErrorDeg ** 2, deltaMs) < MAX_SAMPLE_ERROR_DEG ** 2 };
  }

  return { update };
}
