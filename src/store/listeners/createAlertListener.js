/** Sounds the alert when sensor samples stop, and once for each low-battery threshold. */
export const createAlertListener = (sound) => ({
  predicate: (action, { motion, ride, settings }, previousState) => {
    const hasLostSensors = motion.isStalled && !previousState.motion.isStalled;
    const hasReachedThreshold = ride.alertedThresholdPercent < previousState.ride.alertedThresholdPercent;
    return settings.soundEnabled && (hasLostSensors || hasReachedThreshold);
  },
  effect: () => sound.play('alert'),
});
