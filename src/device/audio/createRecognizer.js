import { ignoreFailure } from '../../helpers/ignoreFailure.js';
import { PHRASES } from '../../voice/phrases.js';

const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 1000;

const createStartOptions = (voiceLang) => ({
  lang: voiceLang,
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  addsPunctuation: false,
  contextualStrings: Object.values(PHRASES[voiceLang]),
  // The library's default category interrupts music, and its default mode lowers the playback volume.
  iosCategory: { category: 'playAndRecord', categoryOptions: ['mixWithOthers', 'allowBluetooth', 'defaultToSpeaker'], mode: 'default' },
});

/**
 * Runs one native recognition at a time. Native events carry no run identifier, so `phase` attributes them:
 * idle -> starting -> listening -> closing -> idle. A run that is requested while closing starts afterwards.
 */
export const createRecognizer = ({ speechModule, audioSession }) => {
  let phase = 'idle';
  let phaseTimer;
  let currentRun = null;
  let isStartPending = false;
  let releaseSession = null;

  const isOpen = () => phase === 'starting' || phase === 'listening';

  const setPhase = (nextPhase) => {
    phase = nextPhase;
    if (phase !== 'idle') releaseSession ??= audioSession.acquire('recording');
    clearTimeout(phaseTimer);
    if (phase === 'starting') phaseTimer = setTimeout(failStart, START_TIMEOUT_MS);
    if (phase === 'closing') phaseTimer = setTimeout(finishClosing, END_TIMEOUT_MS);
  };

  const startNative = () => {
    isStartPending = true;
    setPhase('starting');
    try {
      speechModule.start(createStartOptions(currentRun.voiceLang));
    } catch {
      failStart();
    }
  };

  const abortNative = () => {
    setPhase('closing');
    // If the call fails, END_TIMEOUT_MS completes the phase.
    ignoreFailure(() => speechModule.abort());
  };

  const endRun = (errorName) => {
    const { onEnd } = currentRun;
    currentRun = null;
    onEnd(errorName);
  };

  const failStart = () => {
    abortNative();
    endRun('start-failed');
  };

  const finishClosing = () => {
    if (currentRun) return startNative();
    setPhase('idle');
    releaseSession?.();
    releaseSession = null;
  };

  // On iOS `abort` does not cancel a pending `start`, so the microphone can open at any time after `end`.
  // For that reason the listeners are never removed.
  const handleMicrophoneOpen = () => {
    if (phase === 'idle' || (phase === 'closing' && isStartPending)) abortNative();
    isStartPending = false;
  };

  speechModule.addListener('audiostart', handleMicrophoneOpen);
  speechModule.addListener('start', () => {
    handleMicrophoneOpen();
    if (phase !== 'starting') return;
    setPhase('listening');
    currentRun.onStart();
  });
  speechModule.addListener('result', ({ results, isFinal }) => {
    if (phase === 'listening') currentRun.onResult({ transcript: results[0]?.transcript ?? '', isFinal });
  });
  speechModule.addListener('nomatch', () => {
    if (phase === 'listening') currentRun.onNoMatch();
  });
  speechModule.addListener('error', ({ error }) => {
    if (error === 'aborted') return;
    isStartPending = false;
    if (!isOpen()) return;
    setPhase('closing');
    endRun(error);
  });
  // A failed start reports `error` first, so an `end` while starting belongs to the previous run.
  speechModule.addListener('end', () => {
    if (phase === 'listening') {
      setPhase('closing');
      endRun(null);
    }
    if (phase === 'closing' && !isStartPending) finishClosing();
  });

  const cancelRun = (run) => {
    if (run !== currentRun) return;
    currentRun = null;
    if (isOpen()) abortNative();
  };

  /**
   * Starts `run` ({ voiceLang, onStart, onResult, onNoMatch, onEnd }) and returns a cancel function.
   * The previous run must have ended or been cancelled.
   * `onEnd(errorName)` is called at most once, with null if there was no error, and never after a cancel.
   */
  const startRun = (run) => {
    currentRun = run;
    if (phase === 'idle') startNative();
    return () => cancelRun(run);
  };

  return { startRun };
};
