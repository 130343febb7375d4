import { createFakeAppStateModule } from './createFakeAppStateModule';
import { createFakeAudioModule } from './createFakeAudioModule';
import { createFakeBatteryModule } from './createFakeBatteryModule';
import { createFakeHapticsModules } from './createFakeHapticsModules';
import { createFakeScreenModules } from './createFakeScreenModules';
import { createFakeSensorsModule } from './createFakeSensorsModule';
import { createFakeSpeechModule } from './createFakeSpeechModule';
import { createFakeStorageModule } from './createFakeStorageModule';
import { createListenerSet } from './createListenerSet';

export const PLATFORMS = {
  ios: { os: 'ios', version: '18.5' },
  android: { os: 'android', version: 35 },
  android12: { os: 'android', version: 32 },
};

/** Returns the `dependencies` that createDevice takes, and the `controls` of each fake module. */
export const createFakePhone = ({ platform, languageCode, backingStorage }) => {
  const callListeners = createListenerSet();
  const reportCall = (category, text) => callListeners.emit({ category, text });
  let locales = [{ languageCode }];

  const appState = createFakeAppStateModule({ platform });
  const audio = createFakeAudioModule({ onPlay: (name) => reportCall('sound', name) });
  const battery = createFakeBatteryModule();
  const haptics = createFakeHapticsModules({ onCall: (text) => reportCall('haptics', text) });
  const screen = createFakeScreenModules({ platform, onCall: reportCall });
  const sensors = createFakeSensorsModule({ platform, wrapPrompt: appState.wrapPrompt });
  const speech = createFakeSpeechModule({ platform });
  const storage = createFakeStorageModule({ backingStorage });

  return {
    dependencies: {
      platform,
      appStateModule: appState.module,
      audioModule: audio.module,
      batteryModule: battery.module,
      ...haptics.modules,
      linkingModule: { openSettings: async () => reportCall('linking', 'open settings') },
      localizationModule: { getLocales: () => locales },
      ...screen.modules,
      sensorsModule: sensors.module,
      speechModule: { ...speech.module, requestPermissionsAsync: appState.wrapPrompt(speech.module.requestPermissionsAsync) },
      storageModule: storage.module,
    },
    controls: {
      appState: appState.controls,
      audio: audio.controls,
      battery: battery.controls,
      haptics: haptics.controls,
      screen: screen.controls,
      sensors: sensors.controls,
      speech: speech.controls,
      storage: storage.controls,
      /** Turns the phone to 'portrait' or 'landscape': gravity moves, and an unlocked layout follows. */
      rotatePhone: (layout) => {
        sensors.controls.setSideways(layout === 'landscape');
        screen.controls.rotateTo(layout);
      },
      setLanguageCodes: (languageCodes) => {
        locales = languageCodes.map((code) => ({ languageCode: code }));
      },
      /** Calls `listener({ category, text })` for each output call, until the returned function is called. */
      watchCalls: (listener) => callListeners.add(listener).remove,
    },
  };
};
