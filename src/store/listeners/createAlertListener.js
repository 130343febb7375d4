const isAnySensorStalled = ({ isStalled, isGyroscopeStalled }) => isStalled || isGyroscopeStalled;

/** Sounds the alert when sensor samples stop, and once for each low-battery threshold. */
export const createAlertListener = (sound) => ({
  predicate: (action, { motion, ride, settings }, previousState) => {
    const hasLostSensors = isAnySensorStalled(motion) && !isAnySensorStalled(previousState.motion);
    const hasReachedThreshold = ride.alertedThresholdPercent < previousState.ride.alertedThresholdPercent;
    return settings.soundEnabled && (hasLostSensors || hasReachedThreshold);
  },
  effect: () => sound.play('alert'),
});
