import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { pauseRide, stopRide } from '../store/rideSlice';
import useAppStateChange from './useAppStateChange';

/** Keeps the screen awake, pauses the ride in the background, and ends it when the screen unmounts, a crash included. */
const useRideLifecycle = () => {
  const { screen, system } = useDevice();
  const dispatch = useDispatch();

  useEffect(() => {
    screen.acquireWakeLock();
    if (system.getAppState() === 'background') dispatch(pauseRide());
    return () => {
      dispatch(stopRide());
      screen.releaseWakeLock();
      screen.unlockOrientation();
    };
  }, [dispatch, screen, system]);

  // 'inactive' (a call banner, Control Center) does not pause, because the rider cannot reach Resume.
  useAppStateChange((appState) => {
    if (appState === 'background') dispatch(pauseRide());
  });
};

export default useRideLifecycle;
