import { createSlice } from '@reduxjs/toolkit';

// The recognizer does not start in these states, and they last for the rest of the ride.
const FINAL_VOICE_STATUSES = ['off', 'denied', 'language-missing'];

const initialState = {
  status: 'idle',
  profile: null,
  startedAt: null,
  permissionsGranted: { mic: false, speech: false, motion: false },
  hasAccelerometer: false,
  hasGyroscope: false,
  hasPedometer: false,
  voiceStatus: 'off',
  // The low-battery threshold that applies now, and the lowest one that has sounded its alert.
  batteryThresholdPercent: null,
  alertedThresholdPercent: 100,
};

/** The ride or setup check in progress. `status` is 'idle', 'active' or 'paused'. */
export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    startRide: {
      prepare: (access) => ({ payload: { ...access, startedAt: Date.now() } }),
      reducer: (ride, { payload }) => ({ ...initialState, ...payload, status: 'active' }),
    },
    pauseRide: (ride) => {
      if (ride.status === 'active') ride.status = 'paused';
    },
    resumeRide: (ride) => {
      if (ride.status === 'paused') ride.status = 'active';
    },
    stopRide: () => initialState,
    setVoiceStatus: (ride, { payload }) => {
      ride.voiceStatus = payload;
    },
    setBatteryThreshold: (ride, { payload }) => {
      ride.batteryThresholdPercent = payload;
      if (payload !== null) ride.alertedThresholdPercent = Math.min(ride.alertedThresholdPercent, payload);
    },
  },
});

export const { startRide, pauseRide, resumeRide, stopRide, setVoiceStatus, setBatteryThreshold } = rideSlice.actions;

export const selectRide = (state) => state.ride;
export const selectRideStatus = (state) => state.ride.status;
export const selectIsRideActive = (state) => state.ride.status === 'active';
export const selectShouldListen = (state) => selectIsRideActive(state) && !FINAL_VOICE_STATUSES.includes(state.ride.voiceStatus);
