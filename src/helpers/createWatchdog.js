const CHECK_INTERVAL_MS = 100;

/**
 * Calls `onTimeout` once when `reset` has not been called for `timeoutMs`.
 * It counts checks and reads no clock, so `reset` is cheap and a blocked JavaScript thread is not a timeout.
 */
export const createWatchdog = (timeoutMs, onTimeout) => {
  const maxCheckCount = Math.ceil(timeoutMs / CHECK_INTERVAL_MS);
  let checkCount = 0;

  const timer = setInterval(() => {
    checkCount += 1;
    if (checkCount === maxCheckCount) onTimeout();
  }, CHECK_INTERVAL_MS);

  return {
    reset: () => {
      checkCount = 0;
    },
    stop: () => clearInterval(timer),
  };
};
