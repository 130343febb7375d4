const ENTRY_INTERVAL_MS = 100;
// A shoulder check swings out and back within this time, so only a heading that lasts as long counts.
const HOLD_DURATION_MS = 900;
const NO_CHANGE = { left: 0, right: 0, recentRangeDeg: 0 };

/** Measures how far the heading has turned each way within `windowMs`, from one lasting heading to another. */
export function createHeadingHistory(windowMs) {
  let headings = [];
  // The lowest and highest heading during the HOLD_DURATION_MS before each entry.
  let ranges = [];
  let entryMs = -Infinity;
  let change = NO_CHANGE;

  /** Returns the change to the `left` and `right` in degrees, and the range of the heading during the last HOLD_DURATION_MS. */
  function addHeading(nowMs, headingDeg) {
    if (nowMs - entryMs < ENTRY_INTERVAL_MS) return change;
    entryMs = nowMs;
    headings = [...headings.filter(({ timeMs }) => nowMs - timeMs <= HOLD_DURATION_MS), { timeMs: nowMs, headingDeg }];
    const headingsDeg = headings.map((entry) => entry.headingDeg);
    const minDeg = Math.min(...headingsDeg);
    const maxDeg = Math.max(...headingsDeg);
    ranges = [...ranges.filter(({ timeMs }) => nowMs - timeMs <= windowMs + HOLD_DURATION_MS), { timeMs: nowMs, minDeg, maxDeg }];
    change = {
      left: minDeg - Math.min(...ranges.map((range) => range.maxDeg)),
      right: Math.max(...ranges.map((range) => range.minDeg)) - maxDeg,
      recentRangeDeg: maxDeg - minDeg,
    };
    return change;
  }

  /** Measures later changes from now. The recent headings are kept, or the return from a shoulder check would count as a turn. */
  function restart() {
    ranges = [];
    change = NO_CHANGE;
  }

  return { addHeading, restart };
}
