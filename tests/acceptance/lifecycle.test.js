import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import * as displayRotation from '../../src/helpers/displayRotation';
import { launchApp, launchRide, leaveAndReturn, pressButton } from '../support/app';
import { holdStop, holdThird } from '../support/gestures';
import { getSignal, isDisplayOpen } from '../support/light';
import { advanceTime, runAction } from '../support/time';

const PAUSED_TEXT = 'Ride paused – tap Resume';

describe('Start', () => {
  test('raises the brightness to the maximum', async () => {
    const phone = await launchRide();

    expect(phone.screen.getBrightness()).toBe(1);
  });

  test('keeps the screen awake', async () => {
    const phone = await launchRide();

    expect(phone.screen.isAwake()).toBe(true);
  });

  test('keeps the microphone closed when voice is switched off before the ride opens', async () => {
    const phone = await launchApp({ settings: { voiceEnabled: true } });

    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Voice commands' }));
    await advanceTime(2000);

    expect([isDisplayOpen(), phone.speech.getStartCalls()]).toEqual([true, []]);
  });

  test('opens paused at normal brightness when the user has left the app meanwhile', async () => {
    const phone = await launchApp({ settings: {} });

    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    await runAction(phone.appState.leaveApp);

    expect(screen.getByText(PAUSED_TEXT)).toBeOnTheScreen();
    expect(phone.screen.getBrightness()).toBe(0.4);
  });

  test('does not open paused after permission prompts', async () => {
    const phone = await launchRide({ settings: { voiceEnabled: true, profile: 'running' } });

    expect(phone.sensors.getPromptCount()).toBe(1);
    expect(screen.queryByText(PAUSED_TEXT)).toBeNull();
  });
});

describe('Stop', () => {
  test('returns to the Ride tab after a 2 s hold', async () => {
    await launchRide();

    await holdStop(2000);

    expect(screen.getByText('Ready to ride')).toBeOnTheScreen();
  });

  test('does nothing after a 1.9 s hold', async () => {
    await launchRide();

    await holdStop(1900);

    expect(isDisplayOpen()).toBe(true);
  });

  test('leaves no signal for the next ride', async () => {
    await launchRide();
    await holdThird('centre');
    await holdStop();

    await pressButton('Start');

    expect(getSignal()).toBe('none');
  });

  test('restores the brightness, also after leaving and returning', async () => {
    const phone = await launchRide();
    await leaveAndReturn(phone);

    await holdStop();

    expect(phone.screen.getBrightness()).toBe(0.4);
  });

  test('does not write back the brightness of an earlier ride', async () => {
    const phone = await launchRide();
    await holdStop();
    phone.screen.setSystemBrightness(1);

    await pressButton('Start');
    await holdStop();

    expect(phone.screen.getBrightness()).toBe(1);
  });
});

describe('leaving the app', () => {
  test('clears the signal', async () => {
    const phone = await launchRide();
    await holdThird('centre');

    await leaveAndReturn(phone);

    expect(getSignal()).toBe('none');
  });

  test('shows the paused message beside a lit tail light', async () => {
    const phone = await launchRide();

    await leaveAndReturn(phone);

    expect(screen.getByText(PAUSED_TEXT)).toBeOnTheScreen();
    expect(screen.getByTestId('tail-light')).toBeOnTheScreen();
  });

  test('stops the sensors and the microphone', async () => {
    const phone = await launchRide({ settings: { voiceEnabled: true } });

    await leaveAndReturn(phone);
    await advanceTime(2000);

    expect([phone.sensors.getListenerCount(), phone.speech.isListening()]).toEqual([0, false]);
  });

  test('restores the brightness until the app returns', async () => {
    const phone = await launchRide();

    await runAction(phone.appState.leaveApp);
    const backgroundBrightness = phone.screen.getBrightness();
    await runAction(phone.appState.returnToApp);

    expect([backgroundBrightness, phone.screen.getBrightness()]).toEqual([0.4, 1]);
  });

  test('ignores holds until Resume', async () => {
    const phone = await launchRide();
    await leaveAndReturn(phone);

    await holdThird('left');

    expect(getSignal()).toBe('none');
  });
});

describe('Resume', () => {
  test('accepts holds again', async () => {
    const phone = await launchRide();
    await leaveAndReturn(phone);

    await pressButton('Resume');
    await holdThird('left');

    expect(getSignal()).toBe('left');
  });

  test('restarts the sensors and the microphone', async () => {
    const phone = await launchRide({ settings: { voiceEnabled: true } });
    await leaveAndReturn(phone);

    await pressButton('Resume');

    expect([phone.sensors.getListenerCount(), phone.speech.isListening()]).toEqual([2, true]);
  });
});

test('a call banner leaves the signal and the brightness on', async () => {
  const phone = await launchRide();
  await holdThird('left');

  await runAction(() => phone.appState.setAppState('inactive'));

  expect([getSignal(), phone.screen.getBrightness()]).toEqual(['left', 1]);
});

test('the back button does not end the ride', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await launchRide();
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await runAction(handleBackPress);

  expect(isDisplayOpen()).toBe(true);
});

test('the swipe-back gesture is disabled on the Rear Display', async () => {
  await launchRide();

  const displayScreens = screen.root.findAll(({ props }) => props.stackPresentation === 'fullScreenModal');
  expect(displayScreens[0].props.gestureEnabled).toBe(false);
});

test('a crash in the first render of the Rear Display releases the orientation lock', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(displayRotation, 'getMountCorrection').mockImplementation(() => {
    throw new Error('Simulated render failure.');
  });

  const phone = await launchRide({ settings: { orientation: 'landscape' } });

  expect(screen.getByText('The light is off')).toBeOnTheScreen();
  expect(phone.screen.isOrientationLocked()).toBe(false);
});

describe('a crash on the Rear Display', () => {
  const launchCrashedRide = async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await launchApp({ settings: { orientation: 'landscape' } });
    phone.sensors.setThrowsOnSubscribe(true);
    await pressButton('Start');
    phone.sensors.setThrowsOnSubscribe(false);
    return phone;
  };

  test('shows the recovery screen', async () => {
    await launchCrashedRide();

    expect(screen.getByText('The light is off')).toBeOnTheScreen();
  });

  test('releases the screen', async () => {
    const phone = await launchCrashedRide();

    expect([phone.screen.getBrightness(), phone.screen.isAwake(), phone.screen.isOrientationLocked()]).toEqual([0.4, false, false]);
  });

  test('allows a new ride after Restart', async () => {
    await launchCrashedRide();

    await pressButton('Restart Blinkback');
    await pressButton('Start');
    await holdThird('right');

    expect(getSignal()).toBe('right');
  });
});
