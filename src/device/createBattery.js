import { ignoreFailure } from '../helpers/ignoreFailure';

// Android's level listener fires only at the system's own low and okay thresholds.
const POLL_INTERVAL_MS = 30000;

export const createBattery = ({ batteryModule }) => {
  const { CHARGING, FULL } = batteryModule.BatteryState;

  /** Calls `onReading({ percent, isCharging })` until the returned function is called. `percent` is null when unknown. */
  const watchBattery = (onReading) => {
    let isWatching = true;

    const readBattery = () =>
      ignoreFailure(async () => {
        const { batteryLevel, batteryState } = await batteryModule.getPowerStateAsync();
        const percent = batteryLevel >= 0 ? Math.round(batteryLevel * 100) : null;
        if (isWatching) onReading({ percent, isCharging: batteryState === CHARGING || batteryState === FULL });
      });

    readBattery();
    const timer = setInterval(readBattery, POLL_INTERVAL_MS);
    const pendingSubscription = ignoreFailure(() => batteryModule.addBatteryStateListener(readBattery));

    return () => {
      isWatching = false;
      clearInterval(timer);
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  };

  return { watchBattery };
};
