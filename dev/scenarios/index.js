import { createBicycleScenario } from './createBicycleScenario.js';
import { createGaitScenario, RUNNING, WALKING } from './createGaitScenario.js';
import { getProgress, getPulse, getSine } from './curves.js';

const LEFT_TURN = { direction: 'left', startMs: 8000, endMs: 11000 };
const RIGHT_TURN = { ...LEFT_TURN, direction: 'right' };
const SENSOR_NOISE_MPS2 = 0.02;
// A gradient of 10%.
const HILL_SLOPE_DEG = 5.7;

// The rider reads the screen, turns the phone round into its mount from 3 s to 6 s, and rides off at 10 s.
function getMountingOffsets(elapsedMs) {
  const inHandFraction = 1 - getProgress(elapsedMs, { startMs: 3000, endMs: 6000 });
  const handMps2 =
    inHandFraction * getSine(elapsedMs, 1.3) + 2.5 * getPulse(elapsedMs, { startMs: 3000, endMs: 6000 }, 500) * getSine(elapsedMs, 0.67);
  return {
    headingDeg: 180 * inHandFraction,
    pitchDeg: -55 * inHandFraction,
    rollDeg: 15 * inHandFraction,
    forwardMps2: handMps2 + getPulse(elapsedMs, { startMs: 10000, endMs: 15000 }, 500),
    upMps2: handMps2 / 2,
  };
}

/**
 * Generated sensor input, keyed by id. Each scenario is `{ label, profile, durationMs, brakes, turns, getSample }`.
 * `getSample(elapsedMs)` is pure and returns `{ acceleration, rotationRate, stepCount }` in the tracker's axes and units.
 * After `durationMs` the final condition continues.
 */
export const SCENARIOS = {
  atRest: createBicycleScenario({ label: 'At rest', getVibrationMps2: () => SENSOR_NOISE_MPS2 }),
  steadyRide: createBicycleScenario({ label: 'Steady ride' }),
  sharpDeceleration: createBicycleScenario({ label: 'Sharp deceleration', brakes: [{ startMs: 8000, endMs: 9500, decelerationMps2: 3 }] }),
  cobbles: createBicycleScenario({ label: 'Cobbles', durationMs: 60000, getVibrationMps2: () => 7 }),
  hill: createBicycleScenario({
    label: 'Hill',
    durationMs: 40000,
    getOffsets: (elapsedMs) => ({
      pitchDeg:
        HILL_SLOPE_DEG *
        (getPulse(elapsedMs, { startMs: 8000, endMs: 20000 }, 2000) - getPulse(elapsedMs, { startMs: 20000, endMs: 32000 }, 2000)),
    }),
  }),
  leftTurn: createBicycleScenario({ label: 'Left turn', turns: [LEFT_TURN] }),
  rightTurn: createBicycleScenario({ label: 'Right turn', turns: [RIGHT_TURN] }),
  laneChange: createBicycleScenario({
    label: 'Lane change',
    getOffsets: (elapsedMs) => ({ steeringDeg: 20 * getPulse(elapsedMs, { startMs: 8000, endMs: 11000 }, 1500) }),
  }),
  walkLeftTurn: createGaitScenario({ label: 'Walk, left turn', gait: WALKING, turns: [LEFT_TURN] }),
  walkRightTurn: createGaitScenario({ label: 'Walk, right turn', gait: WALKING, turns: [RIGHT_TURN] }),
  walkTwoTurns: createGaitScenario({
    label: 'Walk, two turns',
    gait: WALKING,
    durationMs: 30000,
    turns: [LEFT_TURN, { direction: 'right', startMs: 16000, endMs: 19000 }],
  }),
  runThenStop: createGaitScenario({ label: 'Run, then stop', gait: RUNNING, stopMs: 10000 }),
  startInHandThenMount: createBicycleScenario({
    label: 'Start in hand, then mount',
    getVibrationMps2: (elapsedMs) => SENSOR_NOISE_MPS2 + 0.6 * getProgress(elapsedMs, { startMs: 10000, endMs: 11000 }),
    getOffsets: getMountingOffsets,
  }),
  upsideDownMount: createBicycleScenario({ label: 'Upside-down mount', getOffsets: () => ({ rollDeg: 180 }) }),
  sidewaysMount: createBicycleScenario({ label: 'Sideways mount', getOffsets: () => ({ rollDeg: 90 }) }),
  lyingFlat: createBicycleScenario({ label: 'Lying flat', getOffsets: () => ({ pitchDeg: -90 }) }),
};
