/** Ticks at the start of each flash, and plays a cue when the signal ends. */
export const createSignalSoundListener = (sound) => {
  let timer;

  // Each delay is computed from startMs, so that late timers do not accumulate into drift against the light.
  const playTick = (mode, startMs, periodMs) => {
    const elapsedMs = Date.now() - startMs;
    const nextTickIndex = Math.round(elapsedMs / periodMs) + 1;
    timer = setTimeout(() => playTick(mode, startMs, periodMs), nextTickIndex * periodMs - elapsedMs);
    sound.play(mode);
  };

  return {
    predicate: (action, state, previousState) => state.signal.mode !== previousState.signal.mode,
    effect: (action, { getState }) => {
      const { signal, settings } = getState();
      clearTimeout(timer);
      if (!settings.soundEnabled) return;
      if (signal.mode === 'none') sound.play('end');
      else playTick(signal.mode, signal.startedAt, 1000 / settings.flashHz);
    },
  };
};
