import { withTimeout } from '../../helpers/withTimeout.js';

// Below API 33 the library uses the ordinary recognizer, which may send audio to a server.
const MIN_ANDROID_API_LEVEL = 33;
const QUERY_TIMEOUT_MS = 750;
// The first query after launch can reject or never settle.
const QUERY_ATTEMPT_COUNT = 2;

const normalizeLocale = (locale) => locale.replaceAll('_', '-').toLowerCase();

const includesLocale = (locales, voiceLang) => locales.some((locale) => normalizeLocale(locale) === normalizeLocale(voiceLang));

export const createSpeechLanguages = ({ speechModule, platform }) => {
  // iOS has no query by locale. There the patched `start` refuses a language that has no on-device model.
  const isOnDeviceSupported = () => {
    if (platform.os === 'ios') return true;
    try {
      return platform.version >= MIN_ANDROID_API_LEVEL && speechModule.supportsOnDeviceRecognition();
    } catch {
      return false;
    }
  };

  const queryLanguageStatus = async (voiceLang) => {
    // Without a service package the query reaches the on-device recognizer, which is the one that `start` uses.
    const { locales, installedLocales } = await withTimeout(speechModule.getSupportedLocales({}), QUERY_TIMEOUT_MS);
    if (includesLocale(installedLocales, voiceLang)) return 'installed';
    return includesLocale(locales, voiceLang) ? 'downloadable' : 'unsupported';
  };

  const getLanguageStatus = async (voiceLang) => {
    if (platform.os === 'ios') return 'unknown';
    if (!isOnDeviceSupported()) return 'unsupported';
    for (let attempt = 0; attempt < QUERY_ATTEMPT_COUNT; attempt += 1) {
      const status = await queryLanguageStatus(voiceLang).catch(() => null);
      if (status) return status;
    }
    return 'unknown';
  };

  const downloadLanguage = async (voiceLang) => {
    // The native call creates an on-device recognizer without checking that one exists.
    if (platform.os !== 'android' || !isOnDeviceSupported()) {
      throw new Error(`Cannot download voiceLang=${voiceLang}: no on-device download on os=${platform.os} version=${platform.version}.`);
    }
    const { status } = await speechModule.androidTriggerOfflineModelDownload({ locale: voiceLang });
    return status === 'download_success' ? 'installed' : 'pending';
  };

  return { isOnDeviceSupported, getLanguageStatus, downloadLanguage };
};
