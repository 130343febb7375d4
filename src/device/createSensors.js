import { ignoreFailure } from '../helpers/ignoreFailure';

const STANDARD_GRAVITY_MPS2 = 9.80665;
// Both give about 100 Hz. Android drops each event that is not later than the interval, so 10 ms would halve a 100 Hz sensor.
const UPDATE_INTERVAL_MS = { ios: 10, android: 8 };
// Integrating the last rate of a gyroscope that has stopped would produce a turn.
const MAX_ROTATION_AGE_SEC = 0.3;

export const createSensors = ({ sensorsModule: { Accelerometer, Gyroscope, Pedometer }, platform }) => {
  // Both platforms report in g. iOS has the opposite sign: an upright phone reads y = -1.
  const accelerationScale = platform.os === 'ios' ? -STANDARD_GRAVITY_MPS2 : STANDARD_GRAVITY_MPS2;

  const checkAvailability = async (sensor) => (await ignoreFailure(() => sensor.isAvailableAsync())) === true;

  // On Android a request pauses the activity even when the permission is already granted.
  const requestStepPermission = async () =>
    (await Pedometer.getPermissionsAsync()).granted || (await Pedometer.requestPermissionsAsync()).granted;

  /** Finds the sensors for `profile`. Only the running profile uses the Pedometer, and only that needs a permission. */
  const requestAccess = async (profile) => {
    const [hasAccelerometer, hasGyroscope] = await Promise.all([Accelerometer, Gyroscope].map(checkAvailability));
    const hasPedometer = profile === 'running' && hasAccelerometer && (await checkAvailability(Pedometer));
    const isGranted = !hasPedometer || (await ignoreFailure(requestStepPermission)) === true;
    return { hasAccelerometer, hasGyroscope, hasPedometer, isGranted };
  };

  const subscribeToSensor = (sensor, onEvent) => {
    sensor.setUpdateInterval(UPDATE_INTERVAL_MS[platform.os]);
    return sensor.addListener(onEvent);
  };

  /** Calls `onSample` in the tracker's units for each new accelerometer reading, until the returned function is called. */
  const watchMotion = ({ usesGyroscope, usesPedometer, onSample, onStepCount }) => {
    let rotation = null;
    let lastTimestamp = null;

    const handleAcceleration = ({ x, y, z, timestamp }) => {
      if (timestamp === lastTimestamp || !Number.isFinite(x + y + z + timestamp)) return;
      lastTimestamp = timestamp;
      onSample({
        timeMs: timestamp * 1000,
        acceleration: { x: x * accelerationScale, y: y * accelerationScale, z: z * accelerationScale },
        rotationRate: rotation && timestamp - rotation.timestamp < MAX_ROTATION_AGE_SEC ? rotation : null,
      });
    };

    const handleRotation = (event) => {
      rotation = event;
    };

    const subscriptions = [subscribeToSensor(Accelerometer, handleAcceleration)];
    if (usesGyroscope) subscriptions.push(subscribeToSensor(Gyroscope, handleRotation));
    if (usesPedometer) subscriptions.push(Pedometer.watchStepCount(({ steps }) => onStepCount(steps)));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  };

  return { requestAccess, watchMotion };
};
