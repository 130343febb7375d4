import { AUTO_SIGNAL_DURATION_MS } from '../../motion/createAutoTurnDetector';
import { cancelSignal, isTurnMode } from '../signalSlice';

/** Ends a turn signal after its timeout. Hazard has none. */
export const createTimeoutListener = () => {
  let timer;

  return {
    predicate: (action, state, previousState) => state.signal !== previousState.signal,
    effect: (action, { dispatch, getState }) => {
      const { signal, settings } = getState();
      clearTimeout(timer);
      if (!isTurnMode(signal.mode)) return;
      const timeoutMs = signal.source === 'auto' ? AUTO_SIGNAL_DURATION_MS : settings.signalTimeoutSec * 1000;
      timer = setTimeout(() => dispatch(cancelSignal()), timeoutMs);
    },
  };
};
