import { launchApp, launchRide, openTab, pressButton, speakText } from '../support/app';
import { doubleTap, holdStop, holdThird } from '../support/gestures';
import { advanceTime, runAction } from '../support/time';

test.each([
  ['left', 'left'],
  ['right', 'right'],
  ['centre', 'hazard'],
])('a hold on the %s third starts the %s tick at once', async (third, expectedSound) => {
  const phone = await launchRide();

  await holdThird(third);

  expect(phone.getCalls('sound')).toEqual([expectedSound]);
});

test('the tick follows the flash rate without drift', async () => {
  const phone = await launchRide({ settings: { flashHz: 2.3 } });

  await holdThird('centre');
  await advanceTime(20100);

  expect(phone.getCalls('sound')).toHaveLength(47);
});

test.each([
  ['a double tap', doubleTap],
  ['the timeout', () => advanceTime(10000)],
  ['Stop', () => holdStop()],
  ['leaving the app', (phone) => runAction(phone.appState.leaveApp)],
])('the end cue is the last sound after %s', async (description, endSignal) => {
  const phone = await launchRide({ settings: { signalTimeoutSec: 10 } });
  await holdThird('left');

  await endSignal(phone);
  await advanceTime(2000);

  expect(phone.getCalls('sound').slice(-2)).toEqual(['left', 'end']);
});

test('nothing sounds when signal sounds are off', async () => {
  const phone = await launchRide({ settings: { soundEnabled: false }, preparePhone: ({ battery }) => battery.setPercent(5) });

  await holdThird('left');
  await doubleTap();

  expect(phone.getCalls('sound')).toEqual([]);
});

test('ticks use a session that mixes with music and can record', async () => {
  const phone = await launchRide({ settings: { voiceEnabled: true } });

  await speakText(phone, 'turn left');
  await advanceTime(2000);

  expect(phone.audio.getAudioMode()).toEqual({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
});

test('the Demo plays the ticks', async () => {
  const phone = await launchApp({ settings: {} });
  await openTab('Demo');

  await pressButton('Right');
  await advanceTime(1000);

  expect(phone.getCalls('sound')).toEqual(['right', 'right']);
});
