import { selectMotion, updateMotion } from './motionSlice';
import { cancelSignal, isTurnMode, selectSignal, startSignal } from './signalSlice';

/**
 * Returns a function that feeds one sample to `tracker` and dispatches only what changed on the display.
 * `features` has the booleans `forward`, `brake`, `autoDirection` and `autoCancel`.
 */
export const createMotionDispatcher = ({ store, tracker, features }) => {
  let watchedSignal = null;
  let previousAutoTurn = null;

  const watchRiderSignal = () => {
    const signal = selectSignal(store.getState());
    if (signal === watchedSignal) return;
    watchedSignal = signal;
    tracker.watchTurn(isTurnMode(signal.mode) && signal.source !== 'auto' ? signal.mode : null);
  };

  const dispatchMotionChange = (state) => {
    const shown = selectMotion(store.getState());
    const moving = features.forward && state.moving;
    const braking = features.brake && state.braking;
    const { upEdge, isFlat } = state;
    if (moving !== shown.moving || braking !== shown.braking || upEdge !== shown.upEdge || isFlat !== shown.isFlat) {
      store.dispatch(updateMotion({ moving, braking, upEdge, isFlat }));
    }
  };

  return (sample) => {
    if (features.autoCancel) watchRiderSignal();
    const state = tracker.addSample(sample);
    dispatchMotionChange(state);

    if (state.completedTurn) store.dispatch(cancelSignal());
    // Only the start of autoTurn is dispatched. The store ends the signal, so that its end cannot cancel a manual one.
    if (features.autoDirection && state.autoTurn && state.autoTurn !== previousAutoTurn) {
      store.dispatch(startSignal({ mode: state.autoTurn, source: 'auto' }));
    }
    previousAutoTurn = state.autoTurn;
    return state;
  };
};
