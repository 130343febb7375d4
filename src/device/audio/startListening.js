import { arePermissionsGranted } from './createSpeechPermissions.js';

const RESTART_DELAY_MS = 1000;
const MAX_FAILURE_COUNT = 3;
// `start` alone does not prove recovery, because a recognizer can start and fail at once.
const RECOVERY_DURATION_MS = 10000;
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

const getPermanentStatus = ({ os, errorName, hasStarted, errorCount }) => {
  if (errorName === 'language-not-supported') return 'language-missing';
  // The permissions were verified, so on iOS this error before `start` means that no recognizer exists for the locale.
  if (errorName === 'not-allowed') return os === 'ios' && !hasStarted ? 'language-missing' : 'denied';
  if (errorName !== 'service-not-allowed') return null;
  if (os === 'android') return 'denied';
  // iOS reports missing assets, disabled dictation and a temporarily unavailable recognizer with this one error.
  return errorCount >= MAX_FAILURE_COUNT ? 'language-missing' : null;
};

/**
 * Keeps on-device recognition running until the returned function is called or a permanent status is reported.
 * Statuses: 'listening', 'reconnecting', 'failing' (still retrying), and the permanent 'denied' and 'language-missing'.
 */
export const startListening = (
  { recognizer, audioSession, platform, isOnDeviceSupported, getPermissions },
  { voiceLang, onResult, onTranscriptEnd, onStatusChange }
) => {
  let isStopped = false;
  let status = null;
  let recentErrors = [];
  let timer;
  let cancelRun;
  let releaseSession;

  const setTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const setStatus = (nextStatus) => {
    if (isStopped || nextStatus === status) return;
    status = nextStatus;
    onStatusChange(status);
  };

  const stopListening = () => {
    isStopped = true;
    clearTimeout(timer);
    cancelRun?.();
    releaseSession?.();
  };

  const stopWithStatus = (permanentStatus) => {
    setStatus(permanentStatus);
    stopListening();
  };

  const clearErrors = () => {
    recentErrors = [];
  };

  const handleStart = () => {
    setTimer(clearErrors, RECOVERY_DURATION_MS);
    setStatus('listening');
  };

  const handleResult = (result) => {
    clearErrors();
    onResult(result);
  };

  const handleEnd = (errorName) => {
    if (errorName && !SILENCE_ERRORS.includes(errorName)) recentErrors = [...recentErrors, errorName].slice(-MAX_FAILURE_COUNT);
    const errorCount = recentErrors.filter((recentError) => recentError === errorName).length;
    const permanentStatus = getPermanentStatus({ os: platform.os, errorName, hasStarted: status === 'listening', errorCount });

    setTimer(startRun, RESTART_DELAY_MS);
    onTranscriptEnd();
    if (permanentStatus) stopWithStatus(permanentStatus);
    else setStatus(recentErrors.length >= MAX_FAILURE_COUNT ? 'failing' : 'reconnecting');
  };

  const startRun = () => {
    cancelRun = recognizer.startRun({
      voiceLang,
      onStart: handleStart,
      onResult: handleResult,
      onNoMatch: onTranscriptEnd,
      onEnd: handleEnd,
    });
  };

  const startFirstRun = async () => {
    // On iOS `start` would show the microphone prompt by itself.
    const permissions = await getPermissions();
    if (isStopped) return;
    if (!isOnDeviceSupported()) return stopWithStatus('language-missing');
    if (!arePermissionsGranted(permissions)) return stopWithStatus('denied');

    // Held across restarts, because each change of category reroutes the rider's music.
    releaseSession = audioSession.acquire('recording');
    await audioSession.waitUntilConfigured();
    if (!isStopped) startRun();
  };

  startFirstRun();
  return stopListening;
};
