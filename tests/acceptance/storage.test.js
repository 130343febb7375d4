import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressControl, readStoredJson, readStoredSettings, storeJson } from '../support/app';
import { advanceTime } from '../support/time';

const SAVE_FAILED_TEXT = 'Your changes could not be saved. They apply until you close the app.';

test('settings without the sound, cancel and lock fields load whole, with defaults for those', async () => {
  await launchApp({ settings: { flashHz: 2.2, profile: 'running', voiceLang: 'th-TH' } });

  await pressControl('switch', 'Auto Direction');

  expect(await readStoredSettings()).toMatchObject({
    flashHz: 2.2,
    profile: 'running',
    voiceLang: 'th-TH',
    soundEnabled: true,
    autoCancelEnabled: true,
    touchLockEnabled: false,
  });
});

test.each([
  ['a wrong type', '2'],
  ['an out-of-range value', 9],
])('%s takes its default and the other fields are kept', async (description, flashHz) => {
  await launchApp({ settings: { flashHz, signalTimeoutSec: 45 } });

  await openTab('Settings');

  expect(screen.getByText('1.5 Hz')).toBeOnTheScreen();
  expect(screen.getByText('45 s')).toBeOnTheScreen();
});

test('truncated JSON keeps its readable fields after "I understand"', async () => {
  await storeJson('{"profile":"running","flashHz":2.1,"safetyAck');
  await launchApp();

  await pressButton('I understand');

  expect(await readStoredSettings()).toMatchObject({ profile: 'running', flashHz: 2.1, safetyAcknowledged: true });
});

test('a newer schema keeps its version and its unknown values after a change', async () => {
  await launchApp({ settings: { schemaVersion: 7, profile: 'scooter', lampColor: 'pink' } });

  await pressControl('switch', 'Auto Direction');

  expect(await readStoredSettings()).toEqual({
    schemaVersion: 7,
    profile: 'scooter',
    lampColor: 'pink',
    safetyAcknowledged: true,
    autoDirection: true,
  });
});

test('nothing is shown while the settings load', async () => {
  await launchApp({ settings: {}, preparePhone: ({ storage }) => storage.setReadFailure('stall') });

  expect(screen.queryByText('Before your first ride')).toBeNull();
});

describe.each(['reject', 'stall'])('after a read that fails with %s', (failure) => {
  const launchAfterFailedRead = async () => {
    const phone = await launchApp({ settings: { profile: 'running' }, preparePhone: ({ storage }) => storage.setReadFailure(failure) });
    await advanceTime(3100);
    return phone;
  };

  test('"I understand" keeps the stored settings', async () => {
    const phone = await launchAfterFailedRead();
    phone.storage.setReadFailure(null);

    await pressButton('I understand');

    expect(await readStoredSettings()).toMatchObject({ profile: 'running', safetyAcknowledged: true });
  });

  test('the stored settings appear once they can be read', async () => {
    const phone = await launchAfterFailedRead();
    phone.storage.setReadFailure(null);

    await pressButton('I understand');

    expect(screen.getByRole('radio', { name: 'Running / Walking' })).toBeChecked();
  });

  test('a reset replaces the stored settings once they can be read', async () => {
    const phone = await launchAfterFailedRead();
    await pressButton('I understand');
    await openTab('Settings');
    await pressButton('Reset all settings');
    await pressButton('Reset');
    await advanceTime(6100);
    phone.storage.setReadFailure(null);

    await pressButton('Try again');

    expect(await readStoredSettings()).toMatchObject({ profile: 'bicycle', safetyAcknowledged: true });
  });

  test('nothing is written while reads keep failing', async () => {
    await launchAfterFailedRead();
    const storedJson = await readStoredJson();

    await pressButton('I understand');
    await advanceTime(3100);

    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(await readStoredJson()).toBe(storedJson);
  });
});

describe('after a failed write', () => {
  const launchWithFailedWrite = async () => {
    const phone = await launchApp({ settings: {}, preparePhone: ({ storage }) => storage.setWriteFailing(true) });
    await openTab('Settings');
    await pressControl('switch', 'Rain lock');
    phone.storage.setWriteFailing(false);
  };

  test('a notice is shown', async () => {
    await launchWithFailedWrite();

    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
  });

  test('"Try again" saves the change and removes the notice', async () => {
    await launchWithFailedWrite();

    await pressButton('Try again');

    expect(await readStoredSettings()).toMatchObject({ touchLockEnabled: true });
    expect(screen.queryByText(SAVE_FAILED_TEXT)).toBeNull();
  });
});
