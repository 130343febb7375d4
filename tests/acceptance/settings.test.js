import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressControl, readStoredSettings } from '../support/app';
import { runAction } from '../support/time';

const launchSettings = async (options) => {
  const phone = await launchApp(options);
  await openTab('Settings');
  return phone;
};

test('a first launch stores every default as plain JSON', async () => {
  await launchApp();

  await pressButton('I understand');

  expect(await readStoredSettings()).toEqual({
    schemaVersion: 1,
    safetyAcknowledged: true,
    profile: 'bicycle',
    voiceEnabled: false,
    voiceLang: 'en-US',
    hapticsEnabled: true,
    soundEnabled: true,
    orientation: 'auto',
    autoDirection: false,
    autoSensitivity: 'medium',
    autoCancelEnabled: true,
    brakeEnabled: true,
    touchLockEnabled: false,
    signalTimeoutSec: 30,
    flashHz: 1.5,
  });
});

test.each([
  ['switch', 'Voice commands'],
  ['switch', 'Auto Direction'],
  ['switch', 'Rain lock'],
  ['radio', 'ไทย'],
  ['radio', 'High'],
  ['radio', 'Landscape'],
])('the %s "%s" stays chosen after a relaunch', async (role, name) => {
  await launchSettings({ settings: {} });
  await pressControl(role, name);

  await launchSettings();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('a slider value is stored without single-precision noise', async () => {
  await launchSettings({ settings: {} });

  await runAction(() => fireEvent(screen.getByTestId('flash_rate_value'), 'valueChange', 1.2000000477));
  await openTab('Ride');

  expect(await readStoredSettings()).toMatchObject({ flashHz: 1.2 });
});

test('a toggle on the Ride tab changes the same setting as in Settings', async () => {
  await launchApp({ settings: {} });

  await pressControl('switch', 'Brake indication');
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Brake indication' })).not.toBeChecked();
});

test('the sensitivity row names the angle of the chosen value', async () => {
  await launchSettings({ settings: {} });

  await pressControl('radio', 'Low');

  expect(screen.getByText('Turns of 60° or more')).toBeOnTheScreen();
});

test('a confirmed reset restores the defaults and keeps the acknowledgement', async () => {
  await launchSettings({ settings: { flashHz: 2, profile: 'running' } });

  await pressButton('Reset all settings');
  await pressButton('Reset');

  expect(await readStoredSettings()).toMatchObject({ flashHz: 1.5, profile: 'bicycle', safetyAcknowledged: true });
});

test('a cancelled reset changes nothing', async () => {
  await launchSettings({ settings: { flashHz: 2 } });

  await pressButton('Reset all settings');
  await pressButton('Cancel');

  expect(screen.getByText('2.0 Hz')).toBeOnTheScreen();
});

test('the safety notice opens from Settings', async () => {
  await launchSettings({ settings: {} });

  await pressButton('Show safety notice');

  expect(screen.getByText('An extra aid, not a replacement')).toBeOnTheScreen();
});

test('the reviewed safety notice returns to Settings', async () => {
  await launchSettings({ settings: {} });
  await pressButton('Show safety notice');

  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Show safety notice' })).toBeOnTheScreen();
});
