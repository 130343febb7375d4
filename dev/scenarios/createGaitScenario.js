import { getHeadingDeg, getProgress, getSine } from './curves.js';
import { simulateSensors } from './simulateSensors.js';

export const WALKING = { cadenceSpm: 110, bounceMps2: 2.5, twistDeg: 6 };
export const RUNNING = { cadenceSpm: 168, bounceMps2: 8, twistDeg: 15 };
const STOP_DURATION_MS = 300;
const STOP_LABEL_DURATION_MS = 2000;

/** Builds a walk or run with labelled `turns`, which ends in a dead stop at `stopMs`. `getTwistDeg` adds to the trunk's own twist. */
export function createGaitScenario({ label, gait, durationMs = 20000, turns = [], stopMs = null, getTwistDeg = () => 0 }) {
  const stepHz = gait.cadenceSpm / 60;

  function getPose(elapsedMs) {
    const intensity = stopMs === null ? 1 : 1 - getProgress(elapsedMs, { startMs: stopMs - STOP_DURATION_MS, endMs: stopMs });
    const bounceMps2 = intensity * gait.bounceMps2;
    const strideSine = getSine(elapsedMs, stepHz / 2);
    return {
      headingDeg: getHeadingDeg(elapsedMs, turns) + intensity * gait.twistDeg * strideSine + getTwistDeg(elapsedMs),
      leanDeg: intensity * 2 * strideSine,
      pitchDeg: -8 + intensity * 2 * getSine(elapsedMs, stepHz, 1),
      forwardMps2: 0.35 * bounceMps2 * getSine(elapsedMs, stepHz, 2),
      leftMps2: 0.2 * bounceMps2 * strideSine,
      upMps2: bounceMps2 * (getSine(elapsedMs, stepHz) + 0.25 * getSine(elapsedMs, 2 * stepHz, -1)),
    };
  }

  const getSample = (elapsedMs) => ({
    ...simulateSensors(getPose, elapsedMs),
    stepCount: Math.floor((Math.min(elapsedMs, stopMs ?? Infinity) * stepHz) / 1000),
  });
  const brakes = stopMs === null ? [] : [{ startMs: stopMs, endMs: stopMs + STOP_LABEL_DURATION_MS }];
  return { label, profile: 'running', durationMs, brakes, turns, getSample };
}
