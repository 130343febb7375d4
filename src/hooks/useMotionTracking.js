import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { createWatchdog } from '../helpers/createWatchdog';
import { createMotionTracker } from '../motion/createMotionTracker';
import { createMotionDispatcher } from '../store/createMotionDispatcher';
import { updateMotion } from '../store/motionSlice';
import { selectIsRideActive } from '../store/rideSlice';

const SAMPLE_TIMEOUT_MS = 1000;

/** Runs the sensors while the ride is active. `onSample(timeMs, trackerState)` is optional and must be stable. */
const useMotionTracking = ({ autoDirection, onSample }) => {
  const { sensors } = useDevice();
  const store = useStore();
  const isActive = useSelector(selectIsRideActive);

  useEffect(() => {
    const { ride, settings } = store.getState();
    if (!isActive || !ride.hasAccelerometer) return undefined;

    // Without the permission the accelerometer still runs, to keep the arrows upright.
    const isGranted = ride.permissionsGranted.motion;
    const features = {
      forward: isGranted,
      brake: isGranted && settings.brakeEnabled,
      autoDirection: isGranted && autoDirection,
      autoCancel: isGranted && settings.autoCancelEnabled,
    };
    const tracker = createMotionTracker({ profile: ride.profile, autoSensitivity: settings.autoSensitivity });
    const dispatchSample = createMotionDispatcher({ store, tracker, features });
    const usesGyroscope = isGranted && ride.hasGyroscope;
    const sampleWatchdog = createWatchdog(SAMPLE_TIMEOUT_MS, (isStalled) =>
      store.dispatch(updateMotion({ moving: false, braking: false, isStalled }))
    );
    const gyroscopeWatchdog = usesGyroscope
      ? createWatchdog(SAMPLE_TIMEOUT_MS, (isGyroscopeStalled) => store.dispatch(updateMotion({ isGyroscopeStalled })))
      : null;

    const stopWatching = sensors.watchMotion({
      usesGyroscope,
      usesPedometer: isGranted && ride.hasPedometer,
      onStepCount: (stepCount) => tracker.addStepCount(stepCount),
      onSample: (sample) => {
        // A sample can arrive between the pause action and this effect's cleanup.
        if (!selectIsRideActive(store.getState())) return;
        sampleWatchdog.reset();
        if (sample.rotationRate) gyroscopeWatchdog?.reset();
        const trackerState = dispatchSample(sample);
        onSample?.(sample.timeMs, trackerState);
      },
    });

    return () => {
      stopWatching();
      sampleWatchdog.stop();
      gyroscopeWatchdog?.stop();
    };
  }, [autoDirection, isActive, onSample, sensors, store]);
};

export default useMotionTracking;
