import { interpolateVectors } from './vector.js';

/** The weight of a new sample in an exponential average that responds within about `timeConstantMs`, at any sample rate. */
export const getSmoothingWeight = (deltaMs, timeConstantMs) => deltaMs / (timeConstantMs + deltaMs);

/** Exponential average that starts at 0. */
export function createSmoother(timeConstantMs) {
  let average = 0;
  return (value, deltaMs) => (average += (value - average) * getSmoothingWeight(deltaMs, timeConstantMs));
}

/** Exponential average of a vector. It is the plain mean until `timeConstantMs` has passed, so the first sample has no special weight. */
export function createVectorSmoother(timeConstantMs) {
  let average = null;
  let elapsedMs = 0;
  return (vector, deltaMs) => {
    average = interpolateVectors(average ?? vector, vector, getSmoothingWeight(deltaMs, Math.min(elapsedMs, timeConstantMs)));
    elapsedMs += deltaMs;
    return average;
  };
}

/** Two smoothers in series, which reject vibration far better than one with the same delay. */
export function chainSmoothers(createStage, stageTimeConstantMs) {
  const smoothFirst = createStage(stageTimeConstantMs);
  const smoothSecond = createStage(stageTimeConstantMs);
  return (value, deltaMs) => smoothSecond(smoothFirst(value, deltaMs), deltaMs);
}

/** Time-weighted mean of the last `windowMs`, with 0 assumed before the first sample. */
export function createMovingAverage(windowMs) {
  const entries = [{ value: 0, durationMs: windowMs }];
  let integral = 0;
  return (value, deltaMs) => {
    entries.push({ value, durationMs: deltaMs });
    integral += value * deltaMs;
    let excessMs = deltaMs;
    while (entries.length > 1 && entries[0].durationMs <= excessMs) {
      const expired = entries.shift();
      integral -= expired.value * expired.durationMs;
      excessMs -= expired.durationMs;
    }
    entries[0].durationMs -= excessMs;
    integral -= entries[0].value * excessMs;
    return integral / windowMs;
  };
}

/** Returns how long `condition` has been true without interruption, in ms. */
export function createConditionTimer() {
  let durationMs = 0;
  return (condition, deltaMs) => (durationMs = condition ? durationMs + deltaMs : 0);
}

/** Returns the last value that was passed for `delayMs` without interruption. */
export function createDebouncer(initialValue, delayMs) {
  const measureDuration = createConditionTimer();
  let output = initialValue;
  let previousValue = initialValue;
  return (value, deltaMs) => {
    if (measureDuration(value === previousValue, deltaMs) >= delayMs) output = value;
    previousValue = value;
    return output;
  };
}

/** Runs `update(input, deltaMs)` at most once per `intervalMs`, with the time since its last run, and returns its latest result. */
export function throttleUpdates(update, intervalMs) {
  let pendingMs = 0;
  let result = null;
  return (input, deltaMs) => {
    pendingMs += deltaMs;
    if (result === null || pendingMs >= intervalMs) {
      result = update(input, pendingMs);
      pendingMs = 0;
    }
    return result;
  };
}
