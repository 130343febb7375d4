import { createHeadingHistory } from './createHeadingHistory.js';

const TURN_ANGLE_DEG = 45;
// Long enough for a wide bend, and short enough that gyroscope drift never adds up to TURN_ANGLE_DEG.
const TURN_WINDOW_MS = 10000;
// A wide bend can count as settled before it has ended.
const TURN_EXIT_DURATION_MS = 3000;

/** Cancel after turn: reports the watched direction once the heading has turned 45° that way and settled. */
export function createTurnCompletionDetector(settledRangeDeg) {
  const history = createHeadingHistory(TURN_WINDOW_MS);
  let pendingDirection = null;
  let completedTurn = null;
  let completionMs = -Infinity;

  function watchTurn(direction) {
    pendingDirection = direction;
    completedTurn = null;
    history.restart();
  }

  function update({ nowMs, headingDeg, isHeadingValid, canConfirmTurn }) {
    const change = history.addHeading(nowMs, headingDeg);
    if (pendingDirection === null || !isHeadingValid) {
      history.restart();
    } else if (canConfirmTurn && change[pendingDirection] >= TURN_ANGLE_DEG && change.recentRangeDeg <= settledRangeDeg) {
      completedTurn = pendingDirection;
      completionMs = nowMs;
      pendingDirection = null;
    }
    return completedTurn;
  }

  /** Whether a change of heading at `nowMs` belongs to a turn that the user has signalled. */
  const isTurnSignalled = (nowMs) => pendingDirection !== null || nowMs - completionMs < TURN_EXIT_DURATION_MS;

  return { watchTurn, update, isTurnSignalled };
}
