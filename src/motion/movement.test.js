import { createBicycleScenario } from '../../dev/scenarios/createBicycleScenario.js';
import { createGaitScenario, RUNNING, WALKING } from '../../dev/scenarios/createGaitScenario.js';
import { getSine } from '../../dev/scenarios/curves.js';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { findActivations } from '../../dev/scenarios/replayScenario.js';
import { addGyroscopeBias, getStateAt, trackScenario } from '../../dev/scenarios/trackScenario.js';

const findMovements = (scenario, options) => findActivations(trackScenario(scenario, options), 'moving');

describe('on a bicycle', () => {
  test('is moving after 2 s of road vibration', () => {
    expect(findMovements(SCENARIOS.steadyRide)[0].startMs).toBeCloseTo(2000, -3);
  });

  test('is moving after 2 s of smooth acceleration', () => {
    const getOffsets = (ms) => ({ forwardMps2: ms >= 5000 ? 1 : 0 });

    expect(findMovements(createBicycleScenario({ getVibrationMps2: () => 0, getOffsets }))[0].startMs).toBeCloseTo(7000, -3);
  });

  test('is not moving at rest with a gyroscope bias of 5°/s', () => {
    expect(findMovements(SCENARIOS.atRest, { mapSample: addGyroscopeBias(5) })).toEqual([]);
  });

  test('stops moving 4 s after the vibration ends', () => {
    const scenario = createBicycleScenario({ getVibrationMps2: (ms) => (ms < 10000 ? 0.6 : 0) });

    expect(findMovements(scenario)[0].endMs).toBeGreaterThan(14000);
    expect(findMovements(scenario)[0].endMs).toBeLessThan(15000);
  });

  test('estimates a lower speed after a brake', () => {
    const states = trackScenario(SCENARIOS.sharpDeceleration);

    expect(getStateAt(states, 9500).speedEstimate).toBeLessThan(getStateAt(states, 8000).speedEstimate - 1);
  });
});

describe('on foot', () => {
  test('is moving from the first steps', () => {
    expect(findMovements(SCENARIOS.walkLeftTurn)[0].startMs).toBeLessThan(1200);
  });

  test('stops moving 4 s after the last step', () => {
    const states = trackScenario(SCENARIOS.runThenStop);

    expect(findActivations(states, 'moving')[0].endMs - states.at(-1).lastStepAt).toBe(4000);
  });

  test.each([
    [110, WALKING],
    [168, RUNNING],
  ])('measures a cadence of %i steps a minute within 1%%', (expectedSpm, gait) => {
    expect(Math.abs(trackScenario(createGaitScenario({ gait })).at(-1).cadenceSpm / expectedSpm - 1)).toBeLessThan(0.01);
  });

  test('has no cadence when standing', () => {
    expect(trackScenario(SCENARIOS.runThenStop).at(-1).cadenceSpm).toBeNull();
  });
});

describe('the Pedometer count', () => {
  // The body moves, but too little vertically for the step detector.
  const shuffle = {
    profile: 'running',
    durationMs: 10000,
    getSample: (ms) => ({ acceleration: { x: 1.5 * getSine(ms, 2), y: 9.81, z: 0 }, rotationRate: null }),
  };
  const addStepCount = (stepCount) => (tracker) => tracker.addStepCount(stepCount);

  test('counts as a step when it rises while the body moves', () => {
    const movements = findMovements(shuffle, { actions: { 1000: addStepCount(1), 3000: addStepCount(6) } });

    expect(movements).toEqual([{ value: true, startMs: 3000, endMs: 6980 }]);
  });

  test('does not count its first event', () => {
    expect(findMovements(shuffle, { actions: { 3000: addStepCount(6) } })).toEqual([]);
  });

  test('does not count when it is unchanged', () => {
    expect(findMovements(shuffle, { actions: { 1000: addStepCount(6), 3000: addStepCount(6) } })).toEqual([]);
  });

  test('does not count when it arrives after the user has stopped', () => {
    expect(findMovements(SCENARIOS.runThenStop, { actions: { 1000: addStepCount(1), 15000: addStepCount(28) } })).toHaveLength(1);
  });
});
