const ENTRY_INTERVAL_MS = 100;
// A shoulder check swings out and back within this time, so only a heading that lasts as long counts.
const HOLD_DURATION_MS = 900;

/** Measures how far the heading has turned each way within `windowMs`, from one lasting heading to another. */
export function createHeadingHistory(windowMs) {
  let entries = [];
  let change = { left: 0, right: 0, recentRangeDeg: 0 };

  /** Returns the change to the `left` and `right` in degrees, and the range of the heading during the last HOLD_DURATION_MS. */
  function addHeading(nowMs, headingDeg) {
    if (entries.length > 0 && nowMs - entries[entries.length - 1].timeMs < ENTRY_INTERVAL_MS) return change;
    entries = entries.filter(({ timeMs }) => nowMs - timeMs <= windowMs + HOLD_DURATION_MS);
    const recentHeadingsDeg = entries.filter(({ timeMs }) => nowMs - timeMs <= HOLD_DURATION_MS).map((entry) => entry.headingDeg);
    const minDeg = Math.min(headingDeg, ...recentHeadingsDeg);
    const maxDeg = Math.max(headingDeg, ...recentHeadingsDeg);
    entries.push({ timeMs: nowMs, headingDeg, minDeg, maxDeg });
    change = {
      left: minDeg - Math.min(...entries.map((entry) => entry.maxDeg)),
      right: Math.max(...entries.map((entry) => entry.minDeg)) - maxDeg,
      recentRangeDeg: maxDeg - minDeg,
    };
    return change;
  }

  function clear() {
    entries = [];
  }

  return { addHeading, clear };
}
