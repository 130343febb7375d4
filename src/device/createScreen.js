import { ignoreFailure } from '../helpers/ignoreFailure';
import { withTimeout } from '../helpers/withTimeout';

// Development builds hold the default tag themselves.
const KEEP_AWAKE_TAG = 'blinkback-ride';
const LOCK_TIMEOUT_MS = 1000;
const ORIENTATION_POLL_INTERVAL_MS = 500;

export const createScreen = ({ keepAwakeModule, orientationModule, splashModule }) => {
  const { Orientation, OrientationLock } = orientationModule;
  // OrientationLock.PORTRAIT includes upside-down, which iPhones with a home indicator reject.
  const locks = { portrait: OrientationLock.PORTRAIT_UP, landscape: OrientationLock.LANDSCAPE, auto: OrientationLock.DEFAULT };

  /** Reports whether the system draws its portrait layout upside-down. Polled, because Android sends no event for a 180° change. */
  const watchInvertedLayout = (onChange) => {
    let wasInverted = false;
    const pollOrientation = async () => {
      const isInverted = (await orientationModule.getOrientationAsync()) === Orientation.PORTRAIT_DOWN;
      if (isInverted !== wasInverted) onChange(isInverted);
      wasInverted = isInverted;
    };
    const timer = setInterval(() => ignoreFailure(pollOrientation), ORIENTATION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  };

  return {
    hideSplash: () => ignoreFailure(splashModule.hideAsync),
    acquireWakeLock: () => ignoreFailure(() => keepAwakeModule.activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    releaseWakeLock: () => ignoreFailure(() => keepAwakeModule.deactivateKeepAwake(KEEP_AWAKE_TAG)),
    lockOrientation: (orientation) => ignoreFailure(() => withTimeout(orientationModule.lockAsync(locks[orientation]), LOCK_TIMEOUT_MS)),
    unlockOrientation: () => ignoreFailure(orientationModule.unlockAsync),
    watchInvertedLayout,
  };
};
