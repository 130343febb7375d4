import { DEG_PER_RAD, GRAVITY_MPS2 } from '../../src/motion/vector.js';
import { createNoise, getHeadingDeg, getPulse } from './curves.js';
import { simulateSensors } from './simulateSensors.js';

const SPEED_MPS = 5;
const BRAKE_EDGE_MS = 100;
const SMOOTH_ROAD_MPS2 = 0.6;
// The lean follows the yaw rate averaged over this time, because a bicycle cannot roll instantly.
const LEAN_WINDOW_MS = 600;

/**
 * Builds a ride from labelled `brakes` (`{ startMs, endMs, decelerationMps2 }`) and `turns`, which the bicycle leans into.
 * `getVibrationMps2` gives the road's RMS per axis. `getOffsets` gives further pose fields (see simulateSensors), which
 * are added to the ride's; its `steeringDeg` is an unlabelled change of heading, with lean.
 */
export function createBicycleScenario({
  label,
  durationMs = 20000,
  brakes = [],
  turns = [],
  seed = 1,
  getVibrationMps2 = () => SMOOTH_ROAD_MPS2,
  getOffsets = () => ({}),
}) {
  const [getForwardNoise, getLeftNoise, getUpNoise] = [0, 1, 2].map((index) => createNoise(3 * seed + index, 2.5, 35));
  const getCourseDeg = (elapsedMs) => getHeadingDeg(elapsedMs, turns) + (getOffsets(elapsedMs).steeringDeg ?? 0);

  function getPose(elapsedMs) {
    const { headingDeg = 0, leanDeg = 0, forwardMps2 = 0, upMps2 = 0, ...angles } = getOffsets(elapsedMs);
    const courseChangeDeg = getCourseDeg(elapsedMs + LEAN_WINDOW_MS / 2) - getCourseDeg(elapsedMs - LEAN_WINDOW_MS / 2);
    const corneringMps2 = (SPEED_MPS * courseChangeDeg * 1000) / DEG_PER_RAD / LEAN_WINDOW_MS;
    const brakingMps2 = brakes.reduce((sum, brake) => sum + brake.decelerationMps2 * getPulse(elapsedMs, brake, BRAKE_EDGE_MS), 0);
    const vibrationMps2 = getVibrationMps2(elapsedMs);
    return {
      ...angles,
      headingDeg: headingDeg + getCourseDeg(elapsedMs),
      leanDeg: leanDeg + Math.atan(corneringMps2 / GRAVITY_MPS2) * DEG_PER_RAD,
      forwardMps2: forwardMps2 - brakingMps2 + vibrationMps2 * getForwardNoise(elapsedMs),
      leftMps2: corneringMps2 + (vibrationMps2 / 2) * getLeftNoise(elapsedMs),
      upMps2: upMps2 + vibrationMps2 * getUpNoise(elapsedMs),
    };
  }

  const getSample = (elapsedMs) => ({ ...simulateSensors(getPose, elapsedMs), stepCount: 0 });
  return { label, profile: 'bicycle', durationMs, brakes, turns, getSample };
}
