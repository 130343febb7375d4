import { createTouchScreen } from '../../../scripts/browser/createTouchScreen.js';
import { requireTiming } from './testWithTiming.js';

const MAX_RELEASE_DELAY_MS = 180;
const MAX_DOUBLE_TAP_DURATION_MS = 390;

// Runs in the page.
const recordTouchTimes = () => {
  globalThis.touchTimesMs = [];
  ['touchstart', 'touchend'].forEach((type) => addEventListener(type, () => globalThis.touchTimesMs.push(performance.now()), true));
};

// Runs in the page. The app starts its timers at pointerdown, before touchstart, so under any load one of equal duration fires first.
const startHoldTimer = (durationMs) => {
  globalThis.holdResult = new Promise((resolve) => {
    const readState = () =>
      resolve({
        signalHistory: [...globalThis.signalHistory],
        isRiding: document.querySelector('[data-testid="rear-display"]') !== null,
      });
    addEventListener('touchstart', () => setTimeout(readState, durationMs), { capture: true, once: true });
  });
};

/** Touch gestures that are timed by the page's clock. `pressFor` and `doubleTap` need `testWithTiming`. */
export const createGestures = async (page, devTools) => {
  const touchScreen = createTouchScreen(devTools);
  await page.evaluate(recordTouchTimes);

  const getGestureDurationMs = (eventCount) =>
    page.evaluate((count) => globalThis.touchTimesMs.at(-1) - globalThis.touchTimesMs.at(-count), eventCount);

  /** Leaves the fingers down, and resolves with `{ signalHistory, isRiding }` as they were `durationMs` after touch-down. */
  const holdFor = async (durationMs, ...points) => {
    await page.evaluate(startHoldTimer, durationMs);
    await touchScreen.touchDown(...points);
    return page.evaluate(() => globalThis.holdResult);
  };

  const tap = (point) => Promise.all([touchScreen.touchDown(point), touchScreen.releaseTouches()]);

  return {
    ...touchScreen,
    holdFor,
    tap,
    pressFor: async (durationMs, point) => {
      await holdFor(durationMs, point);
      await touchScreen.releaseTouches();
      requireTiming('pressDurationMs', await getGestureDurationMs(2), durationMs + MAX_RELEASE_DELAY_MS);
    },
    doubleTap: async (point) => {
      await tap(point);
      await tap(point);
      requireTiming('doubleTapDurationMs', await getGestureDurationMs(4), MAX_DOUBLE_TAP_DURATION_MS);
    },
    /** Lets every timer of up to `durationMs` that the app has started fire. */
    waitInPage: (durationMs) => page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), durationMs),
  };
};
