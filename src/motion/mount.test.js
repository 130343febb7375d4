import { createBicycleScenario } from '../../dev/scenarios/createBicycleScenario.js';
import { createGaitScenario, RUNNING } from '../../dev/scenarios/createGaitScenario.js';
import { getProgress, getPulse } from '../../dev/scenarios/curves.js';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { findActivations } from '../../dev/scenarios/replayScenario.js';
import { getStateAt, removeGyroscope, trackScenario } from '../../dev/scenarios/trackScenario.js';

const findEdges = (scenario, options) => findActivations(trackScenario(scenario, options), 'upEdge').map(({ value }) => value);
const createRide = (getOffsets) => createBicycleScenario({ getOffsets });
const getMoveProgress = (ms) => getProgress(ms, { startMs: 8000, endMs: 9000 });

describe('upEdge', () => {
  test.each([
    [0, 'top'],
    [90, 'right'],
    [180, 'bottom'],
    [270, 'left'],
  ])('with the phone rolled %i° is %s', (rollDeg, expectedEdge) => {
    expect(findEdges(createRide(() => ({ rollDeg })))).toEqual([expectedEdge]);
  });

  test('is null for the first second', () => {
    expect(getStateAt(trackScenario(SCENARIOS.steadyRide), 980).upEdge).toBeNull();
  });

  test.each([
    ['with', undefined],
    ['without', removeGyroscope],
  ])('follows a rotation after 1 s %s a gyroscope', (_, mapSample) => {
    const states = trackScenario(
      createRide((ms) => ({ rollDeg: 180 * getMoveProgress(ms) })),
      { mapSample }
    );

    expect([getStateAt(states, 9800).upEdge, getStateAt(states, 11000).upEdge]).toEqual(['top', 'bottom']);
  });

  test('ignores a rotation that lasts under 1 s', () => {
    expect(findEdges(createRide((ms) => ({ rollDeg: 90 * getPulse(ms, { startMs: 8000, endMs: 9000 }, 200) })))).toEqual(['top']);
  });

  test('keeps its value just past the diagonal', () => {
    expect(findEdges(createRide((ms) => ({ rollDeg: 52 * getMoveProgress(ms) })))).toEqual(['top']);
  });

  test('keeps its value while the phone lies flat', () => {
    const getOffsets = (ms) => ({ pitchDeg: -85 * getMoveProgress(ms), rollDeg: 180 * getMoveProgress(ms - 4000) });

    expect(findEdges(createRide(getOffsets))).toEqual(['top']);
  });

  test.each(['leftTurn', 'sharpDeceleration', 'cobbles'])('does not change in %s', (id) => {
    expect(findEdges(SCENARIOS[id])).toEqual(['top']);
  });

  test('does not change during a run', () => {
    expect(findEdges(createGaitScenario({ gait: RUNNING }))).toEqual(['top']);
  });
});

describe('isFlat', () => {
  test('is set after 1 s on a flat surface', () => {
    const states = trackScenario(SCENARIOS.lyingFlat);

    expect([getStateAt(states, 980).isFlat, getStateAt(states, 1100).isFlat]).toEqual([false, true]);
  });

  test('is not set by a hard brake with a steeply tilted mount', () => {
    const scenario = createBicycleScenario({
      brakes: [{ startMs: 8000, endMs: 10000, decelerationMps2: 5 }],
      getOffsets: () => ({ pitchDeg: -55 }),
    });

    expect(findActivations(trackScenario(scenario), 'isFlat')).toEqual([]);
  });
});

test('tiltDeg is the angle of the screen from vertical', () => {
  expect(trackScenario(createRide(() => ({ pitchDeg: -30 }))).at(-1).tiltDeg).toBeCloseTo(30, 0);
});

describe('isMountStable', () => {
  test('is set after 2 s', () => {
    expect(findActivations(trackScenario(SCENARIOS.steadyRide), 'isMountStable')[0].startMs).toBeCloseTo(2000, -2);
  });

  test.each([
    ['with', undefined],
    ['without', removeGyroscope],
  ])('is clear from mounting until the tilt has settled %s a gyroscope', (_, mapSample) => {
    const states = trackScenario(SCENARIOS.startInHandThenMount, { mapSample });

    expect([6000, 7000, 9000].map((timeMs) => getStateAt(states, timeMs).isMountStable)).toEqual([false, false, true]);
  });

  test.each(['leftTurn', 'sharpDeceleration', 'hill', 'runThenStop'])('stays set in %s', (id) => {
    expect(findActivations(trackScenario(SCENARIOS[id]), 'isMountStable')).toHaveLength(1);
  });
});
