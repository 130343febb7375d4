import { createFakeSpeechModule } from '../../../dev/fakes/createFakeSpeechModule.js';
import { createSpeechLanguages } from './createSpeechLanguages.js';

const createFixture = (platform = { os: 'android', version: 34 }) => {
  const { module: speechModule, controls } = createFakeSpeechModule({ platform });
  return { speechModule, controls, ...createSpeechLanguages({ speechModule, platform }) };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getLanguageStatus', () => {
  test.each([
    ['installed', { locales: ['en-US'], installedLocales: ['en-US'] }],
    ['installed', { locales: ['en_us'], installedLocales: ['en_us'] }],
    ['downloadable', { locales: ['en-GB', 'en-US'], installedLocales: ['en-GB'] }],
    ['unsupported', { locales: ['en-GB'], installedLocales: ['en-GB'] }],
  ])('is %s for en-US when Android lists %j', async (expectedStatus, response) => {
    const { speechModule, getLanguageStatus } = createFixture();
    jest.spyOn(speechModule, 'getSupportedLocales').mockResolvedValue(response);

    expect(await getLanguageStatus('en-US')).toBe(expectedStatus);
  });

  test.each([
    ['unknown', { os: 'ios', version: '18.5' }],
    ['unsupported', { os: 'android', version: 32 }],
    ['installed', { os: 'android', version: 33 }],
  ])('is %s on %j', async (expectedStatus, platform) => {
    expect(await createFixture(platform).getLanguageStatus('en-US')).toBe(expectedStatus);
  });

  test('is unsupported without an on-device recognizer', async () => {
    const { speechModule, getLanguageStatus } = createFixture();
    jest.spyOn(speechModule, 'supportsOnDeviceRecognition').mockReturnValue(false);

    expect(await getLanguageStatus('en-US')).toBe('unsupported');
  });

  test('retries a rejected query', async () => {
    const { speechModule, getLanguageStatus } = createFixture();
    jest.spyOn(speechModule, 'getSupportedLocales').mockRejectedValueOnce(new Error('error_14'));

    expect(await getLanguageStatus('en-US')).toBe('installed');
  });

  test('is unknown after 1.5 s when the query never settles', async () => {
    const { speechModule, getLanguageStatus } = createFixture();
    jest.spyOn(speechModule, 'getSupportedLocales').mockReturnValue(new Promise(() => {}));
    const onStatus = jest.fn();

    getLanguageStatus('en-US').then(onStatus);
    await jest.advanceTimersByTimeAsync(1500);

    expect(onStatus).toHaveBeenCalledWith('unknown');
  });
});

describe('downloadLanguage', () => {
  test.each([
    [34, 'success', 'installed'],
    [34, 'scheduled', 'pending'],
    [33, 'success', 'pending'],
  ])('on API level %i maps the result %s to %s', async (version, downloadResult, expectedStatus) => {
    const { controls, downloadLanguage } = createFixture({ os: 'android', version });
    controls.setDownloadResult(downloadResult);

    expect(await downloadLanguage('th-TH')).toBe(expectedStatus);
  });

  test('rejects when the download fails', async () => {
    const { controls, downloadLanguage } = createFixture();
    controls.setDownloadResult('failure');

    await expect(downloadLanguage('th-TH')).rejects.toMatchObject({ code: 'error_2' });
  });

  test('rejects without a native call when there is no on-device recognizer', async () => {
    const { speechModule, downloadLanguage } = createFixture();
    jest.spyOn(speechModule, 'supportsOnDeviceRecognition').mockReturnValue(false);

    await expect(downloadLanguage('th-TH')).rejects.toThrow('Cannot download voiceLang=th-TH');
  });
});
