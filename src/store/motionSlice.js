import { createSlice } from '@reduxjs/toolkit';
import { pauseRide, stopRide } from './rideSlice';

const initialState = { moving: false, braking: false, upEdge: null, isFlat: false, isStalled: false };

/** The displayed part of the tracker's state. Samples never enter the store. */
export const motionSlice = createSlice({
  name: 'motion',
  initialState,
  reducers: {
    updateMotion: (motion, { payload }) => {
      Object.assign(motion, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      // upEdge survives a pause, so that the arrows of an upside-down phone are not swapped for a second after Resume.
      .addCase(pauseRide, ({ upEdge }) => ({ ...initialState, upEdge }))
      .addCase(stopRide, () => initialState),
});

export const { updateMotion } = motionSlice.actions;

export const selectMotion = (state) => state.motion;
