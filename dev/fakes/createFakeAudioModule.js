/** A silent stand-in for expo-audio. `onPlay` receives the `name` of the source that a player starts. */
export const createFakeAudioModule = ({ onPlay } = {}) => {
  const players = new Set();
  let audioMode = null;
  let isSessionActive = false;
  let isFailing = false;

  const throwIfFailing = (methodName) => {
    if (isFailing) throw new Error(`${methodName} failed because the fake audio module has isFailing=true.`);
  };

  const createAudioPlayer = (source, { keepAudioSessionActive = false } = {}) => {
    throwIfFailing('createAudioPlayer');
    let isAtEnd = false;

    const throwIfUnusable = (methodName) => {
      throwIfFailing(methodName);
      if (!players.has(player)) throw new Error(`${methodName} was called on the released player name=${source.name}.`);
    };

    const player = {
      // Playback completes at once. As on a phone, the player then stays at its end until a seek.
      play: () => {
        throwIfUnusable('play');
        if (isAtEnd) return;
        isAtEnd = true;
        isSessionActive = keepAudioSessionActive;
        onPlay?.(source.name);
      },
      seekTo: async (seconds) => {
        throwIfUnusable('seekTo');
        isAtEnd = seconds > 0;
      },
      remove: () => throwIfUnusable('remove'),
      release: () => {
        players.delete(player);
        throwIfFailing('release');
      },
    };
    players.add(player);
    return player;
  };

  return {
    module: {
      createAudioPlayer,
      setAudioModeAsync: async (mode) => {
        throwIfFailing('setAudioModeAsync');
        audioMode = mode;
      },
      setIsAudioActiveAsync: async (isActive) => {
        throwIfFailing('setIsAudioActiveAsync');
        isSessionActive = isActive;
      },
    },
    controls: {
      getPlayerCount: () => players.size,
      getAudioMode: () => audioMode,
      isSessionActive: () => isSessionActive,
      setFailing: (nextIsFailing) => {
        isFailing = nextIsFailing;
      },
    },
  };
};
