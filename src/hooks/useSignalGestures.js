import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { getHoldMode } from '../helpers/displayRotation';
import { cancelSignal, startSignal } from '../store/signalSlice';

const HOLD_DURATION_MS = 600;
const DOUBLE_TAP_MAX_DELAY_MS = 400;
// Larger than any screen: a finger that reaches behind the rider drifts.
const HOLD_MAX_DRIFT_PT = 10000;

const createHoldGesture = ({ size, rotationDeg, onHold }) => {
  // An object, because the worklets compiler gives each gesture callback its own copy of a captured variable.
  const touch = { mode: null };

  return (
    Gesture.LongPress()
      .withTestId('hold')
      .minDuration(HOLD_DURATION_MS)
      .maxDistance(HOLD_MAX_DRIFT_PT)
      .shouldCancelWhenOutside(false)
      .runOnJS(true)
      // The third is fixed at touch-down. A second finger voids the hold, which the iOS recognizer does not guarantee.
      .onTouchesDown(({ numberOfTouches, changedTouches }) => {
        touch.mode = numberOfTouches === 1 ? getHoldMode(changedTouches[0], size, rotationDeg) : null;
      })
      .onStart(() => {
        if (touch.mode) onHold(touch.mode);
      })
  );
};

const createDoubleTapGesture = (onDoubleTap) =>
  Gesture.Tap().withTestId('double-tap').numberOfTaps(2).maxDelay(DOUBLE_TAP_MAX_DELAY_MS).runOnJS(true).onStart(onDoubleTap);

/** Returns the `hold` and `doubleTap` gestures for an unrotated view of `size` whose content is rotated by `rotationDeg`. */
const useSignalGestures = ({ size, rotationDeg, isEnabled }) => {
  const dispatch = useDispatch();

  return useMemo(() => {
    const onHold = (mode) => dispatch(startSignal({ mode, source: 'manual' }));
    return {
      hold: createHoldGesture({ size, rotationDeg, onHold }).enabled(isEnabled),
      doubleTap: createDoubleTapGesture(() => dispatch(cancelSignal())).enabled(isEnabled),
    };
  }, [dispatch, isEnabled, rotationDeg, size]);
};

export default useSignalGestures;
