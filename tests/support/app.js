import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions, Platform } from 'react-native';
import App from '../../App';
import { createFakePhone, PLATFORMS } from '../../dev/fakes/createFakePhone';
import { createDevice } from '../../src/device/createDevice';
import { advanceTime, runAction } from './time';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };

const setWindowLayout = (layout) => {
  const size = { ...(layout === 'landscape' ? LANDSCAPE_SIZE : PORTRAIT_SIZE), scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
};

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  // Lets the delayed release of sounds and the microphone finish inside this test.
  await advanceTime(1100);
  jest.restoreAllMocks();
});

export const storeJson = (json) => AsyncStorage.setItem('settings', json);
export const readStoredJson = () => AsyncStorage.getItem('settings');
export const readStoredSettings = async () => JSON.parse(await readStoredJson());

/**
 * Launches the whole app on a fake phone of the Jest preset's platform, replacing a running one, and returns the phone's controls.
 * `settings` are stored first, with the safety notice acknowledged. `preparePhone(controls)` runs before the launch.
 */
export const launchApp = async ({ settings, preparePhone, languageCode = 'en', platform = PLATFORMS[Platform.OS] } = {}) => {
  await cleanupAsync();
  if (settings) await storeJson(JSON.stringify({ safetyAcknowledged: true, schemaVersion: 1, ...settings }));

  const { dependencies, controls } = createFakePhone({ platform, languageCode, backingStorage: AsyncStorage });
  let calls = [];
  let commitCount = 0;
  controls.watchCalls((call) => calls.push(call));
  setWindowLayout('portrait');
  controls.screen.watchLayout(setWindowLayout);
  preparePhone?.(controls);

  render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <App device={createDevice(dependencies)} />
    </Profiler>
  );
  await advanceTime(100);

  return {
    ...controls,
    getCalls: (category) => calls.filter((call) => call.category === category).map(({ text }) => text),
    clearCalls: () => {
      calls = [];
    },
    getCommitCount: () => commitCount,
  };
};

export const pressControl = async (role, name) => {
  await runAction(() => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime(50);
};

export const pressButton = (name) => pressControl('button', name);
// iOS has no tab trait, so a tab is a button there.
export const openTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Launches the app and opens a ride screen with `buttonName`, replaying `scenario`. The other options are launchApp's. */
const launchAndOpen = async (buttonName, { scenario = 'atRest', settings = {}, ...launchOptions } = {}) => {
  const phone = await launchApp({ settings, ...launchOptions });
  phone.sensors.playScenario(scenario);
  await pressButton(buttonName);
  return phone;
};

export const launchRide = (options) => launchAndOpen('Start', options);
export const launchSetupCheck = (options) => launchAndOpen('Check setup', options);

export const leaveAndReturn = async (phone) => {
  await runAction(phone.appState.leaveApp);
  await runAction(phone.appState.returnToApp);
};

export const speakText = (phone, text) => runAction(() => phone.speech.speak(text));

export const EXPECTED_PULSES = Platform.select({
  ios: { short: 'impact heavy', double: 'notification success', long: 'vibrate system' },
  android: { short: 'vibrate 0,90', double: 'vibrate 0,70,120,70', long: 'vibrate 0,600' },
});
