const MS_PER_MINUTE = 60000;
const AVERAGE_STEP_COUNT = 10;
// Fewer intervals are a shuffle, not a pace that can drop.
const MIN_STEP_COUNT = 4;
const RECENT_STEP_COUNT = 3;
const MAX_STEP_INTERVAL_MS = 2000;
const DROP_WINDOW_MS = 3000;
const DROP_FRACTION = 0.4;

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Measures steps per minute, and detects a drop of more than 40% within 3 s. */
export function createCadenceMeter() {
  let intervalsMs = [];
  let references = [];
  let lastStepMs = -Infinity;
  let meanIntervalMs = null;
  let recentIntervalMs = 0;

  function addStep(nowMs) {
    const intervalMs = nowMs - lastStepMs;
    lastStepMs = nowMs;
    intervalsMs = intervalMs > MAX_STEP_INTERVAL_MS ? [] : [...intervalsMs, intervalMs].slice(-AVERAGE_STEP_COUNT);
    meanIntervalMs = intervalsMs.length > 0 ? getMean(intervalsMs) : null;
    // The shortest of several intervals, because one undetected step doubles a single interval.
    recentIntervalMs = intervalsMs.length > 0 ? Math.min(...intervalsMs.slice(-RECENT_STEP_COUNT)) : 0;
    references = references.filter(({ timeMs }) => nowMs - timeMs <= DROP_WINDOW_MS);
    if (intervalsMs.length >= MIN_STEP_COUNT) references.push({ timeMs: nowMs, intervalMs: meanIntervalMs });
  }

  /** `hasGaitFaded` lets the time since the last step count as an interval, so that a dead stop is a drop. */
  function measureCadence(nowMs, hasGaitFaded) {
    const stepAgeMs = nowMs - lastStepMs;
    const currentIntervalMs = Math.max(recentIntervalMs, hasGaitFaded ? stepAgeMs : 0);
    const hasDroppedFrom = ({ timeMs, intervalMs }) =>
      nowMs - timeMs <= DROP_WINDOW_MS && intervalMs < currentIntervalMs * (1 - DROP_FRACTION);
    return {
      cadenceSpm: meanIntervalMs === null || stepAgeMs > MAX_STEP_INTERVAL_MS ? null : MS_PER_MINUTE / meanIntervalMs,
      isCadenceDropping: references.some(hasDroppedFrom),
    };
  }

  /** Forgets the cadence that a drop is measured from. */
  function clearReferences() {
    references = [];
  }

  return { addStep, measureCadence, clearReferences };
}
