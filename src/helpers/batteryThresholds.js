const LOW_BATTERY_PERCENT = 20;
const CRITICAL_BATTERY_PERCENT = 10;

/** Returns the lowest threshold that a battery reading has reached, or null while charging, unknown or above both. */
export const getBatteryThreshold = ({ percent, isCharging }) => {
  if (percent === null || isCharging) return null;
  return [CRITICAL_BATTERY_PERCENT, LOW_BATTERY_PERCENT].find((threshold) => percent <= threshold) ?? null;
};

export const isBatteryLow = ({ percent, isCharging }) => percent !== null && percent < LOW_BATTERY_PERCENT && !isCharging;
