import { createHeadingHistory } from './createHeadingHistory.js';

const TURN_ANGLE_DEG = 45;
// Long enough for a wide bend, and short enough that gyroscope drift never adds up to TURN_ANGLE_DEG.
const TURN_WINDOW_MS = 10000;

/** Cancel after turn: reports the watched direction once the heading has turned 45° that way and settled. */
export function createTurnCompletionDetector(settledRangeDeg) {
  const history = createHeadingHistory(TURN_WINDOW_MS);
  let pendingDirection = null;
  let completedTurn = null;

  function watchTurn(direction) {
    pendingDirection = direction;
    completedTurn = null;
    history.clear();
  }

  function update({ nowMs, headingDeg, isHeadingValid, canConfirmTurn }) {
    if (pendingDirection === null || !isHeadingValid) {
      history.clear();
      return completedTurn;
    }
    const change = history.addHeading(nowMs, headingDeg);
    if (canConfirmTurn && change[pendingDirection] >= TURN_ANGLE_DEG && change.recentRangeDeg <= settledRangeDeg) {
      completedTurn = pendingDirection;
      pendingDirection = null;
    }
    return completedTurn;
  }

  return { watchTurn, update, isWatching: () => pendingDirection !== null };
}
