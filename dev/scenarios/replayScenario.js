/**
 * Feeds `scenario` to `tracker` and returns one state per sample, each with its `elapsedMs`.
 * `mapSample(sample)` may change a sample or act on the tracker before the sample is added.
 */
export function replayScenario(scenario, tracker, { intervalMs = 10, mapSample = (sample) => sample } = {}) {
  const states = [];
  for (let elapsedMs = 0; elapsedMs < scenario.durationMs; elapsedMs += intervalMs) {
    states.push({ elapsedMs, ...tracker.addSample(mapSample({ timeMs: elapsedMs, ...scenario.getSample(elapsedMs) })) });
  }
  return states;
}

/** Returns `{ value, startMs, endMs }` for each run of `states` in which `field` has one truthy value. */
export function findActivations(states, field) {
  const activations = [];
  states.forEach(({ elapsedMs, [field]: value }, index) => {
    const previousValue = states[index - 1]?.[field];
    if (previousValue) activations.at(-1).endMs = elapsedMs;
    if (value && value !== previousValue) activations.push({ value, startMs: elapsedMs, endMs: elapsedMs });
  });
  return activations;
}
