// Beyond this interval the phone may have moved in any way, so nothing measured before it still applies.
const MAX_SAMPLE_INTERVAL_MS = 1000;
// Closer samples count as repeated, which also bounds the length of every time window.
const MIN_SAMPLE_INTERVAL_MS = 0.5;
// A stream without usable timestamps cannot end a timed state, so it is treated as an interruption.
const MAX_REJECTED_SAMPLE_COUNT = 25;

/** Turns sensor timestamps, which may be missing, repeated or out of order, into positive time steps. */
export function createSampleClock() {
  let previousTimeMs = null;
  let rejectedSampleCount = 0;

  /** Returns the ms since the last accepted sample, 0 for a sample to skip, or null when the stream was interrupted. */
  function getDeltaMs(timeMs) {
    if (!Number.isFinite(timeMs)) return rejectSample();
    const deltaMs = timeMs - (previousTimeMs ?? timeMs);
    const isInterrupted = Math.abs(deltaMs) > MAX_SAMPLE_INTERVAL_MS;
    if (previousTimeMs !== null && !isInterrupted && deltaMs < MIN_SAMPLE_INTERVAL_MS) return rejectSample();
    previousTimeMs = timeMs;
    rejectedSampleCount = 0;
    return isInterrupted ? null : deltaMs;
  }

  function rejectSample() {
    rejectedSampleCount += 1;
    return rejectedSampleCount === MAX_REJECTED_SAMPLE_COUNT ? null : 0;
  }

  return { getDeltaMs };
}
