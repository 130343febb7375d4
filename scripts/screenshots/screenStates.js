const createDemoState = (...buttonKeys) => ({
  subjectKey: 'demo_subtitle',
  reachState: async (driver) => {
    await driver.openTab('demo');
    for (const key of buttonKeys) await driver.pressButton(key);
  },
});

const createSettingsState = (textKey, { fakeCalls = [], buttonKey, ...options } = {}) => ({
  ...options,
  subjectKey: textKey,
  reachState: async (driver) => {
    for (const call of fakeCalls) await driver.controlFake(...call);
    await driver.openTab('settings');
    if (buttonKey) await driver.pressButton(buttonKey);
  },
});

const createPermissionState = (microphone, speech) =>
  createSettingsState('permissions', { fakeCalls: [['speech', 'setPermissions', { microphone, speech }]] });

const createDownloadState = (textKey, downloadResult) =>
  createSettingsState(textKey, {
    platform: 'android',
    settings: { voiceLang: 'th-TH' },
    fakeCalls: [
      ['speech', 'setInstalledLanguages', []],
      ['speech', 'setDownloadResult', downloadResult],
    ],
    buttonKey: downloadResult && 'download',
  });

const createSetupState = (textKey, fakeCalls, settings) => ({
  settings,
  reachState: async (driver) => {
    for (const call of fakeCalls) await driver.controlFake(...call);
    await driver.pressButton('check_setup');
    await driver.waitForText(textKey);
  },
});

export const SCREEN_STATES = {
  safety: { settings: { safetyAcknowledged: false } },
  'safety-review': createSettingsState('safety_aid', { buttonKey: 'show_safety_notice' }),
  ride: {},
  'ride-rain-lock': { settings: { touchLockEnabled: true, voiceEnabled: true, profile: 'running' } },
  'ride-warnings': {
    settings: { touchLockEnabled: true },
    reachState: async (driver) => {
      await driver.controlFake('battery', 'setPercent', 14);
      await driver.controlFake('battery', 'setCharging', false);
    },
  },
  demo: createDemoState(),
  'demo-right-forward': createDemoState('signal_right', 'signal_forward'),
  'demo-brake': createDemoState('signal_brake'),
  'demo-cycle': createDemoState('auto_cycle'),
  settings: createSettingsState('flash_rate'),
  'settings-motion': createSettingsState('auto_cancel'),
  'settings-end': createSettingsState('privacy_note'),
  'settings-reset': createSettingsState('reset_title', { buttonKey: 'reset_settings' }),
  'settings-save-failed': {
    reachState: async (driver) => {
      await driver.controlFake('storage', 'setWriteFailing', true);
      await driver.openTab('settings');
      await driver.pressSwitch('haptics');
      await driver.waitForText('notice_save_failed');
    },
  },
  'permissions-undetermined': createPermissionState('undetermined', 'undetermined'),
  'permissions-granted': createPermissionState('granted', 'granted'),
  'permissions-denied': createPermissionState('denied', 'granted'),
  'permissions-restricted': createPermissionState('granted', 'restricted'),
  'language-unsupported': createSettingsState('language_unsupported', { platform: 'android12' }),
  'language-missing': createDownloadState('language_download_missing'),
  'language-downloading': createDownloadState('language_download_downloading', 'stall'),
  'language-pending': createDownloadState('language_download_pending', 'scheduled'),
  'language-failed': createDownloadState('language_download_failed', 'failure'),
  'language-installed': createDownloadState('language_installed', 'success'),
  'setup-waiting': createSetupState('setup_mount_waiting', [], { voiceEnabled: true }),
  'setup-turn-passed': createSetupState('setup_turn_passed', [['sensors', 'playScenario', 'leftTurn']]),
  'setup-complete': createSetupState('setup_complete', [['sensors', 'playScenario', 'leftTurn']], { brakeEnabled: false }),
  'setup-failed': createSetupState(
    'notice_mount_flat',
    [
      ['sensors', 'playScenario', 'lyingFlat'],
      ['sensors', 'setSampleRate', 5],
      ['sensors', 'setAvailability', { gyroscope: false }],
      ['speech', 'setPromptAnswer', 'denied'],
    ],
    { voiceEnabled: true }
  ),
  crash: {
    reachState: async (driver) => {
      await driver.controlFake('sensors', 'setThrowsOnSubscribe', true);
      await driver.pressButton('start');
      await driver.waitForText('crash_title');
    },
  },
};
