import { chainSmoothers, createMovingAverage, createSmoother } from './filters.js';

const MEAN_WINDOW_MS = 300;
const BRAKE_THRESHOLD_MPS2 = 1.5;
const RELEASE_THRESHOLD_MPS2 = 0.7;
// Deceleration up to this level is coasting or an error in gravity, and does not count as speed loss.
const COASTING_MPS2 = 1.1;
// Together these two select vibration of a few Hz. Faster vibration averages out, however strong it is.
const SIGNAL_STAGE_MS = 50;
const NOISE_BASELINE_MS = 60;
// The short average catches a pothole; the long one bridges a lull on a rough road.
const SHORT_NOISE_SMOOTHING_MS = 500;
const LONG_NOISE_SMOOTHING_MS = 3000;
const SPEED_LOSS_PER_JOLT_POWER = 1.6;

/**
 * Detects hard deceleration: the 300 ms mean exceeds 1.5 m/s², and more speed has been lost than vibration explains.
 * Vibration gives back the speed that it takes, and a brake does not. Without vibration the mean alone decides.
 *
 * @param {number} speedLossPerNoisePower The required speed loss in m/s for each (m/s²)² of long-term noise power.
 */
export function createDecelerationDetector(speedLossPerNoisePower) {
  const getMean = createMovingAverage(MEAN_WINDOW_MS);
  const smoothSignal = chainSmoothers(createSmoother, SIGNAL_STAGE_MS);
  const smoothBaseline = createSmoother(NOISE_BASELINE_MS);
  const smoothShortPower = createSmoother(SHORT_NOISE_SMOOTHING_MS);
  const smoothLongPower = createSmoother(LONG_NOISE_SMOOTHING_MS);
  let baselineMps2 = 0;
  let speedLossMps = 0;

  function getRequiredLossMps(signalMps2, deltaMs) {
    // Measured against the previous baseline, the noise grows with the sample interval, as the aliasing of vibration does.
    const noisePower = smoothLongPower((signalMps2 - baselineMps2) ** 2, deltaMs);
    baselineMps2 = smoothBaseline(signalMps2, deltaMs);
    const joltPower = smoothShortPower((signalMps2 - baselineMps2) ** 2, deltaMs);
    return Math.max(speedLossPerNoisePower * noisePower, SPEED_LOSS_PER_JOLT_POWER * joltPower);
  }

  function update({ decelerationMps2, deltaMs }) {
    const meanMps2 = getMean(decelerationMps2, deltaMs);
    const signalMps2 = smoothSignal(decelerationMps2, deltaMs);
    const requiredLossMps = getRequiredLossMps(signalMps2, deltaMs);
    speedLossMps = Math.max(0, speedLossMps + ((signalMps2 - COASTING_MPS2) * deltaMs) / 1000);
    return {
      isHard: meanMps2 > BRAKE_THRESHOLD_MPS2 && signalMps2 > COASTING_MPS2 && speedLossMps > requiredLossMps,
      hasEnded: meanMps2 < RELEASE_THRESHOLD_MPS2,
    };
  }

  return { update };
}
