const LANGUAGES = ['en-US', 'th-TH'];

const createFakePermissions = (isIos) => {
  let statuses = { microphone: 'undetermined', speech: 'undetermined' };
  let promptAnswer = 'granted';
  let promptCount = 0;

  // Android has no speech permission.
  const getStatus = (name) => (name === 'speech' && !isIos ? 'granted' : statuses[name]);

  const createResponse = (...names) => {
    const values = names.map(getStatus);
    const granted = values.every((value) => value === 'granted');
    const restricted = values.includes('restricted');
    const isRefused = restricted || values.includes('denied');
    const status = granted ? 'granted' : isRefused ? 'denied' : 'undetermined';
    return { status, granted, canAskAgain: !isRefused, expires: 'never', ...(isIos && { restricted }) };
  };

  const requestPermission = (name) => {
    if (getStatus(name) === 'undetermined') {
      promptCount += 1;
      statuses[name] = promptAnswer;
    }
    return getStatus(name) === 'granted';
  };

  return {
    getStatus,
    requestPermission,
    methods: {
      getPermissionsAsync: async () => createResponse('speech', 'microphone'),
      getMicrophonePermissionsAsync: async () => createResponse('microphone'),
      getSpeechRecognizerPermissionsAsync: async () => createResponse('speech'),
      // iOS skips the microphone prompt once speech recognition is refused.
      requestPermissionsAsync: async () => {
        if (requestPermission('speech')) requestPermission('microphone');
        return createResponse('speech', 'microphone');
      },
    },
    controls: {
      getPromptCount: () => promptCount,
      setPromptAnswer: (answer) => {
        promptAnswer = answer;
      },
      setPermissions: (nextStatuses) => {
        statuses = { ...statuses, ...nextStatuses };
      },
    },
  };
};

const createFakeLanguages = ({ os, version }) => {
  let installedLanguages = LANGUAGES;
  let downloadResult = 'success';

  const androidTriggerOfflineModelDownload = async ({ locale }) => {
    if (version < 33) throw Object.assign(new Error(`No model download on version=${version}.`), { code: 'not_supported' });
    if (downloadResult === 'failure') throw Object.assign(new Error(`The download of locale=${locale} failed.`), { code: 'error_2' });
    if (downloadResult === 'stall') return new Promise(() => {});
    if (downloadResult === 'success') installedLanguages = [...new Set([...installedLanguages, locale])];
    if (version === 33) return { status: 'opened_dialog', message: '' };
    return { status: `download_${downloadResult}`, message: '' };
  };

  return {
    isInstalled: (language) => installedLanguages.includes(language),
    methods: {
      // Android 12 answers true although `start` does not use the on-device recognizer.
      supportsOnDeviceRecognition: () => os === 'ios' || version >= 31,
      getSupportedLocales: async () => {
        // iOS lists every supported locale as installed.
        if (os === 'ios') return { locales: LANGUAGES, installedLocales: LANGUAGES };
        return version < 33 ? { locales: [], installedLocales: [] } : { locales: LANGUAGES, installedLocales: installedLanguages };
      },
      ...(os === 'android' && { androidTriggerOfflineModelDownload }),
    },
    controls: {
      setInstalledLanguages: (languages) => {
        installedLanguages = languages;
      },
      setDownloadResult: (result) => {
        downloadResult = result;
      },
    },
  };
};

/** A stand-in for the patched `ExpoSpeechRecognitionModule`, with the event order of the given `platform`. */
export const createFakeSpeechModule = ({ platform }) => {
  const isIos = platform.os === 'ios';
  const permissions = createFakePermissions(isIos);
  const languages = createFakeLanguages(platform);
  const subscriptions = new Set();
  const startCalls = [];
  let startDelayMs = 0;
  let isListening = false;
  let transcript = '';

  const emitEvent = (eventName, payload = null) => {
    [...subscriptions].filter((subscription) => subscription.eventName === eventName).forEach(({ listener }) => listener(payload));
  };

  const emitErrorEvent = (error) => emitEvent('error', { error, message: `Simulated error=${error}.`, ...(!isIos && { code: -1 }) });

  const emitResult = (text, isFinal) => emitEvent('result', { isFinal, results: [{ transcript: text, confidence: 0, segments: [] }] });

  const emitEnd = () => {
    if (isListening) emitEvent('audioend', { uri: null, timestamp: Date.now() });
    isListening = false;
    emitEvent('end');
  };

  const emitError = (error) => {
    emitErrorEvent(error);
    emitEnd();
  };

  const openMicrophone = ({ lang }) => {
    // iOS prompts from `start`, and ends a recognition that is already running.
    const isGranted = isIos ? permissions.requestPermission('microphone') : permissions.getStatus('microphone') === 'granted';
    if (!isGranted) return emitError('not-allowed');
    if (isIos && isListening) emitEnd();
    if (isIos && !languages.isInstalled(lang)) return emitError('language-not-supported');

    isListening = true;
    transcript = '';
    if (isIos) emitEvent('start');
    emitEvent('audiostart', { uri: null, timestamp: Date.now() });
    if (!isIos) emitEvent('start');
    // Android reports a missing model only after `start`.
    if (!languages.isInstalled(lang)) emitError('language-not-supported');
  };

  const start = async (options) => {
    startCalls.push(options);
    await (startDelayMs > 0 ? new Promise((resolve) => setTimeout(resolve, startDelayMs)) : null);
    // The extra step lets an iOS `abort` overtake a pending `start`. Android handles the two calls in order.
    if (isIos) await null;
    openMicrophone(options);
  };

  const abort = async () => {
    await null;
    emitError('aborted');
  };

  const speak = (text) => {
    if (!isListening) return;
    if (isIos) {
      transcript = `${transcript} ${text}`.trimStart();
      emitResult(transcript, false);
    } else {
      emitResult(text, false);
      emitResult(text, true);
    }
  };

  return {
    module: {
      ...permissions.methods,
      ...languages.methods,
      start: (options) => void start(options),
      abort: () => void abort(),
      addListener: (eventName, listener) => {
        const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
        subscriptions.add(subscription);
        return subscription;
      },
    },
    controls: {
      ...permissions.controls,
      ...languages.controls,
      speak,
      emitError,
      emitEnd,
      emitEvent,
      setStartDelayMs: (delayMs) => {
        startDelayMs = delayMs;
      },
      isListening: () => isListening,
      getStartCalls: () => [...startCalls],
      getListenerCount: () => subscriptions.size,
    },
  };
};
