import { createSelector } from '@reduxjs/toolkit';
import { selectMotion } from './motionSlice';
import { selectRide } from './rideSlice';
import { selectSettings } from './settingsSlice';

const VOICE_NOTICE_KEYS = {
  denied: 'notice_voice_denied',
  'language-missing': 'notice_voice_language_missing',
  failing: 'notice_voice_failing',
};

const getMotionNoticeKey = (ride, motion, settings) => {
  if (!ride.hasAccelerometer) return 'notice_no_accelerometer';
  if (!ride.permissionsGranted.motion) return 'notice_motion_denied';
  if (motion.isStalled) return 'notice_sensors_lost';
  if (motion.isGyroscopeStalled) return 'notice_gyroscope_lost';
  if (!ride.hasGyroscope && (settings.autoDirection || settings.autoCancelEnabled)) return 'notice_no_gyroscope';
  return null;
};

/** The motion, voice and battery notices of the ride, most important first, as `{ icon, textKey, percent? }`. */
export const selectRideNotices = createSelector([selectRide, selectMotion, selectSettings], (ride, motion, settings) => {
  if (ride.status !== 'active') return [];
  const percent = ride.batteryThresholdPercent;
  return [
    { icon: 'activity', textKey: getMotionNoticeKey(ride, motion, settings) },
    { icon: 'mic-off', textKey: VOICE_NOTICE_KEYS[ride.voiceStatus] },
    { icon: 'battery', textKey: percent && 'notice_battery_low', percent },
  ].filter(({ textKey }) => textKey);
});
