import { screen } from '@testing-library/react-native';
import { launchApp, launchRide, pressButton, readStoredSettings, speakText } from '../support/app';
import { doubleTap, holdStop, holdThird } from '../support/gestures';
import { getSignal, isBrakeLit, isDisplayOpen } from '../support/light';
import { advanceUntil, recordChanges } from '../support/time';

const LOCK_TEXT = 'Rain lock is on. Touches are ignored during the ride, except Stop.';
const WARNING_TEXT = 'Rain lock is on, and you have no way to signal without voice or Auto Direction.';

const launchLockedRide = (scenario) =>
  launchRide({ scenario, settings: { touchLockEnabled: true, voiceEnabled: true, autoDirection: true } });

describe('during a ride', () => {
  test('a hold is ignored', async () => {
    await launchLockedRide();

    await holdThird('left');

    expect(getSignal()).toBe('none');
  });

  test('a double tap does not cancel a voice signal', async () => {
    const phone = await launchLockedRide();
    await speakText(phone, 'turn left');

    await doubleTap();

    expect(getSignal()).toBe('left');
  });

  test('the brake works', async () => {
    await launchLockedRide('sharpDeceleration');

    expect(await advanceUntil(isBrakeLit)).toBeGreaterThan(7900);
  });

  test('Auto Direction works', async () => {
    await launchLockedRide('rightTurn');

    expect(await recordChanges(getSignal, 15000, 500)).toEqual(['none', 'right', 'none']);
  });

  test('Stop works', async () => {
    await launchLockedRide();

    await holdStop();

    expect(isDisplayOpen()).toBe(false);
  });

  test('the status strip shows the lock', async () => {
    await launchLockedRide();

    expect(screen.getByLabelText('Rain lock on')).toBeOnTheScreen();
  });
});

describe('the Ride tab', () => {
  test.each([
    [{ voiceEnabled: true }, LOCK_TEXT],
    [{ autoDirection: true }, LOCK_TEXT],
    [{}, WARNING_TEXT],
  ])('with %j says "%s"', async (settings, expectedText) => {
    await launchApp({ settings: { touchLockEnabled: true, ...settings } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('warns when voice is on but its permission is refused', async () => {
    const preparePhone = ({ speech }) => speech.setPermissions({ microphone: 'denied' });

    await launchApp({ settings: { touchLockEnabled: true, voiceEnabled: true }, preparePhone });

    expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
  });

  test('can switch the lock off', async () => {
    await launchApp({ settings: { touchLockEnabled: true } });

    await pressButton('Turn off rain lock');

    expect(await readStoredSettings()).toMatchObject({ touchLockEnabled: false });
  });
});
