import { screen } from '@testing-library/react-native';
import { PLATFORMS } from '../../dev/fakes/createFakePhone';
import { launchRide, readStoredSettings, speakText } from '../support/app';
import { doubleTap, holdStop } from '../support/gestures';
import { getSignal } from '../support/light';
import { advanceTime, runAction } from '../support/time';

const LANGUAGE_MISSING_TEXT = 'Voice language not available offline';

const launchVoiceRide = (options, settings) => launchRide({ settings: { voiceEnabled: true, ...settings }, ...options });
const refusePrompt = ({ speech }) => speech.setPromptAnswer('denied');

test('with voice off there is no prompt and no recognition', async () => {
  const phone = await launchRide();

  expect([phone.speech.getPromptCount(), phone.speech.getStartCalls()]).toEqual([0, []]);
});

test('"cancel hazard" ends hazard', async () => {
  const phone = await launchVoiceRide();
  await speakText(phone, 'Hazard!');
  await advanceTime(2000);

  await speakText(phone, 'cancel hazard');

  expect(getSignal()).toBe('none');
});

test('an old phrase does not fire again after a double tap', async () => {
  const phone = await launchVoiceRide();
  await speakText(phone, 'turn left');
  await doubleTap();

  await speakText(phone, 'good morning');

  expect(getSignal()).toBe('none');
});

test('an old phrase does not fire again after the timeout', async () => {
  const phone = await launchVoiceRide({}, { signalTimeoutSec: 10 });
  await speakText(phone, 'turn left');
  await advanceTime(11000);

  await speakText(phone, 'good morning');

  expect(getSignal()).toBe('none');
});

test('commands work again 1 s after a recognizer error', async () => {
  const phone = await launchVoiceRide();
  await runAction(() => phone.speech.emitError('no-speech'));

  await advanceTime(1000);
  await speakText(phone, 'turn right');

  expect(getSignal()).toBe('right');
});

test('repeated recognizer failures show a notice', async () => {
  const phone = await launchVoiceRide();

  for (let failureCount = 0; failureCount < 3; failureCount += 1) {
    await advanceTime(1100);
    await runAction(() => phone.speech.emitError('audio-capture'));
  }

  expect(screen.getByText('Voice commands interrupted – the microphone may be in use')).toBeOnTheScreen();
});

test.each([
  ['Microphone off', { settings: {} }],
  ['Listening for commands', {}],
  ['Microphone unavailable', { preparePhone: refusePrompt }],
])('the microphone icon can read "%s"', async (expectedLabel, options) => {
  await launchVoiceRide(options);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the microphone icon is off while the recognizer restarts', async () => {
  const phone = await launchVoiceRide();

  await runAction(phone.speech.emitEnd);

  expect(screen.getByLabelText('Microphone off')).toBeOnTheScreen();
});

test('a refusal leaves the voice setting on', async () => {
  await launchVoiceRide({ preparePhone: refusePrompt });

  expect(await readStoredSettings()).toMatchObject({ voiceEnabled: true });
});

test('a missing language shows the offline banner and leaves the microphone closed', async () => {
  const phone = await launchVoiceRide({ preparePhone: ({ speech }) => speech.setInstalledLanguages(['en-US']) }, { voiceLang: 'th-TH' });

  await advanceTime(3000);

  expect(screen.getByText(LANGUAGE_MISSING_TEXT)).toBeOnTheScreen();
  expect(phone.speech.isListening()).toBe(false);
});

test('Android 12 shows the offline banner without a prompt or recognition', async () => {
  const phone = await launchVoiceRide({ platform: PLATFORMS.android12 });

  expect(screen.getByText(LANGUAGE_MISSING_TEXT)).toBeOnTheScreen();
  expect([phone.speech.getPromptCount(), phone.speech.getStartCalls()]).toEqual([0, []]);
});

test('Stop closes a microphone whose start was still pending', async () => {
  const phone = await launchVoiceRide({ preparePhone: ({ speech }) => speech.setStartDelayMs(3000) });

  await holdStop();
  await advanceTime(3000);

  expect([phone.speech.getStartCalls().length, phone.speech.isListening()]).toEqual([1, false]);
});
