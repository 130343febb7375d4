import { createMotionTracker } from '../../src/motion/createMotionTracker.js';
import { addScaledVector, DEG_PER_RAD } from '../../src/motion/vector.js';
import { replayScenario } from './replayScenario.js';

/**
 * Replays `scenario` through a new motion tracker, at 50 Hz unless `intervalMs` is given.
 * `actions` maps a sample time in ms to a function that receives the tracker before that sample.
 */
export function trackScenario(
  scenario,
  { autoSensitivity = 'medium', intervalMs = 20, actions = {}, mapSample = (sample) => sample } = {}
) {
  const tracker = createMotionTracker({ profile: scenario.profile, autoSensitivity });
  const prepareSample = (sample) => {
    actions[sample.timeMs]?.(tracker);
    return mapSample(sample);
  };
  return replayScenario(scenario, tracker, { intervalMs, mapSample: prepareSample });
}

export const getStateAt = (states, timeMs) => states.find(({ elapsedMs }) => elapsedMs >= timeMs);

export const removeGyroscope = (sample) => ({ ...sample, rotationRate: null });

/** Returns a `mapSample` function that adds `biasDps` to every gyroscope axis. */
export const addGyroscopeBias = (biasDps) => (sample) => ({
  ...sample,
  rotationRate: addScaledVector(sample.rotationRate, { x: 1, y: 1, z: 1 }, biasDps / DEG_PER_RAD),
});
