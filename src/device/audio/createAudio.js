import { createAudioSession } from './createAudioSession.js';
import { createRecognizer } from './createRecognizer.js';
import { createSoundPlayer } from './createSoundPlayer.js';
import { createSpeechLanguages } from './createSpeechLanguages.js';
import { createSpeechPermissions } from './createSpeechPermissions.js';
import { startListening } from './startListening.js';

/** Builds the speech and sound adapters around one audio session. Call it once: it subscribes to `speechModule` permanently. */
export const createAudio = ({ speechModule, audioModule, platform }) => {
  const audioSession = createAudioSession({ audioModule, platform });
  const recognizer = createRecognizer({ speechModule, audioSession });
  const { getPermissions, requestPermissions } = createSpeechPermissions({ speechModule, platform });
  const { isOnDeviceSupported, getLanguageStatus, downloadLanguage } = createSpeechLanguages({ speechModule, platform });
  let stopListening;

  // There is one microphone, so a new listener replaces the previous one.
  const replaceListener = (options) => {
    stopListening?.();
    stopListening = startListening({ recognizer, audioSession, platform, isOnDeviceSupported, getPermissions }, options);
    return stopListening;
  };

  return {
    speech: { getPermissions, requestPermissions, getLanguageStatus, downloadLanguage, startListening: replaceListener },
    sound: createSoundPlayer({ audioModule, audioSession }),
  };
};
