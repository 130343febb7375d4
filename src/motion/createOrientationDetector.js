import { createDebouncer, throttleUpdates } from './filters.js';
import { DEG_PER_RAD, getAngleDeg } from './vector.js';

const UPDATE_INTERVAL_MS = 40;
const DEBOUNCE_MS = 1000;
// An edge takes over 15° past the diagonal, so a phone mounted near the diagonal does not alternate.
const EDGE_SWITCH_ANGLE_DEG = 30;
const FLAT_ENTER_TILT_DEG = 72;
const FLAT_EXIT_TILT_DEG = 65;
const EDGE_AXES = {
  top: { x: 0, y: 1, z: 0 },
  bottom: { x: 0, y: -1, z: 0 },
  right: { x: 1, y: 0, z: 0 },
  left: { x: -1, y: 0, z: 0 },
};

/** The screen's angle from vertical: 0 upright, 90 lying on its face or back. */
const getTiltDeg = ({ x, y, z }) => Math.atan2(Math.abs(z), Math.sqrt(x * x + y * y)) * DEG_PER_RAD;

function findHighestEdge({ x, y }) {
  if (Math.abs(y) >= Math.abs(x)) return y >= 0 ? 'top' : 'bottom';
  return x > 0 ? 'right' : 'left';
}

const isClearlyUp = (edge, { x, y }) => getAngleDeg(EDGE_AXES[edge], { x, y, z: 0 }) <= EDGE_SWITCH_ANGLE_DEG;

/** Finds the edge that points up and whether the phone lies flat. Both gravity vectors must agree on a change. */
export function createOrientationDetector() {
  const debounceEdge = createDebouncer(null, DEBOUNCE_MS);
  const debounceFlat = createDebouncer(false, DEBOUNCE_MS);
  let upEdge = null;
  let isFlat = false;

  function update({ gravity, apparentGravity }, deltaMs) {
    const tiltDeg = getTiltDeg(gravity);
    const isFlatNow = Math.min(tiltDeg, getTiltDeg(apparentGravity)) > (isFlat ? FLAT_EXIT_TILT_DEG : FLAT_ENTER_TILT_DEG);
    const edge = findHighestEdge(gravity);
    const isEdgeAccepted = !isFlatNow && (upEdge === null || (isClearlyUp(edge, gravity) && isClearlyUp(edge, apparentGravity)));
    upEdge = debounceEdge(isEdgeAccepted ? edge : upEdge, deltaMs);
    isFlat = debounceFlat(isFlatNow, deltaMs);
    return { upEdge, isFlat, isFlatNow, tiltDeg };
  }

  return { update: throttleUpdates(update, UPDATE_INTERVAL_MS) };
}
