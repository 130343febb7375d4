import { existsSync, readFileSync } from 'node:fs';

const PACKAGE_DIRECTORY = 'node_modules/expo-speech-recognition';

const readPackageFile = (path) => readFileSync(`${PACKAGE_DIRECTORY}/${path}`, 'utf8');

describe('iOS', () => {
  const source = readPackageFile('ios/ExpoSpeechRecognizer.swift').replace(/\s+/g, ' ');

  test('refuses a locale without an on-device model before it prepares the request and the microphone', () => {
    expect(source).toContain(
      'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition { ' +
        'errorHandler(RecognizerError.nilRecognizer) reset(andEmitEnd: true) return } ' +
        'do { let request = Self.prepareRequest('
    );
  });

  test('reports that refusal as language-not-supported', () => {
    expect(readPackageFile('ios/ExpoSpeechRecognitionModule.swift')).toMatch(
      /case \.nilRecognizer:\s+sendEvent\(\s+"error", \["error": "language-not-supported"/
    );
  });

  test('sets the on-device flag unconditionally', () => {
    expect(source).toContain('!options.continuous request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition');
  });

  test('allows haptics before it activates the audio session', () => {
    expect(source).toContain('try? audioSession.setAllowHapticsAndSystemSoundsDuringRecording(true) try audioSession.setActive(true');
  });

  test('is compiled from the patched sources', () => {
    expect(readPackageFile('ios/ExpoSpeechRecognition.podspec')).toContain('s.source_files = "**/*.{h,m,swift}"');
    // Expo autolinking can substitute a precompiled framework for a package that has one of these configurations.
    expect(existsSync(`${PACKAGE_DIRECTORY}/spm.config.json`)).toBe(false);
    expect(existsSync('node_modules/expo-modules-autolinking/external-configs/ios/expo-speech-recognition')).toBe(false);
  });
});

describe('Android', () => {
  test('logs no transcript', () => {
    const source = readPackageFile('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');
    const interpolatingLogCalls = source.match(/\b(log|Log\.\w)\(.*\$.*/g);

    expect(interpolatingLogCalls.filter((logCall) => /result|transcript/i.test(logCall))).toEqual([]);
  });

  test('is compiled from the patched sources', () => {
    // Expo autolinking uses a prebuilt archive for a package that declares a publication.
    expect(JSON.parse(readPackageFile('expo-module.config.json')).android).not.toHaveProperty('publication');
  });
});
