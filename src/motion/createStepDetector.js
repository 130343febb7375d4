import { chainSmoothers, createSmoother } from './filters.js';

const BOUNCE_STAGE_MS = 50;
const BASELINE_SMOOTHING_MS = 600;
const POWER_SMOOTHING_MS = 1000;
const MIN_PEAK_MPS2 = 0.3;
// Relative to the recent RMS, so that the echo of a hard foot strike is not a second step.
const MIN_PEAK_RATIO = 0.3;
// 260 steps a minute, faster than a sprint.
const MIN_STEP_INTERVAL_MS = 230;

/** Detects a step each time the body's vertical acceleration rises from a trough to a peak. */
export function createStepDetector() {
  const smoothBounce = chainSmoothers(createSmoother, BOUNCE_STAGE_MS);
  const smoothBaseline = createSmoother(BASELINE_SMOOTHING_MS);
  const smoothPower = createSmoother(POWER_SMOOTHING_MS);
  let hasPassedTrough = false;
  let stepAgeMs = Infinity;

  /** Returns true on the sample that completes a step. */
  function detectStep(verticalMps2, deltaMs) {
    const bounceMps2 = smoothBounce(verticalMps2 - smoothBaseline(verticalMps2, deltaMs), deltaMs);
    const thresholdMps2 = Math.max(MIN_PEAK_MPS2, MIN_PEAK_RATIO * Math.sqrt(smoothPower(bounceMps2 ** 2, deltaMs)));
    stepAgeMs += deltaMs;
    if (bounceMps2 < -thresholdMps2 / 2) hasPassedTrough = true;
    if (!hasPassedTrough || bounceMps2 < thresholdMps2 || stepAgeMs < MIN_STEP_INTERVAL_MS) return false;
    hasPassedTrough = false;
    stepAgeMs = 0;
    return true;
  }

  return { detectStep };
}
