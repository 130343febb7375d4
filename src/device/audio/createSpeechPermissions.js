import { withTimeout } from '../../helpers/withTimeout.js';

const QUERY_TIMEOUT_MS = 2000;

const queryStatus = async (queryPermission) => {
  try {
    const { status, restricted } = await withTimeout(queryPermission(), QUERY_TIMEOUT_MS);
    return restricted ? 'restricted' : status;
  } catch {
    return 'undetermined';
  }
};

export const arePermissionsGranted = ({ microphone, speech }) => microphone === 'granted' && speech === 'granted';

export const createSpeechPermissions = ({ speechModule, platform }) => {
  const getPermissions = async () => {
    const [microphone, speech] = await Promise.all([
      queryStatus(() => speechModule.getMicrophonePermissionsAsync()),
      queryStatus(() => speechModule.getSpeechRecognizerPermissionsAsync()),
    ]);
    return { microphone, speech };
  };

  const requestPermissions = async () => {
    // On Android a request pauses the activity even when it shows no prompt, so the combined state is checked first.
    // Android's `canAskAgain` is a stored flag, which stays false after the user selects "Ask every time" in system settings.
    try {
      const { granted, canAskAgain } = await withTimeout(speechModule.getPermissionsAsync(), QUERY_TIMEOUT_MS);
      if (!granted && (canAskAgain || platform.os === 'android')) await speechModule.requestPermissionsAsync();
    } catch {
      // A failed request leaves the permissions unchanged, which the query below reports.
    }
    return getPermissions();
  };

  return { getPermissions, requestPermissions };
};
