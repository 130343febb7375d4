import englishTexts from './assets/locales/en.json';

const INTERNET_PERMISSION = 'android.permission.INTERNET';

const configureApp = ({ config }) => {
  // Only a development build may use the network, to reach Metro.
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const blockedPermissions = config.android.blockedPermissions.filter((name) => !isDevelopment || name !== INTERNET_PERMISSION);

  return {
    ...config,
    // The English permission texts also serve phones in a language without a translation.
    ios: { ...config.ios, infoPlist: englishTexts.ios },
    android: { ...config.android, blockedPermissions },
  };
};

export default configureApp;
