import { SCENARIOS } from '../scenarios/index';
import { createListenerSet } from './createListenerSet';

const STANDARD_GRAVITY_MPS2 = 9.80665;
const STEP_BATCH_INTERVAL_MS = 2560;
// Sensor timestamps count from boot.
const BOOT_OFFSET_SEC = 5000;

/** Stands in for expo-sensors. It replays a scenario in the units and signs of `platform`, from the moment of subscription. */
export const createFakeSensorsModule = ({ platform, wrapPrompt }) => {
  const listeners = { accelerometer: createListenerSet(), gyroscope: createListenerSet(), pedometer: createListenerSet() };
  const state = {
    availability: { accelerometer: true, gyroscope: true, pedometer: true },
    stalledSensors: [],
    sampleRateHz: 100,
    isSideways: false,
    promptAnswer: 'granted',
    permission: 'undetermined',
    promptCount: 0,
    throwsOnSubscribe: false,
  };
  const bootMs = Date.now();
  let scenario = SCENARIOS.atRest;
  let scenarioStartMs = bootMs;
  let lastStepBatchMs = -Infinity;
  let timer = null;

  const emitEvent = (sensorName, event) => {
    if (state.availability[sensorName] && !state.stalledSensors.includes(sensorName)) listeners[sensorName].emit(event);
  };

  const applyMount = ({ x, y, z }) => (state.isSideways ? { x: y, y: -x, z } : { x, y, z });

  const emitSample = () => {
    const nowMs = Date.now();
    const sample = scenario.getSample(nowMs - scenarioStartMs);
    const acceleration = applyMount(sample.acceleration);
    const timestamp = BOOT_OFFSET_SEC + (nowMs - bootMs) / 1000;
    const scale = (platform.os === 'ios' ? -1 : 1) / STANDARD_GRAVITY_MPS2;

    emitEvent('gyroscope', { ...applyMount(sample.rotationRate), timestamp });
    emitEvent('accelerometer', { x: acceleration.x * scale, y: acceleration.y * scale, z: acceleration.z * scale, timestamp });
    if (nowMs - lastStepBatchMs >= STEP_BATCH_INTERVAL_MS && state.permission === 'granted') {
      lastStepBatchMs = nowMs;
      // Android's count starts at 1, with no step taken.
      emitEvent('pedometer', { steps: sample.stepCount + (platform.os === 'android' ? 1 : 0) });
    }
  };

  const getListenerCount = () => Object.values(listeners).reduce((count, listenerSet) => count + listenerSet.getCount(), 0);

  const restartTimer = () => {
    clearInterval(timer);
    timer = getListenerCount() > 0 ? setInterval(emitSample, 1000 / state.sampleRateHz) : null;
  };

  const subscribe = (sensorName, listener) => {
    if (state.throwsOnSubscribe) throw new Error(`The fake ${sensorName} is set to throw on subscription.`);
    if (timer === null) scenarioStartMs = Date.now();
    const subscription = listeners[sensorName].add(listener);
    restartTimer();
    return {
      remove: () => {
        subscription.remove();
        restartTimer();
      },
    };
  };

  const createSensor = (sensorName) => ({
    isAvailableAsync: async () => state.availability[sensorName],
    setUpdateInterval: () => {},
    addListener: (listener) => subscribe(sensorName, listener),
  });

  const getPermissionsAsync = async () => ({ status: state.permission, granted: state.permission === 'granted' });

  const module = {
    Accelerometer: createSensor('accelerometer'),
    Gyroscope: createSensor('gyroscope'),
    Pedometer: {
      isAvailableAsync: async () => state.availability.pedometer,
      watchStepCount: (listener) => subscribe('pedometer', listener),
      getPermissionsAsync,
      requestPermissionsAsync: wrapPrompt(() => {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
        return getPermissionsAsync();
      }),
    },
  };

  const controls = {
    /** `scenarioOrId` is a key of SCENARIOS, or an object with `getSample` such as the benchmark passes. */
    playScenario: (scenarioOrId, offsetMs = 0) => {
      scenario = SCENARIOS[scenarioOrId] ?? scenarioOrId;
      scenarioStartMs = Date.now() - offsetMs;
    },
    setAvailability: (availability) => Object.assign(state.availability, availability),
    setSideways: (isSideways) => Object.assign(state, { isSideways }),
    setStalledSensors: (stalledSensors) => Object.assign(state, { stalledSensors }),
    setPromptAnswer: (promptAnswer) => Object.assign(state, { promptAnswer, permission: 'undetermined' }),
    setThrowsOnSubscribe: (throwsOnSubscribe) => Object.assign(state, { throwsOnSubscribe }),
    setSampleRate: (sampleRateHz) => {
      state.sampleRateHz = sampleRateHz;
      restartTimer();
    },
    getPromptCount: () => state.promptCount,
    getListenerCount,
  };

  return { module, controls };
};
