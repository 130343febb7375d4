import { chainSmoothers, createConditionTimer, createSmoother, createVectorSmoother } from './filters.js';
import { getDotProduct, subtractVectors } from './vector.js';

const APPARENT_GRAVITY_STAGE_MS = 300;
const BASELINE_SMOOTHING_MS = 150;
const POWER_SMOOTHING_MS = 250;
const REST_MAX_VIBRATION_MPS2 = 0.25;
const REST_DELAY_MS = 500;

/**
 * Splits the accelerometer reading into a slow and a fast part.
 * - `apparentGravity`: the slow part. It tilts under braking, but stays in the plane of a bicycle that leans into a turn.
 * - `vibrationMps2`: the RMS of the fast part.
 * - `isAtRest`: there has been almost no vibration for a moment.
 */
export function createVibrationMeter() {
  const smoothGravity = chainSmoothers(createVectorSmoother, APPARENT_GRAVITY_STAGE_MS);
  const smoothBaseline = createVectorSmoother(BASELINE_SMOOTHING_MS);
  const smoothPower = createSmoother(POWER_SMOOTHING_MS);
  const measureRestDuration = createConditionTimer();

  function update({ acceleration, deltaMs }) {
    const vibration = subtractVectors(acceleration, smoothBaseline(acceleration, deltaMs));
    const vibrationMps2 = Math.sqrt(smoothPower(getDotProduct(vibration, vibration), deltaMs));
    return {
      apparentGravity: smoothGravity(acceleration, deltaMs),
      vibrationMps2,
      isAtRest: measureRestDuration(vibrationMps2 < REST_MAX_VIBRATION_MPS2, deltaMs) >= REST_DELAY_MS,
    };
  }

  return { update };
}
