import * as fc from 'fast-check';
import { createFakeAudioModule } from '../../../dev/fakes/createFakeAudioModule.js';
import { createFakeSpeechModule } from '../../../dev/fakes/createFakeSpeechModule.js';
import { createAudio } from './createAudio.js';

const IOS = { os: 'ios', version: '18.5' };
const ANDROID = { os: 'android', version: 34 };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const createFixture = (platform) => {
  const { module: speechModule, controls } = createFakeSpeechModule({ platform });
  const { module: audioModule, controls: audioControls } = createFakeAudioModule();
  controls.setPermissions({ microphone: 'granted', speech: 'granted' });
  const { speech } = createAudio({ speechModule, audioModule, platform });

  const startListener = async (voiceLang = 'en-US') => {
    const listener = { statuses: [], onResult: jest.fn(), onTranscriptEnd: jest.fn() };
    listener.stop = speech.startListening({ ...listener, voiceLang, onStatusChange: (status) => listener.statuses.push(status) });
    await advanceTime();
    return listener;
  };

  const repeatError = async (errorName, errorCount) => {
    for (let index = 0; index < errorCount; index += 1) {
      controls.emitError(errorName);
      await advanceTime(1000);
    }
  };

  return { speech, speechModule, controls, audioControls, startListener, repeatError };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([IOS, ANDROID])('on $os', (platform) => {
  let speech, speechModule, controls, audioControls, startListener, repeatError;

  beforeEach(() => {
    ({ speech, speechModule, controls, audioControls, startListener, repeatError } = createFixture(platform));
  });

  test('neither prompts nor starts before startListening', async () => {
    controls.setPermissions({ microphone: 'undetermined', speech: 'undetermined' });

    await advanceTime(10000);

    expect([controls.getPromptCount(), controls.getStartCalls().length]).toEqual([0, 0]);
  });

  test('requires on-device recognition in the first start and in a restart', async () => {
    await startListener('th-TH');
    await repeatError('network', 1);

    const expectedOptions = { lang: 'th-TH', requiresOnDeviceRecognition: true, continuous: true, interimResults: true };
    expect(controls.getStartCalls()).toMatchObject([expectedOptions, expectedOptions]);
  });

  test('mixes recognition with music', async () => {
    await startListener();

    expect(controls.getStartCalls()[0].iosCategory.categoryOptions).toContain('mixWithOthers');
  });

  test('forwards a result', async () => {
    const listener = await startListener();

    controls.speak('turn left');

    expect(listener.onResult).toHaveBeenCalledWith({ transcript: 'turn left', isFinal: false });
  });

  test('forwards a final without alternatives as empty text', async () => {
    const listener = await startListener();

    controls.emitEvent('result', { isFinal: true, results: [] });

    expect(listener.onResult).toHaveBeenCalledWith({ transcript: '', isFinal: true });
  });

  test.each(['nomatch', 'end'])('ends the transcript on %s', async (eventName) => {
    const listener = await startListener();

    controls.emitEvent(eventName);

    expect(listener.onTranscriptEnd).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['error then end', () => controls.emitError('network')],
    ['end', () => controls.emitEnd()],
    ['two end events', () => [controls.emitEnd(), controls.emitEnd()]],
  ])('restarts once, 1 s after %s', async (_, emitEvents) => {
    const listener = await startListener();

    emitEvents();
    await advanceTime(999);
    expect(controls.getStartCalls()).toHaveLength(1);
    await advanceTime(1);
    expect(controls.isListening()).toBe(true);
    await advanceTime(60000);

    expect(controls.getStartCalls()).toHaveLength(2);
    expect(listener.statuses).toEqual(['listening', 'reconnecting', 'listening']);
  });

  test('restarts after an error without end', async () => {
    const listener = await startListener();

    controls.emitEvent('error', { error: 'audio-capture' });
    await advanceTime(1000);

    expect(listener.statuses).toEqual(['listening', 'reconnecting', 'listening']);
  });

  test.each([
    ['never answers', () => {}],
    [
      'throws',
      () => {
        throw new Error('start failed');
      },
    ],
  ])('retries when start %s', async (_, start) => {
    jest.spyOn(speechModule, 'start').mockImplementationOnce(start);
    const listener = await startListener();

    await advanceTime(6000);

    expect(listener.statuses).toEqual(['reconnecting', 'listening']);
  });

  test('reports failing after three failures and keeps retrying', async () => {
    const listener = await startListener();

    await repeatError('audio-capture', 3);

    expect(listener.statuses.slice(-3)).toEqual(['listening', 'failing', 'listening']);
  });

  test('does not count silence as a failure', async () => {
    const listener = await startListener();

    await repeatError('no-speech', 10);

    expect(listener.statuses).not.toContain('failing');
  });

  test.each([
    ['a result', () => controls.speak('hello')],
    ['10 s of listening', () => advanceTime(10000)],
  ])('clears the failure count after %s', async (_, recover) => {
    const listener = await startListener();
    await repeatError('busy', 2);

    await recover();
    await repeatError('busy', 2);

    expect(listener.statuses).not.toContain('failing');
  });

  test.each([
    ['not-allowed', 'denied'],
    ['language-not-supported', 'language-missing'],
  ])('never restarts after %s', async (errorName, expectedStatus) => {
    const listener = await startListener();

    controls.emitError(errorName);
    await advanceTime(60000);

    expect(listener.statuses).toEqual(['listening', expectedStatus]);
    expect(controls.getStartCalls()).toHaveLength(1);
  });

  test('reports a language that has no on-device model', async () => {
    controls.setInstalledLanguages(['en-US']);

    const listener = await startListener('th-TH');

    expect(listener.statuses.at(-1)).toBe('language-missing');
    expect(controls.isListening()).toBe(false);
  });

  test.each(['undetermined', 'denied'])('neither starts nor prompts when the microphone permission is %s', async (microphone) => {
    controls.setPermissions({ microphone });

    const listener = await startListener();

    expect(listener.statuses).toEqual(['denied']);
    expect([controls.getPromptCount(), controls.getStartCalls().length]).toEqual([0, 0]);
  });

  test('closes the microphone on stop', async () => {
    const listener = await startListener();

    listener.stop();
    await advanceTime();

    expect(controls.isListening()).toBe(false);
  });

  test('does not start when stopped at once', async () => {
    speech.startListening({ voiceLang: 'en-US' })();

    await advanceTime(10000);

    expect(controls.getStartCalls()).toEqual([]);
  });

  test('does not restart when stopped during the restart delay', async () => {
    const listener = await startListener();
    controls.emitEnd();

    listener.stop();
    await advanceTime(10000);

    expect(controls.getStartCalls()).toHaveLength(1);
  });

  test.each([200, 30000])('closes a microphone that opens %i ms after stop', async (startDelayMs) => {
    controls.setStartDelayMs(startDelayMs);
    const listener = await startListener();

    listener.stop();
    await advanceTime(startDelayMs);

    expect(controls.isListening()).toBe(false);
  });

  test('calls no callback after stop', async () => {
    const listener = await startListener();

    listener.stop();
    controls.speak('hazard');
    controls.emitEvent('nomatch');
    await advanceTime(10000);

    expect(listener.onResult).not.toHaveBeenCalled();
    expect(listener.onTranscriptEnd).not.toHaveBeenCalled();
    expect(listener.statuses).toEqual(['listening']);
  });

  test.each([0, 200])('listens when started at once after a stop, with a start delay of %i ms', async (startDelayMs) => {
    controls.setStartDelayMs(startDelayMs);
    const firstListener = await startListener();

    firstListener.stop();
    const secondListener = await startListener('th-TH');
    await advanceTime(2 * startDelayMs + 10);

    expect(secondListener.statuses).toEqual(['listening']);
    expect(controls.getStartCalls().map(({ lang }) => lang)).toEqual(['en-US', 'th-TH']);
  });

  test('ignores an end of the previous run that arrives while starting', async () => {
    controls.setStartDelayMs(200);
    const listener = await startListener();

    controls.emitEnd();
    await advanceTime(10000);

    expect(listener.statuses).toEqual(['listening']);
  });

  test('keeps a new listener when the previous stop function is called again', async () => {
    const firstListener = await startListener();
    await startListener();

    firstListener.stop();
    await advanceTime();

    expect(controls.isListening()).toBe(true);
  });

  test('listens when every audio module call fails', async () => {
    audioControls.setFailing(true);

    const listener = await startListener();

    expect(listener.statuses).toEqual(['listening']);
  });

  test('accumulates no timers or listeners over 300 cycles', async () => {
    const initialListenerCount = controls.getListenerCount();

    for (let index = 0; index < 300; index += 1) {
      const listener = await startListener();
      await repeatError('no-speech', 1);
      listener.stop();
    }
    await advanceTime();

    expect([jest.getTimerCount(), controls.getListenerCount()]).toEqual([0, initialListenerCount]);
  });

  test('settles in the requested state after any sequence of calls and events', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('start', 'stop', 'error', 'end'),
      startDelayMs: fc.constantFrom(0, 50, 900, 1500, 7000),
      elapsedMs: fc.constantFrom(0, 30, 1000, 2500),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12, size: 'max' }), async (steps) => {
        const fixture = createFixture(platform);
        let listener = null;
        for (const { action, startDelayMs, elapsedMs } of steps) {
          fixture.controls.setStartDelayMs(startDelayMs);
          if (action === 'start') listener = await fixture.startListener();
          if (action === 'error') fixture.controls.emitError('audio-capture');
          if (action === 'end') fixture.controls.emitEnd();
          if (action === 'stop') {
            listener?.stop();
            listener = null;
          }
          await advanceTime(elapsedMs);
        }
        fixture.controls.setStartDelayMs(50);
        await advanceTime(30000);

        expect(fixture.controls.isListening()).toBe(listener !== null);
        expect(listener?.statuses.at(-1) ?? 'listening').toBe('listening');
        expect(jest.getTimerCount()).toBe(0);
      }),
      { seed: 1, numRuns: 60 }
    );
  });
});

test.each([30, 31, 32])('never starts on Android API level %i', async (version) => {
  const { controls, startListener } = createFixture({ os: 'android', version });

  const listener = await startListener();

  expect(listener.statuses).toEqual(['language-missing']);
  expect(controls.getStartCalls()).toEqual([]);
});

test('treats service-not-allowed as refused access on Android', async () => {
  const { startListener, repeatError } = createFixture(ANDROID);
  const listener = await startListener();

  await repeatError('service-not-allowed', 1);

  expect(listener.statuses).toEqual(['listening', 'denied']);
});

test('reports a missing language after three service-not-allowed errors on iOS', async () => {
  const { controls, startListener, repeatError } = createFixture(IOS);
  const listener = await startListener();

  await repeatError('service-not-allowed', 3);

  expect(listener.statuses.at(-1)).toBe('language-missing');
  expect(controls.getStartCalls()).toHaveLength(3);
});

test('reports a missing language when iOS cannot create the recognizer', async () => {
  const { speechModule, controls, startListener } = createFixture(IOS);
  jest.spyOn(speechModule, 'start').mockImplementation(() => controls.emitEvent('error', { error: 'not-allowed' }));

  const listener = await startListener();

  expect(listener.statuses).toEqual(['language-missing']);
});
