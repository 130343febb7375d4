const PULSE_BY_MODE = { left: 'short', right: 'short', hazard: 'long', none: 'double' };

/** Confirms each signal command, a repeated one included, and the end of each signal. */
export const createHapticsListener = (haptics) => ({
  predicate: (action, state, previousState) => state.settings.hapticsEnabled && state.signal !== previousState.signal,
  effect: (action, { getState }) => haptics.playPulse(PULSE_BY_MODE[getState().signal.mode]),
});
