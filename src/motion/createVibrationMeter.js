import { chainSmoothers, createConditionTimer, createSmoother, createVectorSmoother } from './filters.js';
import { getDotProduct, subtractVectors } from './vector.js';

const APPARENT_GRAVITY_STAGE_MS = 300;
const BASELINE_SMOOTHING_MS = 80;
const POWER_SMOOTHING_MS = 250;
// Above sensor noise and the sway of a person standing, below the smoothest road.
const MIN_TRAVEL_VIBRATION_MPS2 = 0.35;
// Quiet after this much vibration is a halt. Quiet after a mere jolt may be a smooth push, and must last longer.
const MIN_TRAVEL_DURATION_MS = 2000;
const HALT_REST_DELAY_MS = 500;
const JOLT_REST_DELAY_MS = 5000;

/**
 * Splits the accelerometer reading into a slow and a fast part.
 * - `apparentGravity`: the slow part. It tilts under braking, but stays in the plane of a bicycle that leans into a turn.
 * - `vibrationMps2`: the RMS of the fast part; `isVibrating` when it is as strong as during travel.
 * - `isAtRest`: there has been almost no vibration for a moment.
 */
export function createVibrationMeter() {
  const smoothGravity = chainSmoothers(createVectorSmoother, APPARENT_GRAVITY_STAGE_MS);
  const smoothBaseline = createVectorSmoother(BASELINE_SMOOTHING_MS);
  const smoothPower = createSmoother(POWER_SMOOTHING_MS);
  const measureQuietDuration = createConditionTimer();
  const measureVibrationDuration = createConditionTimer();
  let baseline = null;
  let restDelayMs = HALT_REST_DELAY_MS;

  function update({ acceleration, deltaMs }) {
    // Measured against the previous baseline, because at a low sample rate the new one is mostly this sample.
    const vibration = subtractVectors(acceleration, baseline ?? acceleration);
    baseline = smoothBaseline(acceleration, deltaMs);
    const vibrationMps2 = Math.sqrt(smoothPower(getDotProduct(vibration, vibration), deltaMs));
    const isVibrating = vibrationMps2 > MIN_TRAVEL_VIBRATION_MPS2;
    const vibrationDurationMs = measureVibrationDuration(isVibrating, deltaMs);
    if (isVibrating) restDelayMs = vibrationDurationMs >= MIN_TRAVEL_DURATION_MS ? HALT_REST_DELAY_MS : JOLT_REST_DELAY_MS;
    return {
      apparentGravity: smoothGravity(acceleration, deltaMs),
      vibrationMps2,
      isVibrating,
      isAtRest: measureQuietDuration(!isVibrating, deltaMs) >= restDelayMs,
    };
  }

  return { update };
}
