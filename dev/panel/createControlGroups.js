import { PHRASES } from '../../src/voice/phrases';
import { PLATFORMS } from '../fakes/createFakePhone';
import { SCENARIOS } from '../scenarios/index';

const createActions = (values, runAction) => Object.fromEntries(values.map((value) => [String(value), () => runAction(value)]));

/** Returns the panel's buttons as `{ groupTitle: { buttonLabel: action } }`. */
export const createControlGroups = ({ appState, audio, battery, rotatePhone, sensors, speech, storage }, relaunchApp) => ({
  'App state': {
    'Background and return': () => {
      appState.leaveApp();
      setTimeout(appState.returnToApp, 500);
    },
    Background: appState.leaveApp,
    'Inactive (iOS)': () => appState.setAppState('inactive'),
    Active: appState.returnToApp,
  },
  'Rotate the phone': createActions(['portrait', 'landscape'], rotatePhone),
  'Motion scenario': Object.fromEntries(Object.entries(SCENARIOS).map(([id, { label }]) => [label, () => sensors.playScenario(id)])),
  'Sensors at the next Start': {
    'All present': () => sensors.setAvailability({ accelerometer: true, gyroscope: true, pedometer: true }),
    'No accelerometer': () => sensors.setAvailability({ accelerometer: false }),
    'No gyroscope': () => sensors.setAvailability({ gyroscope: false }),
    'Allow steps': () => sensors.setPromptAnswer('granted'),
    'Refuse steps': () => sensors.setPromptAnswer('denied'),
  },
  Samples: {
    Stop: () => sensors.setStalledSensors(['accelerometer', 'gyroscope']),
    'Stop the gyroscope': () => sensors.setStalledSensors(['gyroscope']),
    Resume: () => sensors.setStalledSensors([]),
    '5 Hz': () => sensors.setSampleRate(5),
    '100 Hz': () => sensors.setSampleRate(100),
  },
  Speak: createActions(Object.values(PHRASES).flatMap(Object.values), speech.speak),
  'Speech permission': createActions(['granted', 'denied', 'restricted', 'undetermined'], (state) =>
    speech.setPermissions({ microphone: state === 'restricted' ? 'granted' : state, speech: state })
  ),
  'Speech prompt answer': createActions(['granted', 'denied'], speech.setPromptAnswer),
  'Installed languages': {
    Both: () => speech.setInstalledLanguages(['en-US', 'th-TH']),
    'English only': () => speech.setInstalledLanguages(['en-US']),
    None: () => speech.setInstalledLanguages([]),
  },
  'Language download (Android)': createActions(['success', 'scheduled', 'stall', 'failure'], speech.setDownloadResult),
  'Recognizer event': { end: speech.emitEnd, ...createActions(['no-speech', 'audio-capture', 'not-allowed'], speech.emitError) },
  'Battery percent (polled every 30 s)': createActions([82, 20, 15, 10, null], battery.setPercent),
  Charger: { Connect: () => battery.setCharging(true), Disconnect: () => battery.setCharging(false) },
  'Sound calls fail': createActions([true, false], audio.setFailing),
  'Storage writes fail': createActions([true, false], storage.setWriteFailing),
  'Crash at the next Start': createActions([true, false], sensors.setThrowsOnSubscribe),
  'Relaunch as': createActions(Object.keys(PLATFORMS), (platform) => relaunchApp({ platform })),
  'Relaunch in': createActions(['en', 'th'], (language) => relaunchApp({ language })),
});
