import { DeviceEventEmitter, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, runAction } from './time';

const TOUCHES_DOWN_EVENT_TYPE = 1;
const X_FRACTIONS = { left: 0.15, centre: 0.5, right: 0.85 };

// Jest has no native recognizer, so this applies the gesture's own minimum duration. tests/e2e covers real touch timing.
const performLongPress = async (gestureTestId, durationMs) => {
  const { minDurationMs } = getByGestureTestId(gestureTestId).config;
  await advanceTime(Math.min(durationMs, minDurationMs));
  if (durationMs < minDurationMs) return;
  await runAction(() => fireGestureHandler(getByGestureTestId(gestureTestId)));
  await advanceTime(durationMs - minDurationMs);
};

export const touchDown = (xFraction, yFraction, numberOfTouches = 1) => {
  const { width, height } = Dimensions.get('window');
  DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag: getByGestureTestId('hold').handlerTag,
    eventType: TOUCHES_DOWN_EVENT_TYPE,
    numberOfTouches,
    changedTouches: [{ x: xFraction * width, y: yFraction * height }],
  });
};

export const continueHold = (durationMs = 600) => performLongPress('hold', durationMs);

/** Holds the 'left', 'centre' or 'right' third of the unrotated screen. */
export const holdThird = (third, durationMs) => {
  touchDown(X_FRACTIONS[third], 0.5);
  return continueHold(durationMs);
};

export const doubleTap = () => runAction(() => fireGestureHandler(getByGestureTestId('double-tap')));

export const holdStop = (durationMs = 2000) => performLongPress('stop', durationMs);
