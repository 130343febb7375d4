import { createBicycleScenario } from '../../dev/scenarios/createBicycleScenario.js';
import { createGaitScenario, RUNNING, WALKING } from '../../dev/scenarios/createGaitScenario.js';
import { getProgress, getPulse } from '../../dev/scenarios/curves.js';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { findActivations } from '../../dev/scenarios/replayScenario.js';
import { addGyroscopeBias, getStateAt, removeGyroscope, trackScenario } from '../../dev/scenarios/trackScenario.js';

const findTurns = (scenario, options) => findActivations(trackScenario(scenario, options), 'autoTurn');
const findDirections = (scenario, options) => findTurns(scenario, options).map(({ value }) => value);
const createTurn = (direction, startMs, angleDeg = 90, durationMs = 3000) => ({
  direction,
  startMs,
  endMs: startMs + durationMs,
  angleDeg,
});

describe('Auto Direction', () => {
  test.each([
    ['leftTurn', 'left'],
    ['rightTurn', 'right'],
    ['walkLeftTurn', 'left'],
    ['walkRightTurn', 'right'],
  ])('shows %s as %s', (id, direction) => {
    expect(findDirections(SCENARIOS[id])).toEqual([direction]);
  });

  test('shows a turn during a run', () => {
    expect(findDirections(createGaitScenario({ gait: RUNNING, turns: [createTurn('right', 8000)] }))).toEqual(['right']);
  });

  test('shows a turn at 5 Hz', () => {
    expect(findDirections(SCENARIOS.leftTurn, { intervalMs: 200 })).toEqual(['left']);
  });

  test('starts the signal before a 3 s turn has ended', () => {
    expect(findTurns(SCENARIOS.leftTurn)[0].startMs).toBeLessThan(11000);
  });

  test('shows the signal for 3 s', () => {
    const [{ startMs, endMs }] = findTurns(SCENARIOS.walkLeftTurn);

    expect(endMs - startMs).toBe(3000);
  });

  test.each([
    ['low', 54, []],
    ['low', 66, ['left']],
    ['medium', 40, []],
    ['medium', 50, ['left']],
    ['high', 26, []],
    ['high', 35, ['left']],
  ])('at %s sensitivity reports a turn of %i° as %j', (autoSensitivity, angleDeg, expectedDirections) => {
    const scenario = createBicycleScenario({ turns: [createTurn('left', 10000, angleDeg)] });

    expect(findDirections(scenario, { autoSensitivity })).toEqual(expectedDirections);
  });

  test('ignores a 90° bend that takes 20 s', () => {
    expect(findTurns(createBicycleScenario({ durationMs: 30000, turns: [createTurn('left', 5000, 90, 20000)] }))).toEqual([]);
  });

  test('ignores a second turn during the cool-down', () => {
    expect(findDirections(SCENARIOS.walkTwoTurns)).toEqual(['left']);
  });

  test('discards a turn that ends just before the cool-down does', () => {
    const scenario = createBicycleScenario({ durationMs: 30000, turns: [createTurn('left', 8000), createTurn('right', 20000)] });

    expect(findDirections(scenario)).toEqual(['left']);
  });

  test('shows a turn after the cool-down', () => {
    const scenario = createBicycleScenario({ durationMs: 30000, turns: [createTurn('left', 8000), createTurn('right', 24000)] });

    expect(findDirections(scenario)).toEqual(['left', 'right']);
  });

  test.each(['steadyRide', 'cobbles', 'laneChange', 'runThenStop', 'startInHandThenMount'])(
    'shows nothing in %s at high sensitivity',
    (id) => {
      expect(findTurns(SCENARIOS[id], { autoSensitivity: 'high' })).toEqual([]);
    }
  );

  test('ignores a shoulder check at high sensitivity', () => {
    const scenario = createGaitScenario({ gait: WALKING, getTwistDeg: (ms) => 55 * getPulse(ms, { startMs: 8000, endMs: 9400 }, 600) });

    expect(findTurns(scenario, { autoSensitivity: 'high' })).toEqual([]);
  });

  test('ignores a gyroscope bias of 4°/s at high sensitivity', () => {
    expect(findTurns(SCENARIOS.steadyRide, { autoSensitivity: 'high', mapSample: addGyroscopeBias(4) })).toEqual([]);
  });

  test('ignores a turn on the spot', () => {
    const scenario = createGaitScenario({ gait: WALKING, stopMs: 3000, turns: [createTurn('left', 10000)] });

    expect(findTurns(scenario)).toEqual([]);
  });

  test('shows nothing without a gyroscope', () => {
    expect(findTurns(SCENARIOS.leftTurn, { mapSample: removeGyroscope })).toEqual([]);
  });

  test('reports a left turn as a rising heading', () => {
    expect(trackScenario(SCENARIOS.leftTurn).at(-1).headingDeg).toBeCloseTo(90, -1);
  });
});

describe('cancel after turn', () => {
  const watchTurn = (direction) => (tracker) => tracker.watchTurn(direction);
  const trackSignal = (scenario, direction, options) => trackScenario(scenario, { actions: { 6000: watchTurn(direction) }, ...options });
  const findCompletions = (...parameters) => findActivations(trackSignal(...parameters), 'completedTurn');
  const createRedLightRide = (turns) =>
    createBicycleScenario({
      durationMs: 45000,
      turns,
      getVibrationMps2: (ms) => 1 - 0.98 * getPulse(ms, { startMs: 4000, endMs: 36000 }, 1000),
      getOffsets: (ms) => ({
        forwardMps2: getProgress(ms, { startMs: 35000, endMs: 35500 }) - getProgress(ms, { startMs: 39000, endMs: 40000 }),
      }),
    });

  test.each([
    ['leftTurn', 'left'],
    ['rightTurn', 'right'],
    ['walkLeftTurn', 'left'],
  ])('completes %s as the turn ends', (id, direction) => {
    const [completion] = findCompletions(SCENARIOS[id], direction);

    expect(completion.value).toBe(direction);
    expect(completion.startMs).toBeGreaterThan(10800);
    expect(completion.startMs).toBeLessThan(12500);
  });

  test('completes a turn despite the trunk twist of a run', () => {
    expect(findCompletions(createGaitScenario({ gait: RUNNING, turns: [createTurn('left', 8000)] }), 'left')).toHaveLength(1);
  });

  test('completes a turn from a standing start', () => {
    expect(findCompletions(createRedLightRide([createTurn('left', 35500)]), 'left')).toHaveLength(1);
  });

  test('keeps the result until the next watchTurn call', () => {
    const states = trackScenario(SCENARIOS.leftTurn, { actions: { 6000: watchTurn('left'), 18000: watchTurn(null) } });

    expect([getStateAt(states, 17980).completedTurn, getStateAt(states, 18000).completedTurn]).toEqual(['left', null]);
  });

  test('does not count a turn from before the signal', () => {
    const states = trackScenario(SCENARIOS.leftTurn, { actions: { 11000: watchTurn('left') } });

    expect(findActivations(states, 'completedTurn')).toEqual([]);
  });

  test.each([
    ['rightTurn', 'left'],
    ['laneChange', 'left'],
    ['laneChange', 'right'],
    ['cobbles', 'left'],
  ])('is not completed by %s when signalling %s', (id, direction) => {
    expect(findCompletions(SCENARIOS[id], direction)).toEqual([]);
  });

  test('is not completed by 30 s at a red light with a gyroscope bias of 5°/s', () => {
    expect(findCompletions(createRedLightRide([]), 'left', { mapSample: addGyroscopeBias(5) })).toEqual([]);
  });

  test.each(['left', 'right'])('is not completed by mounting the phone when signalling %s', (direction) => {
    expect(findCompletions(SCENARIOS.startInHandThenMount, direction, { actions: { 0: watchTurn(direction) } })).toEqual([]);
  });

  test('keeps the signalled turn from triggering Auto Direction', () => {
    const states = trackScenario(SCENARIOS.leftTurn, { actions: { 6000: watchTurn('left'), 12000: watchTurn(null) } });

    expect(findActivations(states, 'autoTurn')).toEqual([]);
  });

  test('ends an automatic signal when the user signals', () => {
    const states = trackScenario(SCENARIOS.leftTurn, { actions: { 11500: watchTurn('right') } });

    expect([getStateAt(states, 11480).autoTurn, getStateAt(states, 11500).autoTurn]).toEqual(['left', null]);
  });

  test('lets Auto Direction show the next turn', () => {
    expect(findDirections(SCENARIOS.walkTwoTurns, { actions: { 6000: watchTurn('left') } })).toEqual(['right']);
  });
});
