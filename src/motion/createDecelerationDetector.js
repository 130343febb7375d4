import { chainSmoothers, createMovingAverage, createSmoother } from './filters.js';

const MEAN_WINDOW_MS = 300;
const BRAKE_THRESHOLD_MPS2 = 1.5;
const RELEASE_THRESHOLD_MPS2 = 0.7;
const SIGNAL_STAGE_MS = 50;
const NOISE_BASELINE_MS = 100;
const NOISE_SMOOTHING_MS = 1000;
// Deceleration up to this level is coasting or an error in gravity, and does not count as speed loss.
const COASTING_MPS2 = 0.9;
const SPEED_LOSS_PER_NOISE_SEC = 0.5;

export function createDecelerationDetector() {
  const getMean = createMovingAverage(MEAN_WINDOW_MS);
  const smoothSignal = chainSmoothers(createSmoother, SIGNAL_STAGE_MS);
  const smoothBaseline = createSmoother(NOISE_BASELINE_MS);
  const smoothNoisePower = createSmoother(NOISE_SMOOTHING_MS);
  let speedLossMps = 0;

  function update(decelerationMps2, deltaMs) {
    const meanMps2 = getMean(decelerationMps2, deltaMs);
    const signalMps2 = smoothSignal(decelerationMps2, deltaMs);
    const noiseMps2 = Math.sqrt(smoothNoisePower((signalMps2 - smoothBaseline(signalMps2, deltaMs)) ** 2, deltaMs));
    speedLossMps = Math.max(0, speedLossMps + ((signalMps2 - COASTING_MPS2) * deltaMs) / 1000);
    if (meanMps2 < 0) speedLossMps = 0;
    return {
      isHard: meanMps2 > BRAKE_THRESHOLD_MPS2 && speedLossMps > SPEED_LOSS_PER_NOISE_SEC * noiseMps2,
      hasEnded: meanMps2 < RELEASE_THRESHOLD_MPS2,
    };
  }

  return { update };
}
