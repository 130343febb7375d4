import { screen } from '@testing-library/react-native';
import { EXPECTED_PULSES, launchRide } from '../support/app';
import { continueHold, doubleTap, holdThird, touchDown } from '../support/gestures';
import { getSignal, isFlashLit, measureFlashHz } from '../support/light';
import { advanceTime, advanceUntil, sampleValues } from '../support/time';

test.each([
  ['left', 'left'],
  ['centre', 'hazard'],
  ['right', 'right'],
])('a hold on the %s third signals %s', async (third, expectedSignal) => {
  await launchRide();

  await holdThird(third);

  expect(getSignal()).toBe(expectedSignal);
});

test('a 400 ms hold does nothing', async () => {
  await launchRide();

  await holdThird('left', 400);

  expect(getSignal()).toBe('none');
});

test('a second finger voids the hold', async () => {
  await launchRide();
  touchDown(0.1, 0.5);

  touchDown(0.9, 0.5, 2);
  await continueHold();

  expect(getSignal()).toBe('none');
});

test('the status strip names a touch signal as Manual', async () => {
  await launchRide();

  await holdThird('right');

  expect(screen.getByText('Manual')).toBeOnTheScreen();
});

test('a new direction is lit at once, even in the dark phase of the old one', async () => {
  await launchRide({ settings: { flashHz: 1 } });
  await holdThird('left');

  await holdThird('right');

  expect([getSignal(), isFlashLit()]).toEqual(['right', true]);
});

test('repeating the direction keeps the flash phase', async () => {
  await launchRide({ settings: { flashHz: 1 } });
  await holdThird('left');

  await holdThird('left');

  expect([getSignal(), isFlashLit()]).toEqual(['left', false]);
});

test('repeating the direction restarts the timeout', async () => {
  await launchRide({ settings: { signalTimeoutSec: 10 } });
  await holdThird('left');
  await advanceTime(5000);

  await holdThird('left');
  await advanceTime(9000);

  expect(await advanceUntil(() => getSignal() === 'none')).toBe(1000);
});

test('the flash follows the flash rate setting', async () => {
  await launchRide({ settings: { flashHz: 2.5 } });

  await holdThird('right');

  expect(await measureFlashHz(4000)).toBeCloseTo(2.5, 1);
});

test('the flash is lit for half of each period', async () => {
  await launchRide({ settings: { flashHz: 1 } });
  await holdThird('right');

  const samples = await sampleValues(isFlashLit, 2000, 50);

  expect(samples.filter(Boolean).length / samples.length).toBeCloseTo(0.5, 1);
});

test('hazard gives a long pulse', async () => {
  const phone = await launchRide();

  await holdThird('centre');

  expect(phone.getCalls('haptics')).toEqual([EXPECTED_PULSES.long]);
});

test('a double tap without a signal gives no pulse', async () => {
  const phone = await launchRide();

  await doubleTap();

  expect(phone.getCalls('haptics')).toEqual([]);
});

test('no pulse is given when haptics are off', async () => {
  const phone = await launchRide({ settings: { hapticsEnabled: false } });

  await holdThird('left');
  await doubleTap();

  expect(phone.getCalls('haptics')).toEqual([]);
});

test.each(['audio', 'battery', 'haptics', 'screen'])('a signal shows although every %s call fails', async (moduleName) => {
  await launchRide({ preparePhone: (controls) => controls[moduleName].setFailing(true) });

  await holdThird('left');

  expect([getSignal(), isFlashLit()]).toEqual(['left', true]);
});

test('React commits nothing while a signal flashes and sensors stream', async () => {
  const phone = await launchRide({ scenario: 'steadyRide', settings: { voiceEnabled: true, autoDirection: true } });
  await holdThird('centre');
  await advanceTime(5000);
  const commitCount = phone.getCommitCount();

  await advanceTime(60000);

  expect(phone.getCommitCount()).toBe(commitCount);
});
