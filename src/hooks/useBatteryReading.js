import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import useIsScreenVisible from './useIsScreenVisible';

/** Returns `{ percent, isCharging }`, kept current while the screen is visible. */
const useBatteryReading = () => {
  const { battery } = useDevice();
  const isVisible = useIsScreenVisible();
  const [reading, setReading] = useState({ percent: null, isCharging: false });

  useEffect(() => (isVisible ? battery.watchBattery(setReading) : undefined), [battery, isVisible]);

  return reading;
};

export default useBatteryReading;
