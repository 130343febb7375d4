import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { getBatteryThreshold } from '../helpers/batteryThresholds';
import { selectIsRideActive, setBatteryThreshold } from '../store/rideSlice';

const useBatteryAlerts = () => {
  const { battery } = useDevice();
  const isActive = useSelector(selectIsRideActive);
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isActive) return undefined;
    return battery.watchBattery((reading) => dispatch(setBatteryThreshold(getBatteryThreshold(reading))));
  }, [battery, dispatch, isActive]);
};

export default useBatteryAlerts;
