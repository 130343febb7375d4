import { act } from '@testing-library/react-native';

// React applies updates only when an act scope ends, so time advances in short scopes.
const STEP_MS = 100;

export const advanceTime = async (durationMs) => {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
};

/** Runs `action` and settles the promises and immediate timers that it starts. */
export const runAction = async (action) => {
  await act(async () => void action());
  await advanceTime(0);
};

/** Advances until `isMet()` and returns the elapsed milliseconds. */
export const advanceUntil = async (isMet, timeoutMs = 20000) => {
  const startMs = Date.now();
  while (!isMet()) {
    if (Date.now() - startMs > timeoutMs) throw new Error(`The condition was not met within timeoutMs=${timeoutMs}.`);
    await advanceTime(50);
  }
  return Date.now() - startMs;
};

/** Reads a value every `intervalMs` for `durationMs`, starting now. */
export const sampleValues = async (readValue, durationMs, intervalMs = 100) => {
  const values = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
    values.push(readValue());
    await advanceTime(intervalMs);
  }
  return values;
};

/** Like sampleValues, without consecutive repeats. */
export const recordChanges = async (...sampleArguments) =>
  (await sampleValues(...sampleArguments)).filter((value, index, values) => index === 0 || value !== values[index - 1]);
