import { createFakeAudioModule } from '../../../dev/fakes/createFakeAudioModule.js';
import { createFakeSpeechModule } from '../../../dev/fakes/createFakeSpeechModule.js';
import { createAudio } from './createAudio.js';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const createFixture = (platform = { os: 'ios', version: '18.5' }) => {
  const playedSounds = [];
  const { module: speechModule, controls: speechControls } = createFakeSpeechModule({ platform });
  const { module: audioModule, controls: audioControls } = createFakeAudioModule({ onPlay: (name) => playedSounds.push(name) });
  speechControls.setPermissions({ microphone: 'granted', speech: 'granted' });
  const { speech, sound } = createAudio({ speechModule, audioModule, platform });

  const startListening = async () => {
    const stopListening = speech.startListening({ voiceLang: 'en-US', onResult() {}, onTranscriptEnd() {}, onStatusChange() {} });
    await advanceTime();
    return stopListening;
  };

  const playSound = (name) => {
    sound.play(name);
    return advanceTime();
  };

  return { sound, playSound, playedSounds, startListening, audioModule, audioControls, speechControls };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sound', () => {
  test.each(['left', 'right', 'hazard', 'end', 'alert', 'success'])('plays %s on each call', async (name) => {
    const { sound, playSound, playedSounds } = createFixture();
    sound.acquire();

    await playSound(name);
    await playSound(name);

    expect(playedSounds).toEqual([name, name]);
  });

  test('plays nothing before acquire or after release', async () => {
    const { sound, playSound, playedSounds } = createFixture();

    await playSound('left');
    sound.acquire()();
    await playSound('right');

    expect(playedSounds).toEqual([]);
  });

  test('plays a cue that was requested just before the release', async () => {
    const { sound, playedSounds, audioControls } = createFixture();
    const release = sound.acquire();

    sound.play('end');
    release();
    await advanceTime(600);

    expect(playedSounds).toEqual(['end']);
    expect(audioControls.isSessionActive()).toBe(true);
  });

  test('frees the players and the session within 1 s of the last release', async () => {
    const { sound, playSound, audioControls } = createFixture();
    const release = sound.acquire();
    await playSound('left');

    release();
    await advanceTime(1000);

    expect([audioControls.getPlayerCount(), audioControls.isSessionActive(), jest.getTimerCount()]).toEqual([0, false, 0]);
  });

  test('counts a repeated release once', async () => {
    const { sound, playSound, playedSounds } = createFixture();
    const release = sound.acquire();
    sound.acquire();

    release();
    release();
    await advanceTime(5000);
    await playSound('left');

    expect(playedSounds).toEqual(['left']);
  });

  test('keeps its players when acquired again before they are freed', async () => {
    const { sound, audioControls } = createFixture();
    sound.acquire()();

    sound.acquire();
    await advanceTime(5000);

    expect(audioControls.getPlayerCount()).toBe(6);
  });

  test('plays again once the audio module stops failing', async () => {
    const { sound, playSound, playedSounds, audioControls } = createFixture();
    audioControls.setFailing(true);
    sound.acquire();
    await playSound('left');

    audioControls.setFailing(false);
    await playSound('right');

    expect(playedSounds).toEqual(['right']);
    expect(audioControls.getAudioMode()).toMatchObject({ interruptionMode: 'mixWithOthers' });
  });

  test('frees the players when the audio module fails', async () => {
    const { sound, audioControls } = createFixture();
    const release = sound.acquire();
    audioControls.setFailing(true);

    release();
    await advanceTime(1000);

    expect(audioControls.getPlayerCount()).toBe(0);
  });
});

describe('audio session', () => {
  test('mixes with music and ignores the ring switch', async () => {
    const { sound, audioControls } = createFixture();

    sound.acquire();
    await advanceTime();

    expect(audioControls.getAudioMode()).toEqual({ allowsRecording: false, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  });

  test('stays active and able to record while sounds come and go during recognition', async () => {
    const { sound, playSound, startListening, audioControls } = createFixture();
    await startListening();

    const release = sound.acquire();
    await playSound('left');
    release();
    await advanceTime(5000);

    expect([audioControls.isSessionActive(), audioControls.getAudioMode().allowsRecording]).toEqual([true, true]);
  });

  test('keeps its mode across a recognizer restart', async () => {
    const { sound, startListening, audioModule, speechControls } = createFixture();
    sound.acquire();
    await startListening();
    const modeSpy = jest.spyOn(audioModule, 'setAudioModeAsync');

    speechControls.emitError('no-speech');
    await advanceTime(2000);

    expect(modeSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['stops', ({ stopListening }) => stopListening()],
    ['fails permanently', ({ speechControls }) => speechControls.emitError('language-not-supported')],
  ])('returns to playback when recognition %s', async (_, endRecognition) => {
    const { sound, playSound, playedSounds, startListening, audioControls, speechControls } = createFixture();
    sound.acquire();
    const stopListening = await startListening();

    endRecognition({ stopListening, speechControls });
    await playSound('left');

    expect(playedSounds).toEqual(['left']);
    expect(audioControls.getAudioMode().allowsRecording).toBe(false);
  });

  test('is deactivated once, after the microphone has closed', async () => {
    const { startListening, audioModule, speechControls } = createFixture();
    const stopListening = await startListening();
    const calls = [];
    audioModule.setIsAudioActiveAsync = async (isActive) => calls.push({ isActive, isListening: speechControls.isListening() });

    stopListening();
    await advanceTime();

    expect(calls).toEqual([{ isActive: false, isListening: false }]);
  });

  test('delays recognition by at most 1 s when a mode change never settles', async () => {
    const { startListening, audioModule, speechControls } = createFixture();
    jest.spyOn(audioModule, 'setAudioModeAsync').mockReturnValue(new Promise(() => {}));

    await startListening();
    await advanceTime(1000);

    expect(speechControls.isListening()).toBe(true);
  });

  test('is never deactivated on Android, where that disables later playback', async () => {
    const { sound, playSound, audioModule } = createFixture({ os: 'android', version: 34 });
    const activationSpy = jest.spyOn(audioModule, 'setIsAudioActiveAsync');
    const release = sound.acquire();
    await playSound('left');

    release();
    await advanceTime(5000);

    expect(activationSpy).not.toHaveBeenCalled();
  });
});
