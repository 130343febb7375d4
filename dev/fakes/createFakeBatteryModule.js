import { createListenerSet } from './createListenerSet';

const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

/** Like Android, it sends no event when the level changes. */
export const createFakeBatteryModule = () => {
  const stateListeners = createListenerSet();
  let batteryLevel = 0.82;
  let batteryState = BatteryState.UNPLUGGED;
  let isFailing = false;

  const module = {
    BatteryState,
    getPowerStateAsync: async () => {
      if (isFailing) throw new Error('The fake battery module is set to fail.');
      return { batteryLevel, batteryState, lowPowerMode: false };
    },
    addBatteryStateListener: stateListeners.add,
  };

  const controls = {
    /** A `percent` of null is an unknown level. */
    setPercent: (percent) => {
      batteryLevel = percent === null ? -1 : Math.fround(percent / 100);
    },
    setCharging: (isCharging) => {
      batteryState = isCharging ? BatteryState.CHARGING : BatteryState.UNPLUGGED;
      stateListeners.emit({ batteryState });
    },
    setFailing: (value) => {
      isFailing = value;
    },
    getListenerCount: stateListeners.getCount,
  };

  return { module, controls };
};
