const OVERLAYS = {
  tail: { scenarioId: 'atRest', testId: 'tail-light' },
  forward: { scenarioId: 'steadyRide', testId: 'forward-bar' },
  brake: { scenarioId: 'sharpDeceleration', testId: 'brake-light' },
};

const createLightState = (mode, { scenarioId, testId }) => ({
  reachState: async (driver) => {
    await driver.controlFake('sensors', 'playScenario', scenarioId);
    await driver.startRide();
    if (mode !== 'none') await driver.holdThird(mode);
    await driver.page.getByTestId('rear-display').getByTestId(testId).waitFor();
  },
});

const createMountState = (scenarioId) => ({
  reachState: async (driver) => {
    await driver.controlFake('sensors', 'playScenario', scenarioId);
    await driver.startRide();
    await driver.page.waitForTimeout(2500);
    await driver.holdThird('left');
  },
});

const createNoticeState = (textKey, fakeCalls, settings) => ({
  settings,
  reachState: async (driver) => {
    for (const call of fakeCalls) await driver.controlFake(...call);
    await driver.startRide();
    await driver.waitForText(textKey);
  },
});

const VOICE_ON = { voiceEnabled: true };
const REFUSE_VOICE = ['speech', 'setPromptAnswer', 'denied'];
const LOW_BATTERY = ['battery', 'setPercent', 9];
const LIE_FLAT = ['sensors', 'playScenario', 'lyingFlat'];
const REMOVE_GYROSCOPE = ['sensors', 'setAvailability', { gyroscope: false }];

export const DISPLAY_STATES = {
  ...Object.fromEntries(
    ['none', 'left', 'right', 'hazard'].flatMap((mode) =>
      Object.entries(OVERLAYS).map(([name, overlay]) => [`display-${mode}-${name}`, createLightState(mode, overlay)])
    )
  ),
  'display-voice-rain-lock': {
    settings: { ...VOICE_ON, touchLockEnabled: true, profile: 'running' },
    reachState: async (driver) => {
      await driver.startRide();
      await driver.page.waitForFunction(() => globalThis.fakePhone.speech.isListening());
      await driver.controlFake('speech', 'speak', 'turn right');
    },
  },
  'display-paused': {
    reachState: async (driver) => {
      await driver.startRide();
      await driver.controlFake('appState', 'leaveApp');
      await driver.controlFake('appState', 'returnToApp');
    },
  },
  'display-stop-progress': {
    reachState: async (driver) => {
      await driver.startRide();
      await driver.page.getByTestId('rear-display').getByRole('button').hover();
      await driver.page.mouse.down();
      await driver.page.waitForTimeout(400);
    },
  },
  'display-mount-upside-down': { ...createMountState('upsideDownMount'), isPortraitOnly: true },
  'display-mount-sideways': createMountState('sidewaysMount'),
  'notice-flat': createNoticeState('notice_mount_flat', [LIE_FLAT]),
  'notice-sideways': {
    ...createNoticeState('notice_mount_needs_portrait', [['sensors', 'playScenario', 'sidewaysMount']], { orientation: 'portrait' }),
    isPortraitOnly: true,
  },
  'notice-no-accelerometer': createNoticeState('notice_no_accelerometer', [['sensors', 'setAvailability', { accelerometer: false }]]),
  'notice-no-gyroscope': createNoticeState('notice_no_gyroscope', [REMOVE_GYROSCOPE]),
  'notice-motion-denied': createNoticeState('notice_motion_denied', [['sensors', 'setPromptAnswer', 'denied']], { profile: 'running' }),
  'notice-sensors-lost': createNoticeState('notice_sensors_lost', [['sensors', 'setStalledSensors', ['accelerometer']]]),
  'notice-gyroscope-lost': createNoticeState('notice_gyroscope_lost', [['sensors', 'setStalledSensors', ['gyroscope']]]),
  'notice-voice-denied': createNoticeState('notice_voice_denied', [REFUSE_VOICE], VOICE_ON),
  'notice-voice-language': createNoticeState('notice_voice_language_missing', [['speech', 'setInstalledLanguages', []]], VOICE_ON),
  'notice-voice-failing': {
    settings: VOICE_ON,
    reachState: async (driver) => {
      await driver.startRide();
      await driver.page.evaluate(() => setInterval(() => globalThis.fakePhone.speech.emitError('audio-capture'), 1200));
      await driver.waitForText('notice_voice_failing');
    },
  },
  'notice-battery': createNoticeState('notice_battery_low', [LOW_BATTERY]),
  'notice-several': createNoticeState('notice_mount_flat', [LIE_FLAT, REMOVE_GYROSCOPE, REFUSE_VOICE, LOW_BATTERY], VOICE_ON),
};
