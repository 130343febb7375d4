import * as fc from 'fast-check';

import { createBicycleScenario } from '../../dev/scenarios/createBicycleScenario.js';
import { createGaitScenario, RUNNING, WALKING } from '../../dev/scenarios/createGaitScenario.js';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { findActivations, replayScenario } from '../../dev/scenarios/replayScenario.js';
import { getStateAt, trackScenario } from '../../dev/scenarios/trackScenario.js';
import { createMotionTracker } from './createMotionTracker.js';
import { rotateVector, SCREEN_NORMAL } from './vector.js';

const RUN_OPTIONS = { seed: 20270110, numRuns: 12 };
const OPPOSITE_DIRECTIONS = { left: 'right', right: 'left' };

const turnsArbitrary = fc
  .record({ direction: fc.constantFrom('left', 'right'), angleDeg: fc.integer({ min: 70, max: 110 }) })
  .map((turn) => [{ ...turn, startMs: 4000, endMs: 7000 }]);
const rideArbitrary = fc
  .record({
    turns: turnsArbitrary,
    seed: fc.integer({ min: 1, max: 1000 }),
    vibrationMps2: fc.integer({ min: 1, max: 4 }),
    pitchDeg: fc.integer({ min: -40, max: 10 }),
  })
  .map(({ turns, seed, vibrationMps2, pitchDeg }) =>
    createBicycleScenario({
      durationMs: 12000,
      turns,
      seed,
      brakes: [{ startMs: 9000, endMs: 10500, decelerationMps2: 3 }],
      getVibrationMps2: () => vibrationMps2,
      getOffsets: () => ({ pitchDeg }),
    })
  );
const gaitArbitrary = fc
  .record({ turns: turnsArbitrary, gait: fc.constantFrom(WALKING, RUNNING) })
  .map((options) => createGaitScenario({ ...options, durationMs: 12000, stopMs: 9000 }));
const scenarioArbitrary = fc.oneof(rideArbitrary, gaitArbitrary);

function findSignals(scenario, mapSample) {
  const states = trackScenario(scenario, { mapSample });
  return Object.fromEntries(['moving', 'braking', 'autoTurn'].map((field) => [field, findActivations(states, field)]));
}

test('every generated turn is shown on its own side', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      expect(findSignals(scenario).autoTurn.map(({ value }) => value)).toEqual([scenario.turns[0].direction]);
    }),
    RUN_OPTIONS
  );
});

test('rotating the mount about the screen normal changes no signal', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }), (scenario, angleRad) => {
      const rotateSample = ({ timeMs, acceleration, rotationRate }) => ({
        timeMs,
        acceleration: rotateVector(acceleration, SCREEN_NORMAL, angleRad),
        rotationRate: rotateVector(rotationRate, SCREEN_NORMAL, angleRad),
      });

      expect(findSignals(scenario, rotateSample)).toEqual(findSignals(scenario));
    }),
    RUN_OPTIONS
  );
});

test('mirroring a ride swaps left and right and changes nothing else', () => {
  // A mirror negates the x of an acceleration, and the y and z of a rotation rate.
  const mirrorSample = ({ timeMs, acceleration, rotationRate }) => ({
    timeMs,
    acceleration: { ...acceleration, x: -acceleration.x },
    rotationRate: { x: rotationRate.x, y: -rotationRate.y, z: -rotationRate.z },
  });

  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const signals = findSignals(scenario);
      const mirroredTurns = signals.autoTurn.map((turn) => ({ ...turn, value: OPPOSITE_DIRECTIONS[turn.value] }));

      expect(findSignals(scenario, mirrorSample)).toEqual({ ...signals, autoTurn: mirroredTurns });
    }),
    RUN_OPTIONS
  );
});

test('the origin of the timestamps changes no signal', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.integer({ min: -1e12, max: 1e12 }), (scenario, originMs) => {
      expect(findSignals(scenario, (sample) => ({ ...sample, timeMs: sample.timeMs + originMs }))).toEqual(findSignals(scenario));
    }),
    RUN_OPTIONS
  );
});

test('after any invalid samples the state stays finite, and a steady ride recovers', () => {
  const numberArbitrary = fc.oneof(fc.double(), fc.integer({ min: -50, max: 50 }), fc.constant(NaN));
  const vectorArbitrary = fc.option(fc.record({ x: numberArbitrary, y: numberArbitrary, z: numberArbitrary }));
  const sampleArbitrary = fc.record(
    {
      timeMs: fc.oneof(numberArbitrary, fc.integer({ min: 8000, max: 10000 })),
      acceleration: vectorArbitrary,
      rotationRate: vectorArbitrary,
    },
    { requiredKeys: [] }
  );

  fc.assert(
    fc.property(fc.constantFrom('bicycle', 'running'), fc.array(sampleArbitrary, { maxLength: 60, size: 'max' }), (profile, samples) => {
      const scenario = profile === 'bicycle' ? SCENARIOS.steadyRide : createGaitScenario({ gait: WALKING });
      const addSamples = (tracker) => samples.forEach((sample) => tracker.addSample(sample));

      const states = trackScenario({ ...scenario, durationMs: 30000 }, { intervalMs: 40, actions: { 9000: addSamples } });

      expect(states.every(({ headingDeg, speedEstimate, tiltDeg }) => Number.isFinite(headingDeg + speedEstimate + tiltDeg))).toBe(true);
      expect(states.at(-1)).toMatchObject({ moving: true, braking: false, autoTurn: null, isMountStable: true, upEdge: 'top' });
    }),
    { ...RUN_OPTIONS, numRuns: 30 }
  );
});

test.each([
  ['NaN', () => NaN],
  ['missing', () => undefined],
  ['repeated', () => 9000],
  ['backwards', (timeMs) => 18000 - timeMs],
])('a brake light goes out when the timestamps stay %s', (_, getTimeMs) => {
  const mapSample = (sample) => (sample.timeMs > 9000 ? { ...sample, timeMs: getTimeMs(sample.timeMs) } : sample);

  const states = trackScenario(SCENARIOS.sharpDeceleration, { mapSample });

  expect([getStateAt(states, 9000).braking, getStateAt(states, 10000).braking]).toEqual([true, false]);
});

test('a gap in the samples ends an automatic signal', () => {
  const tracker = createMotionTracker({ profile: 'bicycle', autoSensitivity: 'medium' });
  const stateBeforeGap = replayScenario({ ...SCENARIOS.leftTurn, durationMs: 11500 }, tracker).at(-1);

  const stateAfterGap = tracker.addSample({ timeMs: 60000, ...SCENARIOS.leftTurn.getSample(60000) });

  expect([stateBeforeGap.autoTurn, stateAfterGap.autoTurn]).toEqual(['left', null]);
});
