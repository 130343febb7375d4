import storageModule from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as audioModule from 'expo-audio';
import * as batteryModule from 'expo-battery';
import * as brightnessModule from 'expo-brightness';
import * as hapticsModule from 'expo-haptics';
import * as keepAwakeModule from 'expo-keep-awake';
import * as linkingModule from 'expo-linking';
import * as localizationModule from 'expo-localization';
import * as orientationModule from 'expo-screen-orientation';
import { Accelerometer, Gyroscope, Pedometer } from 'expo-sensors';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import * as splashModule from 'expo-splash-screen';
import { AppState, Platform, Vibration } from 'react-native';
import App from './App';
import { createDevice } from './src/device/createDevice';

splashModule.preventAutoHideAsync();

const device = createDevice({
  platform: { os: Platform.OS, version: Platform.Version },
  appStateModule: AppState,
  audioModule,
  batteryModule,
  brightnessModule,
  hapticsModule,
  keepAwakeModule,
  linkingModule,
  localizationModule,
  orientationModule,
  sensorsModule: { Accelerometer, Gyroscope, Pedometer },
  speechModule: ExpoSpeechRecognitionModule,
  splashModule,
  storageModule,
  vibrationModule: Vibration,
});

const Root = () => <App device={device} />;

registerRootComponent(Root);
