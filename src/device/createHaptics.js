import { ignoreFailure } from '../helpers/ignoreFailure';

// Alternating off and on times. expo-haptics reaches at most 27% amplitude on Android, too weak for a mounted phone.
const ANDROID_PATTERNS_MS = { short: [0, 90], double: [0, 70, 120, 70], long: [0, 600] };

export const createHaptics = ({ hapticsModule, vibrationModule, platform }) => {
  const iosPulses = {
    short: () => hapticsModule.impactAsync(hapticsModule.ImpactFeedbackStyle.Heavy),
    double: () => hapticsModule.notificationAsync(hapticsModule.NotificationFeedbackType.Success),
    // expo-haptics has no long pulse. The iOS system vibration lasts about 400 ms.
    long: () => vibrationModule.vibrate(),
  };

  return {
    /** `pulse` is 'short', 'double' or 'long'. */
    playPulse: (pulse) =>
      ignoreFailure(platform.os === 'ios' ? iosPulses[pulse] : () => vibrationModule.vibrate(ANDROID_PATTERNS_MS[pulse])),
  };
};
