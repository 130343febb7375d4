import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, launchRide, leaveAndReturn, openTab, pressButton } from '../support/app';
import { doubleTap, holdThird } from '../support/gestures';
import { getSignal, isDisplayOpen } from '../support/light';
import { runAction } from '../support/time';

const performAction = (label, actionName) =>
  runAction(() => fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }));

test('the Rear Display offers five labelled actions', async () => {
  await launchRide();

  expect(screen.getByLabelText('Rear light').props.accessibilityActions).toEqual([
    { name: 'left', label: 'Signal left' },
    { name: 'right', label: 'Signal right' },
    { name: 'hazard', label: 'Flash both arrows' },
    { name: 'cancel', label: 'Switch arrows off' },
    { name: 'stop', label: 'Stop the ride' },
  ]);
});

test.each(['left', 'right', 'hazard'])('the %s action starts that signal', async (actionName) => {
  await launchRide();

  await performAction('Rear light', actionName);

  expect(getSignal()).toBe(actionName);
});

test('the cancel action ends the signal', async () => {
  await launchRide();
  await holdThird('left');

  await performAction('Rear light', 'cancel');

  expect(getSignal()).toBe('none');
});

test('a signal action does nothing while the ride is paused', async () => {
  await leaveAndReturn(await launchRide());

  await performAction('Rear light', 'left');

  expect(getSignal()).toBe('none');
});

test.each([
  ['Rear light', 'stop'],
  ['Stop the ride', 'activate'],
])('"%s" ends the ride with its %s action', async (label, actionName) => {
  await launchRide();

  await performAction(label, actionName);

  expect(isDisplayOpen()).toBe(false);
});

test("VoiceOver's double tap on Stop ends the ride", async () => {
  await launchRide();

  await runAction(() => fireEvent(screen.getByLabelText('Stop the ride'), 'accessibilityTap'));

  expect(isDisplayOpen()).toBe(false);
});

test.each([
  [1.5, 'increment', '1.6 Hz'],
  [1.5, 'decrement', '1.4 Hz'],
  [2.5, 'increment', '2.5 Hz'],
])('from %s Hz the slider action %s gives %s', async (flashHz, actionName, expectedText) => {
  await launchApp({ settings: { flashHz } });
  await openTab('Settings');

  await performAction('Flash rate', actionName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('each signal change is announced', async () => {
  await launchRide();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await holdThird('left');
  await holdThird('centre');
  await doubleTap();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Left arrow flashing',
    'Both arrows flashing',
    'No signal',
  ]);
});

test.each(['Ride', 'Demo', 'Settings'])('every control on the %s tab has a role and a label', async (tabName) => {
  await launchApp({ settings: {} });
  await openTab(tabName);

  const controls = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onClick !== undefined);

  expect(controls.length).toBeGreaterThan(8);
  expect(controls.filter(({ props }) => !props.role || !props.accessibilityLabel)).toEqual([]);
});

test('a Demo tile reports that it is selected', async () => {
  await launchApp({ settings: {} });
  await openTab('Demo');

  await pressButton('Left');

  expect(screen.getByRole('button', { name: 'Left' })).toBeSelected();
});
