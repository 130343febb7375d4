import { SCENARIOS } from './index.js';

test.each(Object.keys(SCENARIOS))('%s gives the same finite sample on every call, also after its duration', (id) => {
  const { getSample, durationMs } = SCENARIOS[id];
  const { acceleration, rotationRate, stepCount } = getSample(10 * durationMs);

  expect([...Object.values(acceleration), ...Object.values(rotationRate), stepCount].every(Number.isFinite)).toBe(true);
  expect(getSample(10 * durationMs)).toEqual({ acceleration, rotationRate, stepCount });
});

test('an upright phone at rest reads gravity on +y', () => {
  expect(SCENARIOS.atRest.getSample(1000).acceleration.y).toBeCloseTo(9.81, 0);
});

test('a sideways mount reads gravity on +x', () => {
  expect(SCENARIOS.sidewaysMount.getSample(1000).acceleration.x).toBeGreaterThan(7);
});

test('braking reads on +z', () => {
  expect(SCENARIOS.sharpDeceleration.getSample(9000).acceleration.z - SCENARIOS.steadyRide.getSample(9000).acceleration.z).toBeCloseTo(3);
});

test('a left turn reads a positive rate about y', () => {
  expect(SCENARIOS.leftTurn.getSample(9500).rotationRate.y).toBeGreaterThan(0.7);
});

test('the step count stays constant after a run stops', () => {
  expect([10000, 20000].map((elapsedMs) => SCENARIOS.runThenStop.getSample(elapsedMs).stepCount)).toEqual([28, 28]);
});
