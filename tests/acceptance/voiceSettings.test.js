import { screen } from '@testing-library/react-native';
import { PLATFORMS } from '../../dev/fakes/createFakePhone';
import { launchApp, leaveAndReturn, openTab, pressButton, pressControl } from '../support/app';

const launchSettings = async (options) => {
  const phone = await launchApp({ settings: {}, ...options });
  await openTab('Settings');
  return phone;
};

test('the phrases follow the voice language', async () => {
  await launchSettings();

  await pressControl('radio', 'ไทย');

  expect(screen.getByText('“ไฟฉุกเฉิน”')).toBeOnTheScreen();
  expect(screen.queryByText('“hazard”')).toBeNull();
});

describe('the Permissions row', () => {
  const refuseMicrophone = ({ speech }) => speech.setPermissions({ microphone: 'denied', speech: 'granted' });

  test('never prompts', async () => {
    const phone = await launchSettings();

    expect(screen.getByText(/Microphone: not asked yet/)).toBeOnTheScreen();
    expect(phone.speech.getPromptCount()).toBe(0);
  });

  test('shows the microphone and speech states separately', async () => {
    await launchSettings({ preparePhone: refuseMicrophone });

    expect(screen.getByText('Microphone: refused\nSpeech: allowed')).toBeOnTheScreen();
  });

  test('opens system settings after a refusal', async () => {
    const phone = await launchSettings({ preparePhone: refuseMicrophone });

    await pressButton('Open system settings');

    expect(phone.getCalls('linking')).toEqual(['open settings']);
  });

  test('is refreshed on return from system settings', async () => {
    const phone = await launchSettings({ preparePhone: refuseMicrophone });

    phone.speech.setPermissions({ microphone: 'granted' });
    await leaveAndReturn(phone);

    expect(screen.getByText('Microphone: allowed\nSpeech: allowed')).toBeOnTheScreen();
  });
});

describe('a missing language', () => {
  const launchWithoutLanguage = (platform, downloadResult = 'success') =>
    launchSettings({
      platform,
      preparePhone: ({ speech }) => {
        speech.setInstalledLanguages([]);
        speech.setDownloadResult(downloadResult);
      },
    });

  test.each([
    ['success', 'Language ready to use offline'],
    ['scheduled', 'Android will finish the download in the background, usually on Wi-Fi.'],
    ['failure', 'The download failed. Check your connection.'],
  ])('reports a download that ends in %s', async (downloadResult, expectedText) => {
    await launchWithoutLanguage(PLATFORMS.android, downloadResult);

    await pressButton('Download');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows progress while it downloads', async () => {
    await launchWithoutLanguage(PLATFORMS.android, 'stall');

    await pressButton('Download');

    expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  });

  test('is explained on Android 12', async () => {
    await launchWithoutLanguage(PLATFORMS.android12);

    expect(screen.getByText('Voice language not available offline')).toBeOnTheScreen();
  });

  test('has no download on iOS', async () => {
    await launchWithoutLanguage(PLATFORMS.ios);

    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });
});
