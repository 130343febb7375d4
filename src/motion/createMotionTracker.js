import { createAutoTurnDetector } from './createAutoTurnDetector.js';
import { createBrakeLatch } from './createBrakeLatch.js';
import { createDecelerationDetector } from './createDecelerationDetector.js';
import { createHeadingEstimator } from './createHeadingEstimator.js';
import { createKinematicsEstimator } from './createKinematicsEstimator.js';
import { createOrientationDetector } from './createOrientationDetector.js';
import { createSampleClock } from './createSampleClock.js';
import { createSpeedEstimator } from './createSpeedEstimator.js';
import { createTurnCompletionDetector } from './createTurnCompletionDetector.js';
import { PROFILES } from './profiles.js';
import { getLength, isFiniteVector } from './vector.js';

// Beyond the range of any phone's sensors.
const MAX_ACCELERATION_MPS2 = 600;
const MAX_ROTATION_RATE_RADPS = 100;

const IDLE_STATE = {
  moving: false,
  braking: false,
  speedEstimate: 0,
  cadenceSpm: null,
  autoTurn: null,
  isMountStable: false,
};
const INITIAL_STATE = { ...IDLE_STATE, headingDeg: 0, lastStepAt: null, completedTurn: null, upEdge: null, isFlat: false, tiltDeg: 0 };

const isInRange = (vector, maxLength) => isFiniteVector(vector) && getLength(vector) <= maxLength;

// These detectors assume an uninterrupted stream, and are replaced after a gap.
const createStreamDetectors = (profile) => ({
  kinematics: createKinematicsEstimator(PROFILES[profile]),
  movement: PROFILES[profile].createMovementDetector(),
  deceleration: createDecelerationDetector(PROFILES[profile].speedLossPerNoisePower),
  brakeLatch: createBrakeLatch(),
  speed: createSpeedEstimator(profile),
  heading: createHeadingEstimator(PROFILES[profile].headingWindowMs),
});

/**
 * Detects movement, braking, turns and the phone's orientation from accelerometer and gyroscope samples.
 * It reads no clock and uses constant memory. docs/motion.md describes the state's fields and the detectors.
 *
 * @param {{ profile: 'bicycle' | 'running', autoSensitivity: 'low' | 'medium' | 'high' }} options
 */
export function createMotionTracker({ profile, autoSensitivity }) {
  const clock = createSampleClock();
  const orientationDetector = createOrientationDetector();
  const autoTurnDetector = createAutoTurnDetector(autoSensitivity);
  const completionDetector = createTurnCompletionDetector(PROFILES[profile].settledRangeDeg);
  let detectors = createStreamDetectors(profile);
  let state = INITIAL_STATE;
  let nowMs = 0;

  function detectBraking(kinematics, { moving, isCadenceDropping }, isMounted) {
    const { isHard, hasEnded } = detectors.deceleration.update(kinematics);
    const { isPitching, mount } = kinematics;
    const isTriggered = moving && (isCadenceDropping || (isHard && !isPitching && !mount.isTilted));
    return detectors.brakeLatch.update(nowMs, { isTriggered, isSustained: moving && !hasEnded, isMounted });
  }

  function detectTurns(kinematics, { moving, isActive }, isMounted) {
    const { headingDeg, isReliable } = detectors.heading.update(kinematics);
    const { isPitching, mount } = kinematics;
    // `isActive` precedes `moving`, which keeps the first part of a turn from a standing start.
    const isHeadingValid = isMounted && !mount.isTilted && isReliable && (moving || isActive);
    const heading = { nowMs, headingDeg, isHeadingValid, canConfirmTurn: moving && !isPitching };
    if (!isMounted || completionDetector.isTurnSignalled(nowMs)) autoTurnDetector.cancel();
    return { headingDeg, autoTurn: autoTurnDetector.update(heading), completedTurn: completionDetector.update(heading) };
  }

  function computeState(timeMs, sample) {
    const kinematics = detectors.kinematics.update(sample);
    const { upEdge, isFlat, isFlatNow, tiltDeg } = orientationDetector.update(kinematics, sample.deltaMs);
    const isMounted = kinematics.mount.isStable && !isFlat && !isFlatNow;
    const movement = detectors.movement.update(kinematics);
    const { headingDeg, autoTurn, completedTurn } = detectTurns(kinematics, movement, isMounted);
    return {
      moving: movement.moving,
      braking: detectBraking(kinematics, movement, isMounted),
      speedEstimate: detectors.speed.update(movement, kinematics.decelerationMps2, sample.deltaMs),
      cadenceSpm: movement.cadenceSpm,
      autoTurn,
      isMountStable: kinematics.mount.isStable,
      headingDeg,
      lastStepAt: movement.stepAgeMs === null ? null : timeMs - movement.stepAgeMs,
      completedTurn,
      upEdge,
      isFlat,
      tiltDeg,
    };
  }

  /**
   * Returns the state after this sample; a returned state is never modified. An unusable sample is skipped.
   *
   * @param sample `timeMs` with any origin; `acceleration` in m/s² with gravity, y = +9.81 when upright;
   *   `rotationRate` in rad/s, right-handed, or null without a gyroscope.
   */
  function addSample({ timeMs, acceleration, rotationRate }) {
    const deltaMs = clock.getDeltaMs(isInRange(acceleration, MAX_ACCELERATION_MPS2) ? timeMs : NaN);
    if (deltaMs === null) {
      detectors = createStreamDetectors(profile);
      autoTurnDetector.cancel();
      state = { ...state, ...IDLE_STATE };
    } else if (deltaMs > 0) {
      nowMs += deltaMs;
      const validRotationRate = isInRange(rotationRate, MAX_ROTATION_RATE_RADPS) ? rotationRate : null;
      state = computeState(timeMs, { nowMs, deltaMs, acceleration, rotationRate: validRotationRate });
    }
    return state;
  }

  /** Takes the Pedometer's cumulative count. Its effect shows in the state of the next sample. */
  function addStepCount(stepCount) {
    detectors.movement.addStepCount(stepCount);
  }

  /**
   * Starts watching for the end of a signalled turn, and clears `completedTurn`. Auto Direction is off until that turn is complete.
   *
   * @param {'left' | 'right' | null} direction null when the turn signal has ended.
   */
  function watchTurn(direction) {
    completionDetector.watchTurn(direction);
    state = { ...state, completedTurn: null };
  }

  return { addSample, addStepCount, watchTurn };
}
