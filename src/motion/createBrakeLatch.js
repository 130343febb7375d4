const HOLD_DURATION_MS = 1500;

/** Keeps the brake light on for at least 1.5 s, and after that for as long as the slowdown continues. */
export function createBrakeLatch() {
  let startMs = null;

  function update(nowMs, { isTriggered, isSustained, isMounted }) {
    const hasExpired = startMs !== null && nowMs - startMs >= HOLD_DURATION_MS && !isTriggered && !isSustained;
    if (hasExpired || !isMounted) startMs = null;
    else if (isTriggered) startMs ??= nowMs;
    return startMs !== null;
  }

  return { update };
}
