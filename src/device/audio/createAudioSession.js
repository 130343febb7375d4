import { withTimeout } from '../../helpers/withTimeout.js';

const CONFIGURE_TIMEOUT_MS = 1000;

/**
 * Owns the audio session that recognition and sounds share. On iOS a category that cannot record, or a deactivation,
 * stops recognition, so the mode is derived from all current holders and changes are applied in sequence.
 */
export const createAudioSession = ({ audioModule, platform }) => {
  const holders = new Set();
  let appliedMode = 'inactive';
  let isRetryDue = false;
  let configurationQueue = Promise.resolve();

  const getRequiredMode = () => {
    if (holders.size === 0) return 'inactive';
    return [...holders].some((holder) => holder.usage === 'recording') ? 'recording' : 'playback';
  };

  const applyMode = async (mode) => {
    if (mode !== 'inactive') {
      const allowsRecording = mode === 'recording';
      await audioModule.setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    } else if (platform.os === 'ios') {
      // On Android this call disables all later playback, and a mixing player holds no audio focus to release.
      await audioModule.setIsAudioActiveAsync(false);
    }
  };

  const updateMode = async () => {
    const mode = getRequiredMode();
    if (mode === appliedMode) return;
    try {
      await withTimeout(applyMode(mode), CONFIGURE_TIMEOUT_MS);
      appliedMode = mode;
    } catch {
      // The native mode is unknown, so its next use applies it again. The recognizer sets its own category at start.
      appliedMode = null;
      isRetryDue = true;
    }
  };

  const queueUpdate = () => {
    isRetryDue = false;
    configurationQueue = configurationQueue.then(updateMode);
  };

  return {
    /** Holds the session for `usage` ('recording' or 'playback') and returns an idempotent release function. */
    acquire: (usage) => {
      const holder = { usage };
      holders.add(holder);
      queueUpdate();
      return () => {
        if (holders.delete(holder)) queueUpdate();
      };
    },

    /** Resolves when the queued mode changes have finished or failed. */
    waitUntilConfigured: () => {
      if (isRetryDue) queueUpdate();
      return configurationQueue;
    },
  };
};
