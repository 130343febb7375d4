// Integrated acceleration drifts, so on a bicycle the estimate decays to a typical speed.
const TYPICAL_BICYCLE_SPEED_MPS = 5;
const DECAY_MS = 10000;
const WALKING_STEP_LENGTH_M = 0.7;
const RUNNING_STEP_LENGTH_M = 1.05;
const MIN_RUNNING_CADENCE_SPM = 140;

const getGaitSpeedMps = (cadenceSpm) =>
  (cadenceSpm / 60) * (cadenceSpm >= MIN_RUNNING_CADENCE_SPM ? RUNNING_STEP_LENGTH_M : WALKING_STEP_LENGTH_M);

/** A rough speed in m/s. Without location it cannot be accurate, and no detector uses it. */
export function createSpeedEstimator(profile) {
  let speedMps = 0;

  function update({ moving, cadenceSpm }, decelerationMps2, deltaMs) {
    if (!moving) speedMps = 0;
    else if (profile === 'running') speedMps = getGaitSpeedMps(cadenceSpm ?? 0);
    else speedMps = Math.max(0, speedMps + ((TYPICAL_BICYCLE_SPEED_MPS - speedMps) / DECAY_MS - decelerationMps2 / 1000) * deltaMs);
    return speedMps;
  }

  return { update };
}
