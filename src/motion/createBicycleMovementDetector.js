import { chainSmoothers, createConditionTimer, createVectorSmoother } from './filters.js';
import { getLength, subtractVectors } from './vector.js';

const ACCELERATION_STAGE_MS = 300;
// A gyroscope bias of only 0.2°/s leaves a constant offset as large as MIN_ACCELERATION_MPS2, so the offset is removed.
const OFFSET_SMOOTHING_MS = 4000;
const MIN_ACCELERATION_MPS2 = 0.15;
const START_DELAY_MS = 2000;
const STOP_DELAY_MS = 4000;
// Once moving, a jolt shorter than this does not restart STOP_DELAY_MS.
const MIN_ACTIVITY_MS = 1000;

/** A bicycle is moving after 2 s of acceleration or road vibration, and until 4 s have passed without either. */
export function createBicycleMovementDetector() {
  const smoothOffset = createVectorSmoother(OFFSET_SMOOTHING_MS);
  const smoothAcceleration = chainSmoothers(createVectorSmoother, ACCELERATION_STAGE_MS);
  const measureActiveDuration = createConditionTimer();
  const measureIdleDuration = createConditionTimer();
  let moving = false;

  function update({ deltaMs, linearAcceleration, isVibrating, isAtRest }) {
    const offset = smoothOffset(linearAcceleration, deltaMs);
    const accelerationMps2 = getLength(smoothAcceleration(subtractVectors(linearAcceleration, offset), deltaMs));
    // At rest, any linear acceleration is an error in gravity that has not been corrected yet.
    const isActive = isVibrating || (accelerationMps2 > MIN_ACCELERATION_MPS2 && !isAtRest);
    const activeMs = measureActiveDuration(isActive, deltaMs);
    if (measureIdleDuration(activeMs < MIN_ACTIVITY_MS, deltaMs) >= STOP_DELAY_MS) moving = false;
    if (activeMs >= START_DELAY_MS) moving = true;
    return { moving, isActive, isCadenceDropping: false, cadenceSpm: null, stepAgeMs: null };
  }

  // Pedalling registers as steps on some phones, so the count is ignored.
  return { update, addStepCount: () => {} };
}
