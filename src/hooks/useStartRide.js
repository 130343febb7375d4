import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { isLanguageMissing } from '../helpers/voiceAccess';
import { startRide } from '../store/rideSlice';
import { selectSettings } from '../store/settingsSlice';

const VOICE_OFF = { mic: false, speech: false, voiceStatus: 'off' };

const requestVoiceAccess = async (speech, voiceLang) => {
  // The language comes first, so that a phone that cannot recognize it offline never asks for the microphone.
  if (isLanguageMissing(await speech.getLanguageStatus(voiceLang))) return { ...VOICE_OFF, voiceStatus: 'language-missing' };

  const permissions = await speech.requestPermissions();
  const granted = { mic: permissions.microphone === 'granted', speech: permissions.speech === 'granted' };
  return { ...granted, voiceStatus: granted.mic && granted.speech ? 'reconnecting' : 'denied' };
};

// Prompts and the lock finish before the screen opens: a prompt would pause the ride, and a lock during a transition is lost.
const prepareRide = async ({ screen, sensors, speech }, { profile, voiceEnabled, voiceLang, orientation }) => {
  const { voiceStatus, ...voicePermissions } = voiceEnabled ? await requestVoiceAccess(speech, voiceLang) : VOICE_OFF;
  const { isGranted, ...sensorAvailability } = await sensors.requestAccess(profile);
  await screen.lockOrientation(orientation);
  return { profile, voiceStatus, permissionsGranted: { ...voicePermissions, motion: isGranted }, ...sensorAvailability };
};

/** Returns `openRideScreen(routeName)`, and the route that it is preparing, or null. */
const useStartRide = () => {
  const device = useDevice();
  const store = useStore();
  const navigation = useNavigation();
  const [pendingRouteName, setPendingRouteName] = useState(null);

  const openRideScreen = async (routeName) => {
    setPendingRouteName(routeName);
    const settings = selectSettings(store.getState());
    const access = await prepareRide(device, settings);
    // A setting can change meanwhile, and the ride must not use its old value.
    // Values are compared because the flush that an Android prompt causes replaces the object.
    if (!shallowEqual(selectSettings(store.getState()), settings)) return openRideScreen(routeName);

    store.dispatch(startRide(access));
    navigation.navigate(routeName);
    setPendingRouteName(null);
  };

  return { openRideScreen, pendingRouteName };
};

export default useStartRide;
