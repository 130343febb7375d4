import { createCadenceMeter } from './createCadenceMeter.js';
import { createStepDetector } from './createStepDetector.js';
import { createSmoother } from './filters.js';

const STOP_DELAY_MS = 4000;
const TYPICAL_VIBRATION_SMOOTHING_MS = 3000;
// An overdue step is a stop only if the vibration has fallen too; otherwise the step merely went undetected.
const FADED_VIBRATION_RATIO = 0.6;

/** A person is moving from a step until 4 s after the last one. */
export function createGaitMovementDetector() {
  const stepDetector = createStepDetector();
  const cadenceMeter = createCadenceMeter();
  const smoothVibration = createSmoother(TYPICAL_VIBRATION_SMOOTHING_MS);
  let stepAgeMs = null;
  let stepCount = null;
  let isActive = false;

  function update({ nowMs, deltaMs, verticalMps2, vibrationMps2, isVibrating, mount }) {
    if (stepAgeMs !== null) stepAgeMs += deltaMs;
    if (stepDetector.detectStep(verticalMps2, deltaMs)) {
      stepAgeMs = 0;
      cadenceMeter.addStep(nowMs);
    }
    // A shaken phone produces steps, and their end is no stop.
    if (!mount.isStable) cadenceMeter.clearReferences();
    isActive = isVibrating;
    const hasGaitFaded = vibrationMps2 < FADED_VIBRATION_RATIO * smoothVibration(vibrationMps2, deltaMs);
    const { cadenceSpm, isCadenceDropping } = cadenceMeter.measureCadence(nowMs, hasGaitFaded);
    return { moving: stepAgeMs !== null && stepAgeMs < STOP_DELAY_MS, isActive, isCadenceDropping, cadenceSpm, stepAgeMs };
  }

  // Pedometer events arrive seconds late and in batches, and Android sends one on subscription. They never affect cadence.
  function addStepCount(newStepCount) {
    if (!Number.isFinite(newStepCount)) return;
    if (stepCount !== null && newStepCount > stepCount && isActive) stepAgeMs = 0;
    stepCount = newStepCount;
  }

  return { update, addStepCount };
}
