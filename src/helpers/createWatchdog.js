const CHECK_INTERVAL_MS = 100;

/**
 * Calls `onChange(true)` when `reset` has not been called for `timeoutMs`, and `onChange(false)` at the next `reset`.
 * It counts checks and reads no clock, so `reset` is cheap and a blocked JavaScript thread is not a timeout.
 */
export const createWatchdog = (timeoutMs, onChange) => {
  const maxCheckCount = Math.ceil(timeoutMs / CHECK_INTERVAL_MS);
  let checkCount = 0;

  const timer = setInterval(() => {
    checkCount += 1;
    if (checkCount === maxCheckCount) onChange(true);
  }, CHECK_INTERVAL_MS);

  return {
    reset: () => {
      if (checkCount >= maxCheckCount) onChange(false);
      checkCount = 0;
    },
    stop: () => clearInterval(timer),
  };
};
