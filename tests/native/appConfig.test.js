import { execSync } from 'node:child_process';
import englishTexts from '../../assets/locales/en.json';
import thaiTexts from '../../assets/locales/th.json';

const PERMISSION_TEXT_KEYS = ['NSMicrophoneUsageDescription', 'NSMotionUsageDescription', 'NSSpeechRecognitionUsageDescription'];
const REQUESTED_PERMISSIONS = ['ACTIVITY_RECOGNITION', 'HIGH_SAMPLING_RATE_SENSORS', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE'];

/** Runs every config plugin, and returns the native files that a prebuild of `variant` would write. */
const introspectConfig = (variant) => {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, infoPlist: ios.infoPlist, manifest, application: manifest.application[0], strings: android.strings.resources.string };
};

const listPermissions = ({ manifest }, { isRemoved }) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

const variants = {};

beforeAll(() => {
  variants.release = introspectConfig('');
  variants.development = introspectConfig('development');
});

test('removes network, storage, overlay and settings access from an Android release', () => {
  expect(listPermissions(variants.release, { isRemoved: true })).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
  ]);
});

test('requests only the sensor, audio and vibration permissions in an Android release', () => {
  expect(listPermissions(variants.release, { isRemoved: false })).toEqual(REQUESTED_PERMISSIONS);
});

test('adds only INTERNET in an Android development build', () => {
  expect(listPermissions(variants.development, { isRemoved: false })).toEqual([...REQUESTED_PERMISSIONS, 'INTERNET'].sort());
});

describe.each(['release', 'development'])('%s variant', (variant) => {
  test('declares the scene delegate that an Xcode 27 build needs to launch', () => {
    expect(variants[variant].infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
    ]);
  });

  test('allows portrait and both landscape orientations on iOS', () => {
    expect(variants[variant].infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ])
    );
  });

  test('does not target the iPad, which ignores an orientation lock', () => {
    expect(variants[variant].config.ios.supportsTablet).toBe(false);
  });

  test('disables right-to-left layout on iOS', () => {
    expect(variants[variant].infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('declares no iOS background mode', () => {
    expect(variants[variant].infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test.each(PERMISSION_TEXT_KEYS)('uses the text of assets/locales/en.json for %s', (key) => {
    expect(variants[variant].infoPlist[key]).toBe(englishTexts.ios[key]);
  });

  test('registers the English and Thai permission texts', () => {
    expect(variants[variant].config.locales).toEqual({ en: './assets/locales/en.json', th: './assets/locales/th.json' });
  });

  test('does not fix the Android orientation', () => {
    expect(variants[variant].application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('disables right-to-left layout on Android', () => {
    expect(variants[variant].strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  test('disables Android backup', () => {
    expect(variants[variant].application.$['android:allowBackup']).toBe('false');
  });

  test('disables predictive back, which would bypass the hold on Stop', () => {
    expect(variants[variant].application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('declares no Android service', () => {
    expect(variants[variant].application.service ?? []).toEqual([]);
  });
});

describe('assets/locales', () => {
  test.each([
    ['en', englishTexts],
    ['th', thaiTexts],
  ])('%s.json has exactly the three permission texts', (language, texts) => {
    expect(Object.keys(texts.ios).sort()).toEqual(PERMISSION_TEXT_KEYS);
  });

  test.each(PERMISSION_TEXT_KEYS)('%s is in Thai in th.json', (key) => {
    expect(thaiTexts.ios[key]).toMatch(/\p{Script=Thai}/u);
  });
});
