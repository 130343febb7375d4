import { createHeadingHistory } from './createHeadingHistory.js';

const TURN_ANGLES_DEG = { low: 60, medium: 45, high: 30 };
const TURN_WINDOW_MS = 4000;
export const AUTO_SIGNAL_DURATION_MS = 3000;
const COOL_DOWN_MS = 10000;

/** Auto Direction: reports a turn for 3 s, then ignores the heading for 10 s. */
export function createAutoTurnDetector(autoSensitivity) {
  const turnAngleDeg = TURN_ANGLES_DEG[autoSensitivity];
  const history = createHeadingHistory(TURN_WINDOW_MS);
  let direction = null;
  let startMs = -Infinity;

  function update({ nowMs, headingDeg, isHeadingValid, canConfirmTurn }) {
    if (nowMs - startMs >= AUTO_SIGNAL_DURATION_MS) direction = null;
    const { left, right } = history.addHeading(nowMs, headingDeg);
    if (!isHeadingValid || nowMs - startMs < AUTO_SIGNAL_DURATION_MS + COOL_DOWN_MS) {
      history.restart();
    } else if (canConfirmTurn && Math.max(left, right) >= turnAngleDeg) {
      direction = left > right ? 'left' : 'right';
      startMs = nowMs;
    }
    return direction;
  }

  /** Ends the reported turn and discards the heading history. A cool-down continues. */
  function cancel() {
    direction = null;
    history.restart();
  }

  return { update, cancel };
}
