import { test } from 'node:test';

const MAX_ATTEMPT_COUNT = 5;

/** The machine delayed an input or a frame so much that the attempt did not exercise what its test describes. */
class TimingError extends Error {}

export const requireTiming = (name, measuredMs, maxMs) => {
  if (measuredMs > maxMs) throw new TimingError(`${name}=${Math.round(measuredMs)} exceeds maxMs=${maxMs}. The machine is overloaded.`);
};

/** A test that is repeated when `requireTiming` rejects an attempt. A failed assertion is never repeated. */
export const testWithTiming = (name, runAttempt) =>
  test(name, async () => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runAttempt();
      } catch (error) {
        if (!(error instanceof TimingError) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  });
