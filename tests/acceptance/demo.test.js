import { screen } from '@testing-library/react-native';
import { launchApp, leaveAndReturn, openTab, pressButton } from '../support/app';
import { getSignal, isBrakeLit, isFlashLit, isForwardShown } from '../support/light';
import { advanceTime, advanceUntil, recordChanges, sampleValues } from '../support/time';

const launchDemo = async (settings = {}) => {
  const phone = await launchApp({ settings });
  await openTab('Demo');
  return phone;
};

test.each([
  ['Left', 'left'],
  ['Right', 'right'],
  ['Hazard', 'hazard'],
])('%s shows its signal', async (buttonName, expectedSignal) => {
  await launchDemo();

  await pressButton(buttonName);

  expect(getSignal()).toBe(expectedSignal);
});

test.each([
  ['Brake', isBrakeLit],
  ['Forward', isForwardShown],
])('%s combines with a signal', async (buttonName, isOverlayShown) => {
  await launchDemo();
  await pressButton('Left');

  await pressButton(buttonName);

  expect([getSignal(), isOverlayShown()]).toEqual(['left', true]);
});

test('the brake hides the forward bar', async () => {
  await launchDemo();
  await pressButton('Forward');

  await pressButton('Brake');

  expect(isForwardShown()).toBe(false);
});

test('Stop clears the signal and the overlays', async () => {
  await launchDemo();
  await pressButton('Left');
  await pressButton('Brake');

  await pressButton('Stop');

  expect([getSignal(), isBrakeLit()]).toEqual(['none', false]);
});

test('each step of Auto cycle lasts 3 s', async () => {
  await launchDemo();
  await pressButton('Auto cycle');
  await advanceUntil(() => getSignal() === 'right');

  expect(await advanceUntil(() => getSignal() === 'hazard')).toBe(3000);
});

test('a signal button ends Auto cycle', async () => {
  await launchDemo();
  await pressButton('Auto cycle');

  await pressButton('Hazard');

  expect(await recordChanges(getSignal, 7000, 500)).toEqual(['hazard']);
});

test('leaving the tab stops Auto cycle and its sounds', async () => {
  const phone = await launchDemo();
  await pressButton('Auto cycle');

  await openTab('Settings');
  phone.clearCalls();
  await advanceTime(7000);

  expect([phone.getCalls('sound'), phone.getCalls('haptics')]).toEqual([[], []]);
});

test('leaving the app stops the demo', async () => {
  const phone = await launchDemo();
  await pressButton('Hazard');

  await leaveAndReturn(phone);

  expect(getSignal()).toBe('none');
});

test('a ride starts without the signal of the demo', async () => {
  await launchDemo();
  await pressButton('Hazard');

  await openTab('Ride');
  await pressButton('Start');

  expect(getSignal()).toBe('none');
});

test('the caption quotes the phrase of the voice language', async () => {
  await launchDemo({ voiceLang: 'th-TH' });

  await pressButton('Right');

  expect(screen.getByText('Hold the right of the screen, or say “เลี้ยวขวา”.')).toBeOnTheScreen();
});

test.each([2.1, 2.3, 2.5])('at %s Hz no side of Auto cycle flashes more than 3 times in any second', async (flashHz) => {
  const intervalMs = 40;
  await launchDemo({ flashHz });
  await pressButton('Auto cycle');

  const litSignals = await sampleValues(() => isFlashLit() && getSignal(), 9000, intervalMs);

  const countsPerSecond = ['left', 'right'].flatMap((side) => {
    const litFlags = litSignals.map((signal) => signal === side || signal === 'hazard');
    const onsetFlags = litFlags.map((isLit, index) => isLit && !litFlags[index - 1]);
    return onsetFlags.map((isOnset, index) => onsetFlags.slice(index, index + 1000 / intervalMs).filter(Boolean).length);
  });
  expect(Math.max(...countsPerSecond)).toBe(3);
});
