import { createBicycleScenario } from '../../dev/scenarios/createBicycleScenario.js';
import { createGaitScenario, RUNNING, WALKING } from '../../dev/scenarios/createGaitScenario.js';
import { getProgress, getPulse, getSine } from '../../dev/scenarios/curves.js';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { findActivations } from '../../dev/scenarios/replayScenario.js';
import { addGyroscopeBias, removeGyroscope, trackScenario } from '../../dev/scenarios/trackScenario.js';

const findBrakes = (scenario, options) => findActivations(trackScenario(scenario, options), 'braking');
const createBrake = (decelerationMps2, durationMs, startMs = 8000) => ({ startMs, endMs: startMs + durationMs, decelerationMps2 });
const createRide = (getOffsets) => createBicycleScenario({ getOffsets });

function expectOneBrake(brakes, onsetMs, maxLatencyMs) {
  expect(brakes).toHaveLength(1);
  expect(brakes[0].startMs).toBeGreaterThan(onsetMs);
  expect(brakes[0].startMs).toBeLessThanOrEqual(onsetMs + maxLatencyMs);
}

describe('on a bicycle', () => {
  test.each([5, 10, 20])('lights within 350 ms of a 3 m/s² brake with a sample every %i ms', (intervalMs) => {
    expectOneBrake(findBrakes(SCENARIOS.sharpDeceleration, { intervalMs }), 8000, 350);
  });

  test('shows a brake on a smooth road at 5 Hz', () => {
    expectOneBrake(findBrakes(SCENARIOS.sharpDeceleration, { intervalMs: 200 }), 8000, 800);
  });

  test('shows a brake without a gyroscope', () => {
    expectOneBrake(findBrakes(SCENARIOS.sharpDeceleration, { mapSample: removeGyroscope }), 8000, 350);
  });

  test.each([5, -5])('shows a brake when a gyroscope bias of %i°/s has to be learned during the ride', (biasDps) => {
    const scenario = createBicycleScenario({ durationMs: 40000, brakes: [createBrake(3, 1500, 30000)] });

    expectOneBrake(findBrakes(scenario, { mapSample: addGyroscopeBias(biasDps) }), 30000, 400);
  });

  test.each([1.8, 7])('shows a brake of %d m/s²', (decelerationMps2) => {
    expectOneBrake(findBrakes(createBicycleScenario({ brakes: [createBrake(decelerationMps2, 1000)] })), 8000, 450);
  });

  test('shows a brake on cobbles', () => {
    const scenario = createBicycleScenario({ brakes: [createBrake(3, 1500)], getVibrationMps2: () => 7 });

    expectOneBrake(findBrakes(scenario, { intervalMs: 10 }), 8000, 1000);
  });

  test('shows a brake in the middle of a leaning turn', () => {
    const scenario = createBicycleScenario({ brakes: [createBrake(3, 1500, 9000)], turns: SCENARIOS.leftTurn.turns });

    expectOneBrake(findBrakes(scenario), 9000, 350);
  });

  test('holds a short brake for 1.5 s', () => {
    const [{ startMs, endMs }] = findBrakes(createBicycleScenario({ brakes: [createBrake(3, 500)] }));

    expect(endMs - startMs).toBe(1500);
  });

  test('stays lit until a long brake ends', () => {
    const [{ endMs }] = findBrakes(createBicycleScenario({ brakes: [createBrake(2.5, 4000)] }));

    expect(endMs).toBeGreaterThan(11800);
    expect(endMs).toBeLessThan(12300);
  });

  test.each(['atRest', 'steadyRide', 'cobbles', 'hill', 'leftTurn', 'rightTurn', 'laneChange', 'startInHandThenMount'])(
    'stays dark in %s',
    (id) => {
      expect(findBrakes(SCENARIOS[id], { intervalMs: 10 })).toEqual([]);
    }
  );

  test('stays dark on cobbles at 5 Hz, where vibration aliases', () => {
    expect(findBrakes(SCENARIOS.cobbles, { intervalMs: 200 })).toEqual([]);
  });

  test('stays dark under gentle braking', () => {
    expect(findBrakes(createBicycleScenario({ brakes: [createBrake(1.1, 3000)] }))).toEqual([]);
  });

  test('stays dark during and after speeding up', () => {
    expect(findBrakes(createRide((ms) => ({ forwardMps2: 1.5 * getPulse(ms, { startMs: 8000, endMs: 12000 }, 100) })))).toEqual([]);
  });

  test('stays dark when a pothole takes 1 m/s of speed', () => {
    const getImpact = (ms) => getPulse(ms, { startMs: 8000, endMs: 8080 }, 20);

    expect(findBrakes(createRide((ms) => ({ forwardMps2: -17 * getImpact(ms), upMps2: 25 * getImpact(ms) })))).toEqual([]);
  });

  test.each([
    ['sits upright', -35, -5],
    ['bends forward', -5, -35],
  ])('stays dark when a rider with a backpack %s', (_, fromDeg, toDeg) => {
    const getOffsets = (ms) => ({ pitchDeg: fromDeg + (toDeg - fromDeg) * getProgress(ms, { startMs: 8000, endMs: 9500 }) });

    expect(findBrakes(createRide(getOffsets))).toEqual([]);
  });

  test('stays dark in a leaning turn with a steeply tilted mount', () => {
    expect(findBrakes(createBicycleScenario({ turns: SCENARIOS.leftTurn.turns, getOffsets: () => ({ pitchDeg: -45 }) }))).toEqual([]);
  });

  test('stays dark when the bicycle is not moving', () => {
    expect(findBrakes(createBicycleScenario({ brakes: [createBrake(3, 400)], getVibrationMps2: () => 0 }))).toEqual([]);
  });

  test('stays dark while the phone lies flat', () => {
    expect(findBrakes(createBicycleScenario({ brakes: [createBrake(3, 1500)], getOffsets: () => ({ pitchDeg: -85 }) }))).toEqual([]);
  });

  test('shows a brake after the phone was started in the hand and then mounted', () => {
    const { getSample } = SCENARIOS.startInHandThenMount;
    const ride = createBicycleScenario({ durationMs: 30000, brakes: [createBrake(3, 1500, 25000)] });

    expectOneBrake(findBrakes({ ...ride, getSample: (ms) => (ms < 20000 ? getSample(ms) : ride.getSample(ms)) }), 25000, 350);
  });
});

describe('on foot', () => {
  const createPaceChange = (toSpm) => ({
    profile: 'running',
    durationMs: 20000,
    getSample: (ms) => {
      const stepCount = (170 * Math.min(ms, 10000) + toSpm * Math.max(0, ms - 10000)) / 60000;
      return { acceleration: { x: 0, y: 9.81 + 4 * getSine(1000, stepCount), z: 0 }, rotationRate: null };
    },
  });

  test.each([
    ['walk', WALKING],
    ['run', RUNNING],
  ])('stays dark during a steady %s', (_, gait) => {
    expect(findBrakes(createGaitScenario({ gait }))).toEqual([]);
  });

  test.each([
    ['walk', WALKING],
    ['run', RUNNING],
  ])('lights within 1.2 s when a %s stops', (_, gait) => {
    expectOneBrake(findBrakes(createGaitScenario({ gait, stopMs: 10000 })), 10000, 1200);
  });

  test('goes dark within 3 s of a stop', () => {
    expect(findBrakes(SCENARIOS.runThenStop)[0].endMs).toBeLessThan(13000);
  });

  test('lights when the cadence drops from 170 to 90 steps a minute', () => {
    expectOneBrake(findBrakes(createPaceChange(90)), 10000, 3000);
  });

  test('stays dark when the cadence drops from 170 to 120 steps a minute', () => {
    expect(findBrakes(createPaceChange(120))).toEqual([]);
  });
});
