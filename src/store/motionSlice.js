import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { pauseRide, stopRide } from './rideSlice';

const initialState = { moving: false, braking: false, upEdge: null, isFlat: false, isStalled: false, isGyroscopeStalled: false };

/** The displayed part of the tracker's state. Samples never enter the store. */
export const motionSlice = createSlice({
  name: 'motion',
  initialState,
  reducers: {
    updateMotion: (motion, { payload }) => {
      Object.assign(motion, payload);
    },
  },
  // The phone can be turned while the sensors are off, so a pause also discards upEdge.
  extraReducers: (builder) => builder.addMatcher(isAnyOf(pauseRide, stopRide), () => initialState),
});

export const { updateMotion } = motionSlice.actions;

export const selectMotion = (state) => state.motion;
