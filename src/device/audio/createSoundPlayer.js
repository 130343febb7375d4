import alertSound from '../../../assets/sounds/alert.wav';
import endSound from '../../../assets/sounds/end.wav';
import hazardSound from '../../../assets/sounds/hazard.wav';
import leftSound from '../../../assets/sounds/left.wav';
import rightSound from '../../../assets/sounds/right.wav';
import successSound from '../../../assets/sounds/success.wav';
import { ignoreFailure } from '../../helpers/ignoreFailure.js';

const SOUND_ASSETS = { left: leftSound, right: rightSound, hazard: hazardSound, end: endSound, alert: alertSound, success: successSound };
// Longer than the longest sound, so that a cue that was played just before the last release finishes.
const UNLOAD_DELAY_MS = 900;

export const createSoundPlayer = ({ audioModule, audioSession }) => {
  const holders = new Set();
  const players = new Map();
  let releaseSession = null;
  let unloadTimer;

  const loadPlayer = (name) => {
    if (!players.has(name)) {
      // Without `keepAudioSessionActive`, iOS deactivates the session after each sound, which stops recognition.
      players.set(name, audioModule.createAudioPlayer({ assetId: SOUND_ASSETS[name], name }, { keepAudioSessionActive: true }));
    }
    return players.get(name);
  };

  const unloadPlayers = () => {
    players.forEach((player) => {
      // `remove` only unregisters the player from the module; `release` frees the native object.
      ignoreFailure(() => player.remove());
      ignoreFailure(() => player.release());
    });
    players.clear();
    releaseSession();
    releaseSession = null;
  };

  /** Loads the sounds and returns an idempotent release function. */
  const acquire = () => {
    const holder = {};
    holders.add(holder);
    clearTimeout(unloadTimer);
    releaseSession ??= audioSession.acquire('playback');
    Object.keys(SOUND_ASSETS).forEach((name) => ignoreFailure(() => loadPlayer(name)));

    return () => {
      if (holders.delete(holder) && holders.size === 0) unloadTimer = setTimeout(unloadPlayers, UNLOAD_DELAY_MS);
    };
  };

  const play = (name) => {
    if (holders.size === 0 || !(name in SOUND_ASSETS)) return;
    ignoreFailure(async () => {
      const player = loadPlayer(name);
      // Playback in the default mode would interrupt music.
      await audioSession.waitUntilConfigured();
      // A finished player stays at its end. The iOS seek tolerances default to infinity.
      await player.seekTo(0, 0, 0);
      player.play();
    });
  };

  return { acquire, play };
};
